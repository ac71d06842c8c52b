import re
from functools import partial
from uuid import uuid4

import pytest

from tests.support.business import create_bearer_auth


@pytest.fixture
def run_couriers_command(runtime, run_cli):
    return partial(run_cli, "couriers")


@pytest.fixture
def get_shift(create_client):
    """Open the portal link that a command printed."""

    def get(result):
        token = re.search(r"/portal#(\S+)", result.output)[1]
        return create_client(create_bearer_auth(lambda: token)).get("/portal/shift")

    return get


async def test_added_courier_can_open_the_printed_link(run_couriers_command, get_shift):
    result = await run_couriers_command("add", "Test Courier", "+598 99 000 100")

    assert (await get_shift(result)).json()["riderName"] == "Test Courier"


async def test_invalid_phone_is_reported_without_a_traceback(run_couriers_command):
    result = await run_couriers_command("add", "Test Courier", "123")

    assert result.exit_code == 1
    assert result.output.startswith("Error: phone: Phone must have 7 to 15 digits")


async def test_list_shows_shift_and_load(run_couriers_command, add_courier, create_job):
    await add_courier(capacity=2)
    await create_job()

    result = await run_couriers_command("list")

    assert re.search(r"Test Courier .* on shift +1/2", result.output)


async def test_inactive_courier_loses_the_portal(run_couriers_command, add_courier):
    courier = await add_courier()

    await run_couriers_command("update", courier.rider_id, "--inactive")

    assert (await courier.client.get("/portal/shift")).status_code == 401


async def test_issued_link_replaces_the_previous_one(run_couriers_command, add_courier, get_shift):
    courier = await add_courier()

    result = await run_couriers_command("issue-link", courier.rider_id)

    assert (await get_shift(result)).status_code == 200
    assert (await courier.client.get("/portal/shift")).status_code == 401


async def test_revoked_link_stops_working(run_couriers_command, add_courier):
    courier = await add_courier()

    await run_couriers_command("revoke-link", courier.rider_id)

    assert (await courier.client.get("/portal/shift")).status_code == 401


async def test_unknown_courier_is_reported(run_couriers_command):
    courier_id = uuid4()

    result = await run_couriers_command("issue-link", courier_id)

    assert result.output == f"Error: Courier {courier_id} does not exist\n"


async def test_partners_rider_is_not_a_courier(run_couriers_command, business):
    assert (await run_couriers_command("issue-link", business.rider.id)).exit_code == 1


async def test_list_jobs_shows_a_waiting_job(run_couriers_command, create_job):
    job = await create_job()

    result = await run_couriers_command("list-jobs")

    assert re.search(rf"{job['platformJobId']} +created +none", result.output)


async def test_operator_fails_a_picked_up_job(
    run_couriers_command, business, add_courier, create_job
):
    courier = await add_courier()
    job = await create_job()
    await courier.advance_stop(job, "picked_up")

    await run_couriers_command("fail-job", job["platformJobId"], "--note", "Accident")

    failed_job = await business.get_delivery(job)
    assert (failed_job["status"], failed_job["failNote"]) == ("failed", "Accident")
