from dataclasses import replace
from unittest.mock import patch

import bcrypt
import pytest

from tests.support.accounts import EMAIL, OTHER_PASSWORD
from tests.support.problems import get_status_and_code


async def test_email_ignores_letter_case(accounts):
    await accounts.create_account()

    assert (await accounts.log_in(email=EMAIL.upper())).status_code == 200


async def test_wrong_password_and_unknown_address_get_the_same_response(accounts):
    await accounts.create_account()

    wrong_password = await accounts.log_in(OTHER_PASSWORD)
    unknown_address = await accounts.log_in(email="unknown@example.com")

    assert get_status_and_code(wrong_password) == (401, "invalid_credentials")
    assert wrong_password.json() == unknown_address.json()


@pytest.mark.parametrize("email", [EMAIL, "unverified@example.com", "unknown@example.com"])
async def test_every_refusal_computes_two_hashes(accounts, email):
    await accounts.create_account()
    await accounts.sign_up(email="unverified@example.com")

    with patch.object(bcrypt, "hashpw", wraps=bcrypt.hashpw) as hash_function:
        await accounts.log_in(OTHER_PASSWORD, email)

    assert hash_function.call_count == 2


async def test_unverified_signup_is_named_only_with_its_password(accounts):
    signup_id = (await accounts.sign_up()).json()["signupId"]

    assert (await accounts.log_in()).json()["signupId"] == signup_id
    assert get_status_and_code(await accounts.log_in(OTHER_PASSWORD)) == (
        401,
        "invalid_credentials",
    )


async def test_password_is_compared_past_72_bytes(accounts):
    await accounts.sign_up(password="a" * 72 + "1")
    await accounts.verify_email(await accounts.read_code())

    assert (await accounts.log_in("a" * 72 + "2")).status_code == 401


async def test_sign_in_is_audited(accounts):
    await accounts.create_account()

    tokens = (await accounts.log_in()).json()

    entry = (await accounts.send(tokens, "GET", "/audit")).json()["items"][0]
    assert (entry["action"], entry["actor"]) == ("member.signed_in", EMAIL)


async def test_ten_wrong_passwords_block_the_address_for_15_minutes(accounts, clock):
    await accounts.create_account()
    for _ in range(10):
        await accounts.log_in(OTHER_PASSWORD)

    blocked = await accounts.log_in()
    clock.advance(minutes=15)

    assert (blocked.status_code, blocked.headers["Retry-After"]) == (429, "900")
    assert (await accounts.log_in()).status_code == 200


async def test_unknown_address_is_throttled_like_an_account(accounts):
    statuses = [(await accounts.log_in()).status_code for _ in range(11)]

    assert statuses == [401] * 10 + [429]


async def test_successful_sign_ins_are_not_throttled(accounts):
    await accounts.create_account()

    assert {(await accounts.log_in()).status_code for _ in range(11)} == {200}


async def test_sixth_code_request_in_an_hour_is_throttled(accounts):
    responses = [await accounts.post("forgot-password", email=EMAIL) for _ in range(6)]

    assert [response.status_code for response in responses] == [202] * 5 + [429]


@pytest.mark.parametrize(("is_throttled", "expected_status"), [(True, 429), (False, 202)])
async def test_policy_decides_the_throttle_by_client_address(
    accounts, runtime, is_throttled, expected_status
):
    runtime.auth_policy = replace(runtime.auth_policy, throttles_client_addresses=is_throttled)
    for index in range(100):
        await accounts.post("forgot-password", email=f"user{index}@example.com")

    response = await accounts.post("forgot-password", email=EMAIL)

    assert response.status_code == expected_status
