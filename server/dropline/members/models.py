from datetime import datetime
from enum import StrEnum

from sqlalchemy import ARRAY, Index, Text, text
from sqlalchemy.orm import Mapped, mapped_column

from dropline.core.database import Base, PartnerId, PrimaryKey


class Role(StrEnum):
    OWNER = "owner"
    DISPATCHER = "dispatcher"
    VIEWER = "viewer"


class MemberStatus(StrEnum):
    INVITED = "invited"
    ACTIVE = "active"
    REMOVED = "removed"


class Member(Base):
    __tablename__ = "members"
    __table_args__ = (
        Index("uq_members_email", "email", unique=True, postgresql_where=text("status = 'active'")),
    )

    id: Mapped[PrimaryKey]
    partner_id: Mapped[PartnerId] = mapped_column(index=True)
    # Stored in lower case.
    email: Mapped[str]
    name: Mapped[str] = mapped_column(default="")
    password_hash: Mapped[str | None]
    role: Mapped[Role]
    status: Mapped[MemberStatus]
    muted_alert_kinds: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    created_at: Mapped[datetime]
