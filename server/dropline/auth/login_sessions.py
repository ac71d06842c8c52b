"""Login sessions and their rotating refresh tokens."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete

from dropline.auth.access_tokens import issue_access_token
from dropline.auth.models import LoginSession
from dropline.auth.schemas import TokenPair
from dropline.core.database import generate_id
from dropline.core.errors import UnauthenticatedError
from dropline.core.runtime import UnitOfWork
from dropline.core.signed_tokens import read_claims, sign_claims
from dropline.members.audit import record_own_action
from dropline.members.models import Member

IDLE_TIMEOUT = timedelta(days=60)
REPEAT_WINDOW = timedelta(seconds=30)
KEY_PURPOSE = "refresh-token"


def start_login_session(uow: UnitOfWork, member: Member) -> TokenPair:
    login_session = LoginSession(
        id=generate_id(), member_id=member.id, generation=0, rotated_at=uow.now()
    )
    uow.session.add(login_session)
    return _issue_tokens(uow, login_session)


async def rotate_refresh_token(uow: UnitOfWork, refresh_token: str) -> TokenPair:
    session_id, generation = _decode_refresh_token(uow, refresh_token)
    login_session = await uow.session.get(LoginSession, session_id, with_for_update=True)
    now = uow.now()
    if login_session is None or now - login_session.rotated_at >= IDLE_TIMEOUT:
        raise UnauthenticatedError("refreshToken is revoked or has expired")

    is_repeat = (
        generation == login_session.generation - 1
        and now - login_session.rotated_at <= REPEAT_WINDOW
    )
    if generation == login_session.generation:
        login_session.generation += 1
        login_session.rotated_at = now
    elif not is_repeat:
        # Two clients hold this session, and the server cannot tell which one is the member's.
        await uow.session.delete(login_session)
        await uow.commit()
        raise UnauthenticatedError("refreshToken was already used, so its session is revoked")
    return _issue_tokens(uow, login_session)


async def end_login_session(uow: UnitOfWork, refresh_token: str) -> None:
    session_id, _ = _decode_refresh_token(uow, refresh_token)
    member_id = await uow.session.scalar(
        delete(LoginSession).where(LoginSession.id == session_id).returning(LoginSession.member_id)
    )
    if member_id:
        member = await uow.session.get_one(Member, member_id)
        await record_own_action(uow, member, "member.signed_out")


async def end_all_login_sessions(uow: UnitOfWork, member: Member) -> None:
    await uow.session.execute(delete(LoginSession).where(LoginSession.member_id == member.id))


def _issue_tokens(uow: UnitOfWork, login_session: LoginSession) -> TokenPair:
    # The claims hold nothing random, so a repeated refresh returns the same refresh token.
    claims = {"sid": str(login_session.id), "generation": login_session.generation}
    return TokenPair(
        access_token=issue_access_token(uow.runtime, login_session.member_id),
        refresh_token=sign_claims(uow.runtime, KEY_PURPOSE, claims),
    )


def _decode_refresh_token(uow: UnitOfWork, refresh_token: str) -> tuple[UUID, int]:
    claims = read_claims(uow.runtime, KEY_PURPOSE, refresh_token)
    if claims is None:
        raise UnauthenticatedError("refreshToken is not a refresh token")
    return UUID(claims["sid"]), claims["generation"]
