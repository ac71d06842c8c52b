from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from dropline.core.pagination import Page
from dropline.core.schemas import RequestSchema, Schema, limit_text
from dropline.order_imports.models import StorePlatform
from dropline.partners.models import DeliveryMode

StoreName = Annotated[str, limit_text(60)]
StoreSecret = Annotated[str, limit_text(200)]


class StoreConnectionCreate(RequestSchema):
    platform: StorePlatform
    location_id: UUID
    name: StoreName | None = Field(None, description="Defaults to the platform's name.")
    mode: DeliveryMode | None = Field(None, description="Defaults to the partner's default mode.")
    secret: StoreSecret | None = Field(
        None, description="Shopify's signing secret, now or later. WooCommerce gets a random one."
    )


class StoreConnectionUpdate(RequestSchema):
    """An absent or null field keeps its value."""

    name: StoreName | None = None
    location_id: UUID | None = None
    mode: DeliveryMode | None = None
    secret: StoreSecret | None = None


class StoreConnectionResponse(Schema):
    id: UUID
    platform: StorePlatform
    name: str
    location_id: UUID
    mode: DeliveryMode
    url: str = Field(description="Where the store sends its order webhooks.")
    has_secret: bool
    store_host: str | None
    last_order_at: datetime | None
    rejected_at: datetime | None = Field(
        description="When a signature last failed, unless a valid one has arrived since."
    )
    created_at: datetime


class StoreConnectionWithSecret(StoreConnectionResponse):
    secret: str | None = Field(description="Shown only in this response.")


class StoreConnectionPage(Page[StoreConnectionResponse]):
    pass


class StoreWebhookReceipt(Schema):
    received: bool = True
