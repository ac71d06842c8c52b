from dropline.core.errors import ApiError


class OutOfRangeError(ApiError):
    """The drop-off is more than 30 km from the pickup."""

    status, code, title = 422, "outside_hyperlocal_range", "Outside hyperlocal range"


class DuplicateReferenceError(ApiError):
    """Another delivery of this partner and environment has the same `reference`."""

    status, code, title = 409, "duplicate_reference", "Reference already used"

    @classmethod
    def for_reference(cls, reference: str) -> "DuplicateReferenceError":
        return cls(f"A delivery with reference {reference!r} already exists", field="reference")


class InvalidTransitionError(ApiError):
    """The delivery's status or fleet does not allow the action. See its `allowedActions`."""

    status, code, title = 409, "invalid_transition", "Action not allowed"


class StaleVersionError(ApiError):
    """The delivery changed after `version` was read. Read it again and repeat the edit."""

    status, code, title = 409, "stale_version", "Delivery has changed"


class ModeLockedError(ApiError):
    """`mode` cannot change after a handoff, nor change the fleet of an assigned delivery."""

    status, code, title = 409, "mode_locked", "Mode cannot change"


class IdempotencyConflictError(ApiError):
    """The `Idempotency-Key` was used with another request in the last 24 hours."""

    status, code, title = 409, "idempotency_conflict", "Idempotency key reused"


class ProofRequiredError(ApiError):
    """`delivered` needs a `recipientName` or an uploaded proof photo."""

    status, code, title = 422, "proof_required", "Proof required"


class InvalidPhotoError(ApiError):
    """The file is not a complete JPEG, PNG or WebP image."""

    status, code, title = 422, "invalid_photo", "Invalid photo"


class PinRequiredError(ApiError):
    """The delivery needs the customer's `pin`, or a dispatcher's `pinOverrideReason`."""

    status, code, title = 422, "pin_required", "Delivery PIN required"


class IncorrectPinError(ApiError):
    """`pin` is not the customer's PIN. `attemptsLeft` counts the remaining attempts."""

    status, code, title = 422, "pin_incorrect", "Incorrect delivery PIN"


class PinLockedError(ApiError):
    """All PIN attempts are used. Only a `pinOverrideReason` completes the delivery."""

    status, code, title = 409, "pin_locked", "Delivery PIN locked"
