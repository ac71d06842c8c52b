"""The delivery PIN, which the customer reads on the tracking page and gives to the rider."""

import secrets

from dropline.auth.caller import Caller
from dropline.core.errors import ForbiddenError
from dropline.core.runtime import UnitOfWork
from dropline.deliveries.errors import IncorrectPinError, PinLockedError, PinRequiredError
from dropline.deliveries.models import Delivery
from dropline.deliveries.requests import StatusChange

MAX_PIN_ATTEMPTS = 5


def generate_pin() -> str:
    return f"{secrets.randbelow(10_000):04d}"


async def verify_pin(
    uow: UnitOfWork, caller: Caller, delivery: Delivery, request: StatusChange
) -> None:
    if delivery.pin is None:
        return
    if request.pin_override_reason:
        if caller.rider_id is not None:
            raise ForbiddenError("A rider cannot send pinOverrideReason")
        return
    if delivery.pin_attempt_count >= MAX_PIN_ATTEMPTS:
        raise PinLockedError(f"All {MAX_PIN_ATTEMPTS} PIN attempts are used", field="pin")
    if request.pin is None:
        raise PinRequiredError("pin is required for this delivery", field="pin")
    if secrets.compare_digest(request.pin, delivery.pin):
        return

    delivery.pin_attempt_count += 1
    attempts_left = MAX_PIN_ATTEMPTS - delivery.pin_attempt_count
    # The error would roll the attempt back.
    await uow.commit()
    raise IncorrectPinError(
        f"pin is incorrect; {attempts_left} attempts are left",
        field="pin",
        extensions={"attemptsLeft": attempts_left},
    )
