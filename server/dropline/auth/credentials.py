"""Signing in with a password, and resetting or changing it."""

from dropline.auth.email_codes import consume_code, issue_code
from dropline.auth.errors import EmailNotVerifiedError, InvalidCredentialsError, WrongPasswordError
from dropline.auth.login_sessions import end_all_login_sessions, start_login_session
from dropline.auth.models import CodePurpose
from dropline.auth.passwords import hash_password, verify_password
from dropline.auth.schemas import (
    ChangePasswordRequest,
    LoginRequest,
    ResetPasswordRequest,
    TokenPair,
)
from dropline.auth.signups import find_latest_signup
from dropline.auth.throttles import (
    CODE_REQUESTS,
    PASSWORD_ATTEMPTS,
    enforce_throttle,
    reset_throttle,
)
from dropline.core.runtime import UnitOfWork
from dropline.members.audit import record_own_action
from dropline.members.models import Member
from dropline.members.queries import find_active_member
from dropline.notifications.mail import queue_mail


async def sign_in_with_password(uow: UnitOfWork, request: LoginRequest) -> TokenPair:
    """Every refusal costs two hashes, whether the address has an account, a sign-up or neither."""
    member = await find_active_member(uow, request.email)
    signup = await find_latest_signup(uow, request.email)
    # Its commit also returns the connection to the pool for the time of the hashes.
    await enforce_throttle(uow, PASSWORD_ATTEMPTS, request.email)

    member_hash = member.password_hash if member else None
    if await verify_password(uow.runtime, request.password, member_hash) and member:
        # Waits for a password change or removal in progress, whose revocation would miss
        # the session that starts here.
        await uow.session.refresh(member, with_for_update={"read": True})
        if member.password_hash == member_hash:
            await reset_throttle(uow, PASSWORD_ATTEMPTS, request.email)
            await record_own_action(uow, member, "member.signed_in")
            return start_login_session(uow, member)

    signup_hash = signup.password_hash if signup else None
    if await verify_password(uow.runtime, request.password, signup_hash) and signup:
        raise EmailNotVerifiedError(
            "email is not verified; call POST /auth/verify-email with the e-mailed code",
            extensions={"signupId": str(signup.id)},
        )
    raise InvalidCredentialsError("email and password match no account")


async def send_reset_code(uow: UnitOfWork, email: str) -> None:
    await enforce_throttle(uow, CODE_REQUESTS, email)
    if member := await find_active_member(uow, email):
        code = await issue_code(uow, CodePurpose.PASSWORD_RESET, email, member_id=member.id)
        queue_mail(
            uow,
            to=email,
            subject="Your Dropline password reset code",
            template="password_reset_code",
            context={"code": code},
            partner_id=member.partner_id,
        )


async def reset_password_with_code(uow: UnitOfWork, request: ResetPasswordRequest) -> TokenPair:
    password_hash = await hash_password(uow.runtime, request.password)
    email_code = await consume_code(uow, CodePurpose.PASSWORD_RESET, request.email, request.code)
    member = await uow.session.get_one(Member, email_code.member_id)
    return await _replace_password(uow, member, password_hash, "member.password_reset")


async def change_own_password(
    uow: UnitOfWork, member: Member, request: ChangePasswordRequest
) -> TokenPair:
    await enforce_throttle(uow, PASSWORD_ATTEMPTS, member.email)
    if not await verify_password(uow.runtime, request.current_password, member.password_hash):
        raise WrongPasswordError("currentPassword is wrong", field="currentPassword")
    password_hash = await hash_password(uow.runtime, request.new_password)
    return await _replace_password(uow, member, password_hash, "member.password_changed")


async def _replace_password(
    uow: UnitOfWork, member: Member, password_hash: str, action: str
) -> TokenPair:
    member.password_hash = password_hash
    await end_all_login_sessions(uow, member)
    await reset_throttle(uow, PASSWORD_ATTEMPTS, member.email)
    await record_own_action(uow, member, action)
    return start_login_session(uow, member)
