"""Expiring links to the hosted pages, which a browser opens without a bearer token."""

from datetime import timedelta
from enum import StrEnum
from uuid import UUID

from dropline.core.runtime import UnitOfWork
from dropline.core.signed_tokens import read_claims, sign_claims

LINK_LIFETIME = timedelta(hours=1)
PAGES_PATH = "/billing/pages"


class HostedPage(StrEnum):
    INVOICE = "invoice"
    PAYMENT_METHOD = "payment-method"


def create_page_url(uow: UnitOfWork, page: HostedPage, subject_id: UUID) -> str:
    claims = {"sub": subject_id.hex, "exp": uow.now() + LINK_LIFETIME}
    token = sign_claims(uow.runtime, f"billing-page:{page}", claims)
    return f"{uow.settings.public_url}{PAGES_PATH}/{page}/{token}"


def read_page_token(uow: UnitOfWork, page: HostedPage, token: str) -> UUID | None:
    """Return the subject id of `token`, or None if it is invalid or has expired."""
    claims = read_claims(uow.runtime, f"billing-page:{page}", token)
    return UUID(claims["sub"]) if claims else None
