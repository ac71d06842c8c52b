from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, literal_column
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from dropline.core.database import Base, JsonObject, PartnerId, PrimaryKey
from dropline.order_imports.drafts import SkipReason
from dropline.partners.models import DeliveryMode


class StorePlatform(StrEnum):
    SHOPIFY = "shopify"
    WOOCOMMERCE = "woocommerce"


class OrderState(StrEnum):
    PENDING = "pending"
    NEEDS_REVIEW = "needs_review"
    IMPORTED = "imported"
    SKIPPED = "skipped"
    CANCELLED = "cancelled"
    DISMISSED = "dismissed"


class StoreConnection(Base):
    __tablename__ = "store_connections"

    id: Mapped[PrimaryKey]
    partner_id: Mapped[PartnerId] = mapped_column(index=True)
    platform: Mapped[StorePlatform]
    name: Mapped[str]
    location_id: Mapped[UUID] = mapped_column(ForeignKey("locations.id", ondelete="CASCADE"))
    mode: Mapped[DeliveryMode]
    # NULL until the owner has copied the secret from a store that issues its own.
    encrypted_secret: Mapped[str | None]
    # The shop's address, as its first signed webhook named it.
    store_host: Mapped[str | None]
    last_order_at: Mapped[datetime | None]
    # When a signature last failed. The next valid one clears it.
    rejected_at: Mapped[datetime | None]
    created_at: Mapped[datetime]
    deleted_at: Mapped[datetime | None]


class StoreEvent(Base):
    """A signed webhook, stored before anything is read from it."""

    __tablename__ = "store_events"

    id: Mapped[PrimaryKey]
    connection_id: Mapped[UUID] = mapped_column(
        ForeignKey("store_connections.id", ondelete="CASCADE"), index=True
    )
    body: Mapped[bytes]
    failure_count: Mapped[int] = mapped_column(default=0)
    # NULL once the event has been applied.
    due_at: Mapped[datetime | None]
    received_at: Mapped[datetime] = mapped_column(index=True)


Index("ix_store_events_due", StoreEvent.due_at, postgresql_where=StoreEvent.due_at.is_not(None))


class CsvImport(Base):
    __tablename__ = "csv_imports"

    id: Mapped[PrimaryKey]
    partner_id: Mapped[PartnerId] = mapped_column(index=True)
    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"))
    file_name: Mapped[str]
    order_count: Mapped[int]
    duplicate_count: Mapped[int]
    skipped_count: Mapped[int]
    created_at: Mapped[datetime]


class OrderImport(Base):
    """One order of a store or a file, written only under `locks.lock_order_imports`."""

    __tablename__ = "order_imports"

    id: Mapped[PrimaryKey]
    partner_id: Mapped[PartnerId]
    fingerprint: Mapped[str]

    connection_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("store_connections.id", ondelete="CASCADE")
    )
    connection: Mapped[StoreConnection | None] = relationship(lazy="selectin")
    external_id: Mapped[str | None]
    store_updated_at: Mapped[datetime | None]

    csv_import_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("csv_imports.id", ondelete="CASCADE"), index=True
    )
    csv_import: Mapped[CsvImport | None] = relationship(lazy="selectin")
    row_number: Mapped[int | None]

    location_id: Mapped[UUID] = mapped_column(ForeignKey("locations.id", ondelete="CASCADE"))
    mode: Mapped[DeliveryMode]
    is_test: Mapped[bool]
    draft: Mapped[JsonObject]
    # What was wrong in the source, which no later check can clear.
    source_issues: Mapped[list[JsonObject]] = mapped_column(JSONB)
    # `source_issues` and the findings of the last check.
    issues: Mapped[list[JsonObject]] = mapped_column(JSONB)

    state: Mapped[OrderState]
    skip_reason: Mapped[SkipReason | None]
    delivery_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("deliveries.id", ondelete="CASCADE"), index=True
    )
    created_at: Mapped[datetime]

    @property
    def platform(self) -> StorePlatform | None:
        return self.connection.platform if self.connection else None

    @property
    def source_name(self) -> str:
        if self.connection:
            return self.connection.name
        return self.csv_import.file_name if self.csv_import else ""


# A SQL literal, since a bound parameter keeps a prepared plan off the partial index.
IS_PENDING = OrderImport.state == literal_column(f"'{OrderState.PENDING}'")

Index("uq_order_imports_store", OrderImport.connection_id, OrderImport.external_id, unique=True)
Index("ix_order_imports_connection", OrderImport.connection_id, OrderImport.id)
Index("ix_order_imports_fingerprint", OrderImport.partner_id, OrderImport.fingerprint)
Index("ix_order_imports_partner", OrderImport.partner_id, OrderImport.id)
Index("ix_order_imports_state", OrderImport.partner_id, OrderImport.state, OrderImport.id)
Index(
    "ix_order_imports_pending", OrderImport.partner_id, OrderImport.id, postgresql_where=IS_PENDING
)
