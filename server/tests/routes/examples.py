"""A business with one object of every kind, and a valid request for each protected route."""

import io
from dataclasses import dataclass

from PIL import Image
from sqlalchemy import update

from dropline.auth.passwords import hash_password
from dropline.members.models import Member, Role
from dropline.webhooks.models import WebhookAttempt, WebhookMessage
from tests.support.accounts import OTHER_PASSWORD, PASSWORD
from tests.support.api_keys import create_api_key
from tests.support.billing import change_plan, finish_platform_delivery, list_invoices
from tests.support.business import DROP_OFF, PICKUP, Business
from tests.support.database import read_rows

LOCATION_BODY = {"label": "Annex", "address": "Colonia 1", "contactPhone": "24000001", **PICKUP}
RIDER_BODY = {"name": "Spare Rider", "phone": "099000002"}
WEBHOOK_BODY = {"url": "https://receiver.invalid/events", "events": ["delivery.created"]}
CSV_HEADER = "reference,customer name,customer phone,address\n"


def build_photo_files():
    output = io.BytesIO()
    Image.new("RGB", (8, 8)).save(output, "JPEG")
    return {"file": ("photo.jpg", output.getvalue())}


def build_csv_upload(location_id, *references):
    rows = "".join(f"{reference},Test,099555014,Unknown Street 1\n" for reference in references)
    return {"data": {"locationId": location_id}, "files": {"file": ("a.csv", CSV_HEADER + rows)}}


@dataclass
class Examples:
    business: Business
    # The value of each path parameter, and of the ids that only some routes use.
    ids: dict[str, str]
    key_secret: str

    def build_request(self, route):
        """Return the arguments of `httpx.AsyncClient.request` for a request that succeeds."""
        options = self._list_options().get(str(route), {})
        ids = self.ids | options.pop("ids", {})
        return {"method": route.method, "url": route.path.format(**ids), **options}

    def _list_options(self):
        ids = self.ids
        location = {"locationId": str(self.business.location.id)}
        rider = {"riderId": str(self.business.rider.id)}
        delivery_body = self.business.build_delivery_body()
        in_transit = {"delivery_id": ids["in_transit_id"]}
        return {
            "POST /deliveries": {"json": delivery_body},
            "POST /deliveries/batch": {"json": {"items": [delivery_body]}},
            "POST /deliveries/bulk-actions": {
                "json": {"action": "hand_off", "deliveryIds": [ids["delivery_id"]]}
            },
            "PATCH /deliveries/{delivery_id}": {"json": {"version": 1, "size": "L"}},
            "POST /deliveries/{delivery_id}/status": {"json": {"status": "cancelled"}},
            "POST /deliveries/{delivery_id}/assign": {"json": rider},
            "POST /deliveries/{delivery_id}/take-back": {
                "ids": {"delivery_id": ids["handed_off_id"]}
            },
            "POST /deliveries/{delivery_id}/proof-photo": {
                "ids": in_transit,
                "files": build_photo_files(),
            },
            "GET /deliveries/{delivery_id}/proof-photo": {"ids": in_transit},
            "POST /quotes": {"json": location | DROP_OFF},
            "POST /auth/change-password": {
                "json": {"currentPassword": PASSWORD, "newPassword": OTHER_PASSWORD}
            },
            "PATCH /partner": {"json": {"name": "Renamed"}},
            "POST /members": {"json": {"email": "new@example.com", "role": "viewer"}},
            "PATCH /members/{member_id}": {"json": {"role": "dispatcher"}},
            "PATCH /profile": {"json": {"name": "Renamed"}},
            "POST /locations": {"json": LOCATION_BODY},
            "PATCH /locations/{location_id}": {"json": {"label": "Renamed"}},
            "POST /riders": {"json": RIDER_BODY},
            "PATCH /riders/{rider_id}": {"json": {"name": "Renamed"}},
            "POST /keys": {"json": {"name": "Second key", "env": "test"}},
            "POST /webhooks": {"json": WEBHOOK_BODY},
            "PATCH /webhooks/{endpoint_id}": {"json": {"active": False}},
            "POST /webhooks/{endpoint_id}/replay": {"json": {"since": "2027-03-01T00:00:00Z"}},
            "POST /store-connections": {"json": {"platform": "woocommerce", **location}},
            "PATCH /store-connections/{connection_id}": {"json": {"name": "Renamed"}},
            "POST /order-imports/csv": build_csv_upload(location["locationId"], "C-3"),
            "POST /order-imports/csv/preview": build_csv_upload(location["locationId"], "C-3"),
            "POST /order-imports/{order_id}/resolve": {"json": delivery_body},
            "POST /order-imports/{order_id}/restore": {"ids": {"order_id": ids["dismissed_id"]}},
            "POST /cash/settlements": {"json": {**rider, "outstanding": "7.00"}},
            "POST /billing/plan": {"json": {"planId": "scale"}},
            "PATCH /notifications/preferences": {"json": {"kind": "no_courier", "enabled": False}},
        }


