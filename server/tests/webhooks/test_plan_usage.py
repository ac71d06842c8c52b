from tests.support.billing import get_billing


async def test_billing_counts_an_endpoint_until_it_is_deleted(business, webhook):
    assert (await get_billing(business))["usedWebhooks"] == 1

    (await business.owner.delete(f"/webhooks/{webhook.id}")).raise_for_status()

    assert (await get_billing(business))["usedWebhooks"] == 0
