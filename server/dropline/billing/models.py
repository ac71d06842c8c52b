from datetime import datetime
from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from dropline.core.database import Base, PartnerId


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
    status: Mapped[SubscriptionStatus]
    period_start: Mapped[datetime]
    period_end: Mapped[datetime]
    used_deliveries: Mapped[int] = mapped_column(default=0)
    # The limit in force, stored so that one conditional UPDATE can enforce it.
    monthly_delivery_limit: Mapped[int]
