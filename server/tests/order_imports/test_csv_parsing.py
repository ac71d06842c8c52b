from datetime import UTC, datetime
from decimal import Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st

from dropline.core.errors import ApiError
from dropline.order_imports.spreadsheets.files import read_order_file
from dropline.order_imports.spreadsheets.values import DateOrder, DecimalMark
from dropline.partners.models import Partner

PARTNER = Partner(country="UY", currency="UYU", time_zone="America/Montevideo")
HEADER = "Customer name,Phone,Address,Cash to collect,Latitude,Longitude"
ROW = "Inés Prueba,099555014,Canelones 2160,1840.50,-34.9075,-56.153"
CLEAN_FILE = f"{HEADER}\n{ROW}\n"
MARCH_25 = datetime(2027, 3, 25, 17, 30, tzinfo=UTC)


def parse_orders(text, **options):
    return [order.parsed for order in read_order_file(text.encode(), PARTNER, **options).orders]


def parse_cell(column, cell, **options):
    [order] = parse_orders(f'Customer,Street,{column}\nAna,Colonia 1,"{cell}"', **options)
    return order


@pytest.mark.parametrize(
    "text",
    [
        pytest.param(CLEAN_FILE.replace(",", ";").replace(".", ","), id="decimal commas"),
        pytest.param(CLEAN_FILE.replace(",", "\t"), id="tabs"),
        pytest.param(CLEAN_FILE.replace(",", ", "), id="spaces"),
        pytest.param(CLEAN_FILE.replace("\n", "\r"), id="carriage returns"),
        pytest.param(f"\ufeff{CLEAN_FILE}", id="byte-order mark"),
        pytest.param(f"{HEADER.upper()}\n{ROW}", id="upper case"),
        pytest.param(f"\n{HEADER}\n,,,\n\n{ROW}\n \n", id="empty rows"),
        pytest.param(f"Orders; March, week 2\n\n{CLEAN_FILE}", id="title"),
        pytest.param(f"{HEADER}\n{CLEAN_FILE}", id="repeated header"),
        pytest.param(CLEAN_FILE.replace("099555014", '="099555014"'), id="phone as a formula"),
        pytest.param(CLEAN_FILE.replace("099555014", "099555014.0"), id="phone as a number"),
    ],
)
def test_respelled_file_equals_the_clean_file(text):
    assert parse_orders(text) == parse_orders(CLEAN_FILE)


@pytest.mark.parametrize(
    "cell", ["1840.5", "1840,50", "1,840.50", "1.840,50", "1 840,50", "$ 1840.50", "1840.50 uyu"]
)
def test_amount_spellings(cell):
    draft = parse_cell("Cash", cell).draft

    assert (draft.cod_amount, draft.cod_currency or "UYU") == (Decimal("1840.50"), "UYU")


@pytest.mark.parametrize(
    "cell", ["-5", "(5)", "1,2,3", "12.3456", "1e3", "5k", "10%", "paid", "#REF!", "NaN"]
)
def test_invalid_amount_is_an_issue(cell):
    assert [issue.field for issue in parse_cell("Cash", cell).issues] == ["codAmount"]


def test_foreign_currency_sign_is_kept():
    assert parse_cell("Cash", "US$ 20").draft.cod_currency == "US$"


def test_ambiguous_amount_names_the_row_and_both_readings():
    [issue] = parse_cell("Cash", "1.250").issues

    assert issue.message.startswith("Row 2, Cash: “1.250” can mean 1250 or 1.25.")


def test_decimal_mark_settles_an_ambiguous_amount():
    assert parse_cell("Cash", "1.250", decimal_mark=DecimalMark.COMMA).draft.cod_amount == 1250


@pytest.mark.parametrize(
    "cell",
    [
        "2027-03-25 14:30",
        "2027-03-25T17:30:00Z",
        "25/03/2027 14:30",
        "3/25/27 2:30 PM",
        "25.03.2027 14.30",
        "25 Mar 2027 14:30 GMT-3",
        "1805995800000",
    ],
)
def test_date_spellings(cell):
    assert parse_cell("Scheduled for", cell).draft.scheduled_at == MARCH_25


@pytest.mark.parametrize(
    "cell", ["2027-03-25", "14:30", "46471.6", "2027-03-25 14:30 EST", "31/02/2027 10:00", "soon"]
)
def test_incomplete_date_is_an_issue(cell):
    assert [issue.field for issue in parse_cell("Scheduled for", cell).issues] == ["scheduledAt"]


def test_ambiguous_date_names_the_row_and_both_readings():
    [issue] = parse_cell("Scheduled for", "03/04/2027 14:30").issues

    assert "Row 2, Scheduled for: “03/04/2027 14:30” can mean 3 April or 4 March" in issue.message


def test_date_order_settles_an_ambiguous_date():
    order = parse_cell("Scheduled for", "03/04/2027 14:30", date_order=DateOrder.MONTH_FIRST)

    assert order.draft.scheduled_at.month == 3


