"""Support for the operator's CLI commands."""

import asyncio
from collections.abc import Awaitable, Callable, Iterable, Sequence
from typing import TypeVar

import typer
from pydantic import ValidationError

from dropline.core.errors import ApiError, InvalidInputError
from dropline.core.runtime import Runtime, UnitOfWork
from dropline.core.settings import Settings

ResultT = TypeVar("ResultT")


def run_command(operation: Callable[[UnitOfWork], Awaitable[ResultT]]) -> ResultT:
    """Run `operation` in a unit of work. A refusal prints its cause and exits with 1."""

    async def run_operation() -> ResultT:
        runtime = Runtime(Settings())
        try:
            async with runtime.begin() as uow:
                return await operation(uow)
        finally:
            await runtime.close()

    try:
        return asyncio.run(run_operation())
    except ApiError as error:
        typer.echo(f"Error: {error.detail}", err=True)
        raise typer.Exit(1) from error
    except ValidationError as error:
        typer.echo(f"Error: {InvalidInputError.from_pydantic(error.errors()).detail}", err=True)
        raise typer.Exit(1) from error


def print_table(headers: Sequence[str], rows: Iterable[Sequence[str]]) -> None:
    # Cells hold users' text, which must not send control codes to the terminal.
    table = [["".join(filter(str.isprintable, cell)) for cell in row] for row in [headers, *rows]]
    widths = [max(map(len, column)) for column in zip(*table, strict=True)]
    for row in table:
        typer.echo("  ".join(map(str.ljust, row, widths)).rstrip())
