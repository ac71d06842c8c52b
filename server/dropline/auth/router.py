from fastapi import APIRouter

from dropline.auth import credentials, login_sessions, signups
from dropline.auth.dependencies import AnyMember
from dropline.auth.guards import ANONYMOUS_GUARDS
from dropline.auth.schemas import (
    AcceptInvitationRequest,
    ChangePasswordRequest,
    CodeRequestReceipt,
    ForgotPasswordRequest,
    LoginRequest,
    RefreshTokenRequest,
    ResendVerificationRequest,
    ResetPasswordRequest,
    SessionResponse,
    SignupRequest,
    SignupResponse,
    TokenPair,
    VerifyEmailRequest,
)
from dropline.auth.session_summary import build_session_response
from dropline.core.dependencies import Uow
from dropline.members import invitations

router = APIRouter(tags=["Authentication"])


@router.post("/auth/signup", status_code=201, dependencies=ANONYMOUS_GUARDS)
async def sign_up(uow: Uow, body: SignupRequest) -> SignupResponse:
    """E-mail a verification code. The partner is created when the code is entered."""
    signup = await signups.create_signup(uow, body)
    return SignupResponse(signup_id=signup.id)


@router.post("/auth/verify-email", dependencies=ANONYMOUS_GUARDS)
async def verify_email(uow: Uow, body: VerifyEmailRequest) -> TokenPair:
    """Create the partner of the sign-up that `code` was sent for, and sign its owner in."""
    return await signups.complete_signup(uow, body)


@router.post("/auth/resend-verification", status_code=202, dependencies=ANONYMOUS_GUARDS)
async def resend_verification(uow: Uow, body: ResendVerificationRequest) -> CodeRequestReceipt:
    """Replace the code of `signupId`, or of the address's latest sign-up."""
    await signups.resend_verification_code(uow, body.email, body.signup_id)
    return CodeRequestReceipt()


@router.post("/auth/login", dependencies=ANONYMOUS_GUARDS)
async def log_in(uow: Uow, body: LoginRequest) -> TokenPair:
    return await credentials.sign_in_with_password(uow, body)


@router.post("/auth/refresh")
async def refresh_tokens(uow: Uow, body: RefreshTokenRequest) -> TokenPair:
    """Rotate the refresh token. The same request can be repeated for 30 seconds."""
    return await login_sessions.rotate_refresh_token(uow, body.refresh_token)


@router.post("/auth/logout", status_code=204)
async def log_out(uow: Uow, body: RefreshTokenRequest) -> None:
    await login_sessions.end_login_session(uow, body.refresh_token)


@router.post("/auth/forgot-password", status_code=202, dependencies=ANONYMOUS_GUARDS)
async def request_password_reset(uow: Uow, body: ForgotPasswordRequest) -> CodeRequestReceipt:
    """E-mail a reset code if the address has an account."""
    await credentials.send_reset_code(uow, body.email)
    return CodeRequestReceipt()


@router.post("/auth/reset-password", dependencies=ANONYMOUS_GUARDS)
async def reset_password(uow: Uow, body: ResetPasswordRequest) -> TokenPair:
    """Set the password, revoke the member's refresh tokens, and sign in."""
    return await credentials.reset_password_with_code(uow, body)


@router.post("/auth/accept-invitation", dependencies=ANONYMOUS_GUARDS)
async def accept_invitation(uow: Uow, body: AcceptInvitationRequest) -> TokenPair:
    return await invitations.accept_invitation(uow, body)


@router.post("/auth/change-password")
async def change_password(uow: Uow, caller: AnyMember, body: ChangePasswordRequest) -> TokenPair:
    """Set the password, revoke the member's refresh tokens, and return a new pair."""
    return await credentials.change_own_password(uow, caller.require_member(), body)


@router.get("/session")
async def get_session(uow: Uow, caller: AnyMember) -> SessionResponse:
    """Return the signed-in member, their partner and their permissions."""
    return await build_session_response(uow, caller)
