"""Creates, changes and removes store connections."""

import secrets
from uuid import UUID

from sqlalchemy import Select, select

from dropline.audit.models import AuditCategory
from dropline.audit.service import AuditEvent, record_audit_events
from dropline.auth.caller import Caller
from dropline.core.crypto import encrypt_text
from dropline.core.database import JsonObject, generate_id
from dropline.core.errors import InvalidInputError, NotFoundError
from dropline.core.runtime import UnitOfWork
from dropline.locations.models import Location
from dropline.locations.service import get_location
from dropline.order_imports.models import StoreConnection
from dropline.order_imports.stores.platforms import ADAPTERS
from dropline.order_imports.stores.schemas import StoreConnectionCreate, StoreConnectionUpdate


def select_connections(caller: Caller) -> Select[StoreConnection]:
    return select(StoreConnection).filter_by(partner_id=caller.partner.id, deleted_at=None)


async def get_connection(uow: UnitOfWork, caller: Caller, connection_id: UUID) -> StoreConnection:
    connection = await uow.session.scalar(select_connections(caller).filter_by(id=connection_id))
    if connection is None:
        raise NotFoundError(f"Store connection {connection_id} does not exist")
    return connection


async def create_connection(
    uow: UnitOfWork, caller: Caller, request: StoreConnectionCreate
) -> tuple[StoreConnection, str | None]:
    """Return the connection and its secret."""
    adapter = ADAPTERS[request.platform]
    location = await get_location(uow, caller, request.location_id)
    secret = request.secret or (None if adapter.issues_own_secret else _generate_secret())
    connection = StoreConnection(
        id=generate_id(),
        partner_id=caller.partner.id,
        platform=request.platform,
        name=request.name or adapter.label,
        location_id=location.id,
        mode=request.mode or caller.partner.default_mode,
        encrypted_secret=encrypt_text(uow.settings, secret) if secret else None,
        created_at=uow.now(),
    )
    uow.session.add(connection)
    await _record_event(
        uow, caller, connection, "created", after=await _describe_connection(uow, connection)
    )
    return connection, secret


async def update_connection(
    uow: UnitOfWork, caller: Caller, connection_id: UUID, request: StoreConnectionUpdate
) -> StoreConnection:
    connection = await get_connection(uow, caller, connection_id)
    before = await _describe_connection(uow, connection)
    if request.location_id:
        connection.location_id = (await get_location(uow, caller, request.location_id)).id
    connection.name = request.name or connection.name
    connection.mode = request.mode or connection.mode
    if (after := await _describe_connection(uow, connection)) != before:
        await _record_event(uow, caller, connection, "updated", before=before, after=after)
    if request.secret:
        await _replace_secret(uow, caller, connection, request.secret)
    return connection


async def rotate_secret(
    uow: UnitOfWork, caller: Caller, connection_id: UUID
) -> tuple[StoreConnection, str]:
    connection = await get_connection(uow, caller, connection_id)
    if ADAPTERS[connection.platform].issues_own_secret:
        message = f"platform {connection.platform} issues its own secret; send it with PATCH"
        raise InvalidInputError.for_field("secret", "secret_issued_by_store", message)
    secret = _generate_secret()
    await _replace_secret(uow, caller, connection, secret)
    return connection, secret


async def delete_connection(uow: UnitOfWork, caller: Caller, connection_id: UUID) -> None:
    """Refuse further webhooks. The row stays, because its orders may still wait for review."""
    connection = await get_connection(uow, caller, connection_id)
    connection.deleted_at, connection.encrypted_secret = uow.now(), None
    await _record_event(
        uow, caller, connection, "deleted", before=await _describe_connection(uow, connection)
    )


def _generate_secret() -> str:
    # Alphanumeric, because WooCommerce decodes HTML entities in a secret before it signs.
    return secrets.token_hex(24)


async def _replace_secret(
    uow: UnitOfWork, caller: Caller, connection: StoreConnection, secret: str
) -> None:
    connection.encrypted_secret, connection.rejected_at = encrypt_text(uow.settings, secret), None
    await _record_event(uow, caller, connection, "secret_changed")


async def _describe_connection(uow: UnitOfWork, connection: StoreConnection) -> JsonObject:
    location = await uow.session.get_one(Location, connection.location_id)
    return {
        "name": connection.name,
        "platform": ADAPTERS[connection.platform].label,
        "pickupLabel": location.label,
        "mode": connection.mode,
    }


async def _record_event(
    uow: UnitOfWork,
    caller: Caller,
    connection: StoreConnection,
    verb: str,
    *,
    before: JsonObject | None = None,
    after: JsonObject | None = None,
) -> None:
    action = f"store_connection.{verb}"
    event = AuditEvent(
        AuditCategory.INTEGRATION, action, connection.id, connection.name, before, after
    )
    await record_audit_events(uow, caller, event)
