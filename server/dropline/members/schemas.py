from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, StringConstraints
from pydantic_core import PydanticCustomError

from dropline.core.pagination import Page
from dropline.core.schemas import RequestSchema, Schema, limit_text
from dropline.members.models import MemberStatus, Role


def _normalize_email(email: str) -> str:
    # Mail to any other local part needs SMTPUTF8 on every server of its route.
    if not email.rpartition("@")[0].isascii():
        raise PydanticCustomError("invalid_email", "The part before @ must be ASCII")
    return email.lower()


Email = Annotated[EmailStr, AfterValidator(_normalize_email)]
MemberName = Annotated[str, limit_text(80)]
Password = Annotated[str, StringConstraints(min_length=1, max_length=200)]
NewPassword = Annotated[str, StringConstraints(min_length=8, max_length=200)]


class Profile(Schema):
    id: UUID
    email: str
    name: str
    role: Role


class ProfileUpdate(RequestSchema):
    name: MemberName


class MemberResponse(Profile):
    status: MemberStatus
    created_at: datetime


class MemberPage(Page[MemberResponse]):
    pass


class MemberInvite(RequestSchema):
    email: Email
    role: Role


class MemberUpdate(RequestSchema):
    role: Role
