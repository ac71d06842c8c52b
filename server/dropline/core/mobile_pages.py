"""Serves the rider portal and the tracking page, whose addresses are credentials."""

from functools import cache
from typing import Any

from fastapi import APIRouter, Request, Response
from fastapi.responses import HTMLResponse
from fastapi.staticfiles import StaticFiles
from lucide.jinja import lucide

from dropline.core.templates import templates

router = APIRouter(include_in_schema=False)
static_files = StaticFiles(packages=[("dropline", "static")])


@router.get("/static/{path:path}")
async def get_static_file(request: Request, path: str) -> Response:
    response = await static_files.get_response(path, request.scope)
    # Revalidating each file keeps a browser from mixing the scripts of two releases.
    response.headers["Cache-Control"] = "no-cache"
    return response


@cache
def render_icon(name: str, size: int = 20) -> str:
    return lucide(name, size=size, aria_hidden="true")


def render_mobile_page(
    template_name: str, context: dict[str, Any], *, status_code: int = 200, image_source: str = ""
) -> HTMLResponse:
    """`image_source` is a CSP source that may serve images, besides this server."""
    content_security_policy = (
        "default-src 'none'; script-src 'self'; style-src 'self'; connect-src 'self'; "
        "base-uri 'none'; form-action 'none'; frame-ancestors 'none'; "
        f"img-src 'self' {image_source}"
    )
    return HTMLResponse(
        templates.get_template(template_name).render(context, icon=render_icon),
        status_code=status_code,
        headers={
            "Content-Security-Policy": content_security_policy.strip(),
            "Referrer-Policy": "no-referrer",
            "Cache-Control": "no-store",
            "X-Robots-Tag": "noindex",
        },
    )
