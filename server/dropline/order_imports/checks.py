"""Decides whether a draft can become a delivery, and words each reason why not."""

from dataclasses import dataclass

from pydantic import ValidationError

from dropline.billing.errors import DeliveryLimitError
from dropline.core.errors import ApiError, FieldError, InvalidInputError
from dropline.core.geometry import Point, compute_distance_km
from dropline.core.runtime import UnitOfWork
from dropline.deliveries.estimates import MAX_DISTANCE_KM, check_schedule
from dropline.deliveries.requests import MAX_ITEMS_NOTE_LENGTH, DeliveryCreate
from dropline.geo.errors import AddressNotFoundError
from dropline.geo.pins import find_pin
from dropline.geo.resolution import resolve_address
from dropline.geo.towns import get_town_index
from dropline.locations.models import Location
from dropline.order_imports.drafts import OrderDraft, OrderIssue, ReviewReason
from dropline.partners.models import DeliveryMode, Partner

FIELD_LABELS = {
    "reference": "order number",
    "dropAddress": "address",
    "customerName": "customer’s name",
    "codAmount": "cash amount",
}


@dataclass(frozen=True)
class CheckResult:
    issues: list[OrderIssue]
    drop_off: Point | None
    # None if a field is invalid.
    request: DeliveryCreate | None


class OrderChecker:
    """Checks drafts of one partner, and looks each distinct address up once."""

    def __init__(self, uow: UnitOfWork, partner: Partner) -> None:
        self._uow = uow
        self._partner = partner
        self._points: dict[tuple[str, Point], Point | None] = {}

    async def check_draft(
        self,
        draft: OrderDraft,
        location: Location,
        mode: DeliveryMode,
        *,
        resolves_address: bool = True,
    ) -> CheckResult:
        """Without `resolves_address`, an address that has no coordinates is assumed to be found."""
        issues = []
        drop_off = None
        if location.deleted_at:
            message = f"The pickup location {location.label} was deleted. Choose another."
            issues.append(_create_issue(ReviewReason.LOCATION_DELETED, "locationId", message))
        elif resolves_address or draft.drop_lat is not None or not draft.search_address:
            drop_off = await self._locate_drop_off(draft, location.point)
            issues += _check_drop_off(draft, drop_off, location)

        if draft.cod_amount and draft.cod_currency not in {None, self._partner.currency}:
            message = (
                f"The cash to collect is {draft.cod_amount:.2f} {draft.cod_currency}."
                f" Enter the amount in {self._partner.currency}."
            )
            issues.append(_create_issue(ReviewReason.CURRENCY_MISMATCH, "codAmount", message))

        try:
            check_schedule(draft.scheduled_at, self._uow.now())
        except ApiError:
            message = "The scheduled time has passed, or is over a year away."
            issues.append(_create_issue(ReviewReason.INVALID_VALUE, "scheduledAt", message))

        try:
            request = _build_request(draft, drop_off, location, mode)
        except ValidationError as error:
            field_errors = InvalidInputError.from_pydantic(error.errors()).errors
            issues += [_describe_field_error(draft, field_error) for field_error in field_errors]
            request = None
        return CheckResult(merge_issues(issues), drop_off, request)

    async def _locate_drop_off(self, draft: OrderDraft, pickup: Point) -> Point | None:
        if draft.drop_lat is not None and draft.drop_lng is not None:
            point = Point(draft.drop_lat, draft.drop_lng)
            if compute_distance_km(pickup, point) <= MAX_DISTANCE_KM:
                return point
            # A store's geocoder repeats its mistake, which the dispatcher has corrected once.
            country = (await get_town_index(self._partner.country)).country
            pin = await find_pin(self._uow, self._partner.id, draft.search_address, pickup, country)
            return pin or point

        key = (draft.search_address, pickup)
        if draft.search_address and key not in self._points:
            try:
                self._points[key] = await resolve_address(self._uow, self._partner, *key)
            except AddressNotFoundError:
                self._points[key] = None
        return self._points.get(key)


def merge_issues(issues: list[OrderIssue]) -> list[OrderIssue]:
    """Keep the first issue of each field, which is the one closest to the cause."""
    if issues and issues[0].reason is ReviewReason.UNREADABLE:
        return issues[:1]
    issues_by_key: dict[str, OrderIssue] = {}
    for issue in issues:
        issues_by_key.setdefault(issue.field or issue.message, issue)
    return list(issues_by_key.values())


def describe_creation_error(draft: OrderDraft, error: ApiError) -> OrderIssue:
    if isinstance(error, DeliveryLimitError):
        message = "Your plan’s deliveries for this month are used up."
        return OrderIssue(reason=ReviewReason.DELIVERY_LIMIT_REACHED, message=message)
    if error.errors:
        return _describe_field_error(draft, error.errors[0])
    return OrderIssue(reason=ReviewReason.INVALID_VALUE, message=f"{error.title}.")


def _build_request(
    draft: OrderDraft, drop_off: Point | None, location: Location, mode: DeliveryMode
) -> DeliveryCreate:
    items_note = draft.items_note
    if len(items_note) > MAX_ITEMS_NOTE_LENGTH:
        items_note = f"{items_note[: MAX_ITEMS_NOTE_LENGTH - 1]}…"
    fields = {
        "locationId": location.id,
        "mode": mode,
        "reference": draft.reference or None,
        "dropAddress": draft.drop_address,
        "dropLat": drop_off.lat if drop_off else None,
        "dropLng": drop_off.lng if drop_off else None,
        "customerName": draft.customer_name,
        "customerPhone": draft.customer_phone,
        "itemsNote": items_note,
        "size": draft.size,
        "codAmount": draft.cod_amount,
        "scheduledAt": draft.scheduled_at,
    }
    return DeliveryCreate.model_validate(
        {name: value for name, value in fields.items() if value is not None}
    )


def _check_drop_off(
    draft: OrderDraft, drop_off: Point | None, location: Location
) -> list[OrderIssue]:
    if drop_off is None:
        message = (
            "We couldn’t find this address. Set its pin once, and we’ll remember it."
            if draft.search_address
            else "The order has no street address."
        )
        return [_create_issue(ReviewReason.ADDRESS_NOT_FOUND, "dropAddress", message)]
    distance_km = compute_distance_km(location.point, drop_off)
    if distance_km > MAX_DISTANCE_KM:
        message = (
            f"The drop-off is {distance_km:,.1f} km from {location.label}."
            f" The limit is {MAX_DISTANCE_KM:.0f} km."
        )
        return [_create_issue(ReviewReason.OUT_OF_RANGE, "dropAddress", message)]
    return []


def _describe_field_error(draft: OrderDraft, error: FieldError) -> OrderIssue:
    field = error.field
    if field == "customerPhone" and draft.customer_phone:
        message = f"“{draft.customer_phone}” is not a phone number of 7 to 15 digits."
        return _create_issue(ReviewReason.INVALID_PHONE, field, message)
    if field == "customerPhone":
        return _create_issue(ReviewReason.MISSING_PHONE, field, "The order has no phone number.")
    if field == "customerName" and not draft.customer_name:
        return _create_issue(ReviewReason.MISSING_NAME, field, "The order has no customer name.")
    cause = {"string_too_long": "is too long", "string_too_short": "is missing"}.get(
        error.code, "can’t be used"
    )
    message = f"The {FIELD_LABELS.get(field, 'order')} {cause}."
    return _create_issue(ReviewReason.INVALID_VALUE, field, message)


def _create_issue(reason: ReviewReason, field: str, message: str) -> OrderIssue:
    return OrderIssue(reason=reason, field=field, message=message)
