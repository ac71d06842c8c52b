from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from dropline.core.database import Base, PrimaryKey
from dropline.core.geometry import Point

DEFAULT_CAPACITY = 3


class Rider(Base):
    """A partner's own rider or, without `partner_id`, a courier of the platform."""

    __tablename__ = "riders"

    id: Mapped[PrimaryKey]
    partner_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("partners.id", ondelete="CASCADE"), index=True
    )
    name: Mapped[str]
    phone: Mapped[str]
    active: Mapped[bool] = mapped_column(default=True)
    on_shift: Mapped[bool] = mapped_column(default=False)
    # Automatic assignment stops at this number of active deliveries.
    capacity: Mapped[int] = mapped_column(default=DEFAULT_CAPACITY)
    portal_token_hash: Mapped[str | None] = mapped_column(unique=True)
    last_lat: Mapped[float | None]
    last_lng: Mapped[float | None]
    last_seen_at: Mapped[datetime | None]
    created_at: Mapped[datetime]
    deleted_at: Mapped[datetime | None]

    @property
    def position(self) -> Point | None:
        if self.last_lat is None or self.last_lng is None:
            return None
        return Point(self.last_lat, self.last_lng)
