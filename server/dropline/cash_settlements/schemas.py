from datetime import datetime
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import Field

from dropline.core.pagination import Page, PageQuery
from dropline.core.schemas import LocalDate, Money, RequestSchema, Schema, limit_text

ZERO = Decimal("0.00")

# A balance is a sum of amounts, so it can exceed the limit of a single one.
BalanceInput = Annotated[
    Money, Field(ge=0, le=Decimal("99999999999999.99"), decimal_places=2, allow_inf_nan=False)
]


class CashBalance(Schema):
    """Covers the deliveries that are unsettled, or were settled on the partner's current day."""

    unsettled_count: int = 0
    expected: Money = Field(ZERO, description="Sum of `codAmount`.")
    collected: Money = Field(ZERO, description="Sum of `codCollected`.")
    remitted: Money = Field(ZERO, description="Handed over today.")
    outstanding: Money = Field(ZERO, description="Collected and not yet settled.")
    shortfall: Money = Field(ZERO, description="`expected` − `remitted` − `outstanding`, or 0.")


class RiderCashBalance(CashBalance):
    rider_id: UUID
    rider_name: str


class CashBalances(Schema):
    items: list[RiderCashBalance] = Field(description="Largest `outstanding` first.")
    outstanding: Money = Field(description="Sum over `items`.")
    platform: CashBalance = Field(description="The platform's couriers, together.")


class CashHandover(RequestSchema):
    outstanding: BalanceInput = Field(description="The balance that the caller has read.")
    remitted: BalanceInput | None = Field(
        None, description="The amount handed over. Defaults to `outstanding`."
    )
    note: Annotated[str, limit_text(200, min_length=0)] = ""


class CashSettlementCreate(CashHandover):
    rider_id: UUID


class CashSettlementResponse(Schema):
    id: UUID
    rider_id: UUID | None = Field(description="Null for the platform's couriers.")
    holder_name: str
    delivery_count: int
    currency: str
    expected: Money
    collected: Money
    remitted: Money
    shortfall: Money
    note: str
    settled_by: str
    settled_at: datetime


class CashSettlementPage(Page[CashSettlementResponse]):
    pass


class UnsettledDeliveryQuery(PageQuery):
    rider_id: UUID | None = Field(None, description="Omit it for the platform's couriers.")


class CashDelivery(Schema):
    id: UUID
    reference: str
    customer_name: str
    completed_at: datetime
    expected: Money
    collected: Money
    shortfall: Money


class CashDeliveryPage(Page[CashDelivery]):
    pass


class CashExportQuery(RequestSchema):
    from_date: LocalDate | None = Field(None, alias="from")
    to_date: LocalDate | None = Field(None, alias="to")
