"""Six-digit codes: single use, expiring, stored hashed, five attempts."""

import hmac
import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select

from dropline.auth.errors import InvalidCodeError
from dropline.auth.models import CodePurpose, EmailCode
from dropline.core.crypto import derive_key
from dropline.core.runtime import UnitOfWork

MAX_ATTEMPT_COUNT = 5
CODE_LIFETIMES = {
    CodePurpose.VERIFICATION: timedelta(minutes=15),
    CodePurpose.PASSWORD_RESET: timedelta(minutes=15),
    CodePurpose.INVITATION: timedelta(days=7),
}


async def issue_code(
    uow: UnitOfWork,
    purpose: CodePurpose,
    email: str,
    *,
    signup_id: UUID | None = None,
    member_id: UUID | None = None,
) -> str:
    """Return a new code, which replaces the previous one of the same sign-up or member."""
    scope = {"purpose": purpose, "email": email, "signup_id": signup_id, "member_id": member_id}
    await uow.session.execute(delete(EmailCode).filter_by(**scope))
    code = f"{secrets.randbelow(1_000_000):06d}"
    expires_at = uow.now() + CODE_LIFETIMES[purpose]
    uow.session.add(EmailCode(**scope, code_hash=_hash_code(uow, code), expires_at=expires_at))
    return code


async def consume_code(
    uow: UnitOfWork, purpose: CodePurpose, email: str, code: str, *, signup_id: UUID | None = None
) -> EmailCode:
    """Delete and return the match of `code`, or commit a wrong attempt and raise."""
    statement = select(EmailCode).where(
        EmailCode.purpose == purpose,
        EmailCode.email == email,
        EmailCode.attempt_count < MAX_ATTEMPT_COUNT,
        EmailCode.expires_at > uow.now(),
    )
    if signup_id:
        statement = statement.where(EmailCode.signup_id == signup_id)
    candidates = list(await uow.session.scalars(statement.order_by(EmailCode.id).with_for_update()))

    for candidate in candidates:
        if hmac.compare_digest(candidate.code_hash, _hash_code(uow, code)):
            await uow.session.delete(candidate)
            return candidate
    for candidate in candidates:
        candidate.attempt_count += 1
    await uow.commit()
    raise InvalidCodeError("code is wrong or no longer valid for email", field="code")


def _hash_code(uow: UnitOfWork, code: str) -> str:
    # Keyed, since a plain hash of six digits can be reversed by trying them all.
    return hmac.digest(derive_key(uow.settings, "email-code"), code.encode(), "sha256").hex()
