"""Everything that the tracking page shows. The template receives nothing else of a delivery."""

import math
from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import partial
from zoneinfo import ZoneInfo

from babel import Locale
from babel.numbers import get_currency_symbol

from dropline.core.geometry import Point
from dropline.core.runtime import UnitOfWork
from dropline.deliveries.models import ACTIVE_STATUSES, Delivery, DeliveryStatus
from dropline.deliveries.positions import get_courier_position
from dropline.deliveries.schemas import CourierPosition
from dropline.tracking.service import TrackedDelivery
from dropline.tracking.timeline import TimelineStep, build_timeline


@dataclass(frozen=True)
class Outcome:
    headline: str
    # A format string with the fields `business` and `time`.
    description: str
    icon: str
    tone: str


OUTCOMES = {
    DeliveryStatus.DELIVERED: Outcome(
        "Delivered", "Your order arrived at {time}.", "package-check", "success"
    ),
    DeliveryStatus.FAILED: Outcome(
        "We couldn’t deliver your order",
        "Contact {business} to arrange another delivery.",
        "package-x",
        "danger",
    ),
    DeliveryStatus.CANCELLED: Outcome(
        "Delivery cancelled", "Contact {business} if you didn’t expect this.", "ban", "neutral"
    ),
}
PROGRESS_DESCRIPTIONS = {
    DeliveryStatus.CREATED: "Follow your order on this page.",
    DeliveryStatus.ASSIGNED: "A rider will pick up your order.",
    DeliveryStatus.PICKED_UP: "The rider has your order and leaves soon.",
    DeliveryStatus.IN_TRANSIT: "Your order is on the way.",
}


@dataclass(frozen=True)
class TrackingView:
    business_name: str
    business_initials: str
    reference: str
    is_test: bool
    headline: str
    description: str
    steps: list[TimelineStep]
    outcome: Outcome | None = None
    # Marker names and their points, in route order.
    markers: tuple[tuple[str, Point], ...] = ()
    pin: str | None = None
    cash_due: str | None = None
    rider_name: str | None = None
    rider_caption: str | None = None


def build_tracking_view(uow: UnitOfWork, tracked: TrackedDelivery) -> TrackingView:
    delivery, partner, now = tracked.delivery, tracked.partner, uow.now()
    format_time = partial(_format_time, now=now, time_zone=ZoneInfo(partner.time_zone))
    create_view = partial(
        TrackingView,
        business_name=partner.name,
        business_initials="".join(word[0] for word in partner.name.split()[:2]).upper(),
        reference=f"#{delivery.reference}" if delivery.reference.isdigit() else delivery.reference,
        is_test=delivery.is_test,
        steps=build_timeline(tracked, format_time),
    )
    if delivery.status not in ACTIVE_STATUSES:
        outcome = OUTCOMES[delivery.status]
        completion_time = format_time(delivery.completed_at or now)
        description = outcome.description.format(business=partner.name, time=completion_time)
        return create_view(headline=outcome.headline, description=description, outcome=outcome)

    is_in_transit = delivery.status == DeliveryStatus.IN_TRANSIT
    position = get_courier_position(uow, delivery) if is_in_transit else None
    return create_view(
        headline=_describe_arrival(delivery, position, now, format_time(delivery.eta_at)),
        description=PROGRESS_DESCRIPTIONS[tracked.status],
        markers=_list_markers(delivery, position),
        pin=delivery.pin,
        cash_due=_format_cash(delivery, partner.country),
        rider_name=delivery.assignee.name.partition(" ")[0] if delivery.assignee else None,
        rider_caption=_describe_position(position, now),
    )


def _format_time(timestamp: datetime, *, now: datetime, time_zone: ZoneInfo) -> str:
    local_time = timestamp.astimezone(time_zone)
    if local_time.date() == now.astimezone(time_zone).date():
        return f"{local_time:%H:%M}"
    return f"{local_time:%H:%M} on {local_time.day} {local_time:%b}"


def _format_cash(delivery: Delivery, country: str) -> str | None:
    if not delivery.cod_amount:
        return None
    symbol = get_currency_symbol(delivery.currency, Locale.parse(f"und_{country}"))
    return f"{symbol}{delivery.cod_amount:,.2f}"


def _describe_arrival(
    delivery: Delivery, position: CourierPosition | None, now: datetime, promised_time: str
) -> str:
    if position and position.live_eta_at:
        minutes = math.ceil((position.live_eta_at - now) / timedelta(minutes=1))
        return f"Arriving in {minutes} min" if minutes > 1 else "Arriving now"
    if delivery.eta_at < now:
        return "Running late"
    return f"{'Scheduled for' if delivery.scheduled_at else 'Arriving by'} {promised_time}"


def _describe_position(position: CourierPosition | None, now: datetime) -> str:
    if position is None:
        return "Your rider"
    minutes = (now - position.seen_at) // timedelta(minutes=1)
    if minutes < 1:
        return "Your rider · location is live"
    age = f"{minutes} min" if minutes < 60 else f"{minutes // 60} h"
    return f"Your rider · last seen {age} ago"


def _list_markers(
    delivery: Delivery, position: CourierPosition | None
) -> tuple[tuple[str, Point], ...]:
    courier_markers = [("courier", Point(position.lat, position.lng))] if position else []
    return (("pickup", delivery.pickup), *courier_markers, ("dropOff", delivery.drop_off))
