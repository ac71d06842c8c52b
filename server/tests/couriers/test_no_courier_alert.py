import asyncio


async def list_alerted_ids(business):
    alerts = (await business.dispatcher.get("/notifications")).json()["items"]
    return [alert["subjectId"] for alert in alerts if alert["kind"] == "no_courier"]


async def test_no_alert_before_ten_minutes(business, create_job, run_dispatch, clock):
    await create_job()

    clock.advance(minutes=9, seconds=59)
    await run_dispatch()

    assert await list_alerted_ids(business) == []


async def test_dispatchers_are_alerted_once_after_ten_minutes(
    business, create_job, run_dispatch, clock
):
    job = await create_job()

    clock.advance(minutes=10)
    await asyncio.gather(run_dispatch(), run_dispatch())
    await run_dispatch()

    assert await list_alerted_ids(business) == [job["id"]]


async def test_time_with_a_courier_does_not_count(
    business, add_courier, create_job, run_dispatch, clock
):
    courier = await add_courier()
    job = await create_job()
    clock.advance(minutes=11)

    await courier.post_decline(job)
    await run_dispatch()

    assert await list_alerted_ids(business) == []


async def test_alerted_job_still_goes_to_a_courier(
    business, add_courier, create_job, run_dispatch, clock
):
    await create_job()
    clock.advance(minutes=10)
    await run_dispatch()

    courier = await add_courier()
    await run_dispatch()

    assert len(await courier.list_stops()) == 1
