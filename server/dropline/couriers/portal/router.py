from uuid import UUID

from fastapi import APIRouter, UploadFile
from fastapi.responses import HTMLResponse

from dropline.core.dependencies import Uow
from dropline.core.mobile_pages import render_mobile_page
from dropline.couriers.dispatch import decline_job
from dropline.couriers.portal.dependencies import PortalRider
from dropline.couriers.portal.positions import store_position
from dropline.couriers.portal.schemas import (
    PortalShift,
    PositionReceipt,
    PositionReport,
    ShiftUpdate,
)
from dropline.couriers.portal.shifts import load_shift, set_on_shift
from dropline.couriers.portal.stops import lock_stop
from dropline.deliveries.proof import attach_proof_photo
from dropline.deliveries.requests import StatusChange
from dropline.deliveries.transitions import change_status

router = APIRouter(prefix="/portal", tags=["Rider portal"])


@router.get("", include_in_schema=False)
async def get_portal_page() -> HTMLResponse:
    # The preview of a proof photo is a blob URL.
    return render_mobile_page("portal/page.html", {}, image_source="blob:")


@router.get("/shift")
async def get_shift(uow: Uow, rider: PortalRider) -> PortalShift:
    """Return the rider's shift and stops."""
    return await load_shift(uow, rider)


@router.put("/shift")
async def update_shift(uow: Uow, rider: PortalRider, body: ShiftUpdate) -> PortalShift:
    """Start or end the shift. At its end, a courier loses the jobs that are not picked up."""
    await set_on_shift(uow, rider, body.on_shift)
    return await load_shift(uow, rider)


@router.post("/position")
async def report_position(uow: Uow, rider: PortalRider, body: PositionReport) -> PositionReceipt:
    """Report the position of the rider's device."""
    return PositionReceipt(is_stored=await store_position(uow, rider, body))


@router.post("/stops/{delivery_id}/status")
async def change_stop_status(
    uow: Uow, rider: PortalRider, delivery_id: UUID, body: StatusChange
) -> PortalShift:
    """Move a stop to `picked_up`, `in_transit`, `delivered` or `failed`."""
    caller, delivery = await lock_stop(uow, rider, delivery_id)
    await change_status(uow, caller, delivery, body)
    return await load_shift(uow, rider)


@router.post("/stops/{delivery_id}/photo")
async def upload_stop_photo(
    uow: Uow, rider: PortalRider, delivery_id: UUID, file: UploadFile
) -> PortalShift:
    """Attach a proof photo to a stop in transit."""
    caller, delivery = await lock_stop(uow, rider, delivery_id)
    await attach_proof_photo(uow, caller, delivery, file)
    return await load_shift(uow, rider)


@router.post("/stops/{delivery_id}/decline")
async def decline_stop(uow: Uow, rider: PortalRider, delivery_id: UUID) -> PortalShift:
    """Pass a platform job on to the next courier."""
    caller, delivery = await lock_stop(uow, rider, delivery_id)
    await decline_job(uow, caller, delivery)
    return await load_shift(uow, rider)
