from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from dropline.core.database import Base, PrimaryKey


class AlertKind(StrEnum):
    DELIVERY_LIMIT_NEAR = "delivery_limit_near"
    DELIVERY_LIMIT_REACHED = "delivery_limit_reached"
    WEBHOOK_DISABLED = "webhook_disabled"
    INVOICE_ISSUED = "invoice_issued"
    INVOICE_OVERDUE = "invoice_overdue"
    DELIVERY_FAILED = "delivery_failed"
    NO_COURIER = "no_courier"
    ORDER_CANCELLED = "order_cancelled"
    ORDER_NEEDS_REVIEW = "order_needs_review"


class Notification(Base):
    """One alert in one member's inbox."""

    __tablename__ = "notifications"
    __table_args__ = (
        UniqueConstraint("member_id", "dedupe_key"),
        Index(None, "member_id", "created_at", "id"),
        Index("ix_notifications_unread", "member_id", postgresql_where=text("read_at IS NULL")),
    )

    id: Mapped[PrimaryKey]
    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"))
    kind: Mapped[AlertKind]
    title: Mapped[str]
    body: Mapped[str]
    subject_id: Mapped[UUID | None]
    dedupe_key: Mapped[str | None]
    created_at: Mapped[datetime]
    read_at: Mapped[datetime | None]


class OutgoingMail(Base):
    """An e-mail that the SMTP server has not accepted yet."""

    __tablename__ = "outgoing_mails"

    id: Mapped[PrimaryKey]
    partner_id: Mapped[UUID | None] = mapped_column(ForeignKey("partners.id", ondelete="CASCADE"))
    # Encrypted, since the message can hold a sign-in code.
    encrypted_message: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(index=True)
    created_at: Mapped[datetime]
