from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, ForeignKeyConstraint, Index, Text, literal_column
from sqlalchemy.orm import Mapped, mapped_column, relationship

from dropline.core.database import Base, PartnerId, PrimaryKey

TEST_EVENT_TYPE = "webhook.test"


class WebhookMessageState(StrEnum):
    PENDING = "pending"
    SUCCESS = "success"
    FAILED = "failed"
    # Not sent or not retried, because the endpoint was inactive.
    MISSED = "missed"


class WebhookAttemptState(StrEnum):
    SUCCESS = "success"
    FAILED = "failed"


class WebhookFailure(StrEnum):
    HTTP_STATUS = "http_status"
    TIMEOUT = "timeout"
    DNS = "dns"
    TLS = "tls"
    CONNECTION = "connection"
    FORBIDDEN_DESTINATION = "forbidden_destination"


class WebhookEndpoint(Base):
    __tablename__ = "webhook_endpoints"
    __table_args__ = (Index(None, "partner_id", "created_at", "id"),)

    id: Mapped[PrimaryKey]
    partner_id: Mapped[PartnerId]
    url: Mapped[str]
    events: Mapped[list[str]] = mapped_column(ARRAY(Text))
    include_test_events: Mapped[bool]
    active: Mapped[bool]
    encrypted_secret: Mapped[str]
    encrypted_previous_secret: Mapped[str | None]
    previous_secret_expires_at: Mapped[datetime | None]
    last_success_at: Mapped[datetime | None]
    last_failure_at: Mapped[datetime | None]
    failing_since: Mapped[datetime | None]
    # Set only when the server, not a member, deactivated the endpoint.
    disabled_at: Mapped[datetime | None]
    created_at: Mapped[datetime]
    # A job removes the row later, since the cascade to its messages would block delivery writes.
    deleted_at: Mapped[datetime | None]


class WebhookMessage(Base):
    """One event for one endpoint: a row of the transactional outbox."""

    __tablename__ = "webhook_messages"

    endpoint_id: Mapped[UUID] = mapped_column(
        ForeignKey("webhook_endpoints.id", ondelete="CASCADE"), primary_key=True
    )
    event_id: Mapped[str] = mapped_column(primary_key=True)
    event_type: Mapped[str]
    # The request body. It is text, so that every attempt sends the same bytes.
    payload: Mapped[str]
    state: Mapped[WebhookMessageState]
    # Set while the state is pending. During a send it is the end of the worker's lease.
    next_attempt_at: Mapped[datetime | None]
    # Incremented by each claim, so that a worker whose lease has expired changes nothing.
    attempt_count: Mapped[int] = mapped_column(server_default="0")
    # The position in the retry schedule, which a redelivery or replay restarts.
    failure_count: Mapped[int] = mapped_column(server_default="0")
    first_sent_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(index=True)


# A SQL literal, since a bound parameter keeps a prepared plan off the partial index.
IS_UNDELIVERED = WebhookMessage.state != literal_column(f"'{WebhookMessageState.SUCCESS}'")

Index(
    "ix_webhook_messages_due",
    WebhookMessage.endpoint_id,
    WebhookMessage.next_attempt_at,
    postgresql_where=WebhookMessage.next_attempt_at.is_not(None),
)
Index(
    "ix_webhook_messages_undelivered",
    WebhookMessage.endpoint_id,
    WebhookMessage.created_at,
    postgresql_where=IS_UNDELIVERED,
)


class WebhookAttempt(Base):
    __tablename__ = "webhook_attempts"
    __table_args__ = (
        ForeignKeyConstraint(
            ["endpoint_id", "event_id"],
            ["webhook_messages.endpoint_id", "webhook_messages.event_id"],
            ondelete="CASCADE",
        ),
        Index(None, "event_id"),
        Index(None, "endpoint_id", "at", "id"),
        Index(None, "endpoint_id", "state", "at", "id"),
    )

    id: Mapped[PrimaryKey]
    endpoint_id: Mapped[UUID]
    event_id: Mapped[str]
    message: Mapped[WebhookMessage] = relationship(lazy="joined", innerjoin=True)
    attempt: Mapped[int]
    state: Mapped[WebhookAttemptState]
    failure: Mapped[WebhookFailure | None]
    status_code: Mapped[int | None]
    response_excerpt: Mapped[str | None]
    duration_ms: Mapped[int]
    next_retry_at: Mapped[datetime | None]
    at: Mapped[datetime]
