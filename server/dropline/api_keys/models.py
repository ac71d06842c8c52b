from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from dropline.core.database import Base, PartnerId, PrimaryKey


class ApiKeyEnv(StrEnum):
    TEST = "test"
    LIVE = "live"


class ApiKeyStatus(StrEnum):
    ACTIVE = "active"
    REVOKED = "revoked"


class ApiKey(Base):
    __tablename__ = "api_keys"
    __table_args__ = (Index(None, "partner_id", "created_at", "id"),)

    id: Mapped[PrimaryKey]
    partner_id: Mapped[PartnerId]
    name: Mapped[str]
    env: Mapped[ApiKeyEnv]
    prefix: Mapped[str]
    secret_hash: Mapped[str] = mapped_column(unique=True)
    status: Mapped[ApiKeyStatus]
    created_at: Mapped[datetime]
    last_used_at: Mapped[datetime | None]
    revoked_at: Mapped[datetime | None]


class ApiRequestLog(Base):
    __tablename__ = "api_request_logs"
    __table_args__ = (Index(None, "partner_id", "at", "id"),)

    id: Mapped[PrimaryKey]
    partner_id: Mapped[PartnerId]
    api_key_id: Mapped[UUID] = mapped_column(ForeignKey("api_keys.id", ondelete="CASCADE"))
    api_key: Mapped[ApiKey] = relationship(lazy="joined", innerjoin=True)
    request_id: Mapped[str]
    method: Mapped[str]
    path: Mapped[str]
    status_code: Mapped[int]
    error_code: Mapped[str | None]
    duration_ms: Mapped[int]
    at: Mapped[datetime]
