import pytest
from sqlalchemy import delete, update

from dropline.partners.models import Partner
from tests.support.billing import (
    change_plan,
    close_open_invoices,
    finish_platform_delivery,
    list_invoices,
)


@pytest.fixture
async def invoice(business):
    await change_plan(business, "growth")
    return (await list_invoices(business))[0]


async def get_payment_url(business):
    return (await business.owner.get("/billing/payment-method")).json()["hostedUrl"]


async def test_the_invoice_page_shows_lines_and_bank_details(anonymous_client, invoice, settings):
    page = (await anonymous_client.get(invoice["hostedUrl"])).text

    expected_texts = [invoice["number"], "Growth plan, 31 of 31 days", "UYU 1,900.00"]
    assert all(text in page for text in [*expected_texts, *settings.billing_bank_details.values()])


async def test_a_paid_invoice_asks_for_no_transfer(runtime, anonymous_client, invoice):
    await close_open_invoices(runtime)

    page = (await anonymous_client.get(invoice["hostedUrl"])).text

    assert "paid 10 Mar 2027" in page
    assert "Pay by bank transfer" not in page


async def test_the_invoice_page_lists_its_deliveries_as_text(runtime, business, anonymous_client):
    await finish_platform_delivery(runtime, business, reference="<b>7</b>")
    invoice = (await business.owner.post("/billing/invoices")).json()

    page = (await anonymous_client.get(invoice["hostedUrl"])).text

    assert "&lt;b&gt;7&lt;/b&gt;" in page


async def test_an_invoice_keeps_the_business_name_of_its_issue(runtime, anonymous_client, invoice):
    async with runtime.begin() as uow:
        await uow.session.execute(update(Partner).values(name="Renamed"))

    assert "Test Kitchen" in (await anonymous_client.get(invoice["hostedUrl"])).text


async def test_a_link_expires_after_an_hour(anonymous_client, invoice, clock):
    clock.advance(hours=1)

    response = await anonymous_client.get(invoice["hostedUrl"])

    assert (response.status_code, "This link has expired" in response.text) == (404, True)


async def test_reading_the_invoice_again_gives_a_working_link(
    business, anonymous_client, invoice, clock
):
    clock.advance(hours=2)

    url = (await business.owner.get(f"/billing/invoices/{invoice['id']}")).json()["hostedUrl"]

    assert (await anonymous_client.get(url)).status_code == 200


async def test_a_truncated_link_shows_no_invoice(anonymous_client, invoice):
    assert (await anonymous_client.get(invoice["hostedUrl"][:-5])).status_code == 404


async def test_another_partner_cannot_read_the_invoice(other_business, invoice):
    assert (await other_business.owner.get(f"/billing/invoices/{invoice['id']}")).status_code == 404


async def test_the_payment_page_lists_open_invoices(business, anonymous_client, invoice):
    page = (await anonymous_client.get(await get_payment_url(business))).text

    assert invoice["number"] in page


async def test_links_fail_once_the_business_is_deleted(
    runtime, business, anonymous_client, invoice
):
    urls = [invoice["hostedUrl"], await get_payment_url(business)]
    async with runtime.begin() as uow:
        await uow.session.execute(delete(Partner))

    assert [(await anonymous_client.get(url)).status_code for url in urls] == [404, 404]
