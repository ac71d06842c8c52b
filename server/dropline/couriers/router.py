from fastapi import APIRouter

from dropline.couriers.portal.link_router import router as link_router

router = APIRouter()
router.include_router(link_router)
