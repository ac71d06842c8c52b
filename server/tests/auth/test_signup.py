import asyncio

import pytest
from sqlalchemy import select

from dropline.auth.models import EmailCode, Signup
from dropline.partners.models import Partner
from tests.support.accounts import EMAIL, OTHER_PASSWORD, PASSWORD, get_wrong_code
from tests.support.database import count_rows
from tests.support.problems import get_status_and_code


async def test_verified_signup_creates_an_owner_who_needs_onboarding(accounts):
    tokens = await accounts.create_account()

    session = (await accounts.get_session(tokens)).json()

    assert (session["member"]["email"], session["member"]["role"]) == (EMAIL, "owner")
    assert (session["partner"]["name"], session["partner"]["currency"]) == ("Test Bakery", "UYU")
    assert session["needsOnboarding"] is True


async def test_owner_with_a_location_needs_no_onboarding(business):
    assert (await business.owner.get("/session")).json()["needsOnboarding"] is False


async def test_session_lists_the_permissions_of_the_role(business):
    permissions = (await business.viewer.get("/session")).json()["permissions"]

    assert permissions == ["account:use", "analytics:read", "deliveries:read", "fleet:read"]


async def test_unverified_signup_creates_no_partner(accounts, runtime):
    await accounts.sign_up()

    assert await count_rows(runtime, Partner) == 0


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("email", "not-an-address"),
        ("email", "josé@example.com"),
        ("password", "7-chars"),
        ("businessName", "  "),
        ("businessType", "bank"),
        ("country", "XX"),
        ("currency", "XXX"),
        ("timeZone", "Mars/Olympus"),
    ],
)
async def test_invalid_field_is_named(accounts, field, value):
    response = await accounts.sign_up(**{field: value})

    assert response.status_code == 422
    assert [error["field"] for error in response.json()["errors"]] == [field]


async def test_signup_response_is_the_same_for_an_existing_address(accounts):
    await accounts.create_account()

    existing, new = await accounts.sign_up(), await accounts.sign_up(email="new@example.com")

    assert (existing.status_code, existing.json().keys()) == (new.status_code, new.json().keys())


async def test_signup_with_an_existing_address_mails_a_notice_instead_of_a_code(accounts, runtime):
    await accounts.create_account()

    await accounts.sign_up(password=OTHER_PASSWORD)

    assert "already has an account" in (await accounts.read_mails())[-1].text
    assert await count_rows(runtime, EmailCode) == 0


async def test_signup_with_an_existing_address_keeps_its_password(accounts):
    await accounts.create_account()

    await accounts.sign_up(password=OTHER_PASSWORD)

    assert (await accounts.log_in(PASSWORD)).status_code == 200


async def test_signing_in_after_a_signup_does_not_reveal_an_existing_account(accounts):
    await accounts.create_account()

    await accounts.sign_up(password=OTHER_PASSWORD)

    assert get_status_and_code(await accounts.log_in(OTHER_PASSWORD)) == (403, "email_not_verified")


async def test_second_signup_does_not_take_over_an_unverified_one(accounts):
    await accounts.sign_up()
    first_code = await accounts.read_code()
    await accounts.sign_up(password=OTHER_PASSWORD, businessName="Second Business")

    tokens = (await accounts.verify_email(first_code)).json()

    assert (await accounts.get_session(tokens)).json()["partner"]["name"] == "Test Bakery"
    assert (await accounts.log_in(OTHER_PASSWORD)).is_client_error


async def test_signup_id_refuses_the_code_of_another_signup(accounts):
    signup_id = (await accounts.sign_up()).json()["signupId"]
    await accounts.sign_up(password=OTHER_PASSWORD)

    response = await accounts.verify_email(await accounts.read_code(), signupId=signup_id)

    assert get_status_and_code(response) == (422, "invalid_code")


async def test_concurrent_verifications_of_one_address_create_one_partner(accounts, runtime):
    requests = []
    for _ in range(2):
        signup_id = (await accounts.sign_up()).json()["signupId"]
        requests.append(accounts.verify_email(await accounts.read_code(), signupId=signup_id))

    responses = await asyncio.gather(*requests)

    assert sorted(response.status_code for response in responses) == [200, 409]
    assert await count_rows(runtime, Partner) == 1


async def test_code_works_once(accounts):
    await accounts.create_account()

    response = await accounts.verify_email(await accounts.read_code())

    assert get_status_and_code(response) == (422, "invalid_code")


async def test_code_expires_after_15_minutes(accounts, clock):
    await accounts.sign_up()
    clock.advance(minutes=15)

    assert (await accounts.verify_email(await accounts.read_code())).status_code == 422


@pytest.mark.parametrize(("wrong_attempt_count", "expected_status"), [(4, 200), (5, 422)])
async def test_code_allows_five_attempts(accounts, wrong_attempt_count, expected_status):
    await accounts.sign_up()
    code = await accounts.read_code()

    await asyncio.gather(
        *(accounts.verify_email(get_wrong_code(code)) for _ in range(wrong_attempt_count))
    )

    assert (await accounts.verify_email(code)).status_code == expected_status


async def test_code_and_password_are_stored_hashed(accounts, runtime):
    await accounts.sign_up()

    async with runtime.begin() as uow:
        code_hash = await uow.session.scalar(select(EmailCode.code_hash))
        password_hash = await uow.session.scalar(select(Signup.password_hash))

    assert len(bytes.fromhex(code_hash)) == 32
    assert password_hash.startswith("$bcrypt-sha256$")


async def test_resend_replaces_an_expired_code(accounts, runtime, clock):
    await accounts.sign_up()
    clock.advance(days=1)

    await accounts.post("resend-verification", email=EMAIL)

    assert await count_rows(runtime, EmailCode) == 1
    assert (await accounts.verify_email(await accounts.read_code())).status_code == 200


async def test_resend_accepts_an_unknown_address_and_sends_nothing(accounts):
    response = await accounts.post("resend-verification", email=EMAIL)

    assert response.status_code == 202
    assert await accounts.read_mails() == []


async def test_purge_deletes_an_expired_signup(accounts, runtime, clock, run_job):
    await accounts.sign_up()
    clock.advance(days=7)

    await run_job("auth.purge_expired_rows")

    assert await count_rows(runtime, Signup) == 0
