import asyncio
from urllib.parse import urlsplit

import sqlalchemy.exc
import structlog
from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from dropline.core.dependencies import Uow
from dropline.core.mobile_pages import render_mobile_page
from dropline.core.mobile_pages import router as static_router
from dropline.geo.tiles import get_tile_source
from dropline.tracking.service import find_tracked_delivery
from dropline.tracking.view import build_tracking_view

logger = structlog.get_logger()

router = APIRouter(include_in_schema=False)
router.include_router(static_router)


@router.get("/track/{token}")
async def get_tracking_page(uow: Uow, token: str) -> HTMLResponse:
    try:
        tracked = await find_tracked_delivery(uow, token)
    except (sqlalchemy.exc.OperationalError, sqlalchemy.exc.TimeoutError) as error:
        # The general handler would show the customer a JSON document.
        logger.error("database_unavailable", exc_info=error)
        await uow.session.rollback()
        return _render_unavailable_page(503)
    if tracked is None:
        return _render_unavailable_page(404)
    if tracked.is_expired(uow.now()):
        return _render_unavailable_page(410)

    tiles = await asyncio.to_thread(get_tile_source, uow.settings)
    return render_mobile_page(
        "tracking/page.html",
        {"view": build_tracking_view(uow, tracked), "tiles": tiles},
        image_source=urlsplit(uow.settings.tile_url_template or "").netloc,
    )


def _render_unavailable_page(status_code: int) -> HTMLResponse:
    context = {"status_code": status_code}
    return render_mobile_page("tracking/unavailable.html", context, status_code=status_code)
