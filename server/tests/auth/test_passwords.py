import pytest

from tests.support.accounts import EMAIL, OTHER_PASSWORD, PASSWORD
from tests.support.problems import get_status_and_code


@pytest.fixture
async def tokens(accounts):
    return await accounts.create_account()


async def reset_password(accounts):
    await accounts.post("forgot-password", email=EMAIL)
    code = await accounts.read_code()
    return await accounts.post("reset-password", email=EMAIL, code=code, password=OTHER_PASSWORD)


async def change_password(accounts, tokens, current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": OTHER_PASSWORD}
    return await accounts.send(tokens, "POST", "/auth/change-password", json=body)


async def test_reset_replaces_the_password(accounts, tokens):
    await reset_password(accounts)

    assert (await accounts.log_in(OTHER_PASSWORD)).status_code == 200
    assert (await accounts.log_in(PASSWORD)).status_code == 401


async def test_reset_revokes_earlier_refresh_tokens(accounts, tokens):
    new_tokens = (await reset_password(accounts)).json()

    assert (await accounts.refresh_tokens(tokens)).status_code == 401
    assert (await accounts.refresh_tokens(new_tokens)).status_code == 200


async def test_reset_lifts_the_sign_in_throttle(accounts, tokens):
    for _ in range(11):
        await accounts.log_in("wrong-password")

    await reset_password(accounts)

    assert (await accounts.log_in(OTHER_PASSWORD)).status_code == 200


async def test_reset_request_gets_the_same_response_for_an_unknown_address(accounts, tokens):
    known = await accounts.post("forgot-password", email=EMAIL)
    unknown = await accounts.post("forgot-password", email="unknown@example.com")

    assert (known.status_code, known.json()) == (unknown.status_code, unknown.json())


async def test_code_of_another_purpose_resets_nothing(accounts, tokens, business):
    await business.owner.post("/members", json={"email": EMAIL, "role": "viewer"})
    code = await accounts.read_code()

    response = await accounts.post("reset-password", email=EMAIL, code=code, password=PASSWORD)

    assert get_status_and_code(response) == (422, "invalid_code")


async def test_change_replaces_the_password(accounts, tokens):
    await change_password(accounts, tokens)

    assert (await accounts.log_in(OTHER_PASSWORD)).status_code == 200


async def test_change_revokes_earlier_refresh_tokens(accounts, tokens):
    new_tokens = (await change_password(accounts, tokens)).json()

    assert (await accounts.refresh_tokens(tokens)).status_code == 401
    assert (await accounts.refresh_tokens(new_tokens)).status_code == 200


async def test_change_requires_the_current_password(accounts, tokens):
    response = await change_password(accounts, tokens, current_password="wrong-password")

    assert get_status_and_code(response) == (422, "wrong_password")


async def test_audit_log_holds_no_password_or_hash(accounts, tokens):
    await change_password(accounts, tokens)

    audit_log = (await accounts.send(tokens, "GET", "/audit")).text

    assert "member.password_changed" in audit_log
    assert not any(secret in audit_log for secret in (PASSWORD, OTHER_PASSWORD, "bcrypt"))
