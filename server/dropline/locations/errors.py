from uuid import UUID

from dropline.core.errors import ApiError, NotFoundError


class LocationInUseError(ApiError):
    """The location has an active delivery, so it cannot be deleted."""

    status, code, title = 409, "location_in_use", "Location in use"


class LocationNotFoundError(NotFoundError):
    def __init__(self, location_id: UUID) -> None:
        super().__init__(f"Location {location_id} does not exist", field="locationId")
