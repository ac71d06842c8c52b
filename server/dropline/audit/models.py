from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from dropline.core.database import Base, JsonObject, PartnerId, PrimaryKey


class AuditCategory(StrEnum):
    ACCOUNT = "account"
    INTEGRATION = "integration"
    API = "api"
    DELIVERY = "delivery"


class AuditEntry(Base):
    """Append-only: a trigger refuses UPDATE and TRUNCATE, and DELETE while the partner exists."""

    __tablename__ = "audit_entries"
    __table_args__ = (
        Index(None, "partner_id", "at", "id"),
        Index(None, "partner_id", "category", "at", "id"),
        Index(None, "partner_id", "actor", "at", "id"),
        Index(None, "target_id"),
    )

    id: Mapped[PrimaryKey]
    partner_id: Mapped[PartnerId]
    actor: Mapped[str]
    category: Mapped[AuditCategory]
    action: Mapped[str]
    target_id: Mapped[UUID | None]
    target_label: Mapped[str | None]
    before: Mapped[JsonObject | None]
    after: Mapped[JsonObject | None]
    at: Mapped[datetime]
