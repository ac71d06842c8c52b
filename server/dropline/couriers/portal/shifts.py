"""A rider's shift: whether it is on, and its stops."""

from sqlalchemy import select

from dropline.audit.models import AuditCategory
from dropline.audit.service import AuditEvent, record_audit_events
from dropline.core.runtime import UnitOfWork
from dropline.couriers.dispatch import can_decline
from dropline.couriers.portal.schemas import PortalShift, PortalStop, PortalWaypoint
from dropline.couriers.portal.stops import create_rider_caller
from dropline.deliveries.changes import DISPATCH_JOB
from dropline.deliveries.models import (
    IS_ACTIVE_AND_LIVE,
    Delivery,
)
from dropline.locations.models import Location
from dropline.partners.models import Partner
from dropline.riders.errors import RiderInactiveError
from dropline.riders.models import Rider

COURIER_FLEET_NAME = "Dropline courier"
MAX_STOP_COUNT = 100


async def set_on_shift(uow: UnitOfWork, rider: Rider, on_shift: bool) -> None:
    await uow.session.refresh(rider, with_for_update={"key_share": True})
    if on_shift and not rider.active:
        raise RiderInactiveError(f"Rider {rider.id} is not active, and cannot start a shift")
    if on_shift == rider.on_shift:
        return
    rider.on_shift = on_shift
    uow.enqueue_job(DISPATCH_JOB)
    if employer := await _find_employer(uow, rider):
        action = "rider.shift_started" if on_shift else "rider.shift_ended"
        event = AuditEvent(AuditCategory.ACCOUNT, action, rider.id, rider.name)
        await record_audit_events(uow, create_rider_caller(rider, employer), event)


async def load_shift(uow: UnitOfWork, rider: Rider) -> PortalShift:
    rows = await uow.session.execute(
        select(Delivery, Partner, Location.contact_phone)
        .join(Partner, Partner.id == Delivery.partner_id)
        .join(Location, Location.id == Delivery.location_id)
        .where(Delivery.assignee_id == rider.id, IS_ACTIVE_AND_LIVE)
        .order_by(Delivery.eta_at, Delivery.id)
        .limit(MAX_STOP_COUNT)
    )
    stops = [_to_stop(*row) for row in rows]
    employer = await _find_employer(uow, rider)
    return PortalShift(
        rider_name=rider.name,
        fleet_name=employer.name if employer else COURIER_FLEET_NAME,
        is_courier=employer is None,
        on_shift=rider.on_shift,
        server_time=uow.now(),
        stops=stops,
    )


async def _find_employer(uow: UnitOfWork, rider: Rider) -> Partner | None:
    return await uow.session.get(Partner, rider.partner_id) if rider.partner_id else None


def _to_stop(delivery: Delivery, partner: Partner, pickup_phone: str) -> PortalStop:
    return PortalStop(
        id=delivery.id,
        reference=delivery.reference,
        status=delivery.status,
        business_name=partner.name,
        time_zone=partner.time_zone,
        pickup=PortalWaypoint(
            name=delivery.pickup_label,
            address=delivery.pickup_address,
            phone=pickup_phone,
            lat=delivery.pickup_lat,
            lng=delivery.pickup_lng,
        ),
        drop_off=PortalWaypoint(
            name=delivery.customer_name,
            address=delivery.drop_address,
            phone=delivery.customer_phone,
            lat=delivery.drop_lat,
            lng=delivery.drop_lng,
        ),
        items_note=delivery.items_note,
        size=delivery.size,
        cod_amount=delivery.cod_amount,
        currency=delivery.currency,
        eta_at=delivery.eta_at,
        is_scheduled=delivery.scheduled_at is not None,
        requires_pin=delivery.pin is not None,
        can_decline=can_decline(delivery),
    )
