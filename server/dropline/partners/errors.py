from dropline.core.errors import ApiError


class ActiveDeliveriesError(ApiError):
    """The partner cannot be deleted until its active deliveries are completed or cancelled."""

    status, code, title = 409, "active_deliveries", "Active deliveries"


class CourierCashUnsettledError(ApiError):
    """The partner cannot be deleted until the operator has paid out the cash that couriers hold."""

    status, code, title = 409, "courier_cash_unsettled", "Courier cash unsettled"
