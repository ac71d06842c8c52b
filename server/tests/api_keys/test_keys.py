import asyncio
import re

import pytest
from sqlalchemy import select, text

from dropline.audit.models import AuditEntry
from tests.support.api_keys import build_key_headers, create_api_key

KEY_BODY = {"name": "Shop", "env": "live"}


@pytest.mark.parametrize("env", ["live", "test"])
async def test_secret_names_its_environment_and_starts_with_the_prefix(business, env):
    key = await create_api_key(business, env=env)

    assert len(key["prefix"]) == 8
    assert re.fullmatch(f"dl_{env}_{key['prefix']}[A-Za-z0-9]{{32}}", key["secret"])


async def test_list_has_the_prefix_but_not_the_secret(business):
    key = await create_api_key(business)

    response = await business.owner.get("/keys")

    assert response.json()["items"][0]["prefix"] == key["prefix"]
    assert key["secret"] not in response.text


@pytest.mark.parametrize("table_name", ["api_keys", "audit_entries"])
async def test_secret_is_not_stored(business, runtime, table_name):
    key = await create_api_key(business)

    async with runtime.begin() as uow:
        row_text = await uow.session.scalar(text(f"SELECT entry::text FROM {table_name} entry"))

    assert key["prefix"] in row_text
    assert key["secret"][-32:] not in row_text


async def test_concurrent_creations_stop_at_the_plan_limit(business):
    responses = await asyncio.gather(
        *(business.owner.post("/keys", json=KEY_BODY) for _ in range(5))
    )

    assert sorted(response.status_code for response in responses) == [201, 201, 402, 402, 402]


async def test_revoked_key_does_not_count_against_the_limit(business):
    key = await create_api_key(business)
    await create_api_key(business)
    await business.owner.delete(f"/keys/{key['id']}")

    await create_api_key(business)

    page = (await business.owner.get("/keys")).json()
    assert (len(page["items"]), page["activeCount"], page["activeLimit"]) == (3, 2, 2)


async def test_revoked_key_answers_401(business, anonymous_client):
    key = await create_api_key(business)
    await business.owner.delete(f"/keys/{key['id']}")

    response = await anonymous_client.get("/keys", headers=build_key_headers(key))

    assert (response.status_code, response.json()["code"]) == (401, "api_key_revoked")


async def test_unknown_key_answers_401(anonymous_client):
    headers = build_key_headers({"secret": "dl_live_unknown"})

    response = await anonymous_client.get("/keys", headers=headers)

    assert (response.status_code, response.json()["code"]) == (401, "unauthenticated")


async def test_repeated_revocation_is_audited_once(business, runtime):
    key = await create_api_key(business)

    for _ in range(2):
        (await business.owner.delete(f"/keys/{key['id']}")).raise_for_status()

    async with runtime.begin() as uow:
        actions = await uow.session.scalars(select(AuditEntry.action).order_by(AuditEntry.id))
    assert list(actions) == ["api_key.created", "api_key.revoked"]


async def test_key_of_another_partner_cannot_be_revoked(business, other_business):
    key = await create_api_key(business)

    response = await other_business.owner.delete(f"/keys/{key['id']}")

    assert response.status_code == 404


async def test_dispatcher_cannot_create_a_key(business):
    assert (await business.dispatcher.post("/keys", json=KEY_BODY)).status_code == 403


async def test_key_cannot_create_a_key(live_key_client):
    assert (await live_key_client.post("/keys", json=KEY_BODY)).status_code == 403
