from datetime import datetime, timedelta
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from dropline.core.database import Base, PartnerId, PrimaryKey

INVOICE_NUMBER_PREFIX = "DL-"
# From the issue of an invoice to its due date, and from there to a past-due subscription.
PAYMENT_TERM = timedelta(days=7)
GRACE_PERIOD = timedelta(days=14)


class PlanId(StrEnum):
    FREE = "free"
    GROWTH = "growth"
    SCALE = "scale"
    ENTERPRISE = "enterprise"


class SubscriptionStatus(StrEnum):
    TRIALING = "trialing"
    ACTIVE = "active"
    PAST_DUE = "past_due"
    CANCELLED = "cancelled"


class Subscription(Base):
    __tablename__ = "subscriptions"

    partner_id: Mapped[PartnerId] = mapped_column(primary_key=True)
    plan_id: Mapped[PlanId]
    # The plan of a downgrade, which applies at renewal.
    next_plan_id: Mapped[PlanId | None]
    status: Mapped[SubscriptionStatus]
    # Every period ends a whole number of months after this instant.
    anchor_at: Mapped[datetime]
    period_start: Mapped[datetime]
    period_end: Mapped[datetime] = mapped_column(index=True)
    used_deliveries: Mapped[int] = mapped_column(default=0)
    # The limit in force, stored so that one conditional UPDATE can enforce it.
    monthly_delivery_limit: Mapped[int]


class InvoiceStatus(StrEnum):
    OPEN = "open"
    PAID = "paid"
    VOID = "void"


class InvoiceLineKind(StrEnum):
    PLAN = "plan"
    PLAN_CREDIT = "plan_credit"
    DELIVERY_FEES = "delivery_fees"


class InvoiceLine(Base):
    __tablename__ = "invoice_lines"

    invoice_id: Mapped[UUID] = mapped_column(
        ForeignKey("invoices.id", ondelete="CASCADE"), primary_key=True
    )
    position: Mapped[int] = mapped_column(primary_key=True)
    kind: Mapped[InvoiceLineKind]
    description: Mapped[str]
    period_start: Mapped[datetime]
    period_end: Mapped[datetime]
    quantity: Mapped[int]
    amount: Mapped[Decimal]


class Invoice(Base):
    __tablename__ = "invoices"
    __table_args__ = (
        UniqueConstraint("partner_id", "renewed_period_start"),
        Index(None, "partner_id", "serial_number"),
        Index("ix_invoices_open", "due_at", postgresql_where=text("status = 'open'")),
    )

    id: Mapped[PrimaryKey]
    partner_id: Mapped[PartnerId]
    serial_number: Mapped[int] = mapped_column(BigInteger, Identity(), unique=True)
    # Set on the invoice of a renewal, so that the database refuses a second one for that period.
    renewed_period_start: Mapped[datetime | None]
    # A copy, so that renaming the business leaves issued invoices unchanged.
    partner_name: Mapped[str]
    currency: Mapped[str]
    amount: Mapped[Decimal]
    status: Mapped[InvoiceStatus]
    issued_at: Mapped[datetime]
    due_at: Mapped[datetime]
    overdue_alerted_at: Mapped[datetime | None]
    # When the operator marked it paid or void.
    closed_at: Mapped[datetime | None]
    lines: Mapped[list[InvoiceLine]] = relationship(order_by=InvoiceLine.position, lazy="selectin")

    @property
    def number(self) -> str:
        return format_invoice_number(self.serial_number)

    @property
    def past_due_at(self) -> datetime:
        return self.due_at + GRACE_PERIOD

    def is_overdue(self, now: datetime) -> bool:
        return self.status == InvoiceStatus.OPEN and self.due_at <= now


def format_invoice_number(serial_number: int) -> str:
    return f"{INVOICE_NUMBER_PREFIX}{serial_number:04d}"
