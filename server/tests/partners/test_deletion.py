import asyncio
from uuid import uuid4

import pytest

from dropline.riders import service as riders
from tests.support.billing import change_plan, close_open_invoices, finish_platform_delivery
from tests.support.problems import get_status_and_code


async def delete_business(business, confirmation="Test Kitchen"):
    return await business.owner.post("/partner/deletion", json={"confirmation": confirmation})


async def test_deletion_ends_every_login(business):
    await business.create_delivery("delivered")

    response = await delete_business(business)

    assert response.status_code == 204
    assert (await business.viewer.get("/session")).status_code == 401


async def test_deletion_removes_only_the_partners_files(business, other_business, runtime):
    own_key, other_key = (f"{item.partner.id}/photo.jpg" for item in (business, other_business))
    for key in (own_key, other_key):
        await runtime.storage.write_file(key, b"photo")

    await delete_business(business)

    assert await runtime.storage.read_file(other_key) == b"photo"
    with pytest.raises(FileNotFoundError):
        await runtime.storage.read_file(own_key)


async def test_deletion_requires_the_partners_name(business):
    response = await delete_business(business, confirmation="Other Name")

    assert response.json()["errors"][0]["code"] == "confirmation_mismatch"


async def test_active_delivery_blocks_deletion(business):
    await business.create_delivery()

    response = await delete_business(business)

    assert get_status_and_code(response) == (409, "active_deliveries")
    assert response.json()["activeCount"] == 1


async def test_sandbox_delivery_does_not_block_deletion(business, test_key_client):
    await test_key_client.post("/deliveries", json=business.build_delivery_body())

    assert (await delete_business(business)).status_code == 204


async def test_uninvoiced_fee_blocks_deletion(business, runtime):
    await finish_platform_delivery(runtime, business)

    assert get_status_and_code(await delete_business(business)) == (409, "uninvoiced_fees")


async def test_open_invoice_blocks_deletion_until_it_is_paid(business, runtime):
    await change_plan(business, "growth")

    refusal = await delete_business(business)
    await close_open_invoices(runtime)

    assert get_status_and_code(refusal) == (409, "unpaid_invoices")
    assert (await delete_business(business)).status_code == 204


async def test_cash_held_by_a_courier_blocks_deletion(business, runtime):
    await finish_platform_delivery(runtime, business, codAmount="19.99")
    await business.owner.post("/billing/invoices")
    await close_open_invoices(runtime)

    assert get_status_and_code(await delete_business(business)) == (409, "courier_cash_unsettled")


async def test_check_reports_the_refusal_in_advance(business):
    await business.create_delivery()

    assert get_status_and_code(await business.owner.get("/partner/deletion")) == (
        409,
        "active_deliveries",
    )


async def test_address_can_sign_up_again_after_deletion(accounts):
    tokens = await accounts.create_account()
    await accounts.send(tokens, "POST", "/partner/deletion", json={"confirmation": "Test Bakery"})

    new_tokens = await accounts.create_account()

    assert (await accounts.get_session(new_tokens)).status_code == 200


async def test_deletion_racing_sandbox_writes_gives_no_server_error(business, test_key_client):
    body = business.build_delivery_body(riderId=str(business.rider.id))
    delivery = (await test_key_client.post("/deliveries", json=body)).json()

    async def repeat_until_refused(send_request):
        while (response := await send_request()).is_success:
            pass
        return response

    def edit_delivery():
        return test_key_client.patch(
            f"/deliveries/{delivery['id']}", json={"itemsNote": str(uuid4())}
        )

    deletion, *refusals = await asyncio.gather(
        delete_business(business),
        repeat_until_refused(lambda: test_key_client.post("/deliveries", json=body)),
        repeat_until_refused(edit_delivery),
    )

    assert deletion.status_code == 204
    assert {response.status_code for response in refusals} <= {401, 404}


async def test_write_whose_partner_is_deleted_after_authentication_answers_401(
    business, monkeypatch
):
    create_rider = riders.create_rider

    async def delete_business_first(*arguments):
        await delete_business(business)
        return await create_rider(*arguments)

    monkeypatch.setattr(riders, "create_rider", delete_business_first)

    response = await business.owner.post("/riders", json={"name": "Ana", "phone": "099000002"})

    assert get_status_and_code(response) == (401, "unauthenticated")
