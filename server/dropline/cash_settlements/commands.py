from typing import Annotated
from uuid import UUID

import typer

from dropline.auth.caller import OPERATOR_ACTOR, Caller
from dropline.cash_settlements.balances import list_courier_held_cash
from dropline.cash_settlements.models import CashSettlement
from dropline.cash_settlements.schemas import CashHandover
from dropline.cash_settlements.service import settle_cash
from dropline.core.commands import print_table, run_command
from dropline.core.errors import NotFoundError
from dropline.core.runtime import UnitOfWork
from dropline.partners.models import Partner

cli = typer.Typer(no_args_is_help=True)


@cli.command("list")
def list_balances() -> None:
    """List the partners whose cash the platform's couriers have collected."""
    rows = [
        [str(partner.id), f"{amount:.2f} {partner.currency}", str(delivery_count), partner.name]
        for partner, delivery_count, amount in run_command(list_courier_held_cash)
    ]
    if rows:
        print_table(["PARTNER", "OUTSTANDING", "DELIVERIES", "BUSINESS"], rows)
    else:
        typer.echo("Couriers hold no cash.")


@cli.command("settle")
def settle_balance(
    partner_id: UUID,
    outstanding: Annotated[str, typer.Argument(help="The amount that `cash list` shows.")],
    note: Annotated[str, typer.Option(help="Shown to the partner: a transfer reference.")] = "",
) -> None:
    """Record that a partner has been paid all the cash that couriers collected for it."""

    async def settle_partner_cash(uow: UnitOfWork) -> CashSettlement:
        handover = CashHandover.model_validate({"outstanding": outstanding, "note": note})
        partner = await uow.session.get(Partner, partner_id)
        if partner is None:
            raise NotFoundError(f"No partner has the id {partner_id}")
        return await settle_cash(uow, Caller(partner, OPERATOR_ACTOR), None, handover)

    settlement = run_command(settle_partner_cash)
    typer.echo(
        f"Settled {settlement.remitted:.2f} {settlement.currency} "
        f"for {settlement.delivery_count} deliveries."
    )
