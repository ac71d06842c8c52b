from fastapi import APIRouter

from dropline.partners.regions import build_region_list
from dropline.partners.schemas import RegionList

router = APIRouter(tags=["Partner"])


@router.get("/regions")
async def list_regions() -> RegionList:
    """List the countries and currencies that a partner can sign up with."""
    return build_region_list()
