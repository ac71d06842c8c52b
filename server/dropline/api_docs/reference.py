"""Renders the API reference from the routes, schemas and error classes themselves."""

import inspect
import re
from collections.abc import Iterator
from dataclasses import dataclass
from functools import cache

from fastapi import FastAPI
from markupsafe import Markup, escape
from pygments import highlight
from pygments.formatters import HtmlFormatter
from pygments.lexers import get_lexer_by_name

from dropline.api_docs.guides import render_guides
from dropline.api_docs.json_schemas import SchemaReader
from dropline.api_docs.operations import Operation, describe_public_operations, format_json
from dropline.api_keys.rate_limit import MAX_REQUESTS_PER_SECOND
from dropline.core.errors import ApiError, InvalidInputError
from dropline.core.templates import templates
from dropline.deliveries.events import DeliveryEventType
from dropline.webhooks.models import TEST_EVENT_TYPE

EVENT_SCHEMA = {"$ref": "#/components/schemas/DeliveryEvent"}
EVENT_DESCRIPTIONS = {
    DeliveryEventType.CREATED: "A delivery was created, in the app, by API or by an import.",
    DeliveryEventType.UPDATED: "It changed in another way, such as an edit or a take-back.",
    DeliveryEventType.ASSIGNED: "A rider or courier was assigned, or replaced.",
    DeliveryEventType.PICKED_UP: "The parcel left the pickup location.",
    DeliveryEventType.IN_TRANSIT: "The parcel is on its way to the customer.",
    DeliveryEventType.DELIVERED: "The parcel arrived. See `recipientName` and `codCollected`.",
    DeliveryEventType.FAILED: "The parcel could not be delivered. See `failReason`.",
    DeliveryEventType.CANCELLED: "The delivery was cancelled before pickup.",
    DeliveryEventType.HANDED_OFF: "A hybrid delivery was handed to the platform's couriers.",
    TEST_EVENT_TYPE: "Sent by Send test event in the app. Its `data` holds only `endpointId`.",
}
EXAMPLE_ERROR = InvalidInputError.for_field(
    "customerPhone", "invalid_phone", "Phone must have 7 to 15 digits, with an optional leading +"
)


@dataclass(frozen=True, order=True)
class ErrorDescription:
    status: int
    code: str
    description: str


@cache
def render_reference(app: FastAPI, api_url: str) -> str:
    reader = SchemaReader(app.openapi())
    operations_by_tag: dict[str, list[Operation]] = {}
    for operation in describe_public_operations(app, api_url):
        operations_by_tag.setdefault(operation.tag, []).append(operation)
    return templates.get_template("api_docs/reference.html").render(
        api_url=api_url,
        rate_limit=MAX_REQUESTS_PER_SECOND,
        guides=render_guides(api_url, location=None),
        operations_by_tag=operations_by_tag,
        events=EVENT_DESCRIPTIONS,
        event_fields=reader.describe_fields(EVENT_SCHEMA),
        event_example=format_json(reader.build_example(EVENT_SCHEMA)),
        errors=list_errors(),
        error_example=format_json(EXAMPLE_ERROR.to_problem().model_dump()),
        verification_sample=templates.get_template("samples/verify_webhook.py.jinja").render(),
        format_text=format_text,
        highlight_code=highlight_code,
    )


def list_errors() -> list[ErrorDescription]:
    return sorted(
        ErrorDescription(error.status, error.code, inspect.getdoc(error) or "")
        for error in _find_subclasses(ApiError)
        if "code" in vars(error)
    )


def format_text(text: str) -> Markup:
    """Escape `text`, and set what stands between backticks as code."""
    return Markup(re.sub(r"`([^`]+)`", r"<code>\1</code>", str(escape(text))))


def highlight_code(code: str, language: str) -> Markup:
    lexer = get_lexer_by_name("sh" if language == "curl" else language, ensurenl=False)
    return Markup(highlight(code, lexer, HtmlFormatter(nowrap=True)))


def _find_subclasses(error_class: type[ApiError]) -> Iterator[type[ApiError]]:
    for subclass in error_class.__subclasses__():
        yield subclass
        yield from _find_subclasses(subclass)