def test_date_and_time_can_be_separate_columns():
    [order] = parse_orders("Name,Delivery date,Delivery time\nAna,2027-03-25,14:30")

    assert order.draft.scheduled_at == MARCH_25


def test_phone_in_scientific_notation_names_the_row_and_the_cause():
    [issue] = parse_cell("Phone", "5.99E+10").issues

    assert issue.message.startswith("Row 2, Phone: “5.99E+10” was shortened by the spreadsheet")


def test_row_number_counts_the_title_and_empty_rows():
    order_file = read_order_file(f"Orders\n\n{HEADER}\n\n{ROW}".encode(), PARTNER)

    assert [order.row_number for order in order_file.orders] == [5]


def test_unquoted_separator_is_an_issue():
    [order] = parse_orders("Name,Phone,Address\nAna,099555014,Colonia 1325, apto 2")

    assert "more cells than the header" in order.issues[0].message


def test_line_of_totals_is_skipped():
    assert parse_orders(f"{CLEAN_FILE},,,1840.50")[1].skip_reason == "not_an_order"


def test_repeated_row_is_an_issue():
    _, repeat = parse_orders(f"{CLEAN_FILE}{ROW}")

    assert repeat.issues[0].message == "Row 3 repeats the order in row 2."


@pytest.mark.parametrize(
    ("content", "expected_text"),
    [
        (b"", "empty"),
        (CLEAN_FILE.encode("cp1252"), "CSV UTF-8"),
        (CLEAN_FILE.encode("utf-16"), "CSV UTF-8"),
        (f'{CLEAN_FILE}"Ana,099\n{ROW}'.encode(), "Row 3 has a misplaced or unclosed quotation"),
        ("\n".join([HEADER, *[ROW] * 5001]).encode(), "the limit is 5,000"),
        (b"x" * (10 * 1024 * 1024 + 1), "10 MB"),
        ("\n".join([HEADER, *["a"] * 50_001]).encode(), "the limit is 5,000"),
        ("\n".join([HEADER, *["a," * 100] * 20_000]).encode(), "1,500,000 filled cells"),
    ],
    ids=[
        "empty",
        "Windows-1252",
        "UTF-16",
        "unclosed quote",
        "order limit",
        "size limit",
        "row limit",
        "cell limit",
    ],
)
def test_unreadable_file_names_the_cause(content, expected_text):
    with pytest.raises(ApiError, match=expected_text):
        read_order_file(content, PARTNER)


@given(st.text(alphabet="0123456789.,:/-+ $eEapmTZ'’٣²", max_size=30))
def test_any_cell_gives_a_value_or_an_issue(cell):
    [order] = parse_orders(f'Name,Cash,Scheduled,Lat,Lng\nAna,"{cell}","{cell}","{cell}",1')

    assert order.draft.customer_name == "Ana"


SHOPIFY_EXPORT = """\
Name,Currency,Total,Lineitem quantity,Lineitem name,Billing Phone,Shipping Name,Shipping Address1,\
Shipping City,Cancelled at,Payment Method,Outstanding Balance
#1042,UYU,900.00,2,Yerba,'+59899555014,Ana Prueba,Canelones 2160,Montevideo,,Cash on Delivery (COD),840.50
#1042,,,1,Mate,,,,,,,
#1043,UYU,100.00,1,Mug,099555015,Luis Prueba,Colonia 1325,Montevideo,2027-03-09 10:00:00 -0300,,0.00
#1044,UYU,500.00,1,Gift card,099555016,,,,,Shopify Payments,0.00
"""  # noqa: E501


def test_shopify_rows_merge_into_one_order():
    draft = parse_orders(SHOPIFY_EXPORT)[0].draft

    assert (draft.reference, draft.items_note) == ("SH-1042", "2 × Yerba, 1 × Mate")
    assert (draft.customer_phone, draft.cod_amount) == ("+59899555014", Decimal("840.50"))


def test_shopify_orders_that_need_no_delivery_are_skipped():
    reasons = [order.skip_reason for order in parse_orders(SHOPIFY_EXPORT)]

    assert reasons == [None, "cancelled", "no_shipping"]


def test_onfleet_columns_are_recognized():
    [order] = parse_orders(
        "Task_Details,Recipient_Name,Recipient_Phone,Address_Line1,City/Town,completeBefore\n"
        "2 pizzas,Ana Prueba,099555014,Canelones 2160,Montevideo,2027-03-25 14:30"
    )

    assert order.draft.model_dump(exclude_defaults=True, by_alias=False) == {
        "customer_name": "Ana Prueba",
        "customer_phone": "099555014",
        "drop_address": "Canelones 2160, Montevideo",
        "search_address": "Canelones 2160, Montevideo",
        "items_note": "2 pizzas",
        "scheduled_at": MARCH_25,
    }
