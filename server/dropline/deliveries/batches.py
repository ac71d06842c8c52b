"""Requests that act on many deliveries and return a result for each."""

from collections.abc import Sequence
from uuid import UUID

from pydantic import ValidationError

from dropline.auth.caller import Caller
from dropline.core.errors import ApiError, InvalidInputError
from dropline.core.runtime import UnitOfWork
from dropline.deliveries import assignment, transitions
from dropline.deliveries.creation import CHUNK_SIZE, create_deliveries
from dropline.deliveries.idempotency import IdempotencyKey, lock_keys, store_responses
from dropline.deliveries.models import Delivery
from dropline.deliveries.presentation import to_delivery_response
from dropline.deliveries.queries import lock_delivery
from dropline.deliveries.requests import BulkAction, DeliveryCreate
from dropline.deliveries.schemas import DeliveryResult, DeliveryResultList


async def create_batch(
    uow: UnitOfWork, caller: Caller, items: Sequence[object], key: IdempotencyKey | None
) -> tuple[DeliveryResultList, bool]:
    """Return the results, and whether all of them are the stored results of `key`.

    Each chunk commits alone. A repeat with the same key resumes after the committed chunks.
    """
    results = []
    is_replay = True
    for chunk_index, start in enumerate(range(0, len(items), CHUNK_SIZE)):
        chunk = await _find_stored_chunk(uow, caller, key, chunk_index)
        if chunk is None:
            is_replay = False
            chunk = await _create_chunk(uow, caller, items[start : start + CHUNK_SIZE], start)
            await store_responses(uow, caller, {key: chunk} if key else {}, chunk_index=chunk_index)
        await uow.commit()
        results += chunk.items
    return DeliveryResultList(items=results), is_replay


async def apply_bulk_action(
    uow: UnitOfWork, caller: Caller, request: BulkAction
) -> DeliveryResultList:
    """Apply the action to each delivery in a transaction of its own."""
    if request.action == "assign" and request.rider_id is None:
        raise InvalidInputError.for_field("riderId", "missing", "Action assign requires riderId")
    # Returns the request's connection, so that the request never holds two.
    await uow.commit()

    results = []
    for index, delivery_id in enumerate(request.delivery_ids):
        outcome: Delivery | ApiError
        try:
            async with uow.runtime.begin() as item_uow:
                outcome = await _apply_action(item_uow, caller, request, delivery_id)
        except ApiError as error:
            outcome = error
        results.append(_to_result(uow, caller, index, outcome, success_status=200))
    return DeliveryResultList(items=results)


async def _find_stored_chunk(
    uow: UnitOfWork, caller: Caller, key: IdempotencyKey | None, chunk_index: int
) -> DeliveryResultList | None:
    if key is None:
        return None
    outcome = (await lock_keys(uow, caller, [key], chunk_index=chunk_index)).get(key)
    if isinstance(outcome, ApiError):
        raise outcome
    return DeliveryResultList.model_validate(outcome) if outcome else None


async def _create_chunk(
    uow: UnitOfWork, caller: Caller, items: Sequence[object], first_index: int
) -> DeliveryResultList:
    outcomes: dict[int, Delivery | ApiError] = {}
    requests: dict[int, DeliveryCreate] = {}
    for index, item in enumerate(items, first_index):
        try:
            requests[index] = DeliveryCreate.model_validate(item)
        except ValidationError as error:
            outcomes[index] = InvalidInputError.from_pydantic(error.errors())
    created = await create_deliveries(uow, caller, list(requests.values()))
    outcomes.update(zip(requests, created, strict=True))
    return DeliveryResultList(
        items=[
            _to_result(uow, caller, index, outcomes[index], success_status=201)
            for index in sorted(outcomes)
        ]
    )


async def _apply_action(
    uow: UnitOfWork, caller: Caller, request: BulkAction, delivery_id: UUID
) -> Delivery:
    delivery = await lock_delivery(uow, caller, delivery_id)
    if request.action == "send_out":
        await transitions.send_out(uow, caller, delivery)
    elif request.action == "hand_off":
        await assignment.hand_off(uow, caller, delivery)
    elif request.rider_id:
        await assignment.assign_rider(uow, caller, delivery, request.rider_id)
    return delivery


def _to_result(
    uow: UnitOfWork,
    caller: Caller,
    index: int,
    outcome: Delivery | ApiError,
    *,
    success_status: int,
) -> DeliveryResult:
    if isinstance(outcome, ApiError):
        return DeliveryResult(index=index, status=outcome.status, error=outcome.to_problem())
    delivery = to_delivery_response(uow, caller, outcome)
    return DeliveryResult(index=index, status=success_status, delivery=delivery)
