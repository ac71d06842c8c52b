from dropline.core.errors import ApiError


class WebhookUrlError(ApiError):
    """A webhook URL must use https, have a public host, and hold no user name or password."""

    status, code, title = 422, "webhook_url_not_allowed", "Webhook URL not allowed"


class WebhookInactiveError(ApiError):
    """Nothing is sent to an inactive endpoint. Set `active` to true, then repeat the request."""

    status, code, title = 409, "webhook_inactive", "Webhook endpoint inactive"
