from uuid import UUID

from sqlalchemy import select

from dropline.api_keys.models import ApiKey, ApiKeyStatus
from dropline.api_keys.schemas import ApiKeyCreate, ApiKeyPage, ApiKeyResponse, ApiKeyWithSecret
from dropline.api_keys.secret_format import generate_secret
from dropline.audit.models import AuditCategory
from dropline.audit.service import AuditEvent, record_audit_events
from dropline.auth.caller import Caller
from dropline.billing.errors import ApiKeyLimitError
from dropline.billing.models import Subscription
from dropline.billing.plans import get_effective_plan
from dropline.billing.subscriptions import lock_subscription
from dropline.billing.usage import count_active_keys
from dropline.core.crypto import hash_token
from dropline.core.database import JsonObject, generate_id
from dropline.core.errors import NotFoundError
from dropline.core.pagination import PageQuery, fetch_page
from dropline.core.runtime import UnitOfWork


async def list_keys(uow: UnitOfWork, caller: Caller, query: PageQuery) -> ApiKeyPage:
    keys, next_cursor = await fetch_page(
        uow.session,
        select(ApiKey).where(ApiKey.partner_id == caller.partner.id),
        query,
        order_by=[ApiKey.created_at, ApiKey.id],
        descending=True,
    )
    subscription = await uow.session.get_one(Subscription, caller.partner.id)
    return ApiKeyPage(
        items=[ApiKeyResponse.model_validate(key) for key in keys],
        next_cursor=next_cursor,
        active_count=await count_active_keys(uow, caller.partner.id),
        active_limit=get_effective_plan(subscription).api_key_limit,
    )


async def create_key(uow: UnitOfWork, caller: Caller, body: ApiKeyCreate) -> ApiKeyWithSecret:
    # The lock keeps concurrent requests from passing the limit together.
    plan = get_effective_plan(await lock_subscription(uow, caller.partner.id))
    if await count_active_keys(uow, caller.partner.id) >= plan.api_key_limit:
        raise ApiKeyLimitError(f"The {plan.name} plan allows {plan.api_key_limit} active API keys")

    secret, prefix = generate_secret(body.env)
    key = ApiKey(
        id=generate_id(),
        partner_id=caller.partner.id,
        name=body.name,
        env=body.env,
        prefix=prefix,
        secret_hash=hash_token(secret),
        status=ApiKeyStatus.ACTIVE,
        created_at=uow.now(),
    )
    uow.session.add(key)
    await _record_audit_event(uow, caller, "api_key.created", key, before=None)
    return ApiKeyWithSecret(**dict(ApiKeyResponse.model_validate(key)), secret=secret)


async def revoke_key(uow: UnitOfWork, caller: Caller, key_id: UUID) -> None:
    key = await uow.session.get(ApiKey, key_id, with_for_update={"key_share": True})
    if key is None or key.partner_id != caller.partner.id:
        raise NotFoundError(f"API key {key_id} does not exist")
    if key.status == ApiKeyStatus.REVOKED:
        return
    before = _get_audit_fields(key)
    key.status, key.revoked_at = ApiKeyStatus.REVOKED, uow.now()
    await _record_audit_event(uow, caller, "api_key.revoked", key, before=before)


def _get_audit_fields(key: ApiKey) -> JsonObject:
    return {"name": key.name, "env": key.env, "prefix": key.prefix, "status": key.status}


async def _record_audit_event(
    uow: UnitOfWork, caller: Caller, action: str, key: ApiKey, *, before: JsonObject | None
) -> None:
    event = AuditEvent(AuditCategory.API, action, key.id, key.name, before, _get_audit_fields(key))
    await record_audit_events(uow, caller, event)
