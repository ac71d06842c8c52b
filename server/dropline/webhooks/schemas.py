from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, AliasPath, AnyHttpUrl, Field, UrlConstraints

from dropline.core.pagination import Page, PageQuery
from dropline.core.schemas import RequestSchema, Schema, Timestamp
from dropline.deliveries.events import DeliveryEventType
from dropline.webhooks.models import WebhookAttemptState, WebhookFailure, WebhookMessageState

MAX_REPORTED_COUNT = 1000

WebhookUrl = Annotated[
    AnyHttpUrl,
    UrlConstraints(max_length=2000),
    Field(examples=["https://pos.example.com/dropline/events"]),
]
EventTypes = Annotated[
    list[DeliveryEventType],
    Field(min_length=1, max_length=50),
    AfterValidator(lambda events: [event for event in DeliveryEventType if event in events]),
]


class WebhookCreate(RequestSchema):
    url: WebhookUrl
    events: EventTypes
    include_test_events: bool = Field(False, description="Also send events of test deliveries.")
    active: bool = True


class WebhookUpdate(RequestSchema):
    """A field that is absent or null keeps its value."""

    url: WebhookUrl | None = None
    events: EventTypes | None = None
    include_test_events: bool | None = None
    active: bool | None = None


class WebhookResponse(Schema):
    id: UUID
    url: str
    events: list[DeliveryEventType]
    include_test_events: bool
    active: bool
    last_success_at: datetime | None
    last_failure_at: datetime | None
    failing_since: datetime | None = Field(description="When an event used up all its retries.")
    disabled_at: datetime | None = Field(description="Set three days after `failingSince`.")
    previous_secret_expires_at: datetime | None
    created_at: datetime


class WebhookWithSecret(WebhookResponse):
    secret: str = Field(description="Returned only once.")


class WebhookDetail(WebhookResponse):
    replayable_count: int = Field(
        description=f"Failed and missed events, counted up to {MAX_REPORTED_COUNT}."
    )


class WebhookPage(Page[WebhookResponse]):
    endpoint_count: int
    endpoint_limit: int = Field(description="The plan's limit of endpoints.")


class WebhookAttemptQuery(PageQuery):
    state: WebhookAttemptState | None = None


class WebhookAttemptResponse(Schema):
    id: UUID
    endpoint_id: UUID
    event_id: str
    event_type: str = Field(validation_alias=AliasPath("message", "event_type"))
    event_state: WebhookMessageState = Field(
        validation_alias=AliasPath("message", "state"),
        description="The current state of the event, after all its attempts.",
    )
    payload: str = Field(
        validation_alias=AliasPath("message", "payload"), description="The request body."
    )
    attempt: int = Field(description="1 for the first send of the event.")
    state: WebhookAttemptState
    failure: WebhookFailure | None
    status_code: int | None
    response_excerpt: str | None
    duration_ms: int
    next_retry_at: datetime | None
    at: datetime


class WebhookAttemptPage(Page[WebhookAttemptResponse]):
    pass


class WebhookReplay(RequestSchema):
    since: Timestamp


class QueuedWebhookEvent(Schema):
    event_id: str


class QueuedWebhookEvents(Schema):
    event_count: int
