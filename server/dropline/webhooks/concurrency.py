"""Bounds the open webhook requests of one worker process."""

from collections import Counter
from collections.abc import Iterable
from uuid import UUID

from dropline.webhooks.transport import SendResult

MAX_OPEN_REQUESTS = 500
# An endpoint gets the high bound only while it answers quickly, so that endpoints that hang leave
# most of MAX_OPEN_REQUESTS to the others.
RESPONSIVE_ENDPOINT_BOUND = 50
DEFAULT_ENDPOINT_BOUND = 5
MAX_RESPONSIVE_DURATION_MS = 2000


class ConcurrencyLimits:
    def __init__(self) -> None:
        self._open_counts: Counter[UUID] = Counter()
        self._responsive_endpoint_ids: set[UUID] = set()

    def allocate_slots(self, endpoint_ids: Iterable[UUID]) -> dict[UUID, int]:
        """Return how many more requests each endpoint may open. The least busy come first."""
        free_count = MAX_OPEN_REQUESTS - self._open_counts.total()
        slot_counts = {}
        for endpoint_id in sorted(endpoint_ids, key=self._open_counts.__getitem__):
            is_responsive = endpoint_id in self._responsive_endpoint_ids
            bound = RESPONSIVE_ENDPOINT_BOUND if is_responsive else DEFAULT_ENDPOINT_BOUND
            slot_count = min(bound - self._open_counts[endpoint_id], free_count)
            if slot_count > 0:
                slot_counts[endpoint_id] = slot_count
                free_count -= slot_count
        return slot_counts

    def acquire_slot(self, endpoint_id: UUID) -> None:
        self._open_counts[endpoint_id] += 1

    def release_slot(self, endpoint_id: UUID) -> None:
        self._open_counts -= Counter([endpoint_id])

    def observe_result(self, endpoint_id: UUID, result: SendResult) -> None:
        if result.status_code is not None and result.duration_ms <= MAX_RESPONSIVE_DURATION_MS:
            self._responsive_endpoint_ids.add(endpoint_id)
        else:
            self._responsive_endpoint_ids.discard(endpoint_id)
