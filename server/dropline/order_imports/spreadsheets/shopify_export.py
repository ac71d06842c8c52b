"""Shopify's order export, which has one row for each item and the order's fields on the first."""

from dropline.order_imports.drafts import format_item, join_parts
from dropline.order_imports.spreadsheets.columns import normalize_column_name
from dropline.order_imports.spreadsheets.tables import Row, Table
from dropline.order_imports.spreadsheets.values import remove_zero_decimals
from dropline.order_imports.stores.shopify import format_reference, has_cash_gateway

IDENTIFYING_COLUMNS = {"name", "lineitemname", "lineitemquantity"}
MERGED_HEADER = [
    "Order number",
    "Customer",
    "Phone",
    "Address",
    "Apartment",
    "City",
    "Items",
    "Notes",
    "Cash to collect",
    "Currency",
    "Status",
]
NO_SHIPPING_STATUS = "no shipping"

Record = dict[str, str]


def is_shopify_export(table: Table) -> bool:
    return IDENTIFYING_COLUMNS.issubset(map(normalize_column_name, table.header))


def merge_order_rows(table: Table) -> Table:
    """Return a table with one row for each order, under column names that are recognized."""
    column_names = [normalize_column_name(name) for name in table.header]
    name_index = column_names.index("name")
    rows_by_order: dict[str, list[Row]] = {}
    for row in table.rows:
        rows_by_order.setdefault(row.get_cell(name_index) or f"row {row.number}", []).append(row)

    merged_rows = []
    for rows in rows_by_order.values():
        records = [dict(zip(column_names, row.cells, strict=False)) for row in rows]
        # Cells beyond the header are kept, so that a shifted row is still noticed.
        extra_cells = [cell for row in rows for cell in row.cells[len(column_names) :]]
        merged_rows.append(Row(rows[0].number, [*_merge_records(records), *extra_cells]))
    return Table(MERGED_HEADER, merged_rows)


def _merge_records(records: list[Record]) -> list[str]:
    def get_value(*names: str) -> str:
        values = (record.get(name) for name in names for record in records)
        return next(filter(None, values), "")

    items = [
        format_item(
            record.get("lineitemname", ""),
            remove_zero_decimals(record.get("lineitemquantity", "1")),
        )
        for record in records
        if record.get("lineitemrequiresshipping", "").casefold() != "false"
    ]
    street = get_value("shippingaddress1", "shippingstreet")
    if get_value("cancelledat"):
        status = "cancelled"
    elif not street and not get_value("shippingname", "shippingcity"):
        status = NO_SHIPPING_STATUS
    else:
        status = get_value("fulfillmentstatus")
    is_cash = has_cash_gateway([get_value("paymentmethod")])
    return [
        format_reference(get_value("name")) if get_value("name") else "",
        get_value("shippingname", "billingname"),
        get_value("shippingphone", "phone", "billingphone"),
        street,
        get_value("shippingaddress2"),
        get_value("shippingcity"),
        join_parts(*items),
        get_value("notes"),
        get_value("outstandingbalance", "total") if is_cash else "",
        get_value("currency"),
        status,
    ]
