from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from dropline.core.database import Base, PrimaryKey
from dropline.partners.models import BusinessType


class Signup(Base):
    """A registration that becomes a partner and its owner once the address is verified.

    An address can have several, so that a later registration never overwrites an earlier one.
    """

    __tablename__ = "signups"

    # Random, since the client presents it to select its own registration.
    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(index=True)
    password_hash: Mapped[str]
    business_name: Mapped[str]
    business_type: Mapped[BusinessType]
    country: Mapped[str]
    currency: Mapped[str]
    time_zone: Mapped[str]
    expires_at: Mapped[datetime]


class CodePurpose(StrEnum):
    VERIFICATION = "verification"
    PASSWORD_RESET = "password_reset"
    INVITATION = "invitation"


class EmailCode(Base):
    """A six-digit code. It belongs to a sign-up for VERIFICATION, and otherwise to a member."""

    __tablename__ = "email_codes"

    id: Mapped[PrimaryKey]
    purpose: Mapped[CodePurpose]
    email: Mapped[str] = mapped_column(index=True)
    signup_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("signups.id", ondelete="CASCADE"), index=True
    )
    member_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("members.id", ondelete="CASCADE"), index=True
    )
    code_hash: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime]


class LoginSession(Base):
    """One sign-in on one device. Each refresh increments `generation`."""

    __tablename__ = "login_sessions"

    id: Mapped[PrimaryKey]
    member_id: Mapped[UUID] = mapped_column(
        ForeignKey("members.id", ondelete="CASCADE"), index=True
    )
    generation: Mapped[int]
    rotated_at: Mapped[datetime]


class ThrottleCounter(Base):
    __tablename__ = "throttle_counters"

    # A hash of the throttle's name and the e-mail or client address.
    key: Mapped[str] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    expires_at: Mapped[datetime]
