from datetime import datetime
from enum import StrEnum
from uuid import UUID

from fastapi import UploadFile
from pydantic import Field

from dropline.core.schemas import RequestSchema, Schema
from dropline.order_imports.drafts import OrderDraft, OrderIssue, SkipReason
from dropline.order_imports.spreadsheets.columns import CsvField
from dropline.order_imports.spreadsheets.files import CsvLayout
from dropline.order_imports.spreadsheets.values import DateOrder, DecimalMark
from dropline.partners.models import DeliveryMode


class CsvUpload(RequestSchema):
    file: UploadFile
    location_id: UUID
    mode: DeliveryMode | None = Field(
        None, description="For rows without a mode. Defaults to the partner's default mode."
    )
    mapping: str | None = Field(
        None,
        max_length=2000,
        description="A JSON object of field and column index. Replaces the recognized columns.",
        examples=['{"customerName": 0, "customerPhone": 2, "dropAddress": 1}'],
    )
    date_order: DateOrder | None = Field(None, description="How to read 03/04/2027.")
    decimal_mark: DecimalMark | None = Field(None, description="How to read 1.250.")


class RowResult(StrEnum):
    READY = "ready"
    NEEDS_REVIEW = "needs_review"
    DUPLICATE = "duplicate"
    SKIPPED = "skipped"


class CsvColumn(Schema):
    name: str
    sample: str = Field(description="The column's first value.")


class CsvFieldMapping(Schema):
    field: CsvField
    column_index: int | None
    is_required: bool


class CsvRowPreview(Schema):
    row_number: int
    result: RowResult
    draft: OrderDraft
    issues: list[OrderIssue]
    skip_reason: SkipReason | None


class CsvPreview(Schema):
    layout: CsvLayout
    columns: list[CsvColumn]
    fields: list[CsvFieldMapping]
    rows: list[CsvRowPreview]
    unchecked_address_count: int = Field(
        description="Rows whose address is looked up only during the import."
    )


class CsvImportResponse(Schema):
    id: UUID
    file_name: str
    order_count: int = Field(description="The sum of the other counts.")
    pending_count: int = Field(description="The import is complete when this is 0.")
    imported_count: int
    needs_review_count: int
    duplicate_count: int
    skipped_count: int
    created_at: datetime
