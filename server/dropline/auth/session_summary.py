from sqlalchemy import exists, select

from dropline.auth.caller import Caller
from dropline.auth.permissions import Permission
from dropline.auth.schemas import SessionResponse
from dropline.core.runtime import UnitOfWork
from dropline.locations.models import Location
from dropline.members.schemas import Profile
from dropline.partners.service import build_partner_response


async def build_session_response(uow: UnitOfWork, caller: Caller) -> SessionResponse:
    # Deleted locations count, so that deleting the last one does not restart onboarding.
    has_location = await uow.session.scalar(
        select(exists().where(Location.partner_id == caller.partner.id))
    )
    return SessionResponse(
        member=Profile.model_validate(caller.member),
        partner=await build_partner_response(uow, caller.partner),
        permissions=sorted(caller.permissions),
        needs_onboarding=Permission.MANAGE_BUSINESS in caller.permissions and not has_location,
    )
