"""Turns every failure into a problem document."""

import sqlalchemy.exc
import structlog
from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from starlette.exceptions import HTTPException

from dropline.core.database import is_missing_partner_error
from dropline.core.errors import (
    ApiError,
    InvalidInputError,
    MalformedRequestError,
    MethodNotAllowedError,
    NotFoundError,
    PayloadTooLargeError,
    ServiceUnavailableError,
    UnauthenticatedError,
)

PROBLEM_MEDIA_TYPE = "application/problem+json"
ERRORS_BY_STATUS: dict[int, type[ApiError]] = {
    error.status: error for error in (NotFoundError, MethodNotAllowedError, PayloadTooLargeError)
}

logger = structlog.get_logger()


def create_problem_response(request: Request, error: ApiError) -> Response:
    request.state.error_code = error.code
    return Response(
        error.to_problem().model_dump_json(),
        status_code=error.status,
        headers=error.headers,
        media_type=PROBLEM_MEDIA_TYPE,
    )


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> Response:
        return create_problem_response(request, error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(request: Request, error: RequestValidationError) -> Response:
        # FastAPI passes on the raw bytes of a body whose media type is not JSON.
        if isinstance(error.body, bytes):
            detail = "The body must be JSON, sent with the header Content-Type: application/json"
            return create_problem_response(request, MalformedRequestError(detail))
        first_error = error.errors()[0]
        if first_error["type"] == "json_invalid":
            detail = (
                f"Invalid JSON at offset {first_error['loc'][1]}: {first_error['ctx']['error']}"
            )
            return create_problem_response(request, MalformedRequestError(detail))
        return create_problem_response(request, InvalidInputError.from_pydantic(error.errors()))

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> Response:
        error_class = ERRORS_BY_STATUS.get(error.status_code, MalformedRequestError)
        detail = error.detail
        if error_class in (NotFoundError, MethodNotAllowedError):
            detail = f"There is no route {request.method} {request.url.path}. See /docs"
        return create_problem_response(request, error_class(detail, headers=error.headers))

    @app.exception_handler(sqlalchemy.exc.IntegrityError)
    async def handle_integrity_error(
        request: Request, error: sqlalchemy.exc.IntegrityError
    ) -> Response:
        if not is_missing_partner_error(error):
            raise error
        detail = "The caller's partner was deleted during the request"
        return create_problem_response(request, UnauthenticatedError(detail))

    @app.exception_handler(sqlalchemy.exc.OperationalError)
    @app.exception_handler(sqlalchemy.exc.TimeoutError)
    async def handle_database_error(request: Request, error: Exception) -> Response:
        logger.error("database_unavailable", exc_info=error)
        return create_problem_response(
            request,
            ServiceUnavailableError("The database is unavailable", headers={"Retry-After": "1"}),
        )
