"""Makes a repeated creation request return the first result."""

import hashlib
import json
import zlib
from collections.abc import Collection, Mapping
from dataclasses import dataclass
from datetime import timedelta

import orjson
from sqlalchemy import ARRAY, BigInteger, Text, any_, bindparam, func, select

from dropline.auth.caller import Caller
from dropline.core.bulk_insert import insert_rows
from dropline.core.database import JsonObject
from dropline.core.runtime import UnitOfWork
from dropline.core.schemas import Schema
from dropline.deliveries.errors import IdempotencyConflictError
from dropline.deliveries.models import IdempotencyRecord

KEY_LIFETIME = timedelta(hours=24)

LOCK_KEYS = select(
    func.pg_advisory_xact_lock(
        func.unnest(bindparam("lock_ids", type_=ARRAY(BigInteger))).column_valued()
    )
)
SELECT_RECORDS = select(
    IdempotencyRecord.key, IdempotencyRecord.request_hash, IdempotencyRecord.response
).where(
    IdempotencyRecord.partner_id == bindparam("partner_id"),
    IdempotencyRecord.is_test == bindparam("is_test"),
    IdempotencyRecord.key == any_(bindparam("keys", type_=ARRAY(Text))),
    IdempotencyRecord.chunk_index == bindparam("chunk_index"),
    IdempotencyRecord.expires_at > bindparam("now"),
)
# A conflict is an expired record that has not been purged yet.
REPLACE_EXPIRED = """
    ON CONFLICT ON CONSTRAINT pk_idempotency_records DO UPDATE SET
        request_hash = excluded.request_hash,
        response = excluded.response,
        expires_at = excluded.expires_at
"""


@dataclass(frozen=True)
class IdempotencyKey:
    value: str
    request_hash: str

    @classmethod
    def from_request(cls, value: str | None, body: object) -> "IdempotencyKey | None":
        if value is None:
            return None
        canonical_body = json.dumps(body, sort_keys=True, default=str)
        return cls(value, hashlib.sha256(canonical_body.encode()).hexdigest())


async def lock_keys(
    uow: UnitOfWork, caller: Caller, keys: Collection[IdempotencyKey], *, chunk_index: int = 0
) -> dict[IdempotencyKey, JsonObject | IdempotencyConflictError]:
    """Wait for concurrent requests with these keys, and return the outcome of each used key."""
    if not keys:
        return {}
    keys_by_value = {key.value: key for key in keys}
    # Two keys with one checksum only wait for each other. The order prevents a deadlock.
    lock_ids = {zlib.crc32(f"{caller.partner.id}{value}".encode()) for value in keys_by_value}
    connection = await uow.session.connection()
    await connection.execute(LOCK_KEYS, {"lock_ids": sorted(lock_ids)})
    records = await connection.execute(
        SELECT_RECORDS,
        {
            "partner_id": caller.partner.id,
            "is_test": caller.is_test,
            "keys": list(keys_by_value),
            "chunk_index": chunk_index,
            "now": uow.now(),
        },
    )
    return {
        keys_by_value[value]: response
        if request_hash == keys_by_value[value].request_hash
        else IdempotencyConflictError(f"Idempotency-Key {value!r} was used with another body")
        for value, request_hash, response in records
    }


async def store_responses(
    uow: UnitOfWork,
    caller: Caller,
    responses: Mapping[IdempotencyKey, Schema],
    *,
    chunk_index: int = 0,
) -> None:
    """Store the responses of locked keys. A refused request leaves its key unused."""
    rows = [
        {
            "partner_id": caller.partner.id,
            "is_test": caller.is_test,
            "key": key.value,
            "chunk_index": chunk_index,
            "request_hash": key.request_hash,
            "response": orjson.Fragment(response.model_dump_json()),
            "expires_at": uow.now() + KEY_LIFETIME,
        }
        for key, response in responses.items()
    ]
    await insert_rows(uow.session, IdempotencyRecord, rows, on_conflict=REPLACE_EXPIRED)
