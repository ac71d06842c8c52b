"""Distance, time and fee, from straight-line distance."""

from datetime import datetime, timedelta
from decimal import ROUND_HALF_UP, Decimal

from dropline.core.errors import InvalidInputError
from dropline.core.geometry import Point, compute_distance_km
from dropline.core.regions import REGIONS
from dropline.core.schemas import CENT
from dropline.deliveries.errors import OutOfRangeError
from dropline.deliveries.models import ParcelSize

MAX_DISTANCE_KM = 30
ROAD_FACTOR = 1.3
SPEED_KM_PER_HOUR = 20
HANDLING_TIME = timedelta(minutes=15)
# Tolerates a client's clock skew and the time spent in a form.
SCHEDULE_GRACE = timedelta(minutes=5)
MAX_SCHEDULE_LEAD = timedelta(days=365)


def measure_route_km(pickup: Point, drop_off: Point) -> float:
    """Return the distance, which must be within the hyperlocal range."""
    distance_km = round(compute_distance_km(pickup, drop_off), 2)
    if distance_km > MAX_DISTANCE_KM:
        raise OutOfRangeError(
            f"dropLat/dropLng is {distance_km:.1f} km from locationId; "
            f"the maximum is {MAX_DISTANCE_KM} km",
            field="dropAddress",
            extensions={"distanceKm": distance_km},
        )
    return distance_km


def check_schedule(scheduled_at: datetime | None, now: datetime) -> None:
    if scheduled_at is None:
        return
    if scheduled_at < now - SCHEDULE_GRACE:
        message = f"scheduledAt {scheduled_at.isoformat()} is in the past"
        raise InvalidInputError.for_field("scheduledAt", "schedule_in_past", message)
    if scheduled_at > now + MAX_SCHEDULE_LEAD:
        message = f"scheduledAt is more than {MAX_SCHEDULE_LEAD.days} days ahead"
        raise InvalidInputError.for_field("scheduledAt", "schedule_too_far", message)


def compute_travel_time(distance_km: float) -> timedelta:
    return timedelta(seconds=round(distance_km * ROAD_FACTOR / SPEED_KM_PER_HOUR * 3600))


def compute_eta(distance_km: float, scheduled_at: datetime | None, now: datetime) -> datetime:
    return scheduled_at or now + HANDLING_TIME + compute_travel_time(distance_km)


def compute_dispatch_time(distance_km: float, eta_at: datetime, now: datetime) -> datetime:
    """Return when to look for a rider so that the delivery arrives by `eta_at`."""
    return max(now, eta_at - compute_travel_time(distance_km) - HANDLING_TIME)


def compute_fee(currency: str, distance_km: float, size: ParcelSize) -> Decimal:
    rates = REGIONS.currencies[currency]
    fee = rates.base_fee + rates.fee_per_km * Decimal(str(distance_km)) + rates.size_fees[size]
    return fee.quantize(CENT, ROUND_HALF_UP)
