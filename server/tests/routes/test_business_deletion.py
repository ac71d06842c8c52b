from dataclasses import dataclass
from pathlib import Path

import pytest

from dropline.core.database import Base
from dropline.riders.models import Rider
from tests.support.billing import close_open_invoices, list_invoices
from tests.support.database import count_rows


@dataclass
class FormerAccess:
    bearer_tokens: dict[str, str]
    link_urls: list[str]


@pytest.fixture
async def former_access(runtime, business, examples):
    """Delete the business of `examples`, and return the credentials that it had."""
    owner, ids = business.owner, examples.ids
    await business.post_status({"id": ids["in_transit_id"]}, "delivered")
    for name in ("delivery_id", "handed_off_id"):
        delivery = (await business.post_status({"id": ids[name]}, "cancelled")).json()
    await owner.post("/billing/invoices")
    await close_open_invoices(runtime)
    portal_link = (await owner.post(f"/riders/{ids['rider_id']}/portal-link")).json()
    access = FormerAccess(
        {"/deliveries": examples.key_secret, "/portal/shift": portal_link["token"]},
        [delivery["trackingUrl"], (await list_invoices(business))[0]["hostedUrl"]],
    )

    response = await owner.post("/partner/deletion", json={"confirmation": business.partner.name})
    assert response.is_success, response.text
    return access


async def test_no_row_of_the_business_remains(runtime, former_access):
    row_counts = {
        table.name: await count_rows(runtime, table) for table in Base.metadata.sorted_tables
    }

    # Throttle counters belong to no business: they hold a hashed key until their window ends.
    del row_counts["throttle_counters"]
    # The one rider is a courier of the platform.
    assert {name: count for name, count in row_counts.items() if count} == {"riders": 1}
    assert await count_rows(runtime, Rider, Rider.partner_id.is_(None)) == 1


async def test_no_file_of_the_business_remains(settings, business, former_access):
    assert not Path(settings.storage_url, str(business.partner.id)).exists()  # noqa: ASYNC240


async def test_its_tokens_and_keys_fail(business, anonymous_client, former_access):
    responses = [await business.owner.get("/session")] + [
        await anonymous_client.get(path, headers={"Authorization": f"Bearer {token}"})
        for path, token in former_access.bearer_tokens.items()
    ]

    assert [response.status_code for response in responses] == [401, 401, 401]


async def test_its_links_fail(anonymous_client, former_access):
    responses = [await anonymous_client.get(url) for url in former_access.link_urls]

    assert all(response.status_code in {404, 410} for response in responses)
