"""The position and live ETA of a delivery's rider, which a partner sees while it is active."""

from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import and_, bindparam, select

from dropline.core.geometry import Point, compute_distance_km
from dropline.core.runtime import UnitOfWork
from dropline.deliveries.estimates import compute_travel_time
from dropline.deliveries.models import (
    ACTIVE_STATUSES,
    BEFORE_PICKUP_STATUSES,
    IS_ACTIVE_AND_LIVE,
    Delivery,
    DeliveryStatus,
    PartnerCounter,
)
from dropline.deliveries.schemas import CourierPosition
from dropline.riders.models import Rider

MAX_LIVE_POSITION_AGE = timedelta(minutes=10)


class Route(NamedTuple):
    """The columns of a delivery that its live ETA needs. A poll reads them without the ORM."""

    id: UUID
    status: DeliveryStatus
    pickup_lat: float
    pickup_lng: float
    drop_lat: float
    drop_lng: float
    distance_km: float
    eta_at: datetime


SELECT_POLL_STATE = (
    select(
        PartnerCounter.last_change_at,
        Rider.last_lat,
        Rider.last_lng,
        Rider.last_seen_at,
        *(getattr(Delivery, name) for name in Route._fields),
    )
    .outerjoin_from(
        PartnerCounter,
        Delivery,
        and_(
            Delivery.partner_id == bindparam("partner_id"),
            Delivery.assignee_id.is_not(None),
            IS_ACTIVE_AND_LIVE,
        ),
    )
    .outerjoin(Delivery.assignee)
    .where(PartnerCounter.partner_id == bindparam("partner_id"))
)


def get_courier_position(uow: UnitOfWork, delivery: Delivery) -> CourierPosition | None:
    rider = delivery.assignee
    if rider is None or rider.position is None or rider.last_seen_at is None:
        return None
    if delivery.is_test or delivery.status not in ACTIVE_STATUSES:
        return None
    route = Route(*(getattr(delivery, name) for name in Route._fields))
    return _build_position(route, rider.position, rider.last_seen_at, uow.now())


async def read_poll_state(
    uow: UnitOfWork, partner_id: UUID
) -> tuple[datetime, list[CourierPosition]]:
    """Return the time of the partner's last change and all its positions, from one statement."""
    connection = await uow.session.connection()
    rows = (await connection.execute(SELECT_POLL_STATE, {"partner_id": partner_id})).all()
    now = uow.now()
    positions = [
        _build_position(Route(*route), Point(lat, lng), seen_at, now)
        for _, lat, lng, seen_at, *route in rows
        if seen_at is not None
    ]
    return rows[0].last_change_at, positions


def _build_position(
    route: Route, point: Point, seen_at: datetime, now: datetime
) -> CourierPosition:
    is_recent = now - seen_at <= MAX_LIVE_POSITION_AGE
    return CourierPosition(
        delivery_id=route.id,
        lat=point.lat,
        lng=point.lng,
        seen_at=seen_at,
        live_eta_at=_compute_live_eta(route, point, seen_at) if is_recent else None,
    )


def _compute_live_eta(route: Route, point: Point, seen_at: datetime) -> datetime:
    """Estimate from the time of the position, so that only a new position changes the result."""
    if route.status in BEFORE_PICKUP_STATUSES:
        approach_km = compute_distance_km(point, Point(route.pickup_lat, route.pickup_lng))
        # An early rider waits for the order, so the estimate is never before the promise.
        return max(seen_at + compute_travel_time(approach_km + route.distance_km), route.eta_at)
    remaining_km = compute_distance_km(point, Point(route.drop_lat, route.drop_lng))
    return seen_at + compute_travel_time(remaining_km)
