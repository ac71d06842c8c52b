"""Search by reference or customer phone, and the repeat customers that a phone finds."""

from sqlalchemy import ColumnElement, and_, func, or_, select

from dropline.auth.caller import Caller
from dropline.core.phones import get_phone_digit_forms, normalize_phone
from dropline.core.runtime import UnitOfWork
from dropline.deliveries.models import Delivery
from dropline.deliveries.schemas import CustomerResponse

# A trigram index cannot serve a shorter text.
MIN_SEARCH_LENGTH = 3
INDEXED_SUFFIX_LENGTH = 7
MIN_CUSTOMER_DIGIT_COUNT = 6
MAX_CUSTOMER_COUNT = 3
CUSTOMER_SCAN_SIZE = 30


def build_search_text(reference: str, phone: str, country: str) -> str:
    return " ".join([reference.lower(), *get_phone_digit_forms(phone, country)])


def match_search(text: str) -> ColumnElement[bool]:
    # The app shows a numeric reference as #1048.
    reference = text.removeprefix("#")
    if len(reference) < MIN_SEARCH_LENGTH:
        return Delivery.reference.in_({text, reference, reference.upper(), reference.lower()})
    terms = {reference.lower()}
    if len(digits := _extract_phone_digits(text)) >= MIN_SEARCH_LENGTH:
        terms.add(digits)
    return or_(*map(_match_term, sorted(terms)))


async def find_customers(uow: UnitOfWork, caller: Caller, phone: str) -> list[CustomerResponse]:
    """Return the distinct names and addresses of the latest deliveries to `phone`."""
    digits = _extract_phone_digits(phone)
    if len(digits) < MIN_CUSTOMER_DIGIT_COUNT:
        return []
    deliveries = await uow.session.scalars(
        select(Delivery)
        .where(
            Delivery.partner_id == caller.partner.id,
            ~Delivery.is_test,
            _match_term(digits),
        )
        .order_by(Delivery.created_at.desc(), Delivery.id.desc())
        .limit(CUSTOMER_SCAN_SIZE)
    )
    customers: dict[tuple[str, str], CustomerResponse] = {}
    for delivery in deliveries:
        digit_forms = get_phone_digit_forms(delivery.customer_phone, caller.partner.country)
        if any(digits in form for form in digit_forms):
            key = (digit_forms[0], delivery.drop_address.casefold())
            customers.setdefault(key, CustomerResponse.model_validate(delivery))
    return list(customers.values())[:MAX_CUSTOMER_COUNT]


def _match_term(term: str) -> ColumnElement[bool]:
    """Give the index only the end of `term`, since its start, a country code or the prefix of a
    reference, occurs in nearly every row.
    """
    has_suffix = Delivery.search_text.contains(term[-INDEXED_SUFFIX_LENGTH:], autoescape=True)
    if len(term) <= INDEXED_SUFFIX_LENGTH:
        return has_suffix
    return and_(has_suffix, func.strpos(Delivery.search_text, term) > 0)


def _extract_phone_digits(text: str) -> str:
    """Return the digits of a typed phone without its international prefix, or an empty string."""
    digits = normalize_phone(text).removeprefix("+").removeprefix("00")
    return digits if digits.isascii() and digits.isdigit() else ""
