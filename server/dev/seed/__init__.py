"""Seeds the demo restaurant. Its business, people and orders are invented demo data."""

from datetime import UTC, datetime, timedelta

from dev.seed.alerts import mark_old_alerts_read
from dev.seed.business import create_demo
from dev.seed.deliveries import seed_active_deliveries, seed_history
from dev.seed.integrations import (
    seed_api_keys,
    seed_request_log,
    seed_webhook_attempts,
    seed_webhook_endpoints,
)
from dev.seed.invoices import pay_past_invoices
from dev.seed.shifts import seed_shifts
from dev.seed.stores import seed_stores
from dropline.core.runtime import Runtime

HISTORY_DAYS = 66

STEPS = [
    seed_api_keys,
    seed_history,
    seed_webhook_endpoints,
    seed_active_deliveries,
    seed_webhook_attempts,
    seed_request_log,
    pay_past_invoices,
    seed_shifts,
    seed_stores,
    mark_old_alerts_read,
]


async def seed_demo(runtime: Runtime) -> None:
    demo = await create_demo(runtime, datetime.now(UTC), timedelta(days=HISTORY_DAYS))
    for step in STEPS:
        await step(demo)
