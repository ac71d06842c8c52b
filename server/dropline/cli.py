"""The operator's command line."""

import typer

from dropline.billing.commands import cli as billing_cli
from dropline.cash_settlements.commands import cli as cash_cli
from dropline.couriers.commands import cli as couriers_cli
from dropline.geo.commands import cli as geo_cli
from dropline.production import run_scheduler, run_worker, serve_api

cli = typer.Typer(help="Operate a Dropline server.", no_args_is_help=True)
cli.command("serve")(serve_api)
cli.command("worker")(run_worker)
cli.command("scheduler")(run_scheduler)
cli.add_typer(couriers_cli, name="couriers", help="Manage the platform's couriers.")
cli.add_typer(geo_cli, name="geo", help="Import address data.")
cli.add_typer(billing_cli, name="invoices", help="List invoices and record their payment.")
cli.add_typer(cash_cli, name="cash", help="Settle the cash that platform couriers hold.")
