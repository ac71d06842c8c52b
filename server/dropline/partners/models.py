from datetime import datetime
from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from dropline.core.database import Base, PrimaryKey


class BusinessType(StrEnum):
    RESTAURANT = "restaurant"
    SUPERMARKET = "supermarket"
    PHARMACY = "pharmacy"
    CAMPUS = "campus"
    ECOMMERCE = "ecommerce"
    ENTERPRISE = "enterprise"


class DeliveryMode(StrEnum):
    SELF = "self"
    PLATFORM = "platform"
    HYBRID = "hybrid"


class Partner(Base):
    __tablename__ = "partners"

    id: Mapped[PrimaryKey]
    name: Mapped[str]
    type: Mapped[BusinessType]
    country: Mapped[str]
    currency: Mapped[str]
    time_zone: Mapped[str]
    default_mode: Mapped[DeliveryMode] = mapped_column(default=DeliveryMode.SELF)
    auto_assign_riders: Mapped[bool] = mapped_column(default=False)
    # NULL turns the automatic handoff off.
    auto_handoff_minutes: Mapped[int | None]
    requires_delivery_pin: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]
