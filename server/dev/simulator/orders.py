"""Replaces the demo orders that the simulated riders finish."""

import random

from sqlalchemy import func, select

from dev.seed.orders import build_order
from dropline.auth.caller import Caller
from dropline.billing.models import Subscription
from dropline.core.runtime import UnitOfWork
from dropline.couriers.matching import IS_ON_SHIFT
from dropline.deliveries.creation import create_delivery
from dropline.deliveries.models import IS_ACTIVE_AND_LIVE, Delivery
from dropline.locations.models import Location
from dropline.partners.models import DeliveryMode, Partner
from dropline.riders.models import Rider
from dropline.riders.ranking import rank_riders

ACTOR = "Demo simulator"
MIN_ASSIGNED_COUNT = 4
MAX_ACTIVE_COUNT = 12
MAX_QUOTA_SHARE = 0.5
PLATFORM_SHARE = 0.3


async def add_order_if_needed(uow: UnitOfWork, partner: Partner, generator: random.Random) -> None:
    """Add one order that needs no dispatcher. Unassigned deliveries are left to the developer."""
    if not await _needs_order(uow, partner):
        return
    locations = await uow.session.scalars(
        select(Location).where(Location.partner_id == partner.id, Location.deleted_at.is_(None))
    )
    riders = await uow.session.scalars(
        select(Rider).where(Rider.partner_id == partner.id, IS_ON_SHIFT)
    )
    if not (pickups := locations.all()):
        return
    location = generator.choice(pickups)
    ranking = await rank_riders(uow, riders.all(), location.point)
    idle_riders = [ranked.rider for ranked in ranking if ranked.active_delivery_count == 0]

    order = build_order(generator, location, DeliveryMode.PLATFORM)
    if idle_riders and generator.random() > PLATFORM_SHARE:
        order.mode, order.rider_id = DeliveryMode.SELF, idle_riders[0].id
    await create_delivery(uow, Caller(partner, ACTOR), order)


async def _needs_order(uow: UnitOfWork, partner: Partner) -> bool:
    subscription = await uow.session.get_one(Subscription, partner.id)
    counts = await uow.session.execute(
        select(func.count(), func.count(Delivery.assignee_id)).where(
            Delivery.partner_id == partner.id, IS_ACTIVE_AND_LIVE
        )
    )
    active_count, assigned_count = counts.one()
    return (
        assigned_count < MIN_ASSIGNED_COUNT
        and active_count < MAX_ACTIVE_COUNT
        and subscription.used_deliveries < subscription.monthly_delivery_limit * MAX_QUOTA_SHARE
    )
