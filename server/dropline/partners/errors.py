from dropline.core.errors import ApiError


class ActiveDeliveriesError(ApiError):
    """The partner cannot be deleted until its active deliveries are completed or cancelled."""

    status, code, title = 409, "active_deliveries", "Active deliveries"
