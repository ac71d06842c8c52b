"""Writes the concurrent single creates of one caller in one transaction.

A partner's writes take turns on its counter row anyway. Requests that arrive during one turn share
the next turn's statements and commit. A lone request is written at once, and no request is answered
before its transaction has committed.
"""

import asyncio
from dataclasses import dataclass, field
from uuid import UUID
from weakref import WeakValueDictionary

from dropline.auth.caller import Caller
from dropline.core.errors import ApiError, InternalError
from dropline.core.runtime import UnitOfWork
from dropline.deliveries.creation import CHUNK_SIZE, create_deliveries, remember_form_pins
from dropline.deliveries.idempotency import IdempotencyKey, lock_keys, store_responses
from dropline.deliveries.presentation import to_delivery_response
from dropline.deliveries.requests import DeliveryCreate
from dropline.deliveries.schemas import DeliveryResponse


@dataclass(eq=False)
class PendingCreate:
    request: DeliveryCreate
    key: IdempotencyKey | None
    outcome: DeliveryResponse | BaseException | None = None
    is_replay: bool = False


@dataclass
class CreateQueue:
    pending: list[PendingCreate] = field(default_factory=list)
    lock: asyncio.Lock = field(default_factory=asyncio.Lock)

    def take_group(self) -> list[PendingCreate]:
        """Remove the oldest requests. A repeat of a key in the group waits for the next group."""
        group: dict[object, PendingCreate] = {}
        for item in self.pending[:CHUNK_SIZE]:
            group.setdefault(item.key.value if item.key else item, item)
        self.pending = [item for item in self.pending if item not in group.values()]
        return list(group.values())


# A queue exists while a request refers to it.
_queues: WeakValueDictionary[UUID, CreateQueue] = WeakValueDictionary()


async def create_in_group(
    uow: UnitOfWork, caller: Caller, request: DeliveryCreate, key: IdempotencyKey | None
) -> tuple[DeliveryResponse, bool]:
    """Return the committed delivery, and whether it is the stored response of `key`."""
    queue = _queues.setdefault(caller.api_key_id or caller.require_member().id, CreateQueue())
    # Returns the connection to the pool, so that waiting requests do not starve other callers.
    await uow.commit()
    item = PendingCreate(request, key)
    queue.pending.append(item)

    async with queue.lock:
        # The lock is fair, so an unwritten request that holds it is the oldest in the queue.
        if item.outcome is None:
            group = queue.take_group()
            try:
                await _write_group(uow, caller, group)
            except BaseException as error:
                for failed_item in group:
                    failed_item.outcome = error

    if isinstance(item.outcome, DeliveryResponse):
        return item.outcome, item.is_replay
    raise item.outcome or InternalError("The request was not written with its group")


async def _write_group(uow: UnitOfWork, caller: Caller, group: list[PendingCreate]) -> None:
    previous_outcomes = await lock_keys(uow, caller, [item.key for item in group if item.key])
    for item in group:
        previous = previous_outcomes.get(item.key) if item.key else None
        if isinstance(previous, ApiError):
            item.outcome = previous
        elif previous:
            item.outcome, item.is_replay = DeliveryResponse.model_validate(previous), True

    new_items = [item for item in group if item.outcome is None]
    results = await create_deliveries(uow, caller, [item.request for item in new_items])
    for item, result in zip(new_items, results, strict=True):
        item.outcome = (
            result if isinstance(result, ApiError) else to_delivery_response(uow, caller, result)
        )

    responses = {
        item: item.outcome for item in new_items if isinstance(item.outcome, DeliveryResponse)
    }
    await remember_form_pins(uow, caller, [item.request for item in responses])
    await store_responses(
        uow, caller, {item.key: response for item, response in responses.items() if item.key}
    )
    await uow.commit()
