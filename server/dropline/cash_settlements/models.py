from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from dropline.core.database import Base, PartnerId, PrimaryKey


class CashSettlement(Base):
    """One handover of cash to the partner. It closes the deliveries that reference it."""

    __tablename__ = "cash_settlements"
    __table_args__ = (Index(None, "partner_id", "settled_at", "id"),)

    id: Mapped[PrimaryKey]
    partner_id: Mapped[PartnerId]
    # NULL for the cash of the platform's couriers, which the operator pays out.
    rider_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("riders.id", ondelete="CASCADE"), index=True
    )
    holder_name: Mapped[str]
    delivery_count: Mapped[int]
    currency: Mapped[str]
    expected: Mapped[Decimal]
    collected: Mapped[Decimal]
    remitted: Mapped[Decimal]
    note: Mapped[str]
    settled_by: Mapped[str]
    settled_at: Mapped[datetime]

    @property
    def shortfall(self) -> Decimal:
        return max(self.expected - self.remitted, Decimal("0.00"))
