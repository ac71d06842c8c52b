from uuid import uuid4

import pytest
from sqlalchemy import text
from sqlalchemy.exc import DBAPIError

from dropline.audit.models import AuditCategory
from dropline.audit.service import AuditEvent, record_audit_events
from dropline.auth.caller import Caller


@pytest.fixture
def record_entry(runtime, business):
    async def record(action, *, actor="Ana", category=AuditCategory.ACCOUNT, target_id=None):
        async with runtime.begin() as uow:
            event = AuditEvent(category, action, target_id)
            await record_audit_events(uow, Caller(business.partner, actor), event)

    return record


async def list_actions(client, **query):
    page = (await client.get("/audit", params=query)).raise_for_status().json()
    return [entry["action"] for entry in page["items"]]


async def test_pages_list_entries_newest_first(business, record_entry):
    for action in ("first", "second", "third"):
        await record_entry(action)

    page = (await business.owner.get("/audit", params={"limit": 2})).json()

    assert [entry["action"] for entry in page["items"]] == ["third", "second"]
    assert await list_actions(business.owner, cursor=page["nextCursor"]) == ["first"]


@pytest.mark.parametrize(
    ("argument", "parameter", "value"),
    [
        ("category", "category", AuditCategory.API),
        ("actor", "actor", "Bruno"),
        ("target_id", "targetId", uuid4()),
    ],
    ids=["category", "actor", "targetId"],
)
async def test_filter_keeps_matching_entries(business, record_entry, argument, parameter, value):
    await record_entry("other")
    await record_entry("match", **{argument: value})

    assert await list_actions(business.owner, **{parameter: str(value)}) == ["match"]


async def test_dates_are_the_partners_local_days(business, record_entry, clock):
    clock.advance(hours=11, minutes=59)
    await record_entry("at 23:59 in Montevideo")
    clock.advance(minutes=1)
    await record_entry("at midnight in Montevideo")

    assert await list_actions(business.owner, to="2027-03-10") == ["at 23:59 in Montevideo"]
    assert await list_actions(business.owner, **{"from": "2027-03-11"}) == [
        "at midnight in Montevideo"
    ]


async def test_reversed_date_range_is_refused(business):
    response = await business.owner.get("/audit?from=2027-03-11&to=2027-03-10")

    assert response.json()["errors"][0]["code"] == "invalid_range"


async def test_actors_are_listed_once_each(business, record_entry):
    for actor in ("Bruno", "Ana", "Bruno"):
        await record_entry("action", actor=actor)

    assert (await business.owner.get("/audit/actors")).json()["items"] == ["Ana", "Bruno"]


async def test_another_partner_sees_no_entry_or_actor(other_business, record_entry):
    await record_entry("action")

    assert await list_actions(other_business.owner) == []
    assert (await other_business.owner.get("/audit/actors")).json()["items"] == []


async def test_dispatcher_reads_the_entries_of_one_delivery(business):
    delivery = await business.create_delivery()

    assert await list_actions(business.dispatcher, targetId=delivery["id"]) == ["delivery.created"]


async def test_dispatcher_cannot_read_the_whole_log(business):
    assert (await business.dispatcher.get("/audit?category=delivery")).status_code == 403


async def test_dispatcher_cannot_read_the_entries_of_a_member(business):
    response = await business.dispatcher.get(f"/audit?targetId={business.members['owner'].id}")

    assert response.status_code == 404


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE audit_entries SET actor = 'Someone else'",
        "DELETE FROM audit_entries",
        "TRUNCATE audit_entries",
        "TRUNCATE partners CASCADE",
    ],
)
async def test_sql_cannot_change_entries(runtime, record_entry, statement):
    await record_entry("action")

    with pytest.raises(DBAPIError, match="append-only"):
        async with runtime.begin() as uow:
            await uow.session.execute(text(statement))
