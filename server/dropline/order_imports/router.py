from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from dropline.auth.dependencies import ImportManager
from dropline.core.dependencies import Uow
from dropline.core.pagination import fetch_page
from dropline.deliveries.presentation import to_delivery_response
from dropline.deliveries.requests import DeliveryCreate
from dropline.deliveries.schemas import DeliveryResponse
from dropline.order_imports import review
from dropline.order_imports.models import OrderImport
from dropline.order_imports.schemas import (
    OrderImportPage,
    OrderImportQuery,
    OrderImportResponse,
    OrderImportSummary,
)
from dropline.order_imports.spreadsheets.router import router as spreadsheets_router
from dropline.order_imports.stores.router import router as stores_router

orders_router = APIRouter(prefix="/order-imports", tags=["Order imports"])


@orders_router.get("")
async def list_order_imports(
    uow: Uow, caller: ImportManager, query: Annotated[OrderImportQuery, Query()]
) -> OrderImportPage:
    """List the orders of stores and files, newest first."""
    orders, next_cursor = await fetch_page(
        uow.session,
        review.select_orders(caller, query),
        query,
        order_by=[OrderImport.id],
        descending=True,
    )
    items = [OrderImportResponse.model_validate(order) for order in orders]
    return OrderImportPage(items=items, next_cursor=next_cursor)


@orders_router.get("/summary")
async def get_order_import_summary(uow: Uow, caller: ImportManager) -> OrderImportSummary:
    return await review.summarize_orders(uow, caller)


@orders_router.post("/recheck")
async def recheck_order_imports(uow: Uow, caller: ImportManager) -> OrderImportSummary:
    """Check the waiting orders again, and create the deliveries that are now possible."""
    await review.recheck_orders(uow, caller)
    return await review.summarize_orders(uow, caller)


@orders_router.get("/{order_id}")
async def get_order_import(uow: Uow, caller: ImportManager, order_id: UUID) -> OrderImportResponse:
    return OrderImportResponse.model_validate(await review.get_order(uow, caller, order_id))


@orders_router.post("/{order_id}/resolve", status_code=201)
async def resolve_order_import(
    uow: Uow, caller: ImportManager, order_id: UUID, body: DeliveryCreate
) -> DeliveryResponse:
    """Create the delivery of a waiting order. A repeat returns the same delivery."""
    delivery = await review.resolve_order(uow, caller, order_id, body)
    return to_delivery_response(uow, caller, delivery)


@orders_router.post("/{order_id}/dismiss")
async def dismiss_order_import(
    uow: Uow, caller: ImportManager, order_id: UUID
) -> OrderImportResponse:
    """Remove an order from the review queue without a delivery."""
    return OrderImportResponse.model_validate(await review.dismiss_order(uow, caller, order_id))


@orders_router.post("/{order_id}/restore")
async def restore_order_import(
    uow: Uow, caller: ImportManager, order_id: UUID
) -> OrderImportResponse:
    """Return a dismissed order to the review queue."""
    return OrderImportResponse.model_validate(await review.restore_order(uow, caller, order_id))


router = APIRouter()
router.include_router(stores_router)
router.include_router(spreadsheets_router)
router.include_router(orders_router)
