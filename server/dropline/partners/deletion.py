"""Deletes a partner with all of its rows and files."""

from uuid import UUID

import structlog
from sqlalchemy import delete, func, select

from dropline.auth.caller import Caller
from dropline.billing.closing import check_account_is_settled
from dropline.cash_settlements.balances import get_courier_held_cash
from dropline.core.errors import InvalidInputError
from dropline.core.runtime import UnitOfWork
from dropline.deliveries.models import IS_ACTIVE, IS_ACTIVE_AND_LIVE, Delivery, PartnerCounter
from dropline.locations.models import Location
from dropline.members.service import lock_team
from dropline.order_imports.locks import lock_order_imports
from dropline.partners.errors import ActiveDeliveriesError, CourierCashUnsettledError
from dropline.partners.models import Partner
from dropline.riders.models import Rider

logger = structlog.get_logger()


async def check_partner_can_be_deleted(uow: UnitOfWork, partner: Partner) -> None:
    await _check_no_active_deliveries(uow, partner)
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
    # Checked before the locks too, so that a refusal never delays a running business.
    await _check_no_active_deliveries(uow, partner)
    await _lock_out_delivery_writes(uow, partner.id)
    await check_partner_can_be_deleted(uow, partner)

    await uow.session.execute(delete(Partner).where(Partner.id == partner.id))
    # Before the commit, so that a storage failure leaves a partner whose deletion can be repeated,
    # and not files without an owner.
    await uow.runtime.storage.delete_files(str(partner.id))
    logger.info("partner_deleted", partner_id=str(partner.id))


async def _lock_out_delivery_writes(uow: UnitOfWork, partner_id: UUID) -> None:
    """Keep every delivery write from committing between the check and the deletion.

    The counter alone would do that, but the cascade would then wait for a row whose writer waits
    for the counter. So the rows that precede the counter in the lock order are locked first.
    """
    await lock_order_imports(uow, partner_id)
    for statement in (
        select(Delivery.id).where(IS_ACTIVE).filter_by(partner_id=partner_id).order_by(Delivery.id),
        select(Location.id).filter_by(partner_id=partner_id).order_by(Location.id),
        select(Rider.id).filter_by(partner_id=partner_id).order_by(Rider.id),
        select(PartnerCounter.partner_id).filter_by(partner_id=partner_id),
    ):
        await uow.session.execute(statement.with_for_update())


async def _check_no_active_deliveries(uow: UnitOfWork, partner: Partner) -> None:
    active_count = await uow.session.scalar(
        select(func.count()).where(Delivery.partner_id == partner.id, IS_ACTIVE_AND_LIVE)
    )
    if active_count:
        raise ActiveDeliveriesError(
            f"The partner has {active_count} active deliveries; complete or cancel them first",
            extensions={"activeCount": active_count},
        )
