from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AliasPath, Field

from dropline.api_keys.models import ApiKeyEnv, ApiKeyStatus
from dropline.core.pagination import MAX_PAGE_SIZE, Page, PageQuery
from dropline.core.schemas import RequestSchema, Schema, limit_text


class ApiKeyCreate(RequestSchema):
    name: Annotated[str, limit_text(60)] = Field(examples=["Counter POS"])
    env: ApiKeyEnv


class ApiKeyResponse(Schema):
    id: UUID
    name: str
    env: ApiKeyEnv
    prefix: str = Field(description="The eight characters after `dl_live_` or `dl_test_`.")
    status: ApiKeyStatus
    created_at: datetime
    last_used_at: datetime | None = Field(description="Accurate to one minute.")
    revoked_at: datetime | None


class ApiKeyWithSecret(ApiKeyResponse):
    secret: str = Field(description="Returned only once. The server stores its hash.")


class ApiKeyPage(Page[ApiKeyResponse]):
    active_count: int
    active_limit: int = Field(description="The plan's limit of active keys.")


class ApiRequestQuery(PageQuery):
    limit: int = Field(MAX_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


class ApiRequestResponse(Schema):
    id: UUID
    request_id: str = Field(description="The `Request-Id` header of the response.")
    api_key_id: UUID
    key_name: str = Field(validation_alias=AliasPath("api_key", "name"))
    key_env: ApiKeyEnv = Field(validation_alias=AliasPath("api_key", "env"))
    key_prefix: str = Field(validation_alias=AliasPath("api_key", "prefix"))
    method: str
    path: str
    status_code: int
    error_code: str | None
    duration_ms: int
    at: datetime


class ApiRequestPage(Page[ApiRequestResponse]):
    pass
