from dropline.core.errors import ApiError


class DeliveryLimitError(ApiError):
    """The plan's monthly delivery limit is used up. Upgrade, or wait for the next period."""

    status, code, title = 402, "delivery_limit_reached", "Monthly delivery limit reached"
