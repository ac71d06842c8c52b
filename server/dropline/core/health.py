from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from dropline.core.dependencies import Uow
from dropline.core.schemas import Schema

router = APIRouter(tags=["Health"])


class Health(Schema):
    status: Literal["ok"] = "ok"


@router.get("/health")
@router.head("/health", include_in_schema=False)
async def get_liveness() -> Health:
    """Answer while the process runs."""
    return Health()


@router.get("/health/ready")
async def get_readiness(uow: Uow) -> Health:
    """Answer 503 while PostgreSQL cannot be reached. The API works without Redis."""
    await uow.session.execute(select(1))
    return Health()
