"""An order as its source gave it, before it is known to be a valid delivery."""

import hashlib
import re
import unicodedata
from dataclasses import dataclass, field
from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated

from pydantic import AfterValidator, Field

from dropline.core.schemas import Money, Schema
from dropline.deliveries.models import ParcelSize
from dropline.partners.models import DeliveryMode

MAX_DRAFT_TEXT_LENGTH = 2000
CONTROL_CHARACTERS = re.compile(r"[\x00-\x08\x0e-\x1b\x7f\u200b\ufeff]")


class ReviewReason(StrEnum):
    ADDRESS_NOT_FOUND = "address_not_found"
    OUT_OF_RANGE = "out_of_range"
    MISSING_PHONE = "missing_phone"
    INVALID_PHONE = "invalid_phone"
    MISSING_NAME = "missing_name"
    CURRENCY_MISMATCH = "currency_mismatch"
    DELIVERY_LIMIT_REACHED = "delivery_limit_reached"
    LOCATION_DELETED = "location_deleted"
    AMBIGUOUS_DATE = "ambiguous_date"
    AMBIGUOUS_AMOUNT = "ambiguous_amount"
    INVALID_VALUE = "invalid_value"
    REPEATED_ROW = "repeated_row"
    REOPENED = "reopened"
    UNKNOWN_STATUS = "unknown_status"
    UNREADABLE = "unreadable"


class SkipReason(StrEnum):
    NO_SHIPPING = "no_shipping"
    LOCAL_PICKUP = "local_pickup"
    UNPAID = "unpaid"
    FINISHED = "finished"
    CANCELLED = "cancelled"
    NOT_AN_ORDER = "not_an_order"


def clean_text(text: str) -> str:
    """Collapse white space and drop control characters. PostgreSQL cannot store NUL."""
    words = CONTROL_CHARACTERS.sub("", unicodedata.normalize("NFC", text)).split()
    return " ".join(words)[:MAX_DRAFT_TEXT_LENGTH]


DraftText = Annotated[str, AfterValidator(clean_text)]


class OrderIssue(Schema):
    reason: ReviewReason
    field: str | None = Field(None, description="The field of the delivery that needs a fix.")
    message: DraftText = Field(description="The cause, worded for the merchant.")


class OrderDraft(Schema):
    """A text that the source lacks is empty."""

    reference: DraftText = ""
    drop_address: DraftText = ""
    search_address: DraftText = Field("", description="`dropAddress` without the apartment.")
    drop_lat: float | None = None
    drop_lng: float | None = None
    customer_name: DraftText = ""
    customer_phone: DraftText = ""
    items_note: DraftText = ""
    size: ParcelSize | None = None
    cod_amount: Money | None = None
    cod_currency: DraftText | None = Field(None, description="Null means the partner's currency.")
    scheduled_at: datetime | None = None


@dataclass
class ParsedOrder:
    draft: OrderDraft
    # Values that could not be read, and are therefore absent from `draft`.
    issues: list[OrderIssue] = field(default_factory=list)
    skip_reason: SkipReason | None = None
    mode: DeliveryMode | None = None
    is_test: bool = False


def join_parts(*parts: str | None, separator: str = ", ") -> str:
    return separator.join(part.strip() for part in parts if part and part.strip())


def format_item(name: str, quantity: Decimal | str) -> str:
    return f"{quantity} × {name}" if name else ""


def compute_fingerprint(draft: OrderDraft) -> str:
    """Identify an order across files, whatever the order of rows or the spelling of values.

    The customer is part of it because a shop's numbers can restart or equal another shop's. The
    phone never is, so that a file with a corrected phone updates the order that waits for it.
    """
    parts = [draft.reference, draft.customer_name]
    if not draft.reference:
        amount = f"{draft.cod_amount or 0:.2f}"
        timestamp = str(draft.scheduled_at.timestamp()) if draft.scheduled_at else ""
        parts += [draft.drop_address, draft.items_note, amount, timestamp]
    return hashlib.sha256("\n".join(parts).casefold().encode()).hexdigest()
