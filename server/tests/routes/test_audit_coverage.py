import pytest

from dropline.audit.models import AuditEntry
from tests.routes.route_table import PROTECTED_ROUTES
from tests.support.database import count_rows, read_rows

UNAUDITED_ROUTES = {
    # These store nothing.
    "POST /quotes",
    "POST /order-imports/csv/preview",
    # The read state of a member's own inbox is no account activity.
    "POST /notifications/read-all",
    "POST /notifications/{notification_id}/read",
    # This deletes the audit log with the business.
    "POST /partner/deletion",
}
WRITE_ROUTES = [
    route
    for route in PROTECTED_ROUTES
    if route.method != "GET" and str(route) not in UNAUDITED_ROUTES
]


@pytest.mark.parametrize("route", WRITE_ROUTES, ids=str)
async def test_write_route_leaves_an_audit_entry(runtime, business, examples, route):
    entry_count = await count_rows(runtime, AuditEntry)

    response = await business.owner.request(**examples.build_request(route))

    assert response.is_success, response.text
    assert await count_rows(runtime, AuditEntry) > entry_count


async def test_audit_log_holds_no_secret(runtime, business, examples):
    path = f"/webhooks/{examples.ids['endpoint_id']}/rotate-secret"
    webhook_secret = (await business.owner.post(path)).json()["secret"]

    text = str([(entry.before, entry.after) for entry in await read_rows(runtime, AuditEntry)])

    assert [secret for secret in (examples.key_secret, webhook_secret) if secret in text] == []