async def create_examples(runtime, business, run_queued_jobs):
    async def post_json(path, body=None, **options):
        response = await business.owner.post(path, json=body, **options)
        return response.raise_for_status().json()

    async def list_ids(path):
        return [item["id"] for item in (await business.owner.get(path)).json()["items"]]

    await _set_owner_password(runtime, business)
    await change_plan(business, "growth")
    location_id, rider_id = str(business.location.id), str(business.rider.id)
    csv_import = await post_json(
        "/order-imports/csv", **build_csv_upload(location_id, "C-1", "C-2")
    )
    await run_queued_jobs()
    order_id, dismissed_id = await list_ids("/order-imports")
    await post_json(f"/order-imports/{dismissed_id}/dismiss")

    endpoint = await post_json("/webhooks", WEBHOOK_BODY)
    key = await create_api_key(business)
    spare_rider = await post_json("/riders", RIDER_BODY)
    await post_json(f"/riders/{spare_rider['id']}/portal-link")
    in_transit = await business.create_delivery("in_transit")
    await post_json(f"/deliveries/{in_transit['id']}/proof-photo", files=build_photo_files())
    handed_off = await business.create_delivery(mode="hybrid")
    await post_json(f"/deliveries/{handed_off['id']}/handoff")
    await finish_platform_delivery(runtime, business)
    await business.create_delivery("delivered", codAmount="5.00")
    settlement = await post_json("/cash/settlements", {"riderId": rider_id, "outstanding": "5.00"})
    await business.create_delivery("delivered", codAmount="7.00")

    store_body = {"platform": "woocommerce", "locationId": location_id}
    member_body = {"email": "invited@example.com", "role": "viewer"}
    ids = {
        "delivery_id": (await business.create_delivery(mode="hybrid"))["id"],
        "in_transit_id": in_transit["id"],
        "handed_off_id": handed_off["id"],
        "location_id": (await post_json("/locations", LOCATION_BODY))["id"],
        "rider_id": spare_rider["id"],
        "member_id": (await post_json("/members", member_body))["id"],
        "key_id": key["id"],
        "endpoint_id": endpoint["id"],
        "attempt_id": await _add_failed_attempt(runtime),
        "connection_id": (await post_json("/store-connections", store_body))["id"],
        "import_id": csv_import["id"],
        "order_id": order_id,
        "dismissed_id": dismissed_id,
        "settlement_id": settlement["id"],
        "invoice_id": (await list_invoices(business))[0]["id"],
        "notification_id": (await list_ids("/notifications"))[0],
    }
    return Examples(business, ids, key["secret"])


async def _set_owner_password(runtime, business):
    password_hash = await hash_password(runtime, PASSWORD)
    async with runtime.begin() as uow:
        is_owner = Member.id == business.members[Role.OWNER].id
        await uow.session.execute(
            update(Member).where(is_owner).values(password_hash=password_hash)
        )


async def _add_failed_attempt(runtime):
    message = (await read_rows(runtime, WebhookMessage))[0]
    async with runtime.begin() as uow:
        attempt = WebhookAttempt(
            endpoint_id=message.endpoint_id,
            event_id=message.event_id,
            attempt=1,
            state="failed",
            duration_ms=1,
            at=uow.now(),
        )
        uow.session.add(attempt)
    return str(attempt.id)
