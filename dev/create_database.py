"""Creates the database at DATABASE_URL if it is missing. `--replace` drops it first."""

import asyncio
import os
import sys
from urllib.parse import urlsplit

import asyncpg


async def create_database(database_url: str, *, should_replace: bool = False) -> None:
    name = urlsplit(database_url).path.removeprefix("/")
    identifier = '"' + name.replace('"', '""') + '"'
    connection = await asyncpg.connect(database_url, database="postgres", timeout=5)
    try:
        if should_replace:
            await connection.execute(f"DROP DATABASE IF EXISTS {identifier} WITH (FORCE)")
        if not await connection.fetchval("SELECT 1 FROM pg_database WHERE datname = $1", name):
            await connection.execute(
                f"CREATE DATABASE {identifier} TEMPLATE template0 ENCODING 'UTF8'"
            )
    finally:
        await connection.close()


def main() -> None:
    database_url = os.environ["DATABASE_URL"]
    address = urlsplit(database_url).netloc.rpartition("@")[2] or "the default socket"
    try:
        asyncio.run(create_database(database_url, should_replace="--replace" in sys.argv))
    except OSError:
        sys.exit(f"No PostgreSQL server answers at {address}. Start one, or set DATABASE_URL.")
    except asyncpg.PostgresError as error:
        sys.exit(
            f"PostgreSQL at {address} refused: {error}\n"
            "Set DATABASE_URL to postgresql://USER:PASSWORD@HOST/NAME, "
            "with a user who may create databases."
        )


if __name__ == "__main__":
    main()
