from sqlalchemy import bindparam, select

from dropline.api_keys.errors import ApiKeyRevokedError
from dropline.api_keys.models import ApiKey, ApiKeyEnv, ApiKeyStatus
from dropline.auth.caller import Caller
from dropline.auth.permissions import API_KEY_PERMISSIONS
from dropline.core.batching import Batcher
from dropline.core.crypto import hash_token
from dropline.core.errors import UnauthenticatedError
from dropline.core.runtime import UnitOfWork
from dropline.partners.models import Partner

SELECT_API_KEY = (
    select(ApiKey.id, ApiKey.name, ApiKey.env, ApiKey.status, Partner)
    .join(Partner)
    .where(ApiKey.secret_hash == bindparam("secret_hash"))
)

_batcher: Batcher[None, Caller] = Batcher()


async def authenticate_api_key(uow: UnitOfWork, secret: str) -> Caller:
    """Read the key after the request has arrived, so that a revocation applies at once."""
    secret_hash = hash_token(secret)

    async def load_callers(requests: list[None]) -> list[Caller]:
        return [await _load_caller(uow, secret_hash)] * len(requests)

    return await _batcher.submit_item(secret_hash, None, load_callers)


async def _load_caller(uow: UnitOfWork, secret_hash: str) -> Caller:
    result = await uow.session.execute(SELECT_API_KEY, {"secret_hash": secret_hash})
    row = result.one_or_none()
    if row is None:
        raise UnauthenticatedError("The API key is unknown")
    key_id, name, env, status, partner = row
    if status == ApiKeyStatus.REVOKED:
        raise ApiKeyRevokedError("The API key was revoked")
    # Concurrent requests share the partner, which a rollback of this session would expire.
    uow.session.expunge(partner)
    return Caller(
        partner,
        actor=f"{name} (API key)",
        permissions=API_KEY_PERMISSIONS,
        api_key_id=key_id,
        is_test=env == ApiKeyEnv.TEST,
    )
