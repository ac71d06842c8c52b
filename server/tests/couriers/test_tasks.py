import pytest

from dropline.couriers import matching
from dropline.couriers.models import JobDecline, NoCourierAlert
from tests.support.database import count_rows

PURGE_JOB = "couriers.purge_dispatch_records"


@pytest.fixture
async def declined_job(add_courier, create_job, run_dispatch, clock):
    """A job that its only courier declined, and that the dispatchers were alerted to."""
    courier = await add_courier()
    job = await create_job()
    await courier.post_decline(job)
    clock.advance(minutes=10)
    await run_dispatch()
    return job


async def count_dispatch_records(runtime):
    return [await count_rows(runtime, model) for model in (JobDecline, NoCourierAlert)]


async def test_failure_of_one_job_does_not_stop_the_dispatch_of_others(
    business, other_business, add_courier, run_dispatch, monkeypatch
):
    await add_courier()
    await other_business.create_delivery(mode="platform")
    job = await business.create_delivery(mode="platform")
    set_assignee = matching.set_assignee

    async def fail_for_other_business(uow, caller, *arguments):
        if caller.partner.id == other_business.partner.id:
            raise RuntimeError("failure of one delivery")
        await set_assignee(uow, caller, *arguments)

    monkeypatch.setattr(matching, "set_assignee", fail_for_other_business)

    await run_dispatch()

    assert (await business.get_delivery(job))["courierName"] == "Test Courier"


async def test_purge_keeps_the_records_of_an_active_job(runtime, declined_job, run_job):
    await run_job(PURGE_JOB)

    assert await count_dispatch_records(runtime) == [1, 1]


async def test_purge_deletes_the_records_of_a_finished_job(
    runtime, business, declined_job, run_job
):
    await business.post_status(declined_job, "cancelled")

    await run_job(PURGE_JOB)

    assert await count_dispatch_records(runtime) == [0, 0]
