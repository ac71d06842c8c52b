"""Makes a repeated creation request return the first result."""

import hashlib
import json
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import timedelta
from typing import Any, TypeVar

from sqlalchemy import and_, bindparam, select, update
from sqlalchemy.dialects.postgresql import insert

from dropline.auth.caller import Caller
from dropline.core.runtime import UnitOfWork
from dropline.core.schemas import Schema
from dropline.deliveries.errors import IdempotencyConflictError
from dropline.deliveries.models import IdempotencyRecord

KEY_LIFETIME = timedelta(hours=24)

ResponseT = TypeVar("ResponseT", bound=Schema)

_IS_RECORD = and_(
    IdempotencyRecord.partner_id == bindparam("record_partner_id"),
    IdempotencyRecord.is_test == bindparam("record_is_test"),
    IdempotencyRecord.key == bindparam("record_key"),
    IdempotencyRecord.chunk_index == bindparam("record_chunk_index"),
)
_insert_record = insert(IdempotencyRecord).values(
    partner_id=bindparam("record_partner_id"),
    is_test=bindparam("record_is_test"),
    key=bindparam("record_key"),
    chunk_index=bindparam("record_chunk_index"),
    request_hash=bindparam("request_hash"),
    expires_at=bindparam("expires_at"),
)
# Waits for a concurrent request with the same key, and returns a row only if this one owns the key.
CLAIM_KEY = _insert_record.on_conflict_do_update(
    constraint="pk_idempotency_records",
    set_={
        "request_hash": _insert_record.excluded.request_hash,
        "expires_at": _insert_record.excluded.expires_at,
    },
    where=IdempotencyRecord.expires_at <= bindparam("now"),
).returning(IdempotencyRecord.key)
SELECT_RECORD = select(IdempotencyRecord.request_hash, IdempotencyRecord.response).where(_IS_RECORD)
STORE_RESPONSE = update(IdempotencyRecord).where(_IS_RECORD).values(response=bindparam("response"))


@dataclass
class IdempotentRequest:
    key: str | None
    body: Any
    was_replayed: bool = False

    def __post_init__(self) -> None:
        canonical_body = json.dumps(self.body, sort_keys=True, default=str) if self.key else ""
        self._body_hash = hashlib.sha256(canonical_body.encode()).hexdigest()

    async def run_once(
        self,
        uow: UnitOfWork,
        caller: Caller,
        response_class: type[ResponseT],
        operation: Callable[[], Awaitable[ResponseT]],
        *,
        chunk_index: int = 0,
    ) -> ResponseT:
        """Run `operation` or replay its stored response. An error leaves the key unused."""
        if self.key is None:
            return await operation()

        connection = await uow.session.connection()
        identity = {
            "record_partner_id": caller.partner.id,
            "record_is_test": caller.is_test,
            "record_key": self.key,
            "record_chunk_index": chunk_index,
        }
        now = uow.now()
        claim = {"request_hash": self._body_hash, "expires_at": now + KEY_LIFETIME, "now": now}
        if await connection.scalar(CLAIM_KEY, identity | claim):
            response = await operation()
            stored_response = {"response": response.model_dump(mode="json")}
            await connection.execute(STORE_RESPONSE, identity | stored_response)
            return response

        record = (await connection.execute(SELECT_RECORD, identity)).one()
        if record.request_hash != self._body_hash:
            raise IdempotencyConflictError(
                f"Idempotency-Key {self.key!r} was used with another body"
            )
        self.was_replayed = True
        return response_class.model_validate(record.response)
