"""Registration. No response differs between a new address and one that has an account."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from dropline.audit.models import AuditCategory
from dropline.audit.service import AuditEvent, record_audit_events
from dropline.auth.activation import activate_member
from dropline.auth.caller import Caller
from dropline.auth.email_codes import consume_code, issue_code
from dropline.auth.login_sessions import start_login_session
from dropline.auth.models import CodePurpose, Signup
from dropline.auth.passwords import hash_password
from dropline.auth.schemas import SignupRequest, TokenPair, VerifyEmailRequest
from dropline.auth.throttles import CODE_REQUESTS, enforce_throttle
from dropline.core.runtime import UnitOfWork
from dropline.members.models import Member, Role
from dropline.members.queries import find_active_member
from dropline.notifications.mail import queue_mail
from dropline.partners.service import create_partner

SIGNUP_LIFETIME = timedelta(days=7)


async def create_signup(uow: UnitOfWork, request: SignupRequest) -> Signup:
    await enforce_throttle(uow, CODE_REQUESTS, request.email)
    # Stored even if the address has an account. Otherwise a sign-in with this password would
    # answer `email_not_verified` only for new addresses.
    signup = Signup(
        **request.model_dump(exclude={"password"}, by_alias=False),
        password_hash=await hash_password(uow.runtime, request.password),
        expires_at=uow.now() + SIGNUP_LIFETIME,
    )
    uow.session.add(signup)
    await uow.session.flush()
    await _send_verification(uow, signup)
    return signup


async def resend_verification_code(uow: UnitOfWork, email: str, signup_id: UUID | None) -> None:
    await enforce_throttle(uow, CODE_REQUESTS, email)
    if signup := await find_latest_signup(uow, email, signup_id=signup_id):
        await _send_verification(uow, signup)


async def complete_signup(uow: UnitOfWork, request: VerifyEmailRequest) -> TokenPair:
    email_code = await consume_code(
        uow, CodePurpose.VERIFICATION, request.email, request.code, signup_id=request.signup_id
    )
    signup = await uow.session.get_one(Signup, email_code.signup_id)
    partner = await create_partner(
        uow,
        name=signup.business_name,
        business_type=signup.business_type,
        country=signup.country,
        currency=signup.currency,
        time_zone=signup.time_zone,
    )
    owner = Member(
        partner_id=partner.id,
        email=signup.email,
        password_hash=signup.password_hash,
        role=Role.OWNER,
        created_at=uow.now(),
    )
    await activate_member(uow, owner)
    await uow.session.delete(signup)

    fields = {"name": partner.name, "type": partner.type, "timeZone": partner.time_zone}
    await record_audit_events(
        uow,
        Caller.for_member(owner, partner),
        AuditEvent(
            AuditCategory.ACCOUNT, "partner.created", partner.id, partner.name, after=fields
        ),
    )
    return start_login_session(uow, owner)


async def find_latest_signup(
    uow: UnitOfWork, email: str, *, signup_id: UUID | None = None
) -> Signup | None:
    statement = select(Signup).where(Signup.email == email, Signup.expires_at > uow.now())
    if signup_id:
        statement = statement.where(Signup.id == signup_id)
    signup: Signup | None = await uow.session.scalar(
        statement.order_by(Signup.expires_at.desc()).limit(1)
    )
    return signup


async def _send_verification(uow: UnitOfWork, signup: Signup) -> None:
    if member := await find_active_member(uow, signup.email):
        queue_mail(
            uow,
            to=signup.email,
            subject="You already have a Dropline account",
            template="account_exists",
            context={},
            partner_id=member.partner_id,
        )
        return
    code = await issue_code(uow, CodePurpose.VERIFICATION, signup.email, signup_id=signup.id)
    queue_mail(
        uow,
        to=signup.email,
        subject="Your Dropline verification code",
        template="verification_code",
        context={"code": code, "business_name": signup.business_name},
    )
