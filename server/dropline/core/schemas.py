"""Base classes and field types of request and response bodies."""

import re
from datetime import UTC, date, datetime
from decimal import Decimal
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError

from dropline.core.phones import normalize_phone

MAX_MONEY_AMOUNT = Decimal("999999999.99")
CENT = Decimal("0.01")


class Schema(BaseModel):
    """A response body. Attributes are snake_case in Python and camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
        # Input values hold phone numbers and must stay out of logged exceptions.
        hide_input_in_errors=True,
    )


class RequestSchema(Schema):
    """A request body or query. An unknown field is an error, so a typo never drops data."""

    model_config = ConfigDict(extra="forbid", from_attributes=False)


def limit_text(max_length: int, *, min_length: int = 1) -> StringConstraints:
    """Constrain user text. PostgreSQL cannot store the NUL character."""
    return StringConstraints(
        strip_whitespace=True,
        min_length=min_length,
        max_length=max_length,
        pattern=r"^[^\x00]*$",
    )


def _validate_phone(text: str) -> str:
    phone = normalize_phone(text)
    if not re.fullmatch(r"\+?[0-9]{7,15}", phone):
        raise PydanticCustomError(
            "invalid_phone", "Phone must have 7 to 15 digits, with an optional leading +"
        )
    return phone


Phone = Annotated[
    str,
    limit_text(40),
    AfterValidator(_validate_phone),
    Field(examples=["+598 99 555 014"]),
]
Money = Annotated[
    Decimal,
    PlainSerializer(lambda amount: f"{amount:.2f}", return_type=str, when_used="json"),
    WithJsonSchema({"type": "string", "format": "decimal", "examples": ["19.99"]}),
]
MoneyInput = Annotated[
    Money,
    Field(ge=0, le=MAX_MONEY_AMOUNT, decimal_places=2, allow_inf_nan=False),
    AfterValidator(lambda amount: abs(amount).quantize(CENT)),
]
Latitude = Annotated[float, Field(ge=-90, le=90, allow_inf_nan=False)]
Longitude = Annotated[float, Field(ge=-180, le=180, allow_inf_nan=False)]
# The bounds keep date arithmetic and time zone conversion from overflowing.
Timestamp = Annotated[
    AwareDatetime,
    Field(ge=datetime(1970, 1, 1, tzinfo=UTC), le=datetime(2200, 1, 1, tzinfo=UTC)),
    AfterValidator(lambda timestamp: timestamp.astimezone(UTC)),
]
LocalDate = Annotated[date, Field(ge=date(1970, 1, 1), le=date(2200, 1, 1))]
