from collections.abc import Iterable
from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ColumnElement, ForeignKey, Index, and_, literal_column, or_
from sqlalchemy.orm import Mapped, mapped_column, relationship

from dropline.core.database import Base, JsonObject, PartnerId, PrimaryKey
from dropline.core.geometry import Point
from dropline.partners.models import DeliveryMode
from dropline.riders.models import Rider

FIRST_REFERENCE = 1001


class DeliveryStatus(StrEnum):
    CREATED = "created"
    ASSIGNED = "assigned"
    PICKED_UP = "picked_up"
    IN_TRANSIT = "in_transit"
    DELIVERED = "delivered"
    FAILED = "failed"
    CANCELLED = "cancelled"


BEFORE_PICKUP_STATUSES = (DeliveryStatus.CREATED, DeliveryStatus.ASSIGNED)
ACTIVE_STATUSES = (*BEFORE_PICKUP_STATUSES, DeliveryStatus.PICKED_UP, DeliveryStatus.IN_TRANSIT)


class DeliverySource(StrEnum):
    APP = "app"
    API = "api"


class FulfilledBy(StrEnum):
    SELF = "self"
    PLATFORM = "platform"


class ParcelSize(StrEnum):
    S = "S"
    M = "M"
    L = "L"


class FailReason(StrEnum):
    CUSTOMER_UNAVAILABLE = "customer_unavailable"
    WRONG_ADDRESS = "wrong_address"
    CUSTOMER_REFUSED = "customer_refused"
    PAYMENT_PROBLEM = "payment_problem"
    DAMAGED = "damaged"
    OTHER = "other"


class Delivery(Base):
    __tablename__ = "deliveries"

    id: Mapped[PrimaryKey]
    partner_id: Mapped[PartnerId]
    is_test: Mapped[bool]
    reference: Mapped[str]
    source: Mapped[DeliverySource]
    api_key_id: Mapped[UUID | None]
    retry_of_id: Mapped[UUID | None]
    version: Mapped[int]

    # The pickup is a copy, so that editing or deleting the location leaves history unchanged.
    location_id: Mapped[UUID] = mapped_column(ForeignKey("locations.id", ondelete="CASCADE"))
    pickup_label: Mapped[str]
    pickup_address: Mapped[str]
    pickup_lat: Mapped[float]
    pickup_lng: Mapped[float]
    drop_address: Mapped[str]
    drop_lat: Mapped[float]
    drop_lng: Mapped[float]
    distance_km: Mapped[float]

    customer_name: Mapped[str]
    customer_phone: Mapped[str]
    # The reference in lower case and the phone's digits with and without its country code.
    search_text: Mapped[str]
    items_note: Mapped[str]
    size: Mapped[ParcelSize]

    currency: Mapped[str]
    cod_amount: Mapped[Decimal | None]
    cod_collected: Mapped[Decimal | None]
    # Written only by cash_settlements. It is no part of the API's delivery.
    cash_settlement_id: Mapped[UUID | None]
    fee_quoted: Mapped[Decimal | None]
    fee_final: Mapped[Decimal | None]
    # The invoice that bills `fee_final`. Deferred, since the fees are summed before its insert.
    invoice_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("invoices.id", ondelete="SET NULL", deferrable=True, initially="DEFERRED")
    )

    mode: Mapped[DeliveryMode]
    fulfilled_by: Mapped[FulfilledBy]
    status: Mapped[DeliveryStatus]
    # The partner's rider or the platform's courier, as `fulfilled_by` says.
    assignee_id: Mapped[UUID | None] = mapped_column(ForeignKey("riders.id", ondelete="CASCADE"))
    assignee: Mapped[Rider | None] = relationship(lazy="joined")
    platform_job_id: Mapped[str | None]
    # When the delivery became due for its current fleet: creation, handoff or take-back, or
    # later if it is scheduled.
    dispatch_at: Mapped[datetime]

    tracking_token: Mapped[str] = mapped_column(unique=True)
    pin: Mapped[str | None]
    pin_attempt_count: Mapped[int]
    proof_photo_key: Mapped[str | None]
    recipient_name: Mapped[str | None]
    fail_reason: Mapped[FailReason | None]
    fail_note: Mapped[str | None]

    scheduled_at: Mapped[datetime | None]
    eta_at: Mapped[datetime]
    picked_up_at: Mapped[datetime | None]
    completed_at: Mapped[datetime | None]
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]

    @property
    def pickup(self) -> Point:
        return Point(self.pickup_lat, self.pickup_lng)

    @property
    def drop_off(self) -> Point:
        return Point(self.drop_lat, self.drop_lng)


def match_statuses(statuses: Iterable[DeliveryStatus]) -> ColumnElement[bool]:
    """Match by SQL literals, since bound parameters keep a prepared plan off a partial index."""
    return Delivery.status.in_([literal_column(f"'{status}'") for status in statuses])


