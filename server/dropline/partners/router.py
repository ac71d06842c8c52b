from fastapi import APIRouter

from dropline.auth.dependencies import BusinessManager
from dropline.core.dependencies import Uow
from dropline.partners.deletion import check_partner_can_be_deleted, delete_partner_data
from dropline.partners.regions import build_region_list
from dropline.partners.schemas import PartnerDeletion, PartnerResponse, PartnerUpdate, RegionList
from dropline.partners.service import build_partner_response
from dropline.partners.settings import apply_settings

router = APIRouter(tags=["Partner"])


@router.get("/regions")
async def list_regions() -> RegionList:
    """List the countries and currencies that a partner can sign up with."""
    return build_region_list()


@router.patch("/partner")
async def update_partner(uow: Uow, caller: BusinessManager, body: PartnerUpdate) -> PartnerResponse:
    """Change settings. A new `timeZone` also recounts analytics by the new local days."""
    return await build_partner_response(uow, await apply_settings(uow, caller, body))


@router.get("/partner/deletion", status_code=204)
async def check_partner_deletion(uow: Uow, caller: BusinessManager) -> None:
    """Answer with the 409 that a deletion would get now, if any."""
    await check_partner_can_be_deleted(uow, caller.partner)


@router.post("/partner/deletion", status_code=204)
async def delete_partner(uow: Uow, caller: BusinessManager, body: PartnerDeletion) -> None:
    """Delete the partner with all of its data, files and logins."""
    await delete_partner_data(uow, caller, body.confirmation)
