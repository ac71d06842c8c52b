from datetime import datetime, timedelta

import pytest

from tests.support.mail import read_queued_mails

DISABLE_JOB = "webhooks.disable_failing_endpoints"


@pytest.fixture
async def failing_webhook(failed_once_webhook, run_all_retries):
    await run_all_retries()
    return failed_once_webhook


@pytest.fixture
async def disabled_webhook(failing_webhook, clock, run_job):
    clock.advance(days=3)
    await run_job(DISABLE_JOB)
    return failing_webhook


def get_retry_delay(attempt):
    if attempt["nextRetryAt"] is None:
        return None
    return datetime.fromisoformat(attempt["nextRetryAt"]) - datetime.fromisoformat(attempt["at"])


async def test_failed_attempt_is_listed_with_its_response(failed_once_webhook):
    [attempt] = await failed_once_webhook.list_attempts()

    assert (attempt["state"], attempt["statusCode"], attempt["attempt"]) == ("failed", 500, 1)
    assert attempt["responseExcerpt"] == "The receiver answered 500"
    assert attempt["payload"] == failed_once_webhook.hook.requests[0].body


async def test_retries_follow_the_schedule_and_then_stop(failing_webhook, clock, send_due_webhooks):
    clock.advance(days=2)
    await send_due_webhooks()

    attempts = reversed(await failing_webhook.list_attempts())

    assert [(attempt["attempt"], get_retry_delay(attempt)) for attempt in attempts] == [
        (1, timedelta(minutes=1)),
        (2, timedelta(minutes=5)),
        (3, timedelta(minutes=30)),
        (4, timedelta(hours=2)),
        (5, timedelta(hours=12)),
        (6, None),
    ]


async def test_retry_is_not_sent_early(failed_once_webhook, clock, send_due_webhooks):
    clock.advance(seconds=59)

    await send_due_webhooks()

    assert len(failed_once_webhook.hook.requests) == 1


async def test_successful_retry_ends_the_schedule(failed_once_webhook, run_all_retries):
    failed_once_webhook.set_answer(status_code=204)

    await run_all_retries()

    attempts = await failed_once_webhook.list_attempts()
    assert [attempt["state"] for attempt in attempts] == ["success", "failed"]


async def test_attempts_can_be_filtered_by_state(failed_once_webhook, run_all_retries):
    failed_once_webhook.set_answer(status_code=200)
    await run_all_retries()

    attempts = await failed_once_webhook.list_attempts(state="failed")

    assert [attempt["statusCode"] for attempt in attempts] == [500]


async def test_test_event_is_not_retried(webhook, send_webhooks, run_all_retries):
    webhook.set_answer(status_code=500)
    await webhook.post_action("test")
    await send_webhooks()

    await run_all_retries()

    assert len(webhook.hook.requests) == 1


async def test_one_failure_does_not_mark_the_endpoint_failing(failed_once_webhook):
    assert (await failed_once_webhook.get_endpoint())["failingSince"] is None


async def test_last_failed_retry_marks_the_endpoint_failing(failing_webhook, clock):
    endpoint = await failing_webhook.get_endpoint()

    assert datetime.fromisoformat(endpoint["failingSince"]) == clock.now()


async def test_endpoint_that_succeeded_meanwhile_is_not_marked_failing(
    failed_once_webhook, business, clock, send_webhooks, run_all_retries
):
    clock.advance(seconds=1)
    failed_once_webhook.set_answer(status_code=200)
    await business.create_delivery()
    await send_webhooks()
    failed_once_webhook.set_answer(status_code=500)

    await run_all_retries()

    assert (await failed_once_webhook.list_attempts())[0]["eventState"] == "failed"
    assert (await failed_once_webhook.get_endpoint())["failingSince"] is None


async def test_success_clears_failing_since(failing_webhook, business, send_webhooks):
    failing_webhook.set_answer(status_code=200)
    await business.create_delivery()

    await send_webhooks()

    assert (await failing_webhook.get_endpoint())["failingSince"] is None


async def test_endpoint_stays_active_until_three_days_have_passed(failing_webhook, clock, run_job):
    clock.advance(days=3, seconds=-1)

    await run_job(DISABLE_JOB)

    assert (await failing_webhook.get_endpoint())["active"] is True


async def test_endpoint_is_disabled_after_three_days(disabled_webhook, clock):
    endpoint = await disabled_webhook.get_endpoint()

    assert endpoint["active"] is False
    assert datetime.fromisoformat(endpoint["disabledAt"]) == clock.now()


async def test_owner_is_told_once_that_the_endpoint_is_disabled(
    disabled_webhook, business, runtime, run_job
):
    await run_job(DISABLE_JOB)

    [alert] = (await business.owner.get("/notifications")).json()["items"]
    assert (alert["kind"], alert["subjectId"]) == ("webhook_disabled", disabled_webhook.id)
    assert len(await read_queued_mails(runtime)) == 1


async def test_one_failure_after_re_enabling_leaves_the_endpoint_active(
    disabled_webhook, business, send_webhooks, run_job
):
    await disabled_webhook.update_endpoint(active=True)
    await business.create_delivery()
    await send_webhooks()

    await run_job(DISABLE_JOB)

    endpoint = await disabled_webhook.get_endpoint()
    assert len(disabled_webhook.hook.requests) == 7
    assert (endpoint["active"], endpoint["failingSince"]) == (True, None)
