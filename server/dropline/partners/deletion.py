"""Deletes a partner with all of its rows and files."""

import structlog
from sqlalchemy import delete, func, select

from dropline.auth.caller import Caller
from dropline.billing.closing import check_account_is_settled
from dropline.cash_settlements.balances import get_courier_held_cash
from dropline.core.errors import InvalidInputError
from dropline.core.runtime import UnitOfWork
from dropline.deliveries.models import IS_ACTIVE_AND_LIVE, Delivery, PartnerCounter
from dropline.members.service import lock_team
from dropline.partners.errors import ActiveDeliveriesError, CourierCashUnsettledError
from dropline.partners.models import Partner

logger = structlog.get_logger()


async def check_partner_can_be_deleted(uow: UnitOfWork, partner: Partner) -> None:
    active_count = await uow.session.scalar(
        select(func.count()).where(Delivery.partner_id == partner.id, IS_ACTIVE_AND_LIVE)
    )
    if active_count:
        raise ActiveDeliveriesError(
            f"The partner has {active_count} active deliveries; complete or cancel them first",
            extensions={"activeCount": active_count},
        )
    await check_account_is_settled(uow, partner)
    if held_cash := await get_courier_held_cash(uow, partner.id):
        raise CourierCashUnsettledError(
            f"Platform couriers hold {held_cash} {partner.currency} of the partner's cash; "
            "the operator must settle it first"
        )


async def delete_partner_data(uow: UnitOfWork, caller: Caller, confirmation: str) -> None:
    partner = caller.partner
    if confirmation != partner.name:
        raise InvalidInputError.for_field(
            "confirmation", "confirmation_mismatch", "confirmation must equal the partner's name"
        )
    await lock_team(uow, caller)
    # Every delivery write holds this lock, so none can commit between the check and the deletion.
    await uow.session.get(PartnerCounter, partner.id, with_for_update={"key_share": True})
    await check_partner_can_be_deleted(uow, partner)

    await uow.session.execute(delete(Partner).where(Partner.id == partner.id))
    # Before the commit, so that a storage failure leaves a partner whose deletion can be repeated,
    # and not files without an owner.
    await uow.runtime.storage.delete_files(str(partner.id))
    logger.info("partner_deleted", partner_id=str(partner.id))
