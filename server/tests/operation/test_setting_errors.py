"""An operator's mistake gives one line that names it, and never the database's password."""

import asyncio

import pytest

from dealerlane.core.settings import get_settings
from dev.create_database import create_database
from tests.support.server_process import run_module

VALID_URL = "postgresql://user:secret@localhost/dealerlane"


def get_failure_line(result):
    exit_code, stderr = result
    assert exit_code != 0
    (line,) = stderr.splitlines()
    return line


def get_settings_error():
    with pytest.raises(SystemExit) as error:
        get_settings.__wrapped__()
    return str(error.value)


def test_missing_database_url_is_named(monkeypatch):
    monkeypatch.delenv("DATABASE_URL", raising=False)

    assert get_settings_error() == "DATABASE_URL is not set"


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", "mysql://user:secret@localhost/dealerlane"),
        ("DATABASE_URL", "postgresql://user:secret/1@localhost/dealerlane"),
        ("DATABASE_URL", "postgresql://user:1@secret@localhost/dealerlane"),
        ("DATABASE_URL", "postgresql://user:secret@[::1/dealerlane"),
        ("DATABASE_POOL_SIZE", "0"),
        ("BUSINESS_TIME_ZONE", "Asia"),
        ("BUSINESS_TIME_ZONE", "Asia/Beijing"),
        ("TAX_RATE", "13"),
    ],
)
def test_malformed_setting_is_named(monkeypatch, name, value):
    monkeypatch.setenv("DATABASE_URL", VALID_URL)
    monkeypatch.setenv(name, value)

    message = get_settings_error()

    assert message.startswith(f"{name} is invalid: ")
    assert "secret" not in message


def test_server_refuses_to_start_without_a_traceback():
    exit_code, stderr = run_module(
        "uvicorn", "dealerlane.main:app", "--port", "0", DATABASE_URL="localhost"
    )

    assert exit_code != 0
    assert "DATABASE_URL is invalid" in stderr
    assert "Traceback" not in stderr


def test_migrate_names_a_missing_database(database_url):
    result = run_module("dealerlane.cli", "migrate", DATABASE_URL=f"{database_url}_missing")

    assert "does not exist" in get_failure_line(result)


def test_command_on_an_empty_database_asks_for_a_migration(database_url):
    asyncio.run(create_database(f"{database_url}_empty"))

    result = run_module("dealerlane.cli", "check-ledger", DATABASE_URL=f"{database_url}_empty")

    assert "dealerlane migrate" in get_failure_line(result)


def test_sample_data_is_refused_where_other_users_exist(api, company):
    result = run_module("dev.sample_data")

    assert get_failure_line(result).startswith("Sample data is refused")
    assert api.execute_sql("SELECT id FROM dealer") == []
