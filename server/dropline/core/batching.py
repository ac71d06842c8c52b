"""Lets concurrent requests share one call to PostgreSQL or Redis."""

import asyncio
from collections.abc import Awaitable, Callable, Hashable, Sequence
from dataclasses import dataclass, field
from typing import Generic, TypeVar
from weakref import WeakValueDictionary

ItemT = TypeVar("ItemT")
ResultT = TypeVar("ResultT")


@dataclass
class Batch(Generic[ItemT, ResultT]):
    items: list[ItemT] = field(default_factory=list)
    outcome: Sequence[ResultT] | BaseException | None = None


@dataclass
class BatchQueue(Generic[ItemT, ResultT]):
    open_batch: Batch[ItemT, ResultT] = field(default_factory=Batch)
    lock: asyncio.Lock = field(default_factory=asyncio.Lock)


class Batcher(Generic[ItemT, ResultT]):
    """Processes one batch at a time for each key. Items that arrive meanwhile form the next batch.

    A lone item is processed at once. No item joins a batch that has started, so its result is
    never older than the item.
    """

    def __init__(self, max_batch_size: int = 100) -> None:
        self._max_batch_size = max_batch_size
        # A queue exists while a request refers to it.
        self._queues: WeakValueDictionary[Hashable, BatchQueue[ItemT, ResultT]] = (
            WeakValueDictionary()
        )

    async def submit_item(
        self,
        key: Hashable,
        item: ItemT,
        process_batch: Callable[[list[ItemT]], Awaitable[Sequence[ResultT]]],
    ) -> ResultT:
        """Return the result of `item`. The first submitter's `process_batch` serves its batch."""
        queue = self._queues.setdefault(key, BatchQueue())
        if len(queue.open_batch.items) == self._max_batch_size:
            queue.open_batch = Batch()
        batch, index = queue.open_batch, len(queue.open_batch.items)
        batch.items.append(item)

        async with queue.lock:
            if batch.outcome is None:
                if queue.open_batch is batch:
                    queue.open_batch = Batch()
                try:
                    batch.outcome = await process_batch(batch.items)
                except BaseException as error:
                    batch.outcome = error
        if isinstance(batch.outcome, BaseException):
            raise batch.outcome
        return batch.outcome[index]
