"""Turns delivery rows into API objects."""

from typing import Any

from sqlalchemy import inspect

from dropline.auth.caller import Caller
from dropline.core.runtime import UnitOfWork
from dropline.deliveries import estimates
from dropline.deliveries.actions import get_allowed_actions, get_next_action
from dropline.deliveries.models import (
    BEFORE_PICKUP_STATUSES,
    Delivery,
    FulfilledBy,
)
from dropline.deliveries.positions import get_courier_position
from dropline.deliveries.schemas import DeliveryData, DeliveryResponse
from dropline.partners.models import DeliveryMode

STORED_FIELDS = [name for name in DeliveryData.model_fields if name in Delivery.__table__.columns]


def to_delivery_data(uow: UnitOfWork, delivery: Delivery) -> DeliveryData:
    return DeliveryData.model_validate(_get_fields(uow, delivery))


def to_delivery_response(uow: UnitOfWork, caller: Caller, delivery: Delivery) -> DeliveryResponse:
    allowed_actions = get_allowed_actions(delivery, caller)
    return DeliveryResponse(
        **_get_fields(uow, delivery),
        allowed_actions=allowed_actions,
        next_action=get_next_action(delivery, allowed_actions),
    )


def _get_fields(uow: UnitOfWork, delivery: Delivery) -> dict[str, Any]:
    is_own_fleet = delivery.fulfilled_by == FulfilledBy.SELF
    can_hand_off = (
        is_own_fleet
        and delivery.mode == DeliveryMode.HYBRID
        and delivery.status in BEFORE_PICKUP_STATUSES
    )
    assignee_name = delivery.assignee.name if delivery.assignee else None
    position = get_courier_position(uow, delivery)
    # Reading the loaded values directly is several times faster than by ORM attribute.
    stored_values = inspect(delivery).dict
    public_url = uow.settings.public_url
    return {
        **{name: stored_values.get(name) for name in STORED_FIELDS},
        "handoff_fee": (
            estimates.compute_fee(delivery.currency, delivery.distance_km, delivery.size)
            if can_hand_off
            else None
        ),
        "rider_id": delivery.assignee_id if is_own_fleet else None,
        "rider_name": assignee_name if is_own_fleet else None,
        "courier_name": None if is_own_fleet else assignee_name,
        "courier_position": position,
        "live_eta_at": position.live_eta_at if position else None,
        "pickup_by": delivery.eta_at - estimates.compute_travel_time(delivery.distance_km),
        "tracking_url": f"{public_url}/track/{delivery.tracking_token}",
        "requires_pin": delivery.pin is not None,
        "proof_photo_url": (
            f"{public_url}/deliveries/{delivery.id}/proof-photo"
            if delivery.proof_photo_key
            else None
        ),
    }
