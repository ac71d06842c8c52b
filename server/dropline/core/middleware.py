"""Pure ASGI middleware that applies to every request."""

import time

import structlog
from starlette.datastructures import Headers, MutableHeaders
from starlette.exceptions import HTTPException
from starlette.requests import Request
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from dropline.core.database import generate_id
from dropline.core.error_handlers import create_problem_response
from dropline.core.errors import InternalError
from dropline.core.request_metrics import observe_request

MEGABYTE = 1024 * 1024
MAX_JSON_BYTES = 2 * MEGABYTE
# The largest file, a 15 MB photo, and the multipart framing around it.
MAX_MULTIPART_BYTES = 16 * MEGABYTE

logger = structlog.get_logger()


class RequestContextMiddleware:
    """Gives the request an id, logs it, and answers an unhandled exception with a problem."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request = Request(scope)
        request_id = request.state.request_id = f"req_{generate_id().hex}"
        started_at = time.perf_counter()
        status_code = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                headers = MutableHeaders(scope=message)
                headers["Request-Id"] = request_id
                headers["X-Content-Type-Options"] = "nosniff"
            await send(message)

        with structlog.contextvars.bound_contextvars(request_id=request_id):
            try:
                await self.app(scope, receive, send_with_request_id)
            except Exception:
                logger.exception("request_failed")
                if status_code is not None:
                    raise
                error = InternalError(f"Request {request_id} failed")
                await create_problem_response(request, error)(scope, receive, send_with_request_id)
            _log_request(scope, status_code, time.perf_counter() - started_at)


def _log_request(scope: Scope, status_code: int | None, seconds: float) -> None:
    # The route's template is logged, since paths and queries hold tokens and phones.
    route = getattr(scope.get("route"), "path", None)
    observe_request(scope["method"], route, status_code, seconds)
    logger.info(
        "request",
        method=scope["method"],
        route=route,
        status=status_code,
        duration_ms=round(seconds * 1000, 1),
    )


class BodyLimitMiddleware:
    """Stops reading a body as soon as it is known to exceed its limit.

    FastAPI's `max_body_size` answers in plain text, without a problem document or the limit.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        headers = Headers(scope=scope)
        if headers.get("content-type", "").startswith("multipart/form-data"):
            max_bytes, detail = (
                MAX_MULTIPART_BYTES,
                "The limit is 15 MB a photo and 10 MB a CSV file",
            )
        else:
            max_bytes, detail = MAX_JSON_BYTES, "The request body exceeds the limit of 2 MB"
        declared_bytes = int(headers.get("content-length", 0))
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if max(declared_bytes, received_bytes) > max_bytes:
                # FastAPI turns any other exception type from `receive` into a 400.
                raise HTTPException(413, detail)
            return message

        await self.app(scope, receive_within_limit, send)
