from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from dropline.core.database import Base, PartnerId, PrimaryKey
from dropline.core.geometry import Point


class Location(Base):
    __tablename__ = "locations"

    id: Mapped[PrimaryKey]
    partner_id: Mapped[PartnerId] = mapped_column(index=True)
    label: Mapped[str]
    address: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    contact_phone: Mapped[str]
    created_at: Mapped[datetime]
    deleted_at: Mapped[datetime | None]

    @property
    def point(self) -> Point:
        return Point(self.lat, self.lng)
