"""Orders riders for a pickup. The rider sheet, automation and platform dispatch all use it."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import func, select

from dropline.core.geometry import Point, compute_distance_km
from dropline.core.runtime import UnitOfWork
from dropline.deliveries.models import IS_ACTIVE_AND_LIVE, Delivery
from dropline.riders.models import Rider

MAX_POSITION_AGE = timedelta(hours=1)
# A partner's rider finishes each active delivery and returns before collecting the next one.
DETOUR_PER_DELIVERY_KM = 3
# Ranks a free rider without a position behind one with a single delivery at the pickup.
UNKNOWN_DISTANCE_KM = 5


@dataclass(frozen=True)
class RankedRider:
    rider: Rider
    active_delivery_count: int
    distance_km: float | None

    @property
    def has_capacity(self) -> bool:
        return self.active_delivery_count < self.rider.capacity

    @property
    def is_available(self) -> bool:
        return self.rider.on_shift and self.has_capacity

    @property
    def effective_distance_km(self) -> float:
        """Add the load of a partner's rider to `distance_km`. A courier ranks by distance alone."""
        distance_km = UNKNOWN_DISTANCE_KM if self.distance_km is None else self.distance_km
        is_courier = self.rider.partner_id is None
        detour_km = 0 if is_courier else DETOUR_PER_DELIVERY_KM * self.active_delivery_count
        return distance_km + detour_km


async def count_active_deliveries(uow: UnitOfWork, rider_ids: Collection[UUID]) -> dict[UUID, int]:
    rows = await uow.session.execute(
        select(Delivery.assignee_id, func.count())
        .where(Delivery.assignee_id.in_(rider_ids), IS_ACTIVE_AND_LIVE)
        .group_by(Delivery.assignee_id)
    )
    counts = {rider_id: count for rider_id, count in rows}  # noqa: C416
    return {rider_id: counts.get(rider_id, 0) for rider_id in rider_ids}


async def rank_riders(uow: UnitOfWork, riders: Sequence[Rider], pickup: Point) -> list[RankedRider]:
    """Return `riders` best first: not off shift, with capacity, then by effective distance."""
    counts = await count_active_deliveries(uow, [rider.id for rider in riders])
    now = uow.now()
    ranked_riders = [
        RankedRider(rider, counts[rider.id], _get_distance_km(rider, pickup, now))
        for rider in riders
    ]
    return sorted(ranked_riders, key=_get_sort_key)


def _get_distance_km(rider: Rider, pickup: Point, now: datetime) -> float | None:
    """Round to 100 m, so that the load decides between riders who wait at the same door."""
    if not rider.position or not rider.last_seen_at or now - rider.last_seen_at > MAX_POSITION_AGE:
        return None
    return round(compute_distance_km(rider.position, pickup), 1)


def _get_sort_key(ranked: RankedRider) -> tuple[bool, bool, float, int, str]:
    # A shift starts in the portal, so `on_shift` says nothing about a rider without a portal link.
    is_off_shift = ranked.rider.portal_token_hash is not None and not ranked.rider.on_shift
    return (
        is_off_shift,
        not ranked.has_capacity,
        ranked.effective_distance_km,
        ranked.active_delivery_count,
        ranked.rider.name,
    )
