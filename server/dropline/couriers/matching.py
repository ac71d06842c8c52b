"""Chooses the assignee of a delivery, for platform jobs and for the auto-assign rule alike."""

from sqlalchemy import ColumnElement, and_, select

from dropline.auth.caller import Caller
from dropline.core.geometry import Point
from dropline.core.runtime import UnitOfWork
from dropline.couriers.models import JobDecline
from dropline.couriers.rules import NobodyAvailableError
from dropline.deliveries.assignment import set_assignee
from dropline.deliveries.models import Delivery, FulfilledBy
from dropline.riders.models import Rider
from dropline.riders.ranking import RankedRider, rank_riders

MAX_COURIER_DISTANCE_KM = 15
LOCKED_CANDIDATE_COUNT = 5

IS_ON_SHIFT = and_(Rider.active, Rider.on_shift)
IS_COURIER = Rider.partner_id.is_(None)


async def rank_nearby_couriers(uow: UnitOfWork, pickup: Point) -> list[RankedRider]:
    """Return the couriers on shift whose recent position is near `pickup`, best first."""
    return [
        courier
        for courier in await _rank_on_shift(uow, IS_COURIER, pickup)
        if courier.distance_km is not None and courier.distance_km <= MAX_COURIER_DISTANCE_KM
    ]


async def assign_best_candidate(uow: UnitOfWork, caller: Caller, delivery: Delivery) -> None:
    """Give a locked delivery to the best member of its fleet who has capacity."""
    candidates = await _list_candidates(uow, delivery)
    candidate_ids = [rider.id for rider in candidates[:LOCKED_CANDIDATE_COUNT]]
    locked_riders = await uow.session.scalars(
        select(Rider)
        .where(Rider.id.in_(candidate_ids), IS_ON_SHIFT)
        .order_by(Rider.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    # Ranking again under the locks keeps two workers from exceeding a capacity.
    ranking = await rank_riders(uow, locked_riders.all(), delivery.pickup)
    if ranking and ranking[0].is_available:
        await set_assignee(uow, caller, delivery, ranking[0].rider)


async def _list_candidates(uow: UnitOfWork, delivery: Delivery) -> list[Rider]:
    if delivery.fulfilled_by == FulfilledBy.PLATFORM:
        ranking = await rank_nearby_couriers(uow, delivery.pickup)
    else:
        ranking = await _rank_on_shift(
            uow, Rider.partner_id == delivery.partner_id, delivery.pickup
        )
    available_riders = [ranked.rider for ranked in ranking if ranked.is_available]
    if not available_riders:
        raise NobodyAvailableError
    declined_ids = set(
        await uow.session.scalars(
            select(JobDecline.courier_id).where(JobDecline.delivery_id == delivery.id)
        )
    )
    return [rider for rider in available_riders if rider.id not in declined_ids]


async def _rank_on_shift(
    uow: UnitOfWork, is_in_fleet: ColumnElement[bool], pickup: Point
) -> list[RankedRider]:
    riders = await uow.session.scalars(select(Rider).where(is_in_fleet, IS_ON_SHIFT))
    return await rank_riders(uow, riders.all(), pickup)
