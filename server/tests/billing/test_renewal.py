import asyncio
from collections import Counter
from datetime import UTC, datetime, timedelta
from decimal import Decimal

from sqlalchemy import select

from dropline.billing.periods import get_period_end
from dropline.deliveries.models import Delivery
from tests.support.billing import change_plan, finish_platform_delivery, get_billing, list_invoices

RENEWAL_JOB = "billing.renew_subscriptions"


def count_billed_plan_days(invoices):
    """Return how often each (plan name, day) was charged, less how often it was credited."""
    counts = Counter()
    for line in (line for invoice in invoices for line in invoice["lines"]):
        if line["kind"] == "delivery_fees":
            continue
        plan_name = line["description"].removeprefix("Unused ").split()[0]
        start, end = (datetime.fromisoformat(line[name]) for name in ("periodStart", "periodEnd"))
        for offset in range((end - start).days):
            counts[plan_name, start + timedelta(days=offset)] += 1 if line["kind"] == "plan" else -1
    return {key: count for key, count in counts.items() if count != 0}


def test_a_period_anchored_on_the_31st_returns_to_the_31st():
    anchor_at = period_end = datetime(2027, 12, 31, 9, tzinfo=UTC)
    end_dates = []
    for _ in range(4):
        period_end = get_period_end(anchor_at, period_end)
        end_dates.append(period_end.date().isoformat())

    assert end_dates == ["2028-01-31", "2028-02-29", "2028-03-31", "2028-04-30"]


async def test_rollover_run_twice_gives_one_invoice(business, clock, run_job):
    await change_plan(business, "growth")
    clock.advance(days=31)

    await asyncio.gather(run_job(RENEWAL_JOB), run_job(RENEWAL_JOB))
    await run_job(RENEWAL_JOB)

    _upgrade_invoice, *renewal_invoices = await list_invoices(business)
    assert [invoice["amount"] for invoice in renewal_invoices] == ["1900.00"]


async def test_no_invoice_is_issued_for_zero(business, clock, run_job):
    clock.advance(days=31)

    await run_job(RENEWAL_JOB)

    assert await list_invoices(business) == []


async def test_a_job_that_is_months_late_invoices_each_period(business, clock, run_job):
    await change_plan(business, "growth")
    clock.advance(days=70)

    await run_job(RENEWAL_JOB)

    starts = [invoice["lines"][0]["periodStart"][:10] for invoice in await list_invoices(business)]
    assert starts == ["2027-03-10", "2027-04-10", "2027-05-10"]


async def test_every_plan_day_is_billed_once_across_an_upgrade_and_two_renewals(
    business, clock, run_job
):
    first_day = clock.now()
    await change_plan(business, "growth")
    clock.advance(days=12, hours=3)
    await change_plan(business, "scale")
    for _ in range(2):
        clock.advance(days=30)
        await run_job(RENEWAL_JOB)

    # 10 March to 10 June is 92 days.
    expected = {
        ("Growth" if offset < 12 else "Scale", first_day + timedelta(days=offset)): 1
        for offset in range(92)
    }
    assert count_billed_plan_days(await list_invoices(business)) == expected


async def test_every_final_fee_is_billed_once_across_an_upgrade_and_two_renewals(
    runtime, business, clock, run_job
):
    first = await finish_platform_delivery(runtime, business)
    await change_plan(business, "growth")
    second = await finish_platform_delivery(runtime, business, "failed", size="L")
    await business.create_delivery("cancelled", mode="platform")
    await business.create_delivery(mode="platform")
    clock.advance(days=31)
    await run_job(RENEWAL_JOB)
    third = await finish_platform_delivery(runtime, business, size="M")
    clock.advance(days=30)
    await run_job(RENEWAL_JOB)

    _upgrade_invoice, april, may = await list_invoices(business)
    async with runtime.begin() as uow:
        rows = await uow.session.execute(select(Delivery.id, Delivery.invoice_id))
    assert {str(row.id): str(row.invoice_id) for row in rows if row.invoice_id} == {
        first["id"]: april["id"],
        second["id"]: april["id"],
        third["id"]: may["id"],
    }
    assert [Decimal(invoice["lines"][1]["amount"]) for invoice in (april, may)] == [
        Decimal(first["feeFinal"]) + Decimal(second["feeFinal"]),
        Decimal(third["feeFinal"]),
    ]


async def test_a_renewal_bills_no_fee_of_another_partner(
    runtime, business, clock, run_job, other_business
):
    await finish_platform_delivery(runtime, other_business)
    clock.advance(days=31)

    await run_job(RENEWAL_JOB)

    assert (len(await list_invoices(business)), len(await list_invoices(other_business))) == (0, 1)


async def test_billing_shows_the_new_period_before_the_job_runs(business, clock):
    clock.advance(days=31)

    assert (await get_billing(business))["periodEnd"].startswith("2027-05-10")


async def test_the_fee_of_a_locked_delivery_moves_to_the_next_invoice(
    runtime, business, clock, run_job
):
    delivery = await finish_platform_delivery(runtime, business)
    clock.advance(days=31)
    async with runtime.begin() as uow:
        await uow.session.execute(select(Delivery.id).with_for_update(key_share=True))
        await run_job(RENEWAL_JOB)
    clock.advance(days=30)

    await run_job(RENEWAL_JOB)

    [invoice] = await list_invoices(business)
    assert (invoice["issuedAt"][:10], invoice["amount"]) == ("2027-05-10", delivery["feeFinal"])
