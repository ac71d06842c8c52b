from datetime import date
from decimal import Decimal

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from dropline.core.database import Base, PartnerId
from dropline.deliveries.models import DeliverySource
from dropline.partners.models import DeliveryMode


class DeliveryRollup(Base):
    """The measures of the live deliveries that a partner created on one local day."""

    __tablename__ = "delivery_rollups"

    partner_id: Mapped[PartnerId] = mapped_column(primary_key=True)
    day: Mapped[date] = mapped_column(primary_key=True)
    mode: Mapped[DeliveryMode] = mapped_column(primary_key=True)
    source: Mapped[DeliverySource] = mapped_column(primary_key=True)

    total_count: Mapped[int]
    completed_count: Mapped[int]
    failed_count: Mapped[int]
    cancelled_count: Mapped[int]
    on_time_count: Mapped[int]
    delivery_seconds: Mapped[int] = mapped_column(BigInteger)
    spend: Mapped[Decimal]
