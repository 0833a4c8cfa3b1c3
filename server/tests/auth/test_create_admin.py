from typer.testing import CliRunner

from dealerlane.cli import cli


def run_create_admin(password):
    arguments = ["create-admin", "--account", "Root.User"]
    return CliRunner().invoke(cli, arguments, env={"ADMIN_PASSWORD": password})


def test_command_creates_an_administrator_who_can_sign_in(api):
    run_create_admin("long-password")

    session = api.post("/auth/login", {"account": "root.user", "password": "long-password"})

    assert session["user"]["isAdministrator"] is True


def test_command_refuses_a_short_password(api):
    result = run_create_admin("short")

    assert result.exit_code == 1
    assert "password" in result.stderr


def test_command_refuses_an_existing_account(api):
    run_create_admin("long-password")

    assert run_create_admin("other-password").exit_code == 1
