"""Administrative commands: `dealerlane --help`, or `python -m dealerlane.cli --help`."""

import asyncio
import json
from collections.abc import Awaitable, Callable, Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Annotated, NoReturn, TypeVar

import typer
from alembic import command
from alembic.config import Config
from asyncpg import UndefinedTableError
from pydantic import ValidationError
from sqlalchemy.exc import DBAPIError

from dealerlane.core.database import Database, Session
from dealerlane.core.database_errors import get_driver_error, translate_database_errors
from dealerlane.core.errors import ApiError, UnavailableError
from dealerlane.core.fields import Account, Name, Password
from dealerlane.core.schemas import InputModel
from dealerlane.finance.ledger_check import find_ledger_differences
from dealerlane.main import app
from dealerlane.organisation.users import create_administrator

Result = TypeVar("Result")

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


class AdministratorInput(InputModel):
    account: Account
    name: Name
    password: Password


def exit_with_error(message: str) -> NoReturn:
    typer.echo(message, err=True)
    raise SystemExit(1)


@contextmanager
def report_expected_errors() -> Iterator[None]:
    """Exit with one line instead of a traceback for an error that the operator can fix."""
    try:
        with translate_database_errors():
            yield
    except UnavailableError as error:
        cause = get_driver_error(error.__cause__)
        exit_with_error(f"The database at DATABASE_URL is unavailable: {cause!r}")
    except ApiError as error:
        exit_with_error(str(error))
    except DBAPIError as error:
        if not isinstance(get_driver_error(error), UndefinedTableError):
            raise
        exit_with_error("The database at DATABASE_URL lacks a table: run `dealerlane migrate`")


def run_in_transaction(operation: Callable[[Session], Awaitable[Result]]) -> Result:
    async def run_and_commit() -> Result:
        database = Database()
        try:
            async with database.create_session() as session, session.begin():
                return await operation(session)
        finally:
            await database.close_connections()

    with report_expected_errors():
        return asyncio.run(run_and_commit())


def find_migrations_directory() -> Path:
    """A wheel holds the migrations inside the package, and the checkout beside it."""
    packaged_directory = Path(__file__).parent / "migrations"
    return (
        packaged_directory
        if packaged_directory.is_dir()
        else Path(__file__).parents[1] / "migrations"
    )


@cli.command("create-admin")
def create_admin(
    account: Annotated[str, typer.Option()],
    password: Annotated[
        str,
        typer.Option(
            envvar="ADMIN_PASSWORD", prompt=True, hide_input=True, confirmation_prompt=True
        ),
    ],
    name: str = "Administrator",
) -> None:
    """Create a user who holds every permission."""
    try:
        user = AdministratorInput(account=account, name=name, password=password)
    except ValidationError as error:
        exit_with_error("\n".join(f"{item['loc'][0]}: {item['msg']}" for item in error.errors()))
    run_in_transaction(lambda session: create_administrator(session, **user.get_sent_values()))
    typer.echo(f"Created administrator account={user.account}")


@cli.command("migrate")
def migrate_database() -> None:
    """Bring the database at DATABASE_URL to the newest schema."""
    config = Config()
    # Alembic interpolates `%` in its options.
    config.set_main_option("script_location", str(find_migrations_directory()).replace("%", "%%"))
    with report_expected_errors():
        command.upgrade(config, "head")


@cli.command("check-ledger")
def check_ledger() -> None:
    """Recompute every dealer's credit figures from the records. Exits with 1 on a difference."""
    differences = run_in_transaction(find_ledger_differences)
    for item in differences:
        typer.echo(
            f"dealer_id={item.dealer_id} name={item.dealer_name!r} {item.figure_name}: "
            f"stored={item.stored:.2f} expected={item.expected:.2f}"
        )
    if differences:
        exit_with_error(f"Figures differ from the records: difference_count={len(differences)}")
    typer.echo("Every dealer's figures match the records")


@cli.command("export-openapi")
def export_openapi() -> None:
    """Print the OpenAPI document."""
    typer.echo(json.dumps(app.openapi(), indent=1, sort_keys=True))


if __name__ == "__main__":
    cli()
