import pytest

from tests.support.database import record_statements
from tests.support.problems import get_error_fields


async def list_references(business, **query):
    response = (await business.viewer.get("/deliveries", params=query)).raise_for_status()
    return [delivery["reference"] for delivery in response.json()["items"]]


@pytest.mark.parametrize(
    ("status_group", "expected_references"),
    [
        ("active", {"created", "in_transit"}),
        ("completed", {"delivered"}),
        ("failed_cancelled", {"failed", "cancelled"}),
    ],
)
async def test_status_group_selects_its_statuses(business, status_group, expected_references):
    for status in ("created", "in_transit", "delivered", "failed", "cancelled"):
        await business.create_delivery(status, reference=status)

    assert set(await list_references(business, statusGroup=status_group)) == expected_references


async def test_active_deliveries_are_ordered_by_eta(business):
    await business.create_delivery(reference="later", scheduledAt="2027-03-11T12:00:00Z")
    await business.create_delivery(reference="now")
    await business.create_delivery(reference="soon", scheduledAt="2027-03-10T18:00:00Z")

    assert await list_references(business, statusGroup="active") == ["now", "soon", "later"]


async def test_pages_hold_each_delivery_once_newest_first(business):
    for _ in range(3):
        await business.create_delivery()

    first_page = (await business.viewer.get("/deliveries", params={"limit": 2})).json()

    assert [item["reference"] for item in first_page["items"]] == ["1003", "1002"]
    assert await list_references(business, cursor=first_page["nextCursor"]) == ["1001"]


async def test_list_omits_other_partners(business, other_business):
    await other_business.create_delivery()

    assert await list_references(business) == []


async def test_mode_filter(business):
    await business.create_delivery(reference="own")
    await business.create_delivery(reference="hybrid", mode="hybrid")

    assert await list_references(business, mode="hybrid") == ["hybrid"]


async def test_source_filter(business, live_key_client):
    await business.create_delivery(reference="app")
    await live_key_client.post("/deliveries", json=business.build_delivery_body(reference="api"))

    assert await list_references(business, source="api") == ["api"]


async def test_date_filter_uses_the_partners_day(business, clock):
    clock.advance(hours=11, minutes=59)
    await business.create_delivery(reference="23:59")
    clock.advance(minutes=1)
    await business.create_delivery(reference="00:00")

    assert await list_references(business, **{"from": "2027-03-10", "to": "2027-03-10"}) == [
        "23:59"
    ]


@pytest.mark.parametrize("stored_phone", ["+598 99 555 014", "099 555 014"])
@pytest.mark.parametrize("text", ["+598 99 555 014", "099555014", "99-555-014", "0059899555014"])
async def test_search_finds_a_phone_with_or_without_country_code(business, stored_phone, text):
    await business.create_delivery(reference="match", customerPhone=stored_phone)
    await business.create_delivery(reference="other", customerPhone="098111222")

    assert await list_references(business, q=text) == ["match"]


@pytest.mark.parametrize("text", ["wc-7", "#WC-727", "727"])
async def test_search_finds_part_of_a_reference(business, text):
    await business.create_delivery(reference="WC-727")
    await business.create_delivery()

    assert await list_references(business, q=text) == ["WC-727"]


async def test_search_treats_like_wildcards_as_text(business):
    await business.create_delivery(reference="100%_off")
    await business.create_delivery()

    assert await list_references(business, q="0%_") == ["100%_off"]


@pytest.mark.parametrize(
    ("query", "expected_field"),
    [
        ({"limit": 201}, "limit"),
        ({"cursor": "not-a-cursor"}, "cursor"),
        ({"from": "2027-03-11", "to": "2027-03-10"}, "from"),
    ],
)
async def test_invalid_query_names_its_parameter(business, query, expected_field):
    response = await business.viewer.get("/deliveries", params=query)

    assert get_error_fields(response) == [expected_field]


async def test_statement_count_does_not_grow_with_the_page(runtime, business):
    for _ in range(5):
        await business.create_delivery("assigned")

    with record_statements(runtime) as one_row_statements:
        await list_references(business, limit=1)
    with record_statements(runtime) as five_row_statements:
        await list_references(business, limit=5)

    assert len(one_row_statements) == len(five_row_statements)


async def test_phone_finds_the_customers_latest_address_first(business, clock):
    for address in ("Old Street 1", "New Street 2", "New Street 2"):
        clock.advance(minutes=1)
        await business.create_delivery(dropAddress=address)

    response = await business.dispatcher.get("/customers", params={"phone": "099 555 014"})

    addresses = [customer["dropAddress"] for customer in response.json()["items"]]
    assert addresses == ["New Street 2", "Old Street 1"]


async def test_phone_finds_no_customer_of_another_partner(business, other_business):
    await other_business.create_delivery()

    response = await business.dispatcher.get("/customers", params={"phone": "099 555 014"})

    assert response.json()["items"] == []
