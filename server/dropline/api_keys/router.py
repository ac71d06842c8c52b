from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query, Request
from sqlalchemy import select

from dropline.api_keys import service
from dropline.api_keys.models import ApiRequestLog
from dropline.api_keys.schemas import (
    ApiKeyCreate,
    ApiKeyPage,
    ApiKeyWithSecret,
    ApiRequestPage,
    ApiRequestQuery,
    ApiRequestResponse,
)
from dropline.auth.dependencies import DeveloperManager
from dropline.core.dependencies import Uow
from dropline.core.pagination import PageQuery, fetch_page

router = APIRouter(tags=["API keys"])


@router.get("/keys")
async def list_api_keys(
    uow: Uow, caller: DeveloperManager, query: Annotated[PageQuery, Query()]
) -> ApiKeyPage:
    return await service.list_keys(uow, caller, query)


@router.post("/keys", status_code=201)
async def create_api_key(
    uow: Uow, caller: DeveloperManager, body: ApiKeyCreate
) -> ApiKeyWithSecret:
    return await service.create_key(uow, caller, body)


@router.delete("/keys/{key_id}", status_code=204)
async def revoke_api_key(uow: Uow, caller: DeveloperManager, key_id: UUID) -> None:
    """The key stays in the list, and its next request answers 401."""
    await service.revoke_key(uow, caller, key_id)


async def flush_request_log(request: Request) -> None:
    await request.app.state.request_log_writer.flush_entries()


@router.get("/api-requests", dependencies=[Depends(flush_request_log)])
async def list_api_requests(
    uow: Uow, caller: DeveloperManager, query: Annotated[ApiRequestQuery, Query()]
) -> ApiRequestPage:
    """Return the last 200 requests that were made with any key, newest first."""
    entries, next_cursor = await fetch_page(
        uow.session,
        select(ApiRequestLog).where(ApiRequestLog.partner_id == caller.partner.id),
        query,
        order_by=[ApiRequestLog.at, ApiRequestLog.id],
        descending=True,
    )
    return ApiRequestPage(
        items=[ApiRequestResponse.model_validate(entry) for entry in entries],
        next_cursor=next_cursor,
    )
