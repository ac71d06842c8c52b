from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Header, Query, Response, UploadFile

from dropline.auth.dependencies import CustomerReader, DeliveryReader, DeliveryWriter
from dropline.core.dependencies import Uow
from dropline.deliveries import (
    assignment,
    batches,
    editing,
    group_commit,
    listing,
    proof,
    queries,
    search,
    transitions,
)
from dropline.deliveries.idempotency import IdempotencyKey
from dropline.deliveries.models import Delivery
from dropline.deliveries.presentation import to_delivery_response
from dropline.deliveries.requests import (
    BulkAction,
    CustomerQuery,
    DeliveryBatchCreate,
    DeliveryCreate,
    DeliveryListQuery,
    DeliveryUpdate,
    RiderAssignment,
    StatusChange,
)
from dropline.deliveries.schemas import (
    CustomerList,
    DeliveryDetail,
    DeliveryPage,
    DeliveryResponse,
    DeliveryResultList,
    NextAttempt,
    StatusEventResponse,
)

router = APIRouter(tags=["Deliveries"])

REPLAY_HEADERS = {"Idempotent-Replayed": "true"}
IdempotencyKeyHeader = Annotated[
    str | None,
    Header(
        alias="Idempotency-Key",
        min_length=1,
        max_length=255,
        description="For 24 hours, a repeat with this key and body returns the first result.",
    ),
]


async def lock_path_delivery(uow: Uow, caller: DeliveryWriter, delivery_id: UUID) -> Delivery:
    return await queries.lock_delivery(uow, caller, delivery_id)


LockedDelivery = Annotated[Delivery, Depends(lock_path_delivery)]


@router.post("/deliveries", status_code=201)
async def create_delivery(
    uow: Uow,
    caller: DeliveryWriter,
    body: DeliveryCreate,
    response: Response,
    idempotency_key: IdempotencyKeyHeader = None,
) -> DeliveryResponse:
    """Create a delivery. A live delivery counts against the plan's monthly limit."""
    key = IdempotencyKey.from_request(idempotency_key, body.model_dump())
    delivery, is_replay = await group_commit.create_in_group(uow, caller, body, key)
    response.headers.update(REPLAY_HEADERS if is_replay else {})
    return delivery


@router.get("/deliveries")
async def list_deliveries(
    uow: Uow, caller: DeliveryReader, query: Annotated[DeliveryListQuery, Query()]
) -> DeliveryPage:
    """List deliveries, newest first. The `active` group is ordered by `etaAt`, earliest first."""
    return await listing.list_deliveries(uow, caller, query)


@router.post("/deliveries/batch")
async def create_delivery_batch(
    uow: Uow,
    caller: DeliveryWriter,
    body: DeliveryBatchCreate,
    response: Response,
    idempotency_key: IdempotencyKeyHeader = None,
) -> DeliveryResultList:
    """Create up to 1,000 deliveries. An invalid item gets an error and does not stop the others."""
    key = IdempotencyKey.from_request(idempotency_key, body.items)
    results, is_replay = await batches.create_batch(uow, caller, body.items, key)
    response.headers.update(REPLAY_HEADERS if is_replay else {})
    return results


@router.post("/deliveries/bulk-actions")
async def apply_bulk_action(
    uow: Uow, caller: DeliveryWriter, body: BulkAction
) -> DeliveryResultList:
    """Assign, send out or hand off up to 200 deliveries, with a result for each.

    `send_out` moves a delivery through `picked_up` to `in_transit`.
    """
    return await batches.apply_bulk_action(uow, caller, body)


@router.get("/deliveries/{delivery_id}")
async def get_delivery(uow: Uow, caller: DeliveryReader, delivery_id: UUID) -> DeliveryDetail:
    """Get a delivery with its status history."""
    delivery = await queries.get_delivery(uow, caller, delivery_id)
    events = await queries.list_status_events(uow, delivery)
    next_attempt = await queries.find_next_attempt(uow, delivery)
    return DeliveryDetail(
        **dict(to_delivery_response(uow, caller, delivery)),
        next_attempt=NextAttempt.model_validate(next_attempt) if next_attempt else None,
        status_events=[StatusEventResponse.model_validate(event) for event in events],
    )


@router.patch("/deliveries/{delivery_id}")
async def update_delivery(
    uow: Uow, caller: DeliveryWriter, delivery: LockedDelivery, body: DeliveryUpdate
) -> DeliveryResponse:
    """Edit a delivery whose status is `created` or `assigned`."""
    await editing.update_delivery(uow, caller, delivery, body)
    return to_delivery_response(uow, caller, delivery)


@router.post("/deliveries/{delivery_id}/status")
async def change_delivery_status(
    uow: Uow, caller: DeliveryWriter, delivery: LockedDelivery, body: StatusChange
) -> DeliveryResponse:
    """Move a delivery to its next status, or cancel it before pickup.

    Repeating the current status changes nothing. A test key can set every status in every mode.
    """
    await transitions.change_status(uow, caller, delivery, body)
    return to_delivery_response(uow, caller, delivery)


@router.post("/deliveries/{delivery_id}/assign")
async def assign_delivery(
    uow: Uow, caller: DeliveryWriter, delivery: LockedDelivery, body: RiderAssignment
) -> DeliveryResponse:
    """Assign one of the partner's riders. Reassigning keeps the status."""
    await assignment.assign_rider(uow, caller, delivery, body.rider_id)
    return to_delivery_response(uow, caller, delivery)


@router.post("/deliveries/{delivery_id}/handoff")
async def hand_off_delivery(
    uow: Uow, caller: DeliveryWriter, delivery: LockedDelivery
) -> DeliveryResponse:
    """Hand a hybrid delivery to the platform's couriers before pickup, for its `handoffFee`."""
    await assignment.hand_off(uow, caller, delivery)
    return to_delivery_response(uow, caller, delivery)


@router.post("/deliveries/{delivery_id}/take-back")
async def take_back_delivery(
    uow: Uow, caller: DeliveryWriter, delivery: LockedDelivery
) -> DeliveryResponse:
    """Take a hybrid delivery back from the platform before pickup, at no fee."""
    await assignment.take_back(uow, caller, delivery)
    return to_delivery_response(uow, caller, delivery)


@router.post("/deliveries/{delivery_id}/proof-photo")
async def upload_proof_photo(
    uow: Uow, caller: DeliveryWriter, delivery: LockedDelivery, file: UploadFile
) -> DeliveryResponse:
    """Attach a JPEG, PNG or WebP photo of up to 15 MB to a delivery in transit."""
    await proof.attach_proof_photo(uow, caller, delivery, file)
    return to_delivery_response(uow, caller, delivery)


@router.get(
    "/deliveries/{delivery_id}/proof-photo",
    response_class=Response,
    responses={
        200: {"content": {"image/jpeg": {"schema": {"type": "string", "format": "binary"}}}}
    },
)
async def get_proof_photo(uow: Uow, caller: DeliveryReader, delivery_id: UUID) -> Response:
    photo = await proof.read_proof_photo(uow, await queries.get_delivery(uow, caller, delivery_id))
    return Response(photo, media_type="image/jpeg", headers={"Cache-Control": "no-store"})


@router.get("/customers", tags=["Customers"])
async def find_customers(
    uow: Uow, caller: CustomerReader, query: Annotated[CustomerQuery, Query()]
) -> CustomerList:
    """Find up to three earlier customers by six or more digits of their phone."""
    return CustomerList(items=await search.find_customers(uow, caller, query.phone))
