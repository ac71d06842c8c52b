import asyncio
import json

from dropline.deliveries.creation import CHUNK_SIZE
from dropline.order_imports import conversion
from dropline.order_imports.conversion import CONVERT_JOB_NAME
from dropline.order_imports.spreadsheets import uploads
from tests.support.database import record_connection_counts
from tests.support.store_orders import (
    KNOWN_ADDRESS,
    build_shopify_order,
    list_deliveries,
    list_orders,
    list_review_reasons,
)

PREVIEW_PATH = "/order-imports/csv/preview"
HEADER = "Order number,Customer name,Phone,Address"
SHOPIFY_EXPORT = (
    "Name,Lineitem quantity,Lineitem name,Shipping Name,Shipping Phone,Shipping Address1\n"
    f"#1042,2,Yerba 1 kg,Test Customer,099555014,{KNOWN_ADDRESS}"
)


def build_row(reference="A-1", name="Ana Prueba", phone="099555014", address=KNOWN_ADDRESS):
    return f"{reference},{name},{phone},{address}"


def build_file(*rows):
    return "\n".join([HEADER, *rows])


def get_nonzero_counts(response):
    fields = response.raise_for_status().json()
    return {name: value for name, value in fields.items() if name.endswith("Count") and value}


async def test_preview_gives_the_result_of_each_row_and_imports_nothing(business, upload_csv):
    await upload_csv(build_file(build_row()))
    text = build_file(build_row(), build_row("A-2"), build_row("A-3", phone=""), "Total,,,")

    preview = (await upload_csv(text, path=PREVIEW_PATH)).json()

    results = [row["result"] for row in preview["rows"]]
    assert results == ["duplicate", "ready", "needs_review", "skipped"]
    assert len(await list_orders(business)) == 1


async def test_row_becomes_a_delivery_of_the_member(business, upload_csv):
    await upload_csv(build_file(build_row()), mode="hybrid")

    [delivery] = await list_deliveries(business)
    assert (delivery["reference"], delivery["source"], delivery["mode"]) == ("A-1", "app", "hybrid")


async def test_unknown_columns_are_refused_by_name(upload_csv):
    response = await upload_csv(f"Who,Phone,Where\nAna,099555014,{KNOWN_ADDRESS}")

    assert response.status_code == 422
    assert "customer name, address" in response.json()["detail"]


async def test_mapping_assigns_unknown_columns(business, upload_csv):
    mapping = json.dumps({"customerName": 0, "customerPhone": 1, "dropAddress": 2})

    await upload_csv(f"Who,Call,Where\nAna,099555014,{KNOWN_ADDRESS}", mapping=mapping)

    assert [delivery["customerName"] for delivery in await list_deliveries(business)] == ["Ana"]


async def test_mapping_to_an_absent_column_is_refused(upload_csv):
    response = await upload_csv(build_file(build_row()), mapping='{"customerName": 9}')

    assert response.json()["errors"][0]["code"] == "invalid_column"


async def test_every_template_column_is_recognized(business, upload_csv):
    template = await business.dispatcher.get("/order-imports/csv/template")

    preview = (await upload_csv(template.content, path=PREVIEW_PATH)).json()

    mapped_indexes = {field["columnIndex"] for field in preview["fields"]} - {None}
    assert mapped_indexes == set(range(len(preview["columns"])))


async def test_reordered_file_without_references_creates_no_duplicates(upload_csv):
    rows = [build_row(""), build_row("", name="Luis Prueba")]
    await upload_csv(build_file(*rows))

    response = await upload_csv(build_file(*reversed(rows)).replace(",", ";"))

    assert get_nonzero_counts(response) == {"orderCount": 2, "duplicateCount": 2}


async def test_concurrent_uploads_create_each_delivery_once(business, upload_csv):
    text = build_file(build_row(""), build_row("A-2"))

    await asyncio.gather(*(upload_csv(text) for _ in range(4)))

    assert len(await list_deliveries(business)) == 2


