from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from dropline.billing.models import InvoiceLineKind, InvoiceStatus, PlanId, SubscriptionStatus
from dropline.billing.plan_changes import PlanChange
from dropline.core.pagination import Page
from dropline.core.schemas import Money, RequestSchema, Schema


class PlanResponse(Schema):
    id: PlanId
    name: str
    monthly_delivery_limit: int
    api_key_limit: int
    webhook_limit: int
    price: Money = Field(description="For one month, in the partner's currency.")


class PlanOption(PlanResponse):
    change: PlanChange = Field(description="What choosing this plan does.")
    amount_due_now: Money = Field(description="The prorated invoice of an upgrade, else zero.")


class PlanOptionList(Schema):
    items: list[PlanOption]


class PlanChangeRequest(RequestSchema):
    plan_id: PlanId


class SubscriptionResponse(Schema):
    plan_id: PlanId
    plan: PlanResponse
    next_plan: PlanResponse | None = Field(description="A downgrade that applies at `periodEnd`.")
    status: SubscriptionStatus
    currency: str
    period_start: datetime
    period_end: datetime
    used_deliveries: int
    used_api_keys: int
    used_webhooks: int
    monthly_delivery_limit: int = Field(description="In force: the Free limit while past due.")
    api_key_limit: int
    webhook_limit: int
    uninvoiced_delivery_count: int
    uninvoiced_fees: Money = Field(description="Final delivery fees that await the next invoice.")


class InvoiceLineResponse(Schema):
    kind: InvoiceLineKind
    description: str
    period_start: datetime
    period_end: datetime
    quantity: int
    amount: Money = Field(description="The line's total. A credit is negative.")


class InvoiceResponse(Schema):
    id: UUID
    number: str = Field(examples=["DL-0214"])
    amount: Money
    currency: str
    status: InvoiceStatus
    is_overdue: bool
    issued_at: datetime
    due_at: datetime
    lines: list[InvoiceLineResponse]
    hosted_url: str = Field(description="A printable page. The link expires after one hour.")


class InvoicePage(Page[InvoiceResponse]):
    pass


class PaymentMethodResponse(Schema):
    type: Literal["bank_transfer"] = "bank_transfer"
    hosted_url: str = Field(description="Payment instructions. The link expires after one hour.")
