"""Dependencies of the routes that anyone can call."""

import asyncio
import time
from collections.abc import AsyncIterator

from fastapi import Depends, Request

from dropline.auth.throttles import CLIENT_REQUESTS, enforce_throttle
from dropline.core.runtime import Runtime


async def throttle_client_address(request: Request) -> None:
    runtime: Runtime = request.app.state.runtime
    if runtime.auth_policy.throttles_client_addresses and request.client:
        async with runtime.begin() as uow:
            await enforce_throttle(uow, CLIENT_REQUESTS, request.client.host)


async def pad_response_time(request: Request) -> AsyncIterator[None]:
    """Hide the extra database work that a route does for an address with an account."""
    runtime: Runtime = request.app.state.runtime
    earliest_end = time.monotonic() + runtime.auth_policy.min_response_seconds
    try:
        yield
    finally:
        await asyncio.sleep(max(0, earliest_end - time.monotonic()))


# A route enters these before its unit of work, so the padding includes the commit.
ANONYMOUS_GUARDS = [Depends(throttle_client_address), Depends(pad_response_time, scope="function")]
