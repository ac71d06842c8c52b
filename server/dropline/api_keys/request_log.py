"""The log of the requests that were made with an API key."""

import asyncio
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

import orjson
import structlog
from sqlalchemy import delete, func, or_, select, text
from sqlalchemy.exc import SQLAlchemyError

from dropline.api_keys.models import ApiRequestLog
from dropline.core.runtime import Runtime, UnitOfWork

RETAINED_ENTRY_COUNT = 200
RETENTION = timedelta(days=30)
BATCH_INTERVAL_SECONDS = 0.1

# The join drops the entries of unknown keys. `last_used_at` is written at most once a minute, and
# never waits for a lock.
INSERT_ENTRIES = text("""
    WITH entry AS (
        SELECT entry.*, api_key.id AS api_key_id, api_key.partner_id
        FROM json_to_recordset(CAST(:entries AS json)) AS entry(
            id uuid, secret_hash text, request_id text, method text, path text,
            status_code integer, error_code text, duration_ms integer, at timestamptz)
        JOIN api_keys AS api_key USING (secret_hash)
    ), used_key AS (
        UPDATE api_keys SET last_used_at = :now
        WHERE id IN (
            SELECT id FROM api_keys
            WHERE id IN (SELECT api_key_id FROM entry) AND status = 'active'
                AND (last_used_at IS NULL OR last_used_at <= :now - interval '1 minute')
            FOR NO KEY UPDATE SKIP LOCKED)
    )
    INSERT INTO api_request_logs (
        id, partner_id, api_key_id, request_id, method, path, status_code, error_code,
        duration_ms, at)
    SELECT id, partner_id, api_key_id, request_id, method, path, status_code, error_code,
        duration_ms, at
    FROM entry
""")

logger = structlog.get_logger()


@dataclass(frozen=True)
class RequestLogEntry:
    id: UUID
    secret_hash: str
    request_id: str
    method: str
    path: str
    status_code: int
    error_code: str | None
    duration_ms: int
    at: datetime


class RequestLogWriter:
    """Writes a lone entry at once, and the entries of concurrent requests in batches."""

    def __init__(self, runtime: Runtime) -> None:
        self._runtime = runtime
        self._pending_entries: list[RequestLogEntry] = []
        self._flush_lock = asyncio.Lock()
        self._has_active_writer = False

    async def write_entry(self, entry: RequestLogEntry) -> None:
        """The first caller also writes the entries that arrive while it is writing."""
        self._pending_entries.append(entry)
        if self._has_active_writer:
            return
        self._has_active_writer = True
        try:
            await self.flush_entries()
            while self._pending_entries:
                await asyncio.sleep(BATCH_INTERVAL_SECONDS)
                await self.flush_entries()
        finally:
            self._has_active_writer = False

    async def flush_entries(self) -> None:
        async with self._flush_lock:
            entries, self._pending_entries = self._pending_entries, []
            if not entries:
                return
            parameters = {
                "entries": orjson.dumps(entries).decode(),
                "now": self._runtime.clock.now(),
            }
            try:
                async with self._runtime.engine.begin() as connection:
                    await connection.execute(INSERT_ENTRIES, parameters)
            except SQLAlchemyError as error:
                logger.warning("request_log_failed", entry_count=len(entries), exc_info=error)


async def purge_request_logs(uow: UnitOfWork) -> None:
    """Keep each partner's newest RETAINED_ENTRY_COUNT entries, for at most RETENTION."""
    rank = func.row_number().over(
        partition_by=ApiRequestLog.partner_id,
        order_by=[ApiRequestLog.at.desc(), ApiRequestLog.id.desc()],
    )
    ranked = select(ApiRequestLog.id, ApiRequestLog.at, rank.label("rank")).subquery()
    expired_ids = select(ranked.c.id).where(
        or_(ranked.c.rank > RETAINED_ENTRY_COUNT, ranked.c.at < uow.now() - RETENTION)
    )
    await uow.session.execute(
        delete(ApiRequestLog).where(ApiRequestLog.id.in_(expired_ids)),
        execution_options={"synchronize_session": False},
    )
