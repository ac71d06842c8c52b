from datetime import datetime
from uuid import UUID

from pydantic import Field

from dropline.core.pagination import Page, PageQuery
from dropline.core.schemas import Schema
from dropline.order_imports.drafts import OrderDraft, OrderIssue, SkipReason
from dropline.order_imports.models import OrderState, StorePlatform
from dropline.partners.models import DeliveryMode


class OrderImportQuery(PageQuery):
    state: OrderState | None = None
    connection_id: UUID | None = None
    csv_import_id: UUID | None = None


class OrderImportResponse(Schema):
    id: UUID
    state: OrderState
    source_name: str = Field(description="The name of the store connection or of the file.")
    platform: StorePlatform | None = Field(description="Null for an order from a file.")
    row_number: int | None
    location_id: UUID
    mode: DeliveryMode
    is_test: bool
    draft: OrderDraft
    issues: list[OrderIssue]
    skip_reason: SkipReason | None
    delivery_id: UUID | None
    created_at: datetime


class OrderImportPage(Page[OrderImportResponse]):
    pass


class OrderImportSummary(Schema):
    needs_review_count: int
    pending_count: int = Field(description="Orders that are accepted and not yet checked.")
