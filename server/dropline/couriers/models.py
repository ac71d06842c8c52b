from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from dropline.core.database import Base


class JobDecline(Base):
    """Keeps a job from being offered again to the courier who declined it."""

    __tablename__ = "job_declines"

    delivery_id: Mapped[UUID] = mapped_column(
        ForeignKey("deliveries.id", ondelete="CASCADE"), primary_key=True
    )
    courier_id: Mapped[UUID] = mapped_column(
        ForeignKey("riders.id", ondelete="CASCADE"), primary_key=True
    )


class NoCourierAlert(Base):
    """Records that the dispatchers know of a job that has waited since `dispatch_at`."""

    __tablename__ = "no_courier_alerts"

    delivery_id: Mapped[UUID] = mapped_column(
        ForeignKey("deliveries.id", ondelete="CASCADE"), primary_key=True
    )
    dispatch_at: Mapped[datetime] = mapped_column(primary_key=True)
