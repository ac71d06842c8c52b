"""Shortcuts for tests of quota, invoices and spend."""

from uuid import UUID

from sqlalchemy import select

from dropline.auth.caller import Caller
from dropline.billing.models import Invoice
from dropline.billing.payments import close_invoice
from dropline.deliveries.assignment import set_assignee
from dropline.deliveries.queries import lock_delivery
from dropline.deliveries.requests import StatusChange
from dropline.deliveries.transitions import change_status
from dropline.riders.models import Rider
from tests.support.business import STATUS_FIELDS, STATUS_PATHS
from tests.support.database import update_subscription


async def get_billing(business):
    return (await business.owner.get("/billing")).raise_for_status().json()


async def change_plan(business, plan_id):
    response = await business.owner.post("/billing/plan", json={"planId": plan_id})
    return response.raise_for_status().json()


async def list_invoices(business):
    """Return the invoices, oldest first."""
    response = await business.owner.get("/billing/invoices")
    return response.raise_for_status().json()["items"][::-1]


async def list_alert_kinds(client):
    """Return the kinds of the member's alerts, oldest first."""
    alerts = (await client.get("/notifications")).raise_for_status().json()["items"]
    return [alert["kind"] for alert in reversed(alerts)]


async def set_used_deliveries(runtime, business, count):
    await update_subscription(runtime, business, used_deliveries=count)


async def close_open_invoices(runtime, status="paid"):
    async with runtime.begin() as uow:
        invoices = await uow.session.scalars(select(Invoice).where(Invoice.status == "open"))
        for invoice in invoices.all():
            await close_invoice(uow, invoice, status)


async def finish_platform_delivery(runtime, business, status="delivered", **fields):
    """Create a platform delivery and let a new courier take it to `status`."""
    created = await business.create_delivery(mode="platform", **fields)
    async with runtime.begin() as uow:
        courier = Rider(name="Test Courier", phone="+59899000002", created_at=uow.now())
        uow.session.add(courier)
        await uow.session.flush()
        caller = Caller(business.partner, courier.name)
        delivery = await lock_delivery(uow, caller, UUID(created["id"]))
        await set_assignee(uow, caller, delivery, courier)
        courier_caller = Caller(business.partner, courier.name, rider_id=courier.id)
        for step in STATUS_PATHS[status]:
            request = StatusChange.model_validate({"status": step, **STATUS_FIELDS.get(step, {})})
            await change_status(uow, courier_caller, delivery, request)
    return await business.get_delivery(created)
