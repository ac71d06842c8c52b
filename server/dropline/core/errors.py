"""Errors that the API returns as RFC 9457 problem documents."""

from collections.abc import Mapping, Sequence
from typing import Any, ClassVar

from pydantic import ConfigDict, Field

from dropline.core.schemas import Schema


class FieldError(Schema):
    field: str = Field(examples=["customerPhone"])
    code: str = Field(examples=["invalid_phone"])
    message: str


class Problem(Schema):
    """An RFC 9457 problem document. Some codes add members, such as `candidates`."""

    model_config = ConfigDict(extra="allow")

    type: str = Field(description="Link to the description of `code`.")
    title: str
    status: int
    code: str = Field(description="Stable identifier of the error.")
    detail: str
    errors: list[FieldError]


class ApiError(Exception):
    """Each subclass is one error code, and its docstring is the code's entry in the reference."""

    status: ClassVar[int]
    code: ClassVar[str]
    title: ClassVar[str]

    def __init__(
        self,
        detail: str,
        *,
        field: str | None = None,
        errors: Sequence[FieldError] = (),
        headers: Mapping[str, str] | None = None,
        extensions: Mapping[str, Any] | None = None,
    ) -> None:
        super().__init__(detail)
        self.detail = detail
        self.errors = [FieldError(field=field, code=self.code, message=detail)] if field else errors
        self.headers = headers
        self.extensions = extensions or {}

    def to_problem(self) -> Problem:
        return Problem.model_validate(
            {
                "type": f"/docs#error-{self.code}",
                "title": self.title,
                "status": self.status,
                "code": self.code,
                "detail": self.detail,
                "errors": self.errors,
                **self.extensions,
            }
        )


class MalformedRequestError(ApiError):
    """The request body cannot be parsed."""

    status, code, title = 400, "malformed_request", "Malformed request"


class UnauthenticatedError(ApiError):
    """The bearer token is missing, expired or unknown."""

    status, code, title = 401, "unauthenticated", "Authentication required"


class ForbiddenError(ApiError):
    """The caller's role or API key lacks the permission for this route."""

    status, code, title = 403, "forbidden", "Permission denied"


class NotFoundError(ApiError):
    """The object does not exist, or belongs to another partner or environment."""

    status, code, title = 404, "not_found", "Not found"


class MethodNotAllowedError(ApiError):
    """The path exists, but not with this HTTP method."""

    status, code, title = 405, "method_not_allowed", "Method not allowed"


class PayloadTooLargeError(ApiError):
    """The body or file exceeds the limit that `detail` names."""

    status, code, title = 413, "payload_too_large", "Payload too large"


class InvalidInputError(ApiError):
    """One or more fields are invalid. `errors` names each field and the cause."""

    status, code, title = 422, "validation_failed", "Validation failed"

    @classmethod
    def for_field(cls, field: str, code: str, message: str) -> "InvalidInputError":
        return cls(message, errors=[FieldError(field=field, code=code, message=message)])

    @classmethod
    def from_pydantic(cls, details: Sequence[Mapping[str, Any]]) -> "InvalidInputError":
        errors = [
            FieldError(
                field=_format_field_path(item["loc"]),
                code=item["type"],
                message=_format_message(item),
            )
            for item in details[:MAX_FIELD_ERRORS]
        ]
        return cls("; ".join(f"{error.field}: {error.message}" for error in errors), errors=errors)


class RateLimitedError(ApiError):
    """Too many requests. Repeat the request after the seconds in `Retry-After`."""

    status, code, title = 429, "rate_limited", "Too many requests"


class InternalError(ApiError):
    """The server failed. Repeat the request with the same `Idempotency-Key`."""

    status, code, title = 500, "internal_error", "Internal server error"


class ServiceUnavailableError(ApiError):
    """The database cannot be reached. Repeat the request with the same `Idempotency-Key`."""

    status, code, title = 503, "service_unavailable", "Service unavailable"


MAX_FIELD_ERRORS = 50
REQUEST_PARTS = {"body", "query", "path", "header"}


def _format_field_path(location: Sequence[str | int]) -> str:
    if len(location) > 1 and location[0] in REQUEST_PARTS:
        location = location[1:]
    return _replace_nul(".".join(map(str, location))) or "body"


def _format_message(detail: Mapping[str, Any]) -> str:
    return "Unknown field" if detail["type"] == "extra_forbidden" else _replace_nul(detail["msg"])


def _replace_nul(text: str) -> str:
    """An error can quote the client's text, and a batch stores its errors in PostgreSQL."""
    return text.replace("\x00", "\ufffd")
