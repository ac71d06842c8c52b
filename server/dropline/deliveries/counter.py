"""The partner's counter row: change timestamps and generated references.

Its lock is held until commit, so timestamp order is commit order and a poll misses no late commit.
"""

from collections.abc import Collection, Iterator
from datetime import datetime, timedelta
from itertools import count

from sqlalchemy import ARRAY, Interval, Text, any_, bindparam, func, select, update

from dropline.auth.caller import Caller
from dropline.core.runtime import UnitOfWork
from dropline.deliveries.models import Delivery, PartnerCounter

TICK = timedelta(microseconds=1)
SKIP_WINDOW_SIZE = 1000

ADVANCE_COUNTER = (
    update(PartnerCounter)
    .where(PartnerCounter.partner_id == bindparam("id"))
    .values(
        last_change_at=func.greatest(PartnerCounter.last_change_at, bindparam("now"))
        + bindparam("span", type_=Interval),
        next_live_reference=PartnerCounter.next_live_reference + bindparam("live_count"),
        next_test_reference=PartnerCounter.next_test_reference + bindparam("test_count"),
    )
    .returning(
        PartnerCounter.last_change_at,
        PartnerCounter.next_live_reference,
        PartnerCounter.next_test_reference,
    )
)
SELECT_USED_REFERENCES = select(Delivery.reference).where(
    Delivery.partner_id == bindparam("partner_id"),
    Delivery.is_test == bindparam("is_test"),
    Delivery.reference == any_(bindparam("references", type_=ARRAY(Text))),
)


async def lock_counter(
    uow: UnitOfWork, caller: Caller, *, change_count: int, reference_count: int = 0
) -> tuple[Iterator[datetime], range]:
    """Lock the counter. Return distinct change timestamps and the next reference numbers."""
    # The connection is used directly, so that pending changes are flushed once, with their stamp.
    connection = await uow.session.connection()
    result = await connection.execute(
        ADVANCE_COUNTER,
        {
            "id": caller.partner.id,
            "now": uow.now(),
            "span": TICK * change_count,
            "live_count": 0 if caller.is_test else reference_count,
            "test_count": reference_count if caller.is_test else 0,
        },
    )
    last_change_at, next_live_reference, next_test_reference = result.one()
    next_reference = next_test_reference if caller.is_test else next_live_reference
    timestamps = (last_change_at - TICK * offset for offset in reversed(range(change_count)))
    return timestamps, range(next_reference - reference_count, next_reference)


async def release_references(uow: UnitOfWork, caller: Caller, reference_count: int) -> None:
    """Give back the last `reference_count` numbers, so that refused deliveries leave no gap."""
    await lock_counter(uow, caller, change_count=0, reference_count=-reference_count)


async def find_used_references(
    uow: UnitOfWork, caller: Caller, references: Collection[str], *, is_test: bool
) -> set[str]:
    """Return those of `references` that exist. The answer holds while the counter is locked."""
    connection = await uow.session.connection()
    parameters = {
        "partner_id": caller.partner.id,
        "is_test": is_test,
        "references": list(references),
    }
    return set(await connection.scalars(SELECT_USED_REFERENCES, parameters))


async def skip_to_free_references(
    uow: UnitOfWork, caller: Caller, *, first_number: int, needed_count: int, excluded: set[str]
) -> list[str]:
    """Return the next free numbers from `first_number`, and move the counter past them."""
    free_references: list[str] = []
    for window_start in count(first_number, SKIP_WINDOW_SIZE):
        window = [str(window_start + offset) for offset in range(SKIP_WINDOW_SIZE)]
        used = excluded | await find_used_references(uow, caller, window, is_test=caller.is_test)
        free_references += [reference for reference in window if reference not in used]
        if len(free_references) >= needed_count:
            break
    consumed_count = int(free_references[needed_count - 1]) + 1 - first_number
    await lock_counter(uow, caller, change_count=0, reference_count=consumed_count)
    return free_references[:needed_count]
