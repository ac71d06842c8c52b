from uuid import uuid4

import pytest


async def test_list_shows_what_couriers_hold_for_each_partner(cash, business, run_cli):
    await cash.deliver_by_courier("10.10")
    await cash.deliver_by_courier("20.20")
    await cash.deliver("5.00")

    result = await run_cli("cash", "list")

    expected_line = f"{business.partner.id} 30.30 UYU 2 Test Kitchen"
    assert result.output.splitlines()[1].split() == expected_line.split()


async def test_settle_appears_in_the_partners_history(cash, business, run_cli):
    await cash.deliver_by_courier("10.10")

    await run_cli("cash", "settle", business.partner.id, "10.10", "--note", "Transfer 881")

    [settlement] = (await cash.get("/cash/settlements"))["items"]
    fields = [settlement[name] for name in ("riderId", "remitted", "note")]
    assert fields == [None, "10.10", "Transfer 881"]


@pytest.mark.parametrize(
    ("amount", "cause"), [("10.00", "the current balance is 10.10"), ("ten", "outstanding")]
)
async def test_settle_refuses_a_wrong_amount(cash, business, run_cli, amount, cause):
    await cash.deliver_by_courier("10.10")

    result = await run_cli("cash", "settle", business.partner.id, amount)

    assert (result.exit_code, cause in result.output) == (1, True)
    assert (await cash.get("/cash/settlements"))["items"] == []


async def test_settle_refuses_an_unknown_partner(run_cli):
    result = await run_cli("cash", "settle", uuid4(), "1.00")

    assert "No partner has the id" in result.output


async def test_list_sends_no_control_code_to_the_terminal(cash, business, run_cli):
    await cash.deliver_by_courier("10.10")
    await business.owner.patch("/partner", json={"name": "Test\aKitchen"})

    assert "TestKitchen" in (await run_cli("cash", "list")).output
