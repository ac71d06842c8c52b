from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy import select

from dropline.auth.dependencies import BillingManager
from dropline.billing import invoices, plan_changes
from dropline.billing.links import HostedPage, create_page_url
from dropline.billing.models import Invoice
from dropline.billing.pages import router as pages_router
from dropline.billing.plans import PLANS
from dropline.billing.presentation import (
    build_subscription_response,
    to_invoice_response,
    to_plan_option,
)
from dropline.billing.renewal import get_current_subscription
from dropline.billing.schemas import (
    InvoicePage,
    InvoiceResponse,
    PaymentMethodResponse,
    PlanChangeRequest,
    PlanOptionList,
    SubscriptionResponse,
)
from dropline.core.dependencies import Uow
from dropline.core.pagination import PageQuery, fetch_page

router = APIRouter(tags=["Billing"])
router.include_router(pages_router)


@router.get("/billing")
async def get_subscription(uow: Uow, caller: BillingManager) -> SubscriptionResponse:
    """Return the plan, and the usage of its limits in this period."""
    subscription = await get_current_subscription(uow, caller.partner.id)
    return await build_subscription_response(uow, caller.partner, subscription)


@router.get("/billing/plans")
async def list_plans(uow: Uow, caller: BillingManager) -> PlanOptionList:
    """List the plans, each with what a change to it would cost now."""
    subscription = await get_current_subscription(uow, caller.partner.id)
    currency = caller.partner.currency
    return PlanOptionList(
        items=[to_plan_option(uow, subscription, plan_id, currency) for plan_id in PLANS]
    )


@router.post("/billing/plan")
async def change_plan(
    uow: Uow, caller: BillingManager, body: PlanChangeRequest
) -> SubscriptionResponse:
    """Upgrade at once, or downgrade at renewal. The current plan cancels a downgrade."""
    subscription = await plan_changes.change_plan(uow, caller, body.plan_id)
    return await build_subscription_response(uow, caller.partner, subscription)


@router.get("/billing/payment-method")
async def get_payment_method(uow: Uow, caller: BillingManager) -> PaymentMethodResponse:
    return PaymentMethodResponse(
        hosted_url=create_page_url(uow, HostedPage.PAYMENT_METHOD, caller.partner.id)
    )


@router.get("/billing/invoices")
async def list_invoices(
    uow: Uow, caller: BillingManager, query: Annotated[PageQuery, Query()]
) -> InvoicePage:
    """List invoices, newest first."""
    statement = select(Invoice).where(Invoice.partner_id == caller.partner.id)
    rows, next_cursor = await fetch_page(
        uow.session, statement, query, order_by=[Invoice.serial_number], descending=True
    )
    items = [to_invoice_response(uow, invoice) for invoice in rows]
    return InvoicePage(items=items, next_cursor=next_cursor)


@router.post("/billing/invoices", status_code=201)
async def create_fee_invoice(uow: Uow, caller: BillingManager) -> InvoiceResponse:
    """Invoice the uninvoiced delivery fees now instead of at renewal."""
    return to_invoice_response(uow, await invoices.issue_fee_invoice(uow, caller))


@router.get("/billing/invoices/{invoice_id}")
async def get_invoice(uow: Uow, caller: BillingManager, invoice_id: UUID) -> InvoiceResponse:
    """Return an invoice with a new `hostedUrl`."""
    return to_invoice_response(uow, await invoices.get_invoice(uow, caller, invoice_id))
