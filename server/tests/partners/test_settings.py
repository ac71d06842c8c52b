import pytest

from dropline.core.regions import REGIONS
from tests.support.billing import change_plan


async def get_partner(business):
    return (await business.owner.get("/session")).json()["partner"]


async def test_regions_are_public_and_name_every_supported_country(anonymous_client):
    countries = (await anonymous_client.get("/regions")).json()["countries"]

    assert {country["code"] for country in countries} == set(REGIONS.countries)
    assert {
        "code": "UY",
        "name": "Uruguay",
        "currency": "UYU",
        "timeZones": ["America/Montevideo"],
    } in countries


@pytest.mark.parametrize(
    "changes",
    [
        {"name": "New Name"},
        {"defaultMode": "hybrid"},
        {"timeZone": "Asia/Kolkata"},
        {"autoAssignRiders": True},
        {"autoHandoffMinutes": 10},
        {"requiresDeliveryPin": True},
    ],
)
async def test_update_changes_only_the_given_field(business, changes):
    before = await get_partner(business)

    await business.owner.patch("/partner", json=changes)

    assert await get_partner(business) == before | changes


async def test_null_turns_the_automatic_handoff_off(business):
    await business.owner.patch("/partner", json={"autoHandoffMinutes": 10})

    await business.owner.patch("/partner", json={"autoHandoffMinutes": None})

    assert (await get_partner(business))["autoHandoffMinutes"] is None


@pytest.mark.parametrize(
    "changes", [{"name": ""}, {"timeZone": "UTC+3"}, {"autoHandoffMinutes": 0}, {"currency": "USD"}]
)
async def test_invalid_change_is_named(business, changes):
    response = await business.owner.patch("/partner", json=changes)

    assert [error["field"] for error in response.json()["errors"]] == list(changes)


async def test_audit_entry_holds_only_the_changed_fields(business):
    await business.owner.patch("/partner", json={"name": "Test Kitchen", "defaultMode": "hybrid"})

    entry = (await business.owner.get("/audit")).json()["items"][0]

    assert (entry["before"], entry["after"]) == ({"defaultMode": "self"}, {"defaultMode": "hybrid"})


async def test_new_time_zone_moves_a_delivery_to_its_new_local_day(business):
    # Created on 10 March at 15:00 UTC, which is 11 March in Sydney.
    await business.create_delivery()

    await business.owner.patch("/partner", json={"timeZone": "Australia/Sydney"})

    analytics = (await business.owner.get("/analytics?from=2027-03-11&to=2027-03-17")).json()
    assert analytics["totalCount"] == 1


async def test_zone_named_like_an_abbreviation_keeps_its_summer_time(business, clock):
    await business.owner.patch("/partner", json={"timeZone": "CET"})
    # 10 July at 22:30 UTC, which is 11 July at 00:30 in summer time.
    clock.advance(days=122, hours=7, minutes=30)
    await business.create_delivery()

    analytics = (await business.owner.get("/analytics?from=2027-07-11&to=2027-07-17")).json()

    assert analytics["totalCount"] == 1


async def test_partner_names_its_current_plan(business):
    await change_plan(business, "growth")

    assert (await get_partner(business))["planId"] == "growth"
