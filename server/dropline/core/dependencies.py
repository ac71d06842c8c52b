from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request

from dropline.core.runtime import Runtime, UnitOfWork


async def begin_unit_of_work(request: Request) -> AsyncIterator[UnitOfWork]:
    runtime: Runtime = request.app.state.runtime
    async with runtime.begin() as uow:
        yield uow


# The "function" scope commits before the response is sent.
Uow = Annotated[UnitOfWork, Depends(begin_unit_of_work, scope="function")]
