import pytest


async def get_guides(business):
    return (await business.owner.get("/integration-guides")).raise_for_status().json()


async def list_test_deliveries(business):
    response = await business.owner.get("/deliveries", params={"isTest": True})
    return sorted((item["reference"], item["status"]) for item in response.json()["items"])


@pytest.fixture
def run_guide(business, run_sample):
    async def run(guide_id):
        [guide] = [item for item in (await get_guides(business))["items"] if item["id"] == guide_id]
        return await run_sample(guide["language"], guide["code"])

    return run


@pytest.mark.parametrize(
    ("guide_id", "expected_deliveries"),
    [
        ("website", [("WEB-1001", "created")]),
        ("mobile_app", [("APP-1001", "created")]),
        ("pos", [("POS-1001", "created")]),
        ("erp", [("ERP-1001", "created"), ("ERP-1002", "created")]),
        ("custom", [("1001", "delivered")]),
    ],
)
async def test_sample_runs_as_it_is_shown(business, run_guide, guide_id, expected_deliveries):
    await run_guide(guide_id)

    assert await list_test_deliveries(business) == expected_deliveries


@pytest.mark.parametrize("guide_id", ["website", "mobile_app", "pos", "erp"])
async def test_repeated_sample_returns_the_same_deliveries(run_guide, guide_id):
    assert await run_guide(guide_id) == await run_guide(guide_id)


async def test_samples_have_a_placeholder_without_a_location(business):
    await business.owner.delete(f"/locations/{business.location.id}")

    guides = await get_guides(business)

    assert guides["location"] is None
    assert all("YOUR_LOCATION_ID" in guide["code"] for guide in guides["items"])