async def test_corrected_file_replaces_the_waiting_order(business, upload_csv):
    await upload_csv(build_file(build_row("", phone="5.99E+10")))
    assert await list_review_reasons(business) == ["invalid_phone"]

    await upload_csv(build_file(build_row("")))

    assert [order["state"] for order in await list_orders(business)] == ["imported"]


async def test_used_reference_of_another_customer_gets_a_suffix(business, upload_csv):
    await business.create_delivery(reference="A-1")

    await upload_csv(build_file(build_row()))

    assert {item["reference"] for item in await list_deliveries(business)} == {"A-1", "A-1-2"}


async def test_rows_over_the_quota_wait(business, upload_csv, set_delivery_limit):
    await set_delivery_limit(1)

    await upload_csv(build_file(build_row(), build_row("A-2")))

    assert await list_review_reasons(business) == ["delivery_limit_reached"]


async def test_periodic_job_finishes_a_large_import(
    business, upload_csv, set_delivery_limit, run_job
):
    await set_delivery_limit(1000)
    order_count = CHUNK_SIZE + 5
    started = (await upload_csv(build_file(*map(build_row, range(order_count))))).json()
    assert started["pendingCount"] == 5

    await asyncio.gather(run_job(CONVERT_JOB_NAME), run_job(CONVERT_JOB_NAME))

    progress = await business.dispatcher.get(f"/order-imports/csv/{started['id']}")
    assert get_nonzero_counts(progress) == {"orderCount": order_count, "importedCount": order_count}


async def test_chunk_whose_conversion_fails_needs_review(
    business, upload_csv, set_delivery_limit, run_queued_jobs, monkeypatch
):
    async def raise_error(*arguments):
        raise RuntimeError("create_deliveries failed")

    await set_delivery_limit(1000)
    await upload_csv(build_file(*map(build_row, range(CHUNK_SIZE + 1))))
    monkeypatch.setattr(conversion, "create_deliveries", raise_error)

    await run_queued_jobs()

    assert await list_review_reasons(business) == ["invalid_value"]


async def export_deliveries(business):
    params = {"from": "2027-03-10", "to": "2027-03-10"}
    return (await business.owner.get("/analytics/export", params=params)).raise_for_status().content


async def test_own_export_reproduces_a_delivery(business, other_business, upload_csv):
    fields = {
        "reference": "007",
        "customerName": "=Ana, Prueba",
        "itemsNote": '2 "large" pizzas',
        "size": "L",
        "codAmount": "1840.50",
        "mode": "hybrid",
        "scheduledAt": "2027-04-03T17:30:00Z",
    }
    original = await business.create_delivery(**fields)

    await upload_csv(await export_deliveries(business), to=other_business)

    [copy] = await list_deliveries(other_business)
    names = [*fields, "customerPhone", "dropAddress", "dropLat", "dropLng"]
    assert {name: copy[name] for name in names} == {name: original[name] for name in names}


async def test_own_export_creates_no_duplicates(business, upload_csv):
    await business.create_delivery()

    response = await upload_csv(await export_deliveries(business))

    assert get_nonzero_counts(response) == {"orderCount": 1, "duplicateCount": 1}


async def test_shopify_export_does_not_repeat_a_webhook_order(business, shopify, upload_csv):
    await shopify.send_order(build_shopify_order())

    await upload_csv(SHOPIFY_EXPORT)

    assert len(await list_deliveries(business)) == 1


async def test_webhook_does_not_repeat_an_order_of_a_shopify_export(business, shopify, upload_csv):
    await upload_csv(SHOPIFY_EXPORT)

    await shopify.send_order(build_shopify_order())

    assert [order["state"] for order in await list_orders(business)] == ["imported"]


async def test_another_partner_cannot_read_the_progress(other_business, upload_csv):
    started = (await upload_csv(build_file(build_row()))).json()

    response = await other_business.owner.get(f"/order-imports/csv/{started['id']}")

    assert response.status_code == 404


async def test_no_connection_is_held_while_a_file_is_parsed(runtime, upload_csv, monkeypatch):
    connection_counts = record_connection_counts(runtime, monkeypatch, uploads, "read_order_file")

    await upload_csv(build_file(build_row()))

    assert connection_counts == [0]
