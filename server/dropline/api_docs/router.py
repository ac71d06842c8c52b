from fastapi import APIRouter, Request
from fastapi.responses import HTMLResponse
from sqlalchemy import select

from dropline.api_docs.guides import IntegrationGuideList, SampleLocation, render_guides
from dropline.api_docs.reference import render_reference
from dropline.auth.dependencies import DeveloperManager
from dropline.core.dependencies import Uow
from dropline.locations.models import Location
from dropline.webhooks.outbox import DeliveryEvent

REFERENCE_PATH = "/docs"

router = APIRouter(tags=["Integration guides"])
# Describes the requests that we send, in the `webhooks` section of the OpenAPI document.
outgoing_router = APIRouter(tags=["Webhooks"])


@router.get(REFERENCE_PATH, include_in_schema=False)
async def get_api_reference(request: Request) -> HTMLResponse:
    api_url = request.app.state.runtime.settings.public_url
    return HTMLResponse(render_reference(request.app, api_url))


@router.get("/integration-guides")
async def list_integration_guides(uow: Uow, caller: DeveloperManager) -> IntegrationGuideList:
    """List the guides, with the partner's first pickup location in their samples."""
    location = await uow.session.scalar(
        select(Location)
        .where(Location.partner_id == caller.partner.id, Location.deleted_at.is_(None))
        .order_by(Location.created_at, Location.id)
        .limit(1)
    )
    api_url = uow.settings.public_url
    return IntegrationGuideList(
        items=render_guides(api_url, location),
        location=SampleLocation.model_validate(location) if location else None,
        api_url=api_url,
        reference_url=api_url + REFERENCE_PATH,
    )


@outgoing_router.post("delivery-event")
async def receive_delivery_event(event: DeliveryEvent) -> None:
    """Answer with any 2xx status within 10 seconds."""
