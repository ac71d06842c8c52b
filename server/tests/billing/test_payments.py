import pytest

from dropline.billing.closing import check_account_is_settled
from dropline.billing.errors import UninvoicedFeesError, UnpaidInvoicesError
from tests.support.billing import (
    change_plan,
    close_open_invoices,
    finish_platform_delivery,
    get_billing,
    list_alert_kinds,
    list_invoices,
    set_used_deliveries,
)

OVERDUE_JOB = "billing.check_overdue_invoices"


@pytest.fixture
async def past_due_business(business, clock, run_job):
    await change_plan(business, "growth")
    clock.advance(days=7 + 14)
    await run_job(OVERDUE_JOB)
    return business


async def check_settlement(runtime, business):
    async with runtime.begin() as uow:
        await check_account_is_settled(uow, business.partner)


async def test_an_overdue_invoice_alerts_the_owner_once(business, clock, run_job):
    await change_plan(business, "growth")
    clock.advance(days=7)

    await run_job(OVERDUE_JOB)
    await run_job(OVERDUE_JOB)

    assert await list_alert_kinds(business.owner) == ["invoice_issued", "invoice_overdue"]


async def test_the_plan_stays_active_until_14_days_overdue(business, clock, run_job):
    await change_plan(business, "growth")
    clock.advance(days=7 + 14, seconds=-1)

    await run_job(OVERDUE_JOB)

    assert (await get_billing(business))["status"] == "active"


async def test_a_past_due_subscription_has_the_free_limits(past_due_business):
    billing = await get_billing(past_due_business)

    limits = [billing[name] for name in ("monthlyDeliveryLimit", "apiKeyLimit", "webhookLimit")]
    assert (billing["planId"], billing["status"], limits) == ("growth", "past_due", [100, 2, 1])


async def test_usage_above_the_free_limit_refuses_a_past_due_creation(runtime, past_due_business):
    await set_used_deliveries(runtime, past_due_business, 500)

    assert (await past_due_business.post_delivery()).status_code == 402


async def test_a_renewal_keeps_the_free_limits_while_past_due(past_due_business, clock):
    clock.advance(days=10)

    assert (await get_billing(past_due_business))["monthlyDeliveryLimit"] == 100


async def test_an_upgrade_is_refused_while_past_due(past_due_business):
    response = await past_due_business.owner.post("/billing/plan", json={"planId": "scale"})

    assert (response.status_code, response.json()["code"]) == (409, "subscription_past_due")


@pytest.mark.parametrize("status", ["paid", "void"])
async def test_closing_the_overdue_invoice_restores_the_plan(runtime, past_due_business, status):
    await close_open_invoices(runtime, status)

    billing = await get_billing(past_due_business)
    assert (billing["status"], billing["monthlyDeliveryLimit"]) == ("active", 2_000)


async def test_fees_can_be_invoiced_before_the_renewal(runtime, business):
    delivery = await finish_platform_delivery(runtime, business)
    assert (await get_billing(business))["uninvoicedFees"] == delivery["feeFinal"]

    response = await business.owner.post("/billing/invoices")

    assert (response.status_code, response.json()["amount"]) == (201, delivery["feeFinal"])
    assert (await get_billing(business))["uninvoicedFees"] == "0.00"


async def test_invoicing_without_fees_is_refused(business):
    response = await business.owner.post("/billing/invoices")

    assert (response.status_code, response.json()["code"]) == (409, "nothing_to_invoice")


async def test_fees_on_a_void_invoice_are_not_billed_again(runtime, business, clock, run_job):
    await finish_platform_delivery(runtime, business)
    await business.owner.post("/billing/invoices")
    await close_open_invoices(runtime, "void")
    clock.advance(days=31)

    await run_job("billing.renew_subscriptions")

    assert [invoice["status"] for invoice in await list_invoices(business)] == ["void"]


async def test_an_account_is_settled_once_its_fees_are_invoiced_and_paid(runtime, business):
    await finish_platform_delivery(runtime, business)
    with pytest.raises(UninvoicedFeesError):
        await check_settlement(runtime, business)

    await business.owner.post("/billing/invoices")
    with pytest.raises(UnpaidInvoicesError):
        await check_settlement(runtime, business)

    await close_open_invoices(runtime)
    await check_settlement(runtime, business)
