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


class SubscriptionPastDueError(ApiError):
    """An upgrade is refused until the overdue invoices are paid."""

    status, code, title = 409, "subscription_past_due", "Subscription is past due"


class NothingToInvoiceError(ApiError):
    """Every final delivery fee is already on an invoice."""

    status, code, title = 409, "nothing_to_invoice", "Nothing to invoice"


class InvoiceClosedError(ApiError):
    """A paid or void invoice cannot change its status."""

    status, code, title = 409, "invoice_closed", "Invoice is closed"


class UnpaidInvoicesError(ApiError):
    """The business has open invoices. Pay them before deleting it."""

    status, code, title = 409, "unpaid_invoices", "Unpaid invoices"


class UninvoicedFeesError(ApiError):
    """The business has delivery fees on no invoice. Call `POST /billing/invoices`, then pay."""

    status, code, title = 409, "uninvoiced_fees", "Uninvoiced delivery fees"
