import pytest

from tests.support.accounts import EMAIL
from tests.support.problems import get_status_and_code


async def invite_member(business, email=EMAIL, role="dispatcher"):
    return await business.owner.post("/members", json={"email": email, "role": role})


@pytest.fixture
async def invitee(business):
    return (await invite_member(business)).raise_for_status().json()


async def test_invitee_is_listed_as_invited(business, invitee):
    members = (await business.owner.get("/members")).json()["items"]

    assert (members[-1]["email"], members[-1]["status"]) == (EMAIL, "invited")


async def test_accepting_signs_in_with_the_invited_role(accounts, invitee):
    tokens = (await accounts.accept_invitation(await accounts.read_code())).json()

    session = (await accounts.get_session(tokens)).json()

    assert (session["partner"]["name"], session["member"]["role"]) == ("Test Kitchen", "dispatcher")


async def test_accepting_sets_the_password(accounts, invitee):
    await accounts.accept_invitation(await accounts.read_code())

    assert (await accounts.log_in()).status_code == 200


async def test_invitation_expires_after_seven_days(accounts, invitee, clock):
    clock.advance(days=7)

    response = await accounts.accept_invitation(await accounts.read_code())

    assert get_status_and_code(response) == (422, "invalid_code")


async def test_resend_renews_an_expired_invitation(accounts, business, invitee, clock):
    clock.advance(days=7)

    await business.owner.post(f"/members/{invitee['id']}/resend-invitation")

    assert (await accounts.accept_invitation(await accounts.read_code())).status_code == 200


async def test_accepted_invitation_cannot_be_resent(accounts, business, invitee):
    await accounts.accept_invitation(await accounts.read_code())

    response = await business.owner.post(f"/members/{invitee['id']}/resend-invitation")

    assert get_status_and_code(response) == (409, "invitation_accepted")


async def test_sixth_invitation_of_one_address_in_an_hour_is_throttled(business, invitee):
    path = f"/members/{invitee['id']}/resend-invitation"

    statuses = [(await business.owner.post(path)).status_code for _ in range(5)]

    assert statuses == [200] * 4 + [429]


async def test_cancelled_invitation_cannot_be_accepted(accounts, business, invitee):
    await business.owner.delete(f"/members/{invitee['id']}")

    response = await accounts.accept_invitation(await accounts.read_code())

    assert get_status_and_code(response) == (422, "invalid_code")


async def test_address_on_the_team_cannot_be_invited_again(business, invitee):
    assert get_status_and_code(await invite_member(business, EMAIL.upper())) == (
        409,
        "already_member",
    )


async def test_inviting_does_not_reveal_an_account_elsewhere(accounts, business):
    await accounts.create_account()

    assert (await invite_member(business)).status_code == 201


async def test_address_with_a_login_cannot_join_a_second_business(accounts, business):
    await accounts.create_account()
    await invite_member(business)

    response = await accounts.accept_invitation(await accounts.read_code())

    assert get_status_and_code(response) == (409, "email_in_use")


async def test_code_selects_the_inviting_business(accounts, invitee, other_business):
    first_code = await accounts.read_code()
    await invite_member(other_business)

    tokens = (await accounts.accept_invitation(first_code)).json()

    assert (await accounts.get_session(tokens)).json()["partner"]["name"] == "Test Kitchen"


async def test_removed_member_cannot_sign_in_or_refresh(accounts, business, invitee):
    tokens = (await accounts.accept_invitation(await accounts.read_code())).json()

    await business.owner.delete(f"/members/{invitee['id']}")

    assert (await accounts.log_in()).status_code == 401
    assert (await accounts.refresh_tokens(tokens)).status_code == 401


async def test_removed_member_can_be_invited_again(accounts, business, invitee):
    await accounts.accept_invitation(await accounts.read_code())
    await business.owner.delete(f"/members/{invitee['id']}")

    await invite_member(business)

    assert (await accounts.accept_invitation(await accounts.read_code())).status_code == 200


async def test_business_name_stays_text_in_the_mail(accounts, business):
    await business.owner.patch("/partner", json={"name": "<b>Bold</b>"})

    await invite_member(business)

    assert "&lt;b&gt;Bold&lt;/b&gt;" in (await accounts.read_mails())[-1].html
