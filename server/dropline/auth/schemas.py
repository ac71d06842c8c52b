from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from dropline.auth.permissions import Permission
from dropline.core.schemas import RequestSchema, Schema
from dropline.members.schemas import Email, MemberName, NewPassword, Password, Profile
from dropline.partners.models import BusinessType
from dropline.partners.schemas import BusinessName, Country, Currency, PartnerResponse, TimeZone

Code = Annotated[
    str, StringConstraints(strip_whitespace=True, pattern=r"^[0-9]{6}$"), Field(examples=["042817"])
]
SignupId = Annotated[
    UUID | None, Field(description="Selects one sign-up if the address has several.")
]


class SignupRequest(RequestSchema):
    email: Email
    password: NewPassword
    business_name: BusinessName
    business_type: BusinessType
    country: Country
    currency: Currency
    time_zone: TimeZone


class SignupResponse(Schema):
    signup_id: UUID


class VerifyEmailRequest(RequestSchema):
    email: Email
    code: Code
    signup_id: SignupId = None


class ResendVerificationRequest(RequestSchema):
    email: Email
    signup_id: SignupId = None


class LoginRequest(RequestSchema):
    email: Email
    password: Password


class RefreshTokenRequest(RequestSchema):
    refresh_token: Annotated[str, StringConstraints(max_length=1000)]


class ForgotPasswordRequest(RequestSchema):
    email: Email


class ResetPasswordRequest(RequestSchema):
    email: Email
    code: Code
    password: NewPassword


class ChangePasswordRequest(RequestSchema):
    current_password: Password
    new_password: NewPassword


class AcceptInvitationRequest(RequestSchema):
    email: Email
    code: Code
    name: MemberName
    password: NewPassword


class CodeRequestReceipt(Schema):
    """The same for every address, whether or not an e-mail was sent."""

    status: Literal["accepted"] = "accepted"


class TokenPair(Schema):
    access_token: str
    refresh_token: str


class SessionResponse(Schema):
    member: Profile
    partner: PartnerResponse
    permissions: list[Permission]
    needs_onboarding: bool = Field(description="True for an owner who never added a location.")
