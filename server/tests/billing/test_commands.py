from functools import partial

import pytest

from tests.support.billing import change_plan, list_invoices


@pytest.fixture
def run_invoices_command(run_cli):
    return partial(run_cli, "invoices")


@pytest.fixture
async def invoice_number(business):
    await change_plan(business, "growth")
    return (await list_invoices(business))[0]["number"]


async def test_list_filters_by_status(run_invoices_command, invoice_number):
    assert invoice_number in (await run_invoices_command("list", "--status", "open")).output
    assert invoice_number not in (await run_invoices_command("list", "--status", "paid")).output


@pytest.mark.parametrize(("command", "status"), [("mark-paid", "paid"), ("void", "void")])
async def test_a_command_closes_the_invoice(
    run_invoices_command, business, invoice_number, command, status
):
    result = await run_invoices_command(command, invoice_number)

    assert (result.exit_code, (await list_invoices(business))[0]["status"]) == (0, status)


async def test_a_paid_invoice_cannot_be_voided(run_invoices_command, invoice_number):
    await run_invoices_command("mark-paid", invoice_number)

    result = await run_invoices_command("void", invoice_number)

    assert (result.exit_code, "is paid and cannot become void" in result.output) == (1, True)


async def test_an_unknown_number_is_named(run_invoices_command, runtime):
    result = await run_invoices_command("mark-paid", "DL-999999")

    assert (result.exit_code, "DL-999999" in result.output) == (1, True)
