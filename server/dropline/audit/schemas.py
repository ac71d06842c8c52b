from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from dropline.audit.models import AuditCategory
from dropline.core.database import JsonObject
from dropline.core.pagination import Page, PageQuery
from dropline.core.schemas import LocalDate, Schema, limit_text


class AuditQuery(PageQuery):
    category: AuditCategory | None = None
    actor: Annotated[str, limit_text(320)] | None = None
    from_date: LocalDate | None = Field(None, alias="from", description="Local date, inclusive.")
    to_date: LocalDate | None = Field(None, alias="to", description="Local date, inclusive.")
    target_id: UUID | None = None


class AuditEntryResponse(Schema):
    id: UUID
    actor: str
    category: AuditCategory
    action: str = Field(examples=["delivery.created"])
    target_id: UUID | None
    target_label: str | None
    before: JsonObject | None
    after: JsonObject | None
    at: datetime


class AuditEntryPage(Page[AuditEntryResponse]):
    pass


class AuditActorList(Schema):
    items: list[str]
    next_cursor: None = None
