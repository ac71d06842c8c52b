from collections.abc import Collection
from datetime import datetime
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

from dropline.billing.models import PlanId
from dropline.core.regions import REGIONS
from dropline.core.schemas import RequestSchema, Schema, limit_text
from dropline.partners.models import BusinessType, DeliveryMode

# These two files of the time zone database name no region.
TIME_ZONES = frozenset(available_timezones() - {"localtime", "Factory"})
# PostgreSQL reads these names as abbreviations of a fixed offset, without daylight-saving time.
# Each is stored as the zone that it is an alias of.
ZONES_BY_ABBREVIATION = {
    "CET": "Europe/Brussels",
    "EET": "Europe/Athens",
    "MET": "Europe/Brussels",
    "WET": "Europe/Lisbon",
}


def _require_one_of(values: Collection[str], *, code: str, expected: str) -> AfterValidator:
    def validate_value(value: str) -> str:
        if value not in values:
            raise PydanticCustomError(code, "Input should be {expected}", {"expected": expected})
        return value

    return AfterValidator(validate_value)


BusinessName = Annotated[str, limit_text(80)]
Country = Annotated[
    str,
    limit_text(2),
    _require_one_of(
        REGIONS.countries,
        code="unsupported_country",
        expected=f"one of {', '.join(REGIONS.countries)}",
    ),
    Field(examples=["UY"]),
]
Currency = Annotated[
    str,
    limit_text(3),
    _require_one_of(
        REGIONS.currencies,
        code="unsupported_currency",
        expected=f"one of {', '.join(REGIONS.currencies)}",
    ),
    Field(examples=["UYU"]),
]
TimeZone = Annotated[
    str,
    limit_text(64),
    _require_one_of(TIME_ZONES, code="invalid_time_zone", expected="an IANA time zone name"),
    AfterValidator(lambda name: ZONES_BY_ABBREVIATION.get(name, name)),
    Field(examples=["America/Montevideo"]),
]


class PartnerSettings(Schema):
    name: str
    type: BusinessType
    country: str
    currency: str
    time_zone: str
    default_mode: DeliveryMode
    auto_assign_riders: bool
    auto_handoff_minutes: int | None
    requires_delivery_pin: bool


class PartnerResponse(PartnerSettings):
    id: UUID
    plan_id: PlanId
    created_at: datetime


class PartnerUpdate(RequestSchema):
    """An omitted or null field keeps its value, except as noted."""

    name: BusinessName | None = None
    time_zone: TimeZone | None = None
    default_mode: DeliveryMode | None = None
    auto_assign_riders: bool | None = None
    auto_handoff_minutes: int | None = Field(
        None, ge=1, le=240, description="null turns the automatic handoff off."
    )
    requires_delivery_pin: bool | None = None


class PartnerDeletion(RequestSchema):
    confirmation: BusinessName = Field(description="The partner's name.")


class SupportedCountry(Schema):
    code: str
    name: str
    currency: str
    time_zones: list[str]


class SupportedCurrency(Schema):
    code: str
    name: str


class RegionList(Schema):
    countries: list[SupportedCountry]
    currencies: list[SupportedCurrency]
