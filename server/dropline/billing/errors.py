from dropline.core.errors import ApiError


class DeliveryLimitError(ApiError):
    """The plan's monthly delivery limit is used up. Upgrade, or wait for the next period."""

    status, code, title = 402, "delivery_limit_reached", "Monthly delivery limit reached"


class ApiKeyLimitError(ApiError):
    """The plan allows no more active API keys. Upgrade, or revoke a key."""

    status, code, title = 402, "api_key_limit_reached", "API key limit reached"


class WebhookLimitError(ApiError):
    """The plan allows no more webhook endpoints. Upgrade, or delete an endpoint."""

    status, code, title = 402, "webhook_limit_reached", "Webhook endpoint limit reached"
