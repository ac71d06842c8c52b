"""The limit of requests per second and API key, counted in Redis for all API processes."""

import time
from functools import partial

import structlog
from redis import RedisError
from redis.asyncio import Redis

from dropline.core.batching import Batcher
from dropline.core.runtime import Runtime

MAX_REQUESTS_PER_SECOND = 500
COUNTER_LIFETIME_SECONDS = 60
REDIS_TIMEOUT_SECONDS = 0.25
REDIS_RETRY_DELAY_SECONDS = 5
MAX_REDIS_CONNECTIONS = 1000

logger = structlog.get_logger()


class RateLimiter:
    def __init__(self, runtime: Runtime) -> None:
        self._runtime = runtime
        self._redis = Redis.from_url(
            runtime.settings.redis_url,
            socket_timeout=REDIS_TIMEOUT_SECONDS,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
            max_connections=MAX_REDIS_CONNECTIONS,
        )
        self._skip_redis_until = 0.0
        self._batcher: Batcher[None, bool] = Batcher()

    async def allow_request(self, secret_hash: str) -> bool:
        """Count one request. While Redis is down, every request is allowed without waiting."""
        return await self._batcher.submit_item(
            secret_hash, None, partial(self._allow_requests, secret_hash)
        )

    async def _allow_requests(self, secret_hash: str, requests: list[None]) -> list[bool]:
        if time.monotonic() < self._skip_redis_until:
            return [True] * len(requests)
        second = int(self._runtime.clock.now().timestamp())
        counter_key = f"{self._runtime.settings.redis_key_prefix}rate:{secret_hash}:{second}"
        try:
            previous_count = await self._redis.incrby(counter_key, len(requests)) - len(requests)
            if previous_count == 0:
                await self._redis.expire(counter_key, COUNTER_LIFETIME_SECONDS)
        except RedisError as error:
            logger.warning("rate_limit_unavailable", error=str(error))
            self._skip_redis_until = time.monotonic() + REDIS_RETRY_DELAY_SECONDS
            return [True] * len(requests)
        return [previous_count + index < MAX_REQUESTS_PER_SECOND for index in range(len(requests))]

    async def close(self) -> None:
        await self._redis.aclose()
