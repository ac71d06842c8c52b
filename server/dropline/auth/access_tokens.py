from datetime import timedelta
from uuid import UUID

import jwt

from dropline.core.crypto import derive_key
from dropline.core.errors import UnauthenticatedError
from dropline.core.runtime import Runtime
from dropline.core.settings import Settings

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
ALGORITHM = "HS256"
KEY_PURPOSE = "access-token"


def load_signing_key(settings: Settings, purpose: str) -> jwt.Key:
    return jwt.Key.load(derive_key(settings, purpose), ALGORITHM)


def issue_access_token(runtime: Runtime, member_id: UUID) -> str:
    claims = {"sub": str(member_id), "exp": runtime.clock.now() + ACCESS_TOKEN_LIFETIME}
    return jwt.encode(claims, load_signing_key(runtime.settings, KEY_PURPOSE), ALGORITHM)


def verify_access_token(runtime: Runtime, token: str) -> UUID:
    """Return the member id of `token`."""
    key = load_signing_key(runtime.settings, KEY_PURPOSE)
    try:
        # PyJWT would compare `exp` with the system clock instead of the runtime's.
        claims = jwt.decode(token, key, [ALGORITHM], options={"verify_exp": False})
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError("The bearer token is not an access token or API key") from error
    if claims["exp"] <= runtime.clock.now().timestamp():
        raise UnauthenticatedError("The access token has expired")
    return UUID(claims["sub"])
