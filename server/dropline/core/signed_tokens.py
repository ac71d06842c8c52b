"""JSON Web Tokens. Each purpose has its own key, so a token of one purpose serves no other."""

from typing import Any

import jwt

from dropline.core.crypto import derive_key
from dropline.core.runtime import Runtime

ALGORITHM = "HS256"


def sign_claims(runtime: Runtime, purpose: str, claims: dict[str, Any]) -> str:
    return jwt.encode(claims, _load_key(runtime, purpose), ALGORITHM)


def read_claims(runtime: Runtime, purpose: str, token: str) -> dict[str, Any] | None:
    """Return the claims of `token`, or None if it is invalid or has expired."""
    try:
        # PyJWT would compare `exp` with the system clock instead of the runtime's.
        claims = jwt.decode(
            token, _load_key(runtime, purpose), [ALGORITHM], options={"verify_exp": False}
        )
    except jwt.InvalidTokenError:
        return None
    has_expired = "exp" in claims and claims["exp"] <= runtime.clock.now().timestamp()
    return None if has_expired else claims


def _load_key(runtime: Runtime, purpose: str) -> jwt.Key:
    return jwt.Key.load(derive_key(runtime.settings, purpose), ALGORITHM)
