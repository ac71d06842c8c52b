"""Expiring links to the hosted pages, which a browser opens without a bearer token."""

from datetime import timedelta
from enum import StrEnum
from uuid import UUID

import jwt

from dropline.auth.access_tokens import ALGORITHM, load_signing_key
from dropline.core.runtime import UnitOfWork

LINK_LIFETIME = timedelta(hours=1)
PAGES_PATH = "/billing/pages"


class HostedPage(StrEnum):
    INVOICE = "invoice"
    PAYMENT_METHOD = "payment-method"


def create_page_url(uow: UnitOfWork, page: HostedPage, subject_id: UUID) -> str:
    claims = {"sub": subject_id.hex, "exp": uow.now() + LINK_LIFETIME}
    token = jwt.encode(claims, _load_page_key(uow, page), ALGORITHM)
    return f"{uow.settings.public_url}{PAGES_PATH}/{page}/{token}"


def read_page_token(uow: UnitOfWork, page: HostedPage, token: str) -> UUID | None:
    """Return the subject id of `token`, or None if it is invalid or has expired."""
    key = _load_page_key(uow, page)
    try:
        # PyJWT would compare `exp` with the system clock instead of the runtime's.
        claims = jwt.decode(token, key, [ALGORITHM], options={"verify_exp": False})
    except jwt.InvalidTokenError:
        return None
    return UUID(claims["sub"]) if claims["exp"] > uow.now().timestamp() else None


def _load_page_key(uow: UnitOfWork, page: HostedPage) -> jwt.Key:
    return load_signing_key(uow.settings, f"billing-page:{page}")
