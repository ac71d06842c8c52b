"""The state machine: what a caller may do with a delivery."""

from enum import StrEnum

from dropline.auth.caller import Caller
from dropline.auth.permissions import Permission
from dropline.deliveries.errors import InvalidTransitionError
from dropline.deliveries.models import (
    ACTIVE_STATUSES,
    BEFORE_PICKUP_STATUSES,
    Delivery,
    DeliveryStatus,
    FulfilledBy,
)
from dropline.partners.models import DeliveryMode


class DeliveryAction(StrEnum):
    EDIT = "edit"
    ASSIGN = "assign"
    PICK_UP = "pick_up"
    START_TRANSIT = "start_transit"
    SEND_OUT = "send_out"
    DELIVER = "deliver"
    FAIL = "fail"
    CANCEL = "cancel"
    HAND_OFF = "hand_off"
    TAKE_BACK = "take_back"
    RETRY = "retry"


ACTIONS_BY_NEW_STATUS = {
    DeliveryStatus.PICKED_UP: DeliveryAction.PICK_UP,
    DeliveryStatus.IN_TRANSIT: DeliveryAction.START_TRANSIT,
    DeliveryStatus.DELIVERED: DeliveryAction.DELIVER,
    DeliveryStatus.FAILED: DeliveryAction.FAIL,
    DeliveryStatus.CANCELLED: DeliveryAction.CANCEL,
}
# The actions of whoever carries the parcel. SEND_OUT takes it through to in_transit.
PROGRESS_ACTIONS = {
    DeliveryStatus.ASSIGNED: [DeliveryAction.SEND_OUT, DeliveryAction.PICK_UP],
    DeliveryStatus.PICKED_UP: [DeliveryAction.SEND_OUT, DeliveryAction.START_TRANSIT],
    DeliveryStatus.IN_TRANSIT: [DeliveryAction.DELIVER, DeliveryAction.FAIL],
}
NEXT_ACTIONS = {
    DeliveryStatus.CREATED: DeliveryAction.ASSIGN,
    DeliveryStatus.ASSIGNED: DeliveryAction.SEND_OUT,
    DeliveryStatus.PICKED_UP: DeliveryAction.SEND_OUT,
    DeliveryStatus.IN_TRANSIT: DeliveryAction.DELIVER,
    DeliveryStatus.FAILED: DeliveryAction.RETRY,
}


def get_allowed_actions(delivery: Delivery, caller: Caller) -> list[DeliveryAction]:
    if Permission.WRITE_DELIVERIES not in caller.permissions:
        return []
    progress_actions = PROGRESS_ACTIONS.get(delivery.status, [])
    if caller.rider_id is not None:
        return list(progress_actions) if caller.rider_id == delivery.assignee_id else []

    is_own_fleet = delivery.fulfilled_by == FulfilledBy.SELF
    actions = []
    # No courier ever receives a test delivery, so its partner steps it in every mode.
    if is_own_fleet or delivery.is_test:
        actions += progress_actions
    if is_own_fleet and delivery.status in ACTIVE_STATUSES:
        actions.append(DeliveryAction.ASSIGN)
    if delivery.status in BEFORE_PICKUP_STATUSES:
        actions += [DeliveryAction.EDIT, DeliveryAction.CANCEL]
        if delivery.mode == DeliveryMode.HYBRID:
            actions.append(DeliveryAction.HAND_OFF if is_own_fleet else DeliveryAction.TAKE_BACK)
    if delivery.status == DeliveryStatus.FAILED and not delivery.is_test:
        actions.append(DeliveryAction.RETRY)
    return actions


def get_next_action(delivery: Delivery, allowed: list[DeliveryAction]) -> DeliveryAction | None:
    next_action = NEXT_ACTIONS.get(delivery.status)
    return next_action if next_action in allowed else None


def check_action(delivery: Delivery, caller: Caller, action: DeliveryAction) -> None:
    if action not in get_allowed_actions(delivery, caller):
        raise _create_transition_error(delivery, caller, f"Action {action}")


def check_status_change(delivery: Delivery, caller: Caller, status: DeliveryStatus) -> None:
    is_sandbox_assignment = (
        delivery.is_test
        and delivery.status == DeliveryStatus.CREATED
        and status == DeliveryStatus.ASSIGNED
    )
    is_allowed = ACTIONS_BY_NEW_STATUS.get(status) in get_allowed_actions(delivery, caller)
    if not (is_allowed or is_sandbox_assignment):
        raise _create_transition_error(delivery, caller, f"Status {status}")


def _create_transition_error(
    delivery: Delivery, caller: Caller, subject: str
) -> InvalidTransitionError:
    allowed_actions = ", ".join(get_allowed_actions(delivery, caller)) or "none"
    return InvalidTransitionError(
        f"{subject} is not allowed for a delivery with status {delivery.status}, "
        f"mode {delivery.mode} and fulfilledBy {delivery.fulfilled_by}. "
        f"allowedActions: {allowed_actions}",
        extensions={"currentStatus": delivery.status},
    )
