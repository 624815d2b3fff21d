import pytest

from tests.console.browser import EMAIL
from tests.helpers import run_command

NEW_PASSWORD = "another long password"


def run_editor_command(app, *arguments):
    """Answers the password prompt and its confirmation with `NEW_PASSWORD`."""
    return run_command(app, "editor", *arguments, input=f"{NEW_PASSWORD}\n" * 2)


def test_created_editor_can_sign_in(app, signed_out_browser):
    run_editor_command(app, "create", "New@Example.com")

    signed_out_browser.sign_in("new@example.com", NEW_PASSWORD)

    assert signed_out_browser.is_signed_in()


@pytest.mark.parametrize(
    ("arguments", "expected_message"),
    [
        (["create", EMAIL], "already exists"),
        (["create", "editor"], "not an email address"),
        (["create", "new@example.com", "--password", "short"], "shorter than 12"),
        (["delete", "nobody@example.com"], "no editor has the email"),
    ],
)
def test_names_the_cause_of_a_refusal(app, editor, arguments, expected_message):
    result = run_editor_command(app, *arguments)

    assert result.exit_code != 0
    assert expected_message in result.output


def test_set_password_replaces_the_password(app, signed_out_browser):
    run_editor_command(app, "set-password", EMAIL)

    assert signed_out_browser.sign_in().status_code == 401
    assert signed_out_browser.sign_in(password=NEW_PASSWORD).status_code == 302


@pytest.mark.parametrize("command", ["set-password", "delete"])
def test_command_ends_the_editors_sessions(app, browser, command):
    run_editor_command(app, command, EMAIL)

    assert not browser.is_signed_in()


def test_lists_editors(app, editor):
    assert run_editor_command(app, "list").output == f"{EMAIL}\n"
