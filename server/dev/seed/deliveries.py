"""Two months of finished deliveries and today's queue, written through the real services."""

from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from dev.seed.business import Demo
from dev.seed.cash import settle_finished_day
from dev.seed.orders import build_order
from dropline.auth.caller import Caller
from dropline.core.local_days import get_day_start
from dropline.core.runtime import UnitOfWork
from dropline.deliveries.assignment import set_assignee
from dropline.deliveries.creation import create_delivery
from dropline.deliveries.estimates import compute_travel_time
from dropline.deliveries.models import Delivery, DeliveryStatus, FailReason
from dropline.deliveries.requests import DeliveryCreate, StatusChange
from dropline.deliveries.transitions import change_status
from dropline.members.models import Role
from dropline.partners.models import DeliveryMode
from dropline.riders.models import Rider

ORDERS_BY_WEEKDAY = [6, 7, 7, 9, 14, 13, 9]
ORDER_HOURS = [9, 11, 12, 12, 13, 13, 14, 17, 19, 20, 20, 20, 21, 21, 22]
MODE_WEIGHTS = {DeliveryMode.SELF: 6, DeliveryMode.PLATFORM: 2, DeliveryMode.HYBRID: 2}
OUTCOME_WEIGHTS = {
    DeliveryStatus.DELIVERED: 92,
    DeliveryStatus.FAILED: 4,
    DeliveryStatus.CANCELLED: 4,
}
# Status, mode and minutes since creation.
ACTIVE_DELIVERIES = [
    (DeliveryStatus.IN_TRANSIT, DeliveryMode.SELF, 34),
    (DeliveryStatus.IN_TRANSIT, DeliveryMode.PLATFORM, 19),
    (DeliveryStatus.PICKED_UP, DeliveryMode.SELF, 15),
    (DeliveryStatus.ASSIGNED, DeliveryMode.HYBRID, 9),
    (DeliveryStatus.ASSIGNED, DeliveryMode.SELF, 6),
    (DeliveryStatus.CREATED, DeliveryMode.HYBRID, 4),
    (DeliveryStatus.CREATED, DeliveryMode.SELF, 2),
    (DeliveryStatus.CREATED, DeliveryMode.SELF, 1),
]


async def seed_history(demo: Demo) -> None:
    generator = demo.generator
    for created_at in _list_order_times(demo):
        await settle_finished_day(demo, created_at)
        [mode] = generator.choices(list(MODE_WEIGHTS), list(MODE_WEIGHTS.values()))
        [status] = generator.choices(list(OUTCOME_WEIGHTS), list(OUTCOME_WEIGHTS.values()))
        await _seed_delivery(demo, _build_request(demo, mode), status, created_at)


async def seed_active_deliveries(demo: Demo) -> None:
    for status, mode, age_minutes in ACTIVE_DELIVERIES:
        created_at = demo.now - timedelta(minutes=age_minutes)
        await _seed_delivery(demo, _build_request(demo, mode), status, created_at)

    scheduled_request = _build_request(demo, DeliveryMode.SELF)
    next_hour = demo.now.replace(minute=0, second=0, microsecond=0) + timedelta(hours=1)
    scheduled_request.scheduled_at = next_hour + timedelta(hours=3)
    await _seed_delivery(demo, scheduled_request, DeliveryStatus.CREATED, demo.now)


def _list_order_times(demo: Demo) -> list[datetime]:
    time_zone = demo.partner.time_zone
    first_day = demo.clock.now().astimezone(ZoneInfo(time_zone)).date()
    day_count = (demo.now - demo.clock.now()).days + 1
    days = [first_day + timedelta(days=offset) for offset in range(1, day_count)]
    times = [
        get_day_start(day, time_zone)
        + timedelta(hours=demo.generator.choice(ORDER_HOURS) + demo.generator.random())
        for day in days
        for _ in range(ORDERS_BY_WEEKDAY[day.weekday()] + demo.generator.randint(-2, 2))
    ]
    return sorted(time for time in times if time < demo.now - timedelta(hours=1))


def _build_request(demo: Demo, mode: DeliveryMode) -> DeliveryCreate:
    [location] = demo.generator.choices(demo.locations, [2, 1])
    return build_order(demo.generator, location, mode)


async def _seed_delivery(
    demo: Demo, request: DeliveryCreate, status: DeliveryStatus, created_at: datetime
) -> None:
    demo.clock.current_time = created_at
    dispatcher = demo.callers[Role.DISPATCHER]
    is_from_api = demo.generator.random() < 0.4
    creator = Caller(demo.partner, "Counter POS (API key)") if is_from_api else dispatcher
    async with demo.runtime.begin() as uow:
        delivery = await create_delivery(uow, creator, request)
        if status == DeliveryStatus.CANCELLED:
            _advance_clock(demo, 1, 6)
            await change_status(uow, dispatcher, delivery, StatusChange(status=status))
        elif status != DeliveryStatus.CREATED:
            await _carry_delivery(demo, uow, delivery, status)


async def _carry_delivery(
    demo: Demo, uow: UnitOfWork, delivery: Delivery, final_status: DeliveryStatus
) -> None:
    is_platform = delivery.mode == DeliveryMode.PLATFORM
    assignee_id = demo.generator.choice(demo.couriers if is_platform else demo.riders).id
    assignee = await uow.session.get_one(Rider, assignee_id)
    assigner = Caller(demo.partner, "Dropline") if is_platform else demo.callers[Role.DISPATCHER]
    _advance_clock(demo, 0.5, 3)
    await set_assignee(uow, assigner, delivery, assignee)

    travel_minutes = compute_travel_time(delivery.distance_km).total_seconds() / 60
    steps = [
        (StatusChange(status=DeliveryStatus.PICKED_UP), 5, 12),
        (StatusChange(status=DeliveryStatus.IN_TRANSIT), 0.2, 1),
        (_build_outcome(demo, delivery, final_status), travel_minutes * 0.8, travel_minutes * 1.5),
    ]
    rider_caller = Caller(demo.partner, assignee.name, rider_id=assignee.id)
    for change, min_minutes, max_minutes in steps:
        if delivery.status == final_status:
            return
        _advance_clock(demo, min_minutes, max_minutes)
        await change_status(uow, rider_caller, delivery, change)


def _build_outcome(demo: Demo, delivery: Delivery, status: DeliveryStatus) -> StatusChange:
    if status == DeliveryStatus.FAILED:
        [reason] = demo.generator.choices(list(FailReason), [8, 4, 2, 2, 1, 0])
        return StatusChange(status=status, fail_reason=reason)
    collected = delivery.cod_amount
    # Now and then a customer has no change and pays the round hundred below.
    if collected and demo.generator.random() < 0.1:
        collected -= collected % 100
    return StatusChange(
        status=status, recipient_name=delivery.customer_name, cod_collected=collected
    )


def _advance_clock(demo: Demo, min_minutes: float, max_minutes: float) -> None:
    demo.clock.advance(minutes=demo.generator.uniform(min_minutes, max_minutes))
    demo.clock.current_time = min(demo.clock.now(), demo.now)
