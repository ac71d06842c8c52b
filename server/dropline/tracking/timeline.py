"""The steps of a delivery, in the customer's words."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime
from typing import Literal

from dropline.deliveries.models import ACTIVE_STATUSES, DeliveryStatus
from dropline.tracking.service import TrackedDelivery

STEP_LABELS = {
    DeliveryStatus.CREATED: "Order received",
    DeliveryStatus.ASSIGNED: "Rider assigned",
    DeliveryStatus.PICKED_UP: "Picked up",
    DeliveryStatus.IN_TRANSIT: "On the way",
    DeliveryStatus.DELIVERED: "Delivered",
    DeliveryStatus.FAILED: "Not delivered",
    DeliveryStatus.CANCELLED: "Cancelled",
}
SUCCESS_PATH = (*ACTIVE_STATUSES, DeliveryStatus.DELIVERED)

StepState = Literal["done", "current", "upcoming", "stopped"]


@dataclass(frozen=True)
class TimelineStep:
    label: str
    state: StepState
    time: str | None


def build_timeline(
    tracked: TrackedDelivery, format_time: Callable[[datetime], str]
) -> list[TimelineStep]:
    current_status, times = tracked.status, tracked.times_by_status

    def create_step(status: DeliveryStatus, state: StepState) -> TimelineStep:
        # After a handoff, a step that is upcoming again has the time of its first occurrence.
        has_time = status in times and state != "upcoming"
        return TimelineStep(
            STEP_LABELS[status], state, format_time(times[status]) if has_time else None
        )

    if current_status not in SUCCESS_PATH:
        done_steps = [create_step(status, "done") for status in SUCCESS_PATH if status in times]
        return [*done_steps, create_step(current_status, "stopped")]

    index = SUCCESS_PATH.index(current_status)
    return [
        *(create_step(status, "done") for status in SUCCESS_PATH[:index]),
        create_step(current_status, "current" if current_status in ACTIVE_STATUSES else "done"),
        *(create_step(status, "upcoming") for status in SUCCESS_PATH[index + 1 :]),
    ]
