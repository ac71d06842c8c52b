"""Middleware for requests with an API key. It also sees the requests that reach no route."""

import time

from fastapi.security.utils import get_authorization_scheme_param
from starlette.datastructures import Headers
from starlette.requests import Request
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from dropline.api_keys.rate_limit import MAX_REQUESTS_PER_SECOND, RateLimiter
from dropline.api_keys.request_log import RequestLogEntry, RequestLogWriter
from dropline.api_keys.secret_format import is_api_key
from dropline.core.crypto import hash_token
from dropline.core.database import generate_id
from dropline.core.error_handlers import create_problem_response
from dropline.core.errors import InternalError, RateLimitedError

MAX_LOGGED_PATH_LENGTH = 200


class RateLimitMiddleware:
    """Refuses a request before it takes a database connection."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        secret_hash = _get_secret_hash(scope)
        rate_limiter: RateLimiter = scope["app"].state.rate_limiter
        if secret_hash is None or await rate_limiter.allow_request(secret_hash):
            await self.app(scope, receive, send)
            return
        error = RateLimitedError(
            f"The limit is {MAX_REQUESTS_PER_SECOND} requests a second per API key",
            headers={"Retry-After": "1"},
        )
        await create_problem_response(Request(scope), error)(scope, receive, send)


class RequestLogMiddleware:
    """Logs a request after its response is sent, so that the client does not wait for the write."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        secret_hash = _get_secret_hash(scope)
        if secret_hash is None:
            await self.app(scope, receive, send)
            return

        started_at = time.perf_counter()
        status_code = InternalError.status

        async def send_and_keep_status(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
            await send(message)

        await self.app(scope, receive, send_and_keep_status)

        request = Request(scope)
        writer: RequestLogWriter = request.app.state.request_log_writer
        await writer.write_entry(
            RequestLogEntry(
                id=generate_id(),
                secret_hash=secret_hash,
                request_id=request.state.request_id,
                method=request.method,
                # The encoded path has no NUL character. The query, which holds phones, is left out.
                path=scope["raw_path"][:MAX_LOGGED_PATH_LENGTH].decode("latin-1"),
                status_code=status_code,
                error_code=getattr(request.state, "error_code", None),
                duration_ms=round((time.perf_counter() - started_at) * 1000),
                at=request.app.state.runtime.clock.now(),
            )
        )


def _get_secret_hash(scope: Scope) -> str | None:
    if scope["type"] != "http":
        return None
    _, token = get_authorization_scheme_param(Headers(scope=scope).get("authorization"))
    return hash_token(token) if is_api_key(token) else None
