"""Sets a delivery's pickup, drop-off, times and fleet. Creation, edits and handoffs share it."""

import secrets
from datetime import datetime

from dropline.auth.caller import Caller
from dropline.core.errors import InvalidInputError
from dropline.core.geometry import Point
from dropline.core.runtime import UnitOfWork
from dropline.deliveries import estimates
from dropline.deliveries.models import Delivery, FulfilledBy
from dropline.geo.resolution import resolve_address
from dropline.locations.models import Location
from dropline.partners.models import DeliveryMode

# Without 0, 1, I and O, which are confused when an id is read out.
JOB_ID_ALPHABET = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ"
JOB_ID_LENGTH = 10


async def resolve_drop_off(
    uow: UnitOfWork,
    caller: Caller,
    *,
    address: str,
    lat: float | None,
    lng: float | None,
    pickup: Point,
) -> Point:
    if lat is None and lng is None:
        return await resolve_address(uow, caller.partner, address, pickup)
    if lat is None or lng is None:
        missing_field = "dropLat" if lat is None else "dropLng"
        message = "dropLat and dropLng must be sent together"
        raise InvalidInputError.for_field(missing_field, "missing", message)
    return Point(lat, lng)


def set_pickup(delivery: Delivery, location: Location) -> None:
    delivery.location_id = location.id
    delivery.pickup_label = location.label
    delivery.pickup_address = location.address
    delivery.pickup_lat, delivery.pickup_lng = location.point


def plan_route(delivery: Delivery, now: datetime) -> None:
    """Derive the distance and times from the pickup, the drop-off and the schedule."""
    delivery.distance_km = estimates.measure_route_km(delivery.pickup, delivery.drop_off)
    delivery.eta_at = estimates.compute_eta(delivery.distance_km, delivery.scheduled_at, now)
    delivery.dispatch_at = estimates.compute_dispatch_time(
        delivery.distance_km, delivery.eta_at, now
    )


def get_initial_fleet(mode: DeliveryMode) -> FulfilledBy:
    return FulfilledBy.PLATFORM if mode == DeliveryMode.PLATFORM else FulfilledBy.SELF


def set_fleet(delivery: Delivery, fleet: FulfilledBy, now: datetime) -> None:
    """Give the delivery to `fleet`, unassigned. For the platform, this creates the job."""
    delivery.fulfilled_by = fleet
    delivery.assignee, delivery.assignee_id = None, None
    delivery.dispatch_at = estimates.compute_dispatch_time(
        delivery.distance_km, delivery.eta_at, now
    )
    delivery.platform_job_id = _generate_job_id() if fleet == FulfilledBy.PLATFORM else None
    quote_fee(delivery)


def quote_fee(delivery: Delivery) -> None:
    delivery.fee_quoted = (
        estimates.compute_fee(delivery.currency, delivery.distance_km, delivery.size)
        if delivery.fulfilled_by == FulfilledBy.PLATFORM
        else None
    )


def _generate_job_id() -> str:
    return "PJ-" + "".join(secrets.choice(JOB_ID_ALPHABET) for _ in range(JOB_ID_LENGTH))
