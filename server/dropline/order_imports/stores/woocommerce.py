"""WooCommerce's order payload: https://woocommerce.github.io/woocommerce-rest-api-docs/#orders."""

import html
import re
from datetime import UTC, datetime
from decimal import Decimal

from dropline.order_imports.drafts import (
    OrderDraft,
    OrderIssue,
    ParsedOrder,
    ReviewReason,
    SkipReason,
    format_item,
    join_parts,
)
from dropline.order_imports.stores.payloads import (
    OrderId,
    Payload,
    PlatformAdapter,
    StoreOrder,
    set_cash_amount,
)

PING_BODY = re.compile(rb"webhook_id=\d+")
LOCAL_PICKUP_METHODS = {"local_pickup", "legacy_local_pickup", "pickup_location"}
READY_STATUS = "processing"
SKIP_REASONS_BY_STATUS = {
    "pending": SkipReason.UNPAID,
    "on-hold": SkipReason.UNPAID,
    "failed": SkipReason.UNPAID,
    "draft": SkipReason.UNPAID,
    "auto-draft": SkipReason.UNPAID,
    "checkout-draft": SkipReason.UNPAID,
    "ready-for-pickup": SkipReason.LOCAL_PICKUP,
    "completed": SkipReason.FINISHED,
    "cancelled": SkipReason.CANCELLED,
    "refunded": SkipReason.CANCELLED,
    "trash": SkipReason.CANCELLED,
}


class Address(Payload):
    first_name: str = ""
    last_name: str = ""
    address_1: str = ""
    address_2: str = ""
    city: str = ""
    phone: str = ""

    @property
    def full_name(self) -> str:
        return join_parts(self.first_name, self.last_name, separator=" ")


class LineItem(Payload):
    name: str = ""
    quantity: Decimal = Decimal(1)


class ShippingLine(Payload):
    method_id: str = ""

    @property
    def is_local_pickup(self) -> bool:
        # Older versions append the instance, as in "local_pickup:3".
        return self.method_id.partition(":")[0] in LOCAL_PICKUP_METHODS


class WooCommerceOrder(Payload):
    id: OrderId
    number: str = ""
    status: str = ""
    date_modified_gmt: datetime | None = None
    currency: str = ""
    total: str = ""
    payment_method: str = ""
    customer_note: str = ""
    billing: Address = Address()
    shipping: Address = Address()
    line_items: tuple[LineItem, ...] = ()
    shipping_lines: tuple[ShippingLine, ...] = ()


def parse_order(body: bytes) -> StoreOrder:
    order = WooCommerceOrder.model_validate_json(body)
    address = order.shipping if order.shipping.address_1 else order.billing
    items = join_parts(*(format_item(item.name, item.quantity) for item in order.line_items))
    draft = OrderDraft(
        reference=f"WC-{order.number or order.id}",
        drop_address=join_parts(address.address_1, address.address_2, address.city),
        search_address=join_parts(address.address_1, address.city) if address.address_1 else "",
        customer_name=address.full_name or order.billing.full_name,
        customer_phone=order.shipping.phone or order.billing.phone,
        # Product names arrive as HTML, such as "Tea &ndash; 500 g".
        items_note=html.unescape(join_parts(order.customer_note, items, separator=" · ")),
    )
    parsed = ParsedOrder(draft, skip_reason=_get_skip_reason(order))
    if order.payment_method == "cod":
        set_cash_amount(parsed, order.total, order.currency)
    # Plugins add statuses of their own, which may or may not mean that the order is ready.
    if order.status != READY_STATUS and order.status not in SKIP_REASONS_BY_STATUS:
        message = f"The shop’s status is “{order.status or 'missing'}”. Check that it can go out."
        parsed.issues.append(OrderIssue(reason=ReviewReason.UNKNOWN_STATUS, message=message))

    updated_at = order.date_modified_gmt and order.date_modified_gmt.replace(tzinfo=UTC)
    return StoreOrder(order.id, updated_at, parsed)


def _get_skip_reason(order: WooCommerceOrder) -> SkipReason | None:
    if order.status in SKIP_REASONS_BY_STATUS:
        return SKIP_REASONS_BY_STATUS[order.status]
    if order.shipping_lines and all(line.is_local_pickup for line in order.shipping_lines):
        return SkipReason.LOCAL_PICKUP
    return None


ADAPTER = PlatformAdapter(
    label="WooCommerce",
    issues_own_secret=False,
    signature_header="X-WC-Webhook-Signature",
    host_header="X-WC-Webhook-Source",
    topic_header="X-WC-Webhook-Topic",
    order_topics=frozenset({"order.created", "order.updated", "order.restored"}),
    parse_order=parse_order,
)
