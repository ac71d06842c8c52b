from dropline.core.errors import ApiError


class NothingToSettleError(ApiError):
    """Every cash delivery of the rider is settled, possibly by a concurrent request."""

    status, code, title = 409, "nothing_to_settle", "Nothing to settle"


class CashBalanceChangedError(ApiError):
    """`outstanding` differs from the current balance. Read the balance again."""

    status, code, title = 409, "cash_balance_changed", "Cash balance changed"
