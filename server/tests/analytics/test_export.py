import csv
import io

from sqlalchemy import select

from dropline.analytics import export
from dropline.audit.models import AuditEntry
from tests.support.billing import finish_platform_delivery

EXPORT_PATH = "/analytics/export?from=2027-03-10&to=2027-03-10"


async def read_exported_rows(business):
    content = (await business.viewer.get(EXPORT_PATH)).raise_for_status().content
    return list(csv.DictReader(io.StringIO(content.decode("utf-8-sig"))))


async def test_an_empty_export_is_a_byte_order_mark_and_the_header(business):
    response = await business.viewer.get(EXPORT_PATH)

    assert response.content.startswith(b'\xef\xbb\xbf"Reference","Status"')
    assert response.content.count(b"\r\n") == 1


async def test_accents_phones_and_formulas_stay_text(business):
    await business.create_delivery(customerName="Lucía Núñez", itemsNote="=1+1", codAmount="19.90")

    [row] = await read_exported_rows(business)

    names = ("Customer name", "Customer phone", "Items", "Cash on delivery")
    assert [row[name] for name in names] == ["Lucía Núñez", "\t+59899555014", "\t=1+1", "19.90"]


async def test_times_are_local(business):
    await business.create_delivery()

    assert (await read_exported_rows(business))[0]["Created at"] == "2027-03-10 12:00:00"


async def test_a_billed_delivery_shows_its_invoice(runtime, business):
    delivery = await finish_platform_delivery(runtime, business)
    invoice = (await business.owner.post("/billing/invoices")).json()

    [row] = await read_exported_rows(business)

    assert (row["Fee"], row["Invoice"]) == (delivery["feeFinal"], invoice["number"])


async def test_batches_neither_skip_nor_repeat_rows_with_equal_times(business, monkeypatch):
    monkeypatch.setattr(export, "BATCH_SIZE", 2)
    references = [(await business.create_delivery())["reference"] for _ in range(5)]

    assert [row["Reference"] for row in await read_exported_rows(business)] == references


async def test_only_the_partners_live_deliveries_of_the_range_are_exported(
    business, other_business, test_key_client, clock
):
    await other_business.create_delivery()
    await test_key_client.post("/deliveries", json=business.build_delivery_body())
    clock.advance(hours=12)
    await business.create_delivery()

    assert await read_exported_rows(business) == []


async def test_an_export_is_audited(runtime, business):
    await read_exported_rows(business)

    async with runtime.begin() as uow:
        entry = (await uow.session.scalars(select(AuditEntry))).one()
    assert (entry.action, entry.after["from"]) == ("analytics.exported", "2027-03-10")
