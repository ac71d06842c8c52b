from dropline.core.errors import ApiError


class InvalidSignatureError(ApiError):
    """The store's signature header is missing, or is not the HMAC of the body with the secret."""

    status, code, title = 401, "invalid_signature", "Invalid webhook signature"


class OrderNotWaitingError(ApiError):
    """The order has left the review queue: it was imported, dismissed or cancelled."""

    status, code, title = 409, "order_not_waiting", "Order is not waiting for review"


class InvalidCsvError(ApiError):
    """The file cannot be read as a table of orders. `detail` gives the row, cause and fix."""

    status, code, title = 422, "invalid_csv", "Unreadable CSV file"
