from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Query, Request

from dropline.auth.dependencies import DeveloperManager
from dropline.core.dependencies import Uow
from dropline.core.pagination import PageQuery, fetch_page
from dropline.core.runtime import UnitOfWork
from dropline.order_imports.models import StoreConnection
from dropline.order_imports.stores import connections, events
from dropline.order_imports.stores.schemas import (
    StoreConnectionCreate,
    StoreConnectionPage,
    StoreConnectionResponse,
    StoreConnectionUpdate,
    StoreConnectionWithSecret,
    StoreWebhookReceipt,
)

router = APIRouter(prefix="/store-connections", tags=["Store connections"])


@router.get("")
async def list_store_connections(
    uow: Uow, caller: DeveloperManager, query: Annotated[PageQuery, Query()]
) -> StoreConnectionPage:
    rows, next_cursor = await fetch_page(
        uow.session, connections.select_connections(caller), query, order_by=[StoreConnection.id]
    )
    items = [_to_response(uow, connection) for connection in rows]
    return StoreConnectionPage(items=items, next_cursor=next_cursor)


@router.post("", status_code=201)
async def create_store_connection(
    uow: Uow, caller: DeveloperManager, body: StoreConnectionCreate
) -> StoreConnectionWithSecret:
    connection, secret = await connections.create_connection(uow, caller, body)
    return StoreConnectionWithSecret(**dict(_to_response(uow, connection)), secret=secret)


@router.get("/{connection_id}")
async def get_store_connection(
    uow: Uow, caller: DeveloperManager, connection_id: UUID
) -> StoreConnectionResponse:
    return _to_response(uow, await connections.get_connection(uow, caller, connection_id))


@router.patch("/{connection_id}")
async def update_store_connection(
    uow: Uow, caller: DeveloperManager, connection_id: UUID, body: StoreConnectionUpdate
) -> StoreConnectionResponse:
    return _to_response(uow, await connections.update_connection(uow, caller, connection_id, body))


@router.post("/{connection_id}/rotate-secret")
async def rotate_store_secret(
    uow: Uow, caller: DeveloperManager, connection_id: UUID
) -> StoreConnectionWithSecret:
    """Replace a WooCommerce connection's secret. The previous one stops working at once."""
    connection, secret = await connections.rotate_secret(uow, caller, connection_id)
    return StoreConnectionWithSecret(**dict(_to_response(uow, connection)), secret=secret)


@router.delete("/{connection_id}", status_code=204)
async def delete_store_connection(uow: Uow, caller: DeveloperManager, connection_id: UUID) -> None:
    await connections.delete_connection(uow, caller, connection_id)


@router.post("/{connection_id}/orders")
async def receive_store_webhook(
    uow: Uow, connection_id: UUID, request: Request, background_tasks: BackgroundTasks
) -> StoreWebhookReceipt:
    """Receive a store's order webhook. A signed body is stored and answered with 200."""
    event = await events.receive_webhook(uow, connection_id, request.headers, await request.body())
    if event:
        # This process applies the event after the response, so orders flow while Redis is down.
        background_tasks.add_task(events.apply_event, uow.runtime, event.id)
    return StoreWebhookReceipt()


def _to_response(uow: UnitOfWork, connection: StoreConnection) -> StoreConnectionResponse:
    return StoreConnectionResponse(
        id=connection.id,
        platform=connection.platform,
        name=connection.name,
        location_id=connection.location_id,
        mode=connection.mode,
        url=f"{uow.settings.public_url}{router.prefix}/{connection.id}/orders",
        has_secret=connection.encrypted_secret is not None,
        store_host=connection.store_host,
        last_order_at=connection.last_order_at,
        rejected_at=connection.rejected_at,
        created_at=connection.created_at,
    )
