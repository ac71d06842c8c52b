"""What the payloads of all platforms have in common."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from typing import Annotated, Any

from pydantic import (
    BaseModel,
    ConfigDict,
    TypeAdapter,
    ValidationError,
    ValidationInfo,
    ValidatorFunctionWrapHandler,
    field_validator,
)
from pydantic_core import PydanticUseDefault

from dropline.core.schemas import MoneyInput, limit_text
from dropline.order_imports.drafts import OrderIssue, ParsedOrder, ReviewReason

MONEY_ADAPTER: TypeAdapter[Decimal] = TypeAdapter(MoneyInput)

# Text, since Shopify's ids need 64 bits.
OrderId = Annotated[str, limit_text(100)]


class Payload(BaseModel):
    """An optional field of an unexpected shape gets its default, and the rest is still read."""

    model_config = ConfigDict(coerce_numbers_to_str=True, str_strip_whitespace=True)

    @field_validator("*", mode="wrap")
    @classmethod
    def use_default_if_invalid(
        cls, value: Any, validate: ValidatorFunctionWrapHandler, info: ValidationInfo
    ) -> Any:
        try:
            return validate(value)
        except ValidationError as error:
            if cls.model_fields[str(info.field_name)].is_required():
                raise
            raise PydanticUseDefault from error


@dataclass
class StoreOrder:
    external_id: str
    updated_at: datetime | None
    parsed: ParsedOrder


@dataclass(frozen=True)
class PlatformAdapter:
    label: str
    issues_own_secret: bool
    signature_header: str
    host_header: str
    topic_header: str
    # The topics whose payload is a whole order.
    order_topics: frozenset[str]
    # Raises ValidationError for a body that is not an order.
    parse_order: Callable[[bytes], StoreOrder]


def set_cash_amount(order: ParsedOrder, amount: str, currency: str) -> None:
    try:
        order.draft.cod_amount = MONEY_ADAPTER.validate_python(amount) or None
    except ValidationError:
        message = f"The order is paid in cash, but “{amount}” is not an amount to collect."
        order.issues.append(
            OrderIssue(reason=ReviewReason.INVALID_VALUE, field="codAmount", message=message)
        )
    if order.draft.cod_amount:
        order.draft.cod_currency = currency.upper() if currency.isalpha() else None
