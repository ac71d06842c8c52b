from sqlalchemy import update

from dropline.deliveries.models import Delivery


async def test_total_is_exact_and_leaves_out_failed_deliveries(cash, business):
    await cash.deliver("10.10")
    await cash.deliver("20.20")
    await business.create_delivery("failed", codAmount="5.00")

    assert await cash.get_rider_balance() == {
        "riderId": str(business.rider.id),
        "riderName": "Test Rider",
        "unsettledCount": 2,
        "expected": "30.30",
        "collected": "30.30",
        "remitted": "0.00",
        "outstanding": "30.30",
        "shortfall": "0.00",
    }


async def test_collecting_less_than_expected_shows_a_shortfall(cash):
    await cash.deliver("19.99", collected="15.00")

    assert (await cash.get_rider_balance())["shortfall"] == "4.99"


async def test_collecting_more_than_expected_shows_no_shortfall(cash):
    await cash.deliver("19.99", collected="20.00")

    assert (await cash.get_rider_balance())["shortfall"] == "0.00"


async def test_prepaid_and_active_deliveries_make_no_balance(cash, business):
    await business.create_delivery("delivered")
    await business.create_delivery("in_transit", codAmount="5.00")

    assert (await cash.get("/cash/balances"))["items"] == []


async def test_test_deliveries_make_no_balance(cash, runtime):
    await cash.deliver("5.00")
    async with runtime.begin() as uow:
        await uow.session.execute(update(Delivery).values(is_test=True))

    assert (await cash.get("/cash/balances"))["items"] == []


async def test_another_partners_cash_is_not_shown(cash, other_business):
    await other_business.create_delivery("delivered", codAmount="5.00")

    assert (await cash.get("/cash/balances"))["items"] == []


async def test_riders_are_listed_by_outstanding_amount_and_summed(cash, business):
    body = {"name": "Zoe", "phone": "+59899000003"}
    rider = (await business.owner.post("/riders", json=body)).json()
    await cash.deliver("10.00")
    await cash.deliver("25.50", riderId=rider["id"])

    balances = await cash.get("/cash/balances")

    assert [item["riderName"] for item in balances["items"]] == ["Zoe", "Test Rider"]
    assert balances["outstanding"] == "35.50"


async def test_cash_of_platform_couriers_is_one_separate_balance(cash):
    await cash.deliver_by_courier("10.00")
    await cash.deliver_by_courier("2.50")

    balances = await cash.get("/cash/balances")

    assert (balances["items"], balances["platform"]["outstanding"]) == ([], "12.50")


async def test_balance_adds_todays_settlements_to_unsettled_cash(cash):
    await cash.deliver("10.00")
    await cash.settle("10.00")
    await cash.deliver("5.00")

    balance = await cash.get_rider_balance()

    assert (balance["collected"], balance["remitted"]) == ("15.00", "10.00")
    assert (balance["outstanding"], balance["unsettledCount"]) == ("5.00", 1)


async def test_settled_cash_leaves_the_balance_at_local_midnight(cash, clock):
    await cash.deliver("10.00")
    await cash.settle("10.00")

    clock.advance(hours=11, minutes=59)
    assert len((await cash.get("/cash/balances"))["items"]) == 1
    clock.advance(minutes=1)
    assert (await cash.get("/cash/balances"))["items"] == []


async def test_unsettled_cash_stays_on_the_balance(cash, clock):
    await cash.deliver("10.00")

    clock.advance(days=3)

    assert (await cash.get_rider_balance())["outstanding"] == "10.00"


async def test_unsettled_deliveries_show_their_own_shortfall(cash, business):
    await cash.deliver("10.00")
    await cash.deliver("19.99", collected="15.00")

    page = await cash.get("/cash/deliveries", riderId=str(business.rider.id))

    assert [item["shortfall"] for item in page["items"]] == ["4.99", "0.00"]


async def test_deliveries_without_a_rider_filter_are_those_of_couriers(cash):
    await cash.deliver("10.00")
    delivery = await cash.deliver_by_courier("2.50")

    page = await cash.get("/cash/deliveries")

    assert [item["id"] for item in page["items"]] == [delivery["id"]]
