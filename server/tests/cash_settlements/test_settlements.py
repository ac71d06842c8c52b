import asyncio
import csv

import pytest


async def test_settling_records_the_totals(cash):
    await cash.deliver("10.10")
    await cash.deliver("19.99", collected="15.00")

    settlement = (await cash.settle("25.10")).raise_for_status().json()

    totals = [settlement[name] for name in ("expected", "collected", "remitted", "shortfall")]
    assert totals == ["30.09", "25.10", "25.10", "4.99"]


async def test_handing_in_less_than_was_collected_is_a_shortfall(cash):
    await cash.deliver("20.00")

    await cash.settle("20.00", remitted="18.50")

    balance = await cash.get_rider_balance()
    assert (balance["outstanding"], balance["shortfall"]) == ("0.00", "1.50")


async def test_concurrent_requests_settle_once(cash, business):
    await cash.deliver("10.10")
    await cash.deliver("20.20")
    clients = [business.dispatcher, business.owner] * 4

    responses = await asyncio.gather(*(cash.settle("30.30", client=client) for client in clients))

    outcomes = sorted(response.json().get("code", "created") for response in responses)
    assert outcomes == ["created", *["nothing_to_settle"] * 7]
    assert (await cash.get_rider_balance())["remitted"] == "30.30"


async def test_stale_balance_settles_nothing(cash):
    await cash.deliver("10.00")
    await cash.deliver("5.00")

    response = await cash.settle("10.00")

    assert (response.status_code, response.json()["code"]) == (409, "cash_balance_changed")
    assert (await cash.get_rider_balance())["outstanding"] == "15.00"


async def test_settling_a_rider_leaves_courier_cash_outstanding(cash):
    await cash.deliver("10.00")
    await cash.deliver_by_courier("7.00")

    (await cash.settle("10.00")).raise_for_status()

    assert (await cash.get("/cash/balances"))["platform"]["outstanding"] == "7.00"


async def test_deleted_rider_can_be_settled(cash, business):
    await cash.deliver("10.00")
    (await business.owner.delete(f"/riders/{business.rider.id}")).raise_for_status()

    assert (await cash.settle("10.00")).status_code == 201


async def test_another_partner_cannot_settle_the_rider(cash, other_business):
    await cash.deliver("10.00")

    assert (await cash.settle("10.00", client=other_business.owner)).status_code == 404


@pytest.mark.parametrize("remitted", ["-1", "1.005", "NaN", "1e30"])
async def test_invalid_amount_is_refused(cash, remitted):
    await cash.deliver("10.00")

    response = await cash.settle("10.00", remitted=remitted)

    assert [error["field"] for error in response.json()["errors"]] == ["remitted"]


async def test_settlement_is_audited(cash, business):
    await cash.deliver("20.00")

    settlement = (await cash.settle("20.00", remitted="18.50")).json()

    response = await business.owner.get("/audit", params={"targetId": settlement["id"]})
    [entry] = response.json()["items"]
    assert (entry["action"], entry["after"]["shortfall"]) == ("cash.settled", "1.50")


async def test_settlement_lists_the_deliveries_that_it_closed(cash):
    delivery = await cash.deliver("10.00")
    settlement = (await cash.settle("10.00")).json()
    await cash.deliver("5.00")

    page = await cash.get(f"/cash/settlements/{settlement['id']}/deliveries")

    assert [item["id"] for item in page["items"]] == [delivery["id"]]


async def test_history_is_newest_first(cash):
    for amount in ("1.00", "2.00"):
        await cash.deliver(amount)
        await cash.settle(amount)

    page = await cash.get("/cash/settlements")

    assert [item["remitted"] for item in page["items"]] == ["2.00", "1.00"]


async def read_export(business, **params):
    response = await business.dispatcher.get("/cash/export", params=params)
    return list(csv.DictReader(response.content.decode("utf-8-sig").splitlines()))


async def test_export_has_a_row_per_settlement_in_local_time(cash, business):
    await cash.deliver("19.99", collected="15.00")
    await cash.settle("15.00", note="Customer had no change")

    assert await read_export(business) == [
        {
            "Settled at": "2027-03-10 12:00:00",
            "Handed over by": "Test Rider",
            "Deliveries": "1",
            "Expected": "19.99",
            "Collected": "15.00",
            "Handed in": "15.00",
            "Shortfall": "4.99",
            "Currency": "UYU",
            "Recorded by": "dispatcher@test-kitchen.example.com",
            "Note": "Customer had no change",
        }
    ]


async def test_export_is_limited_to_the_date_range(cash, business, clock):
    for amount in ("1.00", "2.00", "3.00"):
        await cash.deliver(amount)
        await cash.settle(amount)
        clock.advance(days=1)

    rows = await read_export(business, **{"from": "2027-03-11", "to": "2027-03-11"})

    assert [row["Handed in"] for row in rows] == ["2.00"]


async def test_export_is_audited(business):
    await read_export(business)

    [entry] = (await business.owner.get("/audit")).json()["items"]
    assert entry["action"] == "cash.exported"


async def test_export_refuses_a_reversed_range(business):
    response = await business.dispatcher.get("/cash/export?from=2027-03-10&to=2027-03-09")

    assert response.json()["errors"][0]["code"] == "invalid_range"
