"""Shopify's order payload: https://shopify.dev/docs/api/admin-rest/latest/resources/order."""

import re
from collections.abc import Iterable
from decimal import Decimal

from dropline.core.schemas import Latitude, Longitude, Timestamp
from dropline.order_imports.drafts import (
    OrderDraft,
    ParsedOrder,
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

# A manual gateway has no id, only a name in the shop's language.
CASH_GATEWAY = re.compile(
    r"\bcod\b|(cash|collect|pay|payment).on.delivery|contra.?(entrega|reembolso)|na.entrega"
    r"|nachnahme|[aà].la.livraison",
    re.IGNORECASE,
)


class Contact(Payload):
    first_name: str = ""
    last_name: str = ""
    name: str = ""
    phone: str = ""

    @property
    def full_name(self) -> str:
        return self.name or join_parts(self.first_name, self.last_name, separator=" ")


class Address(Contact):
    address1: str = ""
    address2: str = ""
    city: str = ""
    latitude: Latitude | None = None
    longitude: Longitude | None = None


class LineItem(Payload):
    name: str = ""
    title: str = ""
    quantity: Decimal = Decimal(1)
    current_quantity: Decimal | None = None
    requires_shipping: bool = True

    def describe(self) -> str:
        quantity = self.quantity if self.current_quantity is None else self.current_quantity
        is_shipped = self.requires_shipping and quantity > 0
        return format_item(self.name or self.title, quantity) if is_shipped else ""


class ShopifyOrder(Payload):
    id: OrderId
    name: str = ""
    test: bool = False
    updated_at: Timestamp | None = None
    cancelled_at: str = ""
    fulfillment_status: str = ""
    currency: str = ""
    total_outstanding: str = ""
    payment_gateway_names: tuple[str | None, ...] = ()
    gateway: str = ""
    phone: str = ""
    note: str = ""
    customer: Contact = Contact()
    billing_address: Contact = Contact()
    # An address of an unknown shape is empty and not None, which sends the order to review.
    shipping_address: Address | None = Address()
    line_items: tuple[LineItem, ...] = ()


def format_reference(order_name: str) -> str:
    return f"SH-{order_name.removeprefix('#')}"


def has_cash_gateway(gateway_names: Iterable[str | None]) -> bool:
    return any(CASH_GATEWAY.search(name) for name in gateway_names if name)


def parse_order(body: bytes) -> StoreOrder:
    order = ShopifyOrder.model_validate_json(body)
    address = order.shipping_address or Address()
    contacts = (address, order.customer, order.billing_address)
    items = join_parts(*(item.describe() for item in order.line_items))
    draft = OrderDraft(
        reference=format_reference(order.name or order.id),
        drop_address=join_parts(address.address1, address.address2, address.city),
        customer_name=next((contact.full_name for contact in contacts if contact.full_name), ""),
        customer_phone=(
            address.phone or order.phone or order.customer.phone or order.billing_address.phone
        ),
        items_note=join_parts(order.note, items, separator=" · "),
        search_address=join_parts(address.address1, address.city) if address.address1 else "",
    )
    # Without a street, Shopify's coordinates are the center of the town.
    if address.address1 and address.latitude is not None and address.longitude is not None:
        draft.drop_lat, draft.drop_lng = address.latitude, address.longitude

    parsed = ParsedOrder(draft, skip_reason=_get_skip_reason(order), is_test=order.test)
    if has_cash_gateway([*order.payment_gateway_names, order.gateway]):
        set_cash_amount(parsed, order.total_outstanding, order.currency)
    return StoreOrder(order.id, order.updated_at, parsed)


def _get_skip_reason(order: ShopifyOrder) -> SkipReason | None:
    if order.cancelled_at:
        return SkipReason.CANCELLED
    if order.fulfillment_status == "fulfilled":
        return SkipReason.FINISHED
    is_address_omitted = "shipping_address" not in order.model_fields_set
    if order.shipping_address is None or (is_address_omitted and order.line_items):
        return SkipReason.NO_SHIPPING
    return None


ADAPTER = PlatformAdapter(
    label="Shopify",
    issues_own_secret=True,
    signature_header="X-Shopify-Hmac-SHA256",
    host_header="X-Shopify-Shop-Domain",
    topic_header="X-Shopify-Topic",
    order_topics=frozenset(
        {"orders/create", "orders/updated", "orders/paid", "orders/cancelled", "orders/fulfilled"}
    ),
    parse_order=parse_order,
)
