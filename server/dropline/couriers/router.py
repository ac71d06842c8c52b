from fastapi import APIRouter

from dropline.auth.dependencies import DeliveryWriter
from dropline.core.dependencies import Uow
from dropline.couriers.portal.link_router import router as link_router
from dropline.couriers.portal.router import router as portal_router
from dropline.couriers.quotes import compute_quote
from dropline.couriers.schemas import Quote, QuoteRequest

router = APIRouter()
router.include_router(link_router)
router.include_router(portal_router)


@router.post("/quotes", tags=["Quotes"])
async def create_quote(uow: Uow, caller: DeliveryWriter, body: QuoteRequest) -> Quote:
    """Return the fee and time that a platform delivery would get now. Nothing is stored."""
    return await compute_quote(uow, caller, body)
