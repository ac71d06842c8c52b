import asyncio

import pytest

from tests.support.problems import get_status_and_code


def get_member_path(business, role):
    return f"/members/{business.members[role].id}"


@pytest.fixture
async def second_owner(business):
    await business.owner.patch(get_member_path(business, "viewer"), json={"role": "owner"})
    return business.viewer


async def test_role_change_applies_to_the_next_request(business, second_owner):
    assert (await second_owner.get("/members")).status_code == 200


async def test_role_change_is_audited_with_both_roles(business, second_owner):
    entry = (await business.owner.get("/audit")).json()["items"][0]

    assert (entry["before"], entry["after"]) == ({"role": "viewer"}, {"role": "owner"})


async def test_removal_applies_to_the_next_request(business):
    await business.owner.delete(get_member_path(business, "viewer"))

    assert (await business.viewer.get("/session")).status_code == 401


async def test_removed_member_is_not_listed(business):
    await business.owner.delete(get_member_path(business, "viewer"))

    members = (await business.owner.get("/members")).json()["items"]

    assert {member["role"] for member in members} == {"owner", "dispatcher"}


async def test_last_owner_cannot_be_demoted(business):
    path = get_member_path(business, "owner")

    response = await business.owner.patch(path, json={"role": "viewer"})

    assert get_status_and_code(response) == (409, "last_owner")


async def test_last_owner_cannot_be_removed(business):
    response = await business.owner.delete(get_member_path(business, "owner"))

    assert get_status_and_code(response) == (409, "last_owner")


async def test_invited_owner_does_not_count_as_an_owner(business):
    await business.owner.post("/members", json={"email": "new@example.com", "role": "owner"})

    response = await business.owner.delete(get_member_path(business, "owner"))

    assert get_status_and_code(response) == (409, "last_owner")


async def test_of_two_owners_who_step_down_at_once_one_stays(business, second_owner):
    responses = await asyncio.gather(
        business.owner.patch(get_member_path(business, "owner"), json={"role": "viewer"}),
        second_owner.patch(get_member_path(business, "viewer"), json={"role": "viewer"}),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_of_two_owners_who_remove_each_other_one_stays(business, second_owner):
    responses = await asyncio.gather(
        business.owner.delete(get_member_path(business, "viewer")),
        second_owner.delete(get_member_path(business, "owner")),
    )

    assert sum(response.is_success for response in responses) == 1


async def test_any_member_can_change_their_own_name(business):
    await business.viewer.patch("/profile", json={"name": " Ana Test "})

    assert (await business.viewer.get("/session")).json()["member"]["name"] == "Ana Test"