IS_ACTIVE = match_statuses(ACTIVE_STATUSES)
IS_DELIVERED = match_statuses([DeliveryStatus.DELIVERED])
IS_FAILED_OR_CANCELLED = match_statuses([DeliveryStatus.FAILED, DeliveryStatus.CANCELLED])
IS_ACTIVE_AND_LIVE = and_(IS_ACTIVE, ~Delivery.is_test)
IS_UNASSIGNED = and_(IS_ACTIVE_AND_LIVE, Delivery.assignee_id.is_(None))
IS_RETRY = Delivery.retry_of_id.is_not(None)
HAS_UNINVOICED_FEE = and_(
    Delivery.fee_final > literal_column("0"), Delivery.invoice_id.is_(None), ~Delivery.is_test
)
HAS_UNSETTLED_CASH = and_(
    IS_DELIVERED,
    ~Delivery.is_test,
    or_(Delivery.cod_amount > literal_column("0"), Delivery.cod_collected > literal_column("0")),
    Delivery.cash_settlement_id.is_(None),
)

_SCOPE = (Delivery.partner_id, Delivery.is_test)
_CREATION_ORDER = (*_SCOPE, Delivery.created_at, Delivery.id)
Index("uq_deliveries_reference", *_SCOPE, Delivery.reference, unique=True)
Index("ix_deliveries_updated", *_SCOPE, Delivery.updated_at)
Index("ix_deliveries_created", *_CREATION_ORDER)
Index("ix_deliveries_mode", *_SCOPE, Delivery.mode, Delivery.created_at, Delivery.id)
Index("ix_deliveries_source", *_SCOPE, Delivery.source, Delivery.created_at, Delivery.id)
Index("ix_deliveries_active", *_SCOPE, Delivery.eta_at, Delivery.id, postgresql_where=IS_ACTIVE)
Index("ix_deliveries_delivered", *_CREATION_ORDER, postgresql_where=IS_DELIVERED)
Index("ix_deliveries_failed_cancelled", *_CREATION_ORDER, postgresql_where=IS_FAILED_OR_CANCELLED)
Index("ix_deliveries_active_assignee", Delivery.assignee_id, postgresql_where=IS_ACTIVE_AND_LIVE)
Index("ix_deliveries_retry_of", Delivery.retry_of_id, postgresql_where=IS_RETRY)
Index(
    "ix_deliveries_assigned",
    Delivery.partner_id,
    postgresql_where=and_(IS_ACTIVE_AND_LIVE, Delivery.assignee_id.is_not(None)),
)
Index("ix_deliveries_unassigned", Delivery.dispatch_at, postgresql_where=IS_UNASSIGNED)
Index(
    "ix_deliveries_unsettled_cash",
    Delivery.partner_id,
    Delivery.fulfilled_by,
    Delivery.assignee_id,
    Delivery.id,
    postgresql_include=["cod_amount", "cod_collected"],
    postgresql_where=HAS_UNSETTLED_CASH,
)
Index(
    "ix_deliveries_cash_settlement",
    Delivery.cash_settlement_id,
    Delivery.id,
    postgresql_where=Delivery.cash_settlement_id.is_not(None),
)
Index(
    "ix_deliveries_uninvoiced",
    Delivery.partner_id,
    postgresql_include=["fee_final"],
    postgresql_where=HAS_UNINVOICED_FEE,
)
Index(
    "ix_deliveries_invoice",
    Delivery.invoice_id,
    Delivery.completed_at,
    postgresql_where=Delivery.invoice_id.is_not(None),
)
Index(
    "ix_deliveries_search",
    Delivery.search_text,
    postgresql_using="gin",
    postgresql_ops={"search_text": "gin_trgm_ops"},
)


class StatusEvent(Base):
    __tablename__ = "status_events"

    id: Mapped[PrimaryKey]
    delivery_id: Mapped[UUID] = mapped_column(
        ForeignKey("deliveries.id", ondelete="CASCADE"), index=True
    )
    status: Mapped[DeliveryStatus]
    actor: Mapped[str]
    assignee_name: Mapped[str | None]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    at: Mapped[datetime]


class PartnerCounter(Base):
    """Its row lock puts all delivery writes of one partner into commit order."""

    __tablename__ = "partner_counters"

    partner_id: Mapped[PartnerId] = mapped_column(primary_key=True)
    last_change_at: Mapped[datetime]
    next_live_reference: Mapped[int] = mapped_column(BigInteger, default=FIRST_REFERENCE)
    next_test_reference: Mapped[int] = mapped_column(BigInteger, default=FIRST_REFERENCE)


class IdempotencyRecord(Base):
    __tablename__ = "idempotency_records"

    partner_id: Mapped[PartnerId] = mapped_column(primary_key=True)
    is_test: Mapped[bool] = mapped_column(primary_key=True)
    key: Mapped[str] = mapped_column(primary_key=True)
    # A batch has one record for each chunk that it commits.
    chunk_index: Mapped[int] = mapped_column(primary_key=True)
    request_hash: Mapped[str]
    response: Mapped[JsonObject]
    expires_at: Mapped[datetime] = mapped_column(index=True)
