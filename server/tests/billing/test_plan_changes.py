import asyncio

from sqlalchemy import select

from dropline.audit.models import AuditEntry
from tests.support.billing import change_plan, get_billing, list_alert_kinds, list_invoices

# In UYU, Growth costs 1,900 and Scale 7,700. The first period has 31 days.


async def test_an_upgrade_from_free_invoices_the_remaining_days(business, clock):
    clock.advance(days=10, hours=5)

    await change_plan(business, "growth")

    [invoice] = await list_invoices(business)
    lines = [(line["description"], line["amount"]) for line in invoice["lines"]]
    assert lines == [("Growth plan, 21 of 31 days", "1287.10")]


async def test_an_upgrade_credits_the_unused_days_of_the_current_plan(business, clock):
    await change_plan(business, "growth")
    clock.advance(days=21)

    await change_plan(business, "scale")

    invoice = (await list_invoices(business))[-1]
    assert [line["amount"] for line in invoice["lines"]] == ["2483.87", "-612.90"]
    assert invoice["amount"] == "1870.97"


async def test_the_plan_list_quotes_what_an_upgrade_invoices(business, clock):
    await change_plan(business, "growth")
    clock.advance(days=21)

    plans = (await business.owner.get("/billing/plans")).json()["items"]

    assert [(plan["change"], plan["amountDueNow"]) for plan in plans[:3]] == [
        ("downgrade", "0.00"),
        ("none", "0.00"),
        ("upgrade", "1870.97"),
    ]


async def test_concurrent_equal_upgrades_issue_one_invoice(business):
    await asyncio.gather(*(change_plan(business, "growth") for _ in range(4)))

    assert len(await list_invoices(business)) == 1


async def test_an_invoice_alerts_owners_only(business):
    await change_plan(business, "growth")

    assert await list_alert_kinds(business.owner) == ["invoice_issued"]
    assert await list_alert_kinds(business.dispatcher) == []


async def test_a_downgrade_keeps_the_limits_until_renewal(business):
    await change_plan(business, "scale")

    billing = await change_plan(business, "growth")

    assert (billing["monthlyDeliveryLimit"], billing["nextPlan"]["id"]) == (20_000, "growth")


async def test_a_downgrade_applies_at_renewal(business, clock, run_job):
    await change_plan(business, "scale")
    await change_plan(business, "growth")
    clock.advance(days=31)

    await run_job("billing.renew_subscriptions")

    billing = await get_billing(business)
    assert (billing["monthlyDeliveryLimit"], billing["nextPlan"]) == (2_000, None)
    assert (await list_invoices(business))[-1]["amount"] == "1900.00"


async def test_choosing_the_current_plan_cancels_a_downgrade(business):
    await change_plan(business, "growth")
    await change_plan(business, "free")

    assert (await change_plan(business, "growth"))["nextPlan"] is None


async def test_an_upgrade_cancels_a_downgrade(business):
    await change_plan(business, "growth")
    await change_plan(business, "free")

    assert (await change_plan(business, "scale"))["nextPlan"] is None


async def test_plan_changes_are_audited(runtime, business):
    await change_plan(business, "growth")
    await change_plan(business, "free")

    async with runtime.begin() as uow:
        entries = await uow.session.execute(
            select(AuditEntry.action, AuditEntry.before, AuditEntry.after)
            .where(AuditEntry.action.startswith("plan."))
            .order_by(AuditEntry.id)
        )
    assert entries.all() == [
        ("plan.changed", {"plan": "Free"}, {"plan": "Growth"}),
        ("plan.downgrade_scheduled", {"planAtRenewal": "Growth"}, {"planAtRenewal": "Free"}),
    ]


async def test_an_unknown_plan_is_a_field_error(business):
    response = await business.owner.post("/billing/plan", json={"planId": "platinum"})

    assert (response.status_code, response.json()["errors"][0]["field"]) == (422, "planId")
