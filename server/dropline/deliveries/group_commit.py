"""Writes the concurrent single creates of one caller in one transaction.

A partner's writes take turns on its counter row anyway. Requests that arrive during one turn share
the next turn's statements and commit. No request is answered before its transaction has committed.
"""

from dataclasses import dataclass
from functools import partial

from dropline.auth.caller import Caller
from dropline.core.batching import Batcher
from dropline.core.errors import ApiError
from dropline.core.runtime import UnitOfWork
from dropline.deliveries.creation import CHUNK_SIZE, create_deliveries, remember_form_pins
from dropline.deliveries.idempotency import IdempotencyKey, lock_keys, store_responses
from dropline.deliveries.presentation import to_delivery_response
from dropline.deliveries.requests import DeliveryCreate
from dropline.deliveries.schemas import DeliveryResponse


@dataclass(frozen=True, eq=False)
class PendingCreate:
    request: DeliveryCreate
    key: IdempotencyKey | None


# The delivery and whether it is a replay, or the error.
Outcome = tuple[DeliveryResponse, bool] | ApiError

_batcher: Batcher[PendingCreate, Outcome] = Batcher(CHUNK_SIZE)


async def create_in_group(
    uow: UnitOfWork, caller: Caller, request: DeliveryCreate, key: IdempotencyKey | None
) -> tuple[DeliveryResponse, bool]:
    """Return the committed delivery, and whether it is the stored response of `key`."""
    # Returns the connection to the pool, so that waiting requests do not starve other callers.
    await uow.commit()
    outcome = await _batcher.submit_item(
        caller.api_key_id or caller.require_member().id,
        PendingCreate(request, key),
        partial(_write_group, uow, caller),
    )
    if isinstance(outcome, ApiError):
        raise outcome
    return outcome


async def _write_group(
    uow: UnitOfWork, caller: Caller, group: list[PendingCreate]
) -> list[Outcome]:
    """A request that repeats a key within the group is written after the first has committed."""
    outcomes: dict[PendingCreate, Outcome] = {}
    while remaining := [item for item in group if item not in outcomes]:
        first_by_key: dict[object, PendingCreate] = {}
        for item in remaining:
            first_by_key.setdefault(item.key.value if item.key else item, item)
        outcomes |= await _write_distinct(uow, caller, list(first_by_key.values()))
        await uow.commit()
    return [outcomes[item] for item in group]


async def _write_distinct(
    uow: UnitOfWork, caller: Caller, items: list[PendingCreate]
) -> dict[PendingCreate, Outcome]:
    outcomes: dict[PendingCreate, Outcome] = {}
    previous_outcomes = await lock_keys(uow, caller, [item.key for item in items if item.key])
    for item in items:
        previous = previous_outcomes.get(item.key) if item.key else None
        if isinstance(previous, ApiError):
            outcomes[item] = previous
        elif previous:
            outcomes[item] = DeliveryResponse.model_validate(previous), True

    new_items = [item for item in items if item not in outcomes]
    results = await create_deliveries(uow, caller, [item.request for item in new_items])
    responses: dict[PendingCreate, DeliveryResponse] = {}
    for item, result in zip(new_items, results, strict=True):
        if isinstance(result, ApiError):
            outcomes[item] = result
        else:
            responses[item] = to_delivery_response(uow, caller, result)
            outcomes[item] = responses[item], False

    await remember_form_pins(uow, caller, [item.request for item in responses])
    await store_responses(
        uow, caller, {item.key: response for item, response in responses.items() if item.key}
    )
    return outcomes
