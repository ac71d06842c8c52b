from uuid import UUID

from dropline.core.errors import ApiError, NotFoundError


class RiderInUseError(ApiError):
    """The rider has an active delivery, so they cannot be deleted."""

    status, code, title = 409, "rider_in_use", "Rider in use"


class RiderInactiveError(ApiError):
    """Only an active rider can be assigned."""

    status, code, title = 422, "rider_inactive", "Rider inactive"


class RiderNotFoundError(NotFoundError):
    def __init__(self, rider_id: UUID) -> None:
        super().__init__(f"Rider {rider_id} does not exist", field="riderId")
