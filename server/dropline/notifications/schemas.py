from datetime import datetime
from uuid import UUID

from pydantic import Field

from dropline.core.pagination import Page
from dropline.core.schemas import RequestSchema, Schema
from dropline.notifications.models import AlertKind


class NotificationResponse(Schema):
    id: UUID
    kind: AlertKind
    title: str
    body: str
    subject_id: UUID | None = Field(
        description="The delivery, webhook endpoint, invoice or order import, as `kind` implies."
    )
    created_at: datetime
    read_at: datetime | None


class NotificationPage(Page[NotificationResponse]):
    unread_count: int


class AlertPreference(Schema):
    kind: AlertKind
    enabled: bool


class AlertPreferenceList(Schema):
    items: list[AlertPreference] = Field(description="Each kind that the member's role receives.")


class AlertPreferenceUpdate(RequestSchema):
    kind: AlertKind
    enabled: bool
