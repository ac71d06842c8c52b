from datetime import timedelta
from uuid import UUID

from dropline.core.errors import UnauthenticatedError
from dropline.core.runtime import Runtime
from dropline.core.signed_tokens import read_claims, sign_claims

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
KEY_PURPOSE = "access-token"


def issue_access_token(runtime: Runtime, member_id: UUID) -> str:
    claims = {"sub": str(member_id), "exp": runtime.clock.now() + ACCESS_TOKEN_LIFETIME}
    return sign_claims(runtime, KEY_PURPOSE, claims)


def verify_access_token(runtime: Runtime, token: str) -> UUID:
    """Return the member id of `token`."""
    claims = read_claims(runtime, KEY_PURPOSE, token)
    if claims is None:
        raise UnauthenticatedError(
            "The bearer token is neither an API key nor a current access token"
        )
    return UUID(claims["sub"])
