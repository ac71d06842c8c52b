from functools import partial
from pathlib import Path
from typing import Annotated

import typer

from dropline.core.commands import run_command
from dropline.geo.importing.service import ImportSummary, import_address_file

cli = typer.Typer(no_args_is_help=True)


@cli.command("import")
def import_files(
    paths: Annotated[list[Path], typer.Argument(exists=True, dir_okay=False, readable=True)],
) -> None:
    """Import OpenAddresses CSV, OpenStreetMap PBF, and GeoNames country and postal code files.

    Text files may be in .gz or .zip form. Importing a file again adds no duplicates.
    """
    for path in paths:
        summary = run_command(
            partial(import_address_file, path=path, report_progress=partial(_print_progress, path))
        )
        typer.echo(
            f"{path.name}: added {summary.added_house_count:,} house numbers and "
            f"{summary.added_place_count:,} streets and areas; "
            f"skipped {summary.skipped_count:,} of {summary.record_count:,} records"
        )


def _print_progress(path: Path, summary: ImportSummary) -> None:
    typer.echo(f"{path.name}: {summary.record_count:,} records read", err=True)
