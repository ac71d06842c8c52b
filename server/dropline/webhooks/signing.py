"""Signing secrets, and the signature headers of a request."""

import base64
import hmac
import secrets
from collections.abc import Sequence
from datetime import datetime

SECRET_PREFIX = "whsec_"
SECRET_BYTE_COUNT = 24


def generate_secret() -> str:
    return SECRET_PREFIX + base64.b64encode(secrets.token_bytes(SECRET_BYTE_COUNT)).decode()


def build_signature_headers(
    signing_secrets: Sequence[str], *, event_id: str, body: bytes, sent_at: datetime
) -> dict[str, str]:
    """Return `Dropline-Signature` and the Standard Webhooks headers, with one value per secret."""
    timestamp = str(int(sent_at.timestamp()))
    signed_content = f"{event_id}.{timestamp}.".encode() + body
    return {
        "Dropline-Signature": " ".join(_sign_body(secret, body) for secret in signing_secrets),
        "webhook-id": event_id,
        "webhook-timestamp": timestamp,
        "webhook-signature": " ".join(
            _sign_standard_content(secret, signed_content) for secret in signing_secrets
        ),
    }


def _sign_body(secret: str, body: bytes) -> str:
    return f"sha256={hmac.digest(secret.encode(), body, 'sha256').hex()}"


def _sign_standard_content(secret: str, content: bytes) -> str:
    key = base64.b64decode(secret.removeprefix(SECRET_PREFIX))
    return f"v1,{base64.b64encode(hmac.digest(key, content, 'sha256')).decode()}"
