"""Status changes. Each function takes a locked delivery."""

from decimal import Decimal

from dropline.auth.caller import Caller
from dropline.core.errors import InvalidInputError
from dropline.core.runtime import UnitOfWork
from dropline.deliveries.actions import DeliveryAction, check_action, check_status_change
from dropline.deliveries.changes import save_delivery
from dropline.deliveries.errors import ProofRequiredError
from dropline.deliveries.events import DeliveryEventType
from dropline.deliveries.models import ACTIVE_STATUSES, Delivery, DeliveryStatus, FailReason
from dropline.deliveries.pin import verify_pin
from dropline.deliveries.presentation import to_delivery_data
from dropline.deliveries.requests import StatusChange
from dropline.notifications.models import AlertKind
from dropline.notifications.service import Alert, notify_members

FAIL_REASON_SENTENCES = {
    FailReason.CUSTOMER_UNAVAILABLE: "The customer wasn’t available.",
    FailReason.WRONG_ADDRESS: "The address was wrong.",
    FailReason.CUSTOMER_REFUSED: "The customer refused the order.",
    FailReason.PAYMENT_PROBLEM: "There was a problem with the payment.",
    FailReason.DAMAGED: "The order was damaged.",
    FailReason.OTHER: "Open the delivery to see why.",
}


async def change_status(
    uow: UnitOfWork, caller: Caller, delivery: Delivery, request: StatusChange
) -> None:
    """Move the delivery to `request.status`. Repeating the current status writes nothing."""
    if request.status == delivery.status:
        return
    check_status_change(delivery, caller, request.status)
    before = to_delivery_data(uow, delivery)

    pin_override_reason = None
    if request.status == DeliveryStatus.PICKED_UP:
        delivery.picked_up_at = uow.now()
    elif request.status == DeliveryStatus.DELIVERED:
        await _set_proof(uow, caller, delivery, request)
        pin_override_reason = request.pin_override_reason if delivery.pin else None
    elif request.status == DeliveryStatus.FAILED:
        await _set_failure(uow, caller, delivery, request)

    delivery.status = request.status
    if request.status not in ACTIVE_STATUSES:
        delivery.completed_at = uow.now()
        delivery.fee_final = _get_final_fee(delivery)
    event_type = DeliveryEventType(f"delivery.{request.status}")
    await save_delivery(
        uow, caller, delivery, event_type, before=before, pin_override_reason=pin_override_reason
    )


async def send_out(uow: UnitOfWork, caller: Caller, delivery: Delivery) -> None:
    check_action(delivery, caller, DeliveryAction.SEND_OUT)
    for status in (DeliveryStatus.PICKED_UP, DeliveryStatus.IN_TRANSIT):
        await change_status(uow, caller, delivery, StatusChange(status=status))


async def _set_proof(
    uow: UnitOfWork, caller: Caller, delivery: Delivery, request: StatusChange
) -> None:
    if not request.recipient_name and not delivery.proof_photo_key:
        raise ProofRequiredError(
            "Status delivered requires recipientName or a proof photo", field="recipientName"
        )
    await verify_pin(uow, caller, delivery, request)
    delivery.recipient_name = request.recipient_name or None
    delivery.cod_collected = (
        delivery.cod_amount if request.cod_collected is None else request.cod_collected
    )


async def _set_failure(
    uow: UnitOfWork, caller: Caller, delivery: Delivery, request: StatusChange
) -> None:
    if request.fail_reason is None:
        raise InvalidInputError.for_field(
            "failReason", "missing", "Status failed requires failReason"
        )
    if not delivery.is_test:
        alert = Alert(
            AlertKind.DELIVERY_FAILED,
            title=f"Delivery {delivery.reference} failed",
            body=f"{delivery.customer_name}: {FAIL_REASON_SENTENCES[request.fail_reason]}",
            subject_id=delivery.id,
        )
        await notify_members(uow, caller.partner, alert, except_member=caller.member)
    delivery.fail_reason = request.fail_reason
    delivery.fail_note = request.fail_note or None


def _get_final_fee(delivery: Delivery) -> Decimal | None:
    if delivery.fee_quoted is not None and delivery.status == DeliveryStatus.CANCELLED:
        return Decimal(0)
    return delivery.fee_quoted
