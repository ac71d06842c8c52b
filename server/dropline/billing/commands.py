"""The operator's commands for invoices."""

import re
from datetime import datetime
from typing import Annotated
from uuid import UUID

import typer
from sqlalchemy import select

from dropline.billing.models import INVOICE_NUMBER_PREFIX, Invoice, InvoiceStatus
from dropline.billing.payments import close_invoice
from dropline.core.commands import print_table, run_command
from dropline.core.errors import NotFoundError
from dropline.core.runtime import UnitOfWork

HEADERS = ["NUMBER", "STATUS", "AMOUNT", "ISSUED", "DUE", "PARTNER", "BUSINESS"]

InvoiceNumber = Annotated[str, typer.Argument(help="The invoice number, such as DL-0214.")]

cli = typer.Typer(no_args_is_help=True)


@cli.command("list")
def list_invoices(
    status: Annotated[InvoiceStatus | None, typer.Option(help="Only this status.")] = None,
    partner_id: Annotated[UUID | None, typer.Option(help="Only this partner.")] = None,
    limit: Annotated[int, typer.Option(min=1, help="The most rows to print.")] = 100,
) -> None:
    """List invoices, newest first."""
    statement = select(Invoice).order_by(Invoice.serial_number.desc()).limit(limit)
    if status:
        statement = statement.where(Invoice.status == status)
    if partner_id:
        statement = statement.where(Invoice.partner_id == partner_id)

    async def read_rows(uow: UnitOfWork) -> list[list[str]]:
        return [_to_row(invoice, uow.now()) for invoice in await uow.session.scalars(statement)]

    if rows := run_command(read_rows):
        print_table(HEADERS, rows)
    else:
        typer.echo("No invoices match.")


@cli.command("mark-paid")
def mark_invoice_paid(number: InvoiceNumber) -> None:
    """Record that the bank transfer for an invoice has arrived."""
    _close_invoice_by_number(number, InvoiceStatus.PAID)


@cli.command("void")
def void_invoice(number: InvoiceNumber) -> None:
    """Waive an open invoice. Its plan days and delivery fees are not billed again."""
    _close_invoice_by_number(number, InvoiceStatus.VOID)


def _close_invoice_by_number(number: str, status: InvoiceStatus) -> None:
    match = re.fullmatch(rf"{INVOICE_NUMBER_PREFIX}(\d{{1,18}})", number, re.IGNORECASE)
    if match is None:
        raise typer.BadParameter(f"{number!r} is not an invoice number such as DL-0214")
    statement = select(Invoice).where(Invoice.serial_number == int(match[1]))

    async def update_invoice(uow: UnitOfWork) -> list[str]:
        invoice = await uow.session.scalar(statement)
        if invoice is None:
            raise NotFoundError(f"No invoice has the number {number}")
        await close_invoice(uow, invoice, status)
        return _to_row(invoice, uow.now())

    print_table(HEADERS, [run_command(update_invoice)])


def _to_row(invoice: Invoice, now: datetime) -> list[str]:
    return [
        invoice.number,
        "overdue" if invoice.is_overdue(now) else invoice.status,
        f"{invoice.amount:.2f} {invoice.currency}",
        f"{invoice.issued_at:%Y-%m-%d}",
        f"{invoice.due_at:%Y-%m-%d}",
        str(invoice.partner_id),
        invoice.partner_name,
    ]
