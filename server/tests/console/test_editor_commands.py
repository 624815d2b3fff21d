import pytest

from tests.console.browser import EMAIL

NEW_PASSWORD = "another long password"


@pytest.fixture
def run_command(app):
    def run(*arguments, typed_password=NEW_PASSWORD):
        typed_lines = f"{typed_password}\n" * 2
        return app.test_cli_runner().invoke(args=["editor", *arguments], input=typed_lines)

    return run


def test_created_editor_can_sign_in(run_command, signed_out_browser):
    run_command("create", "New@Example.com")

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
def test_names_the_cause_of_a_refusal(run_command, editor, arguments, expected_message):
    result = run_command(*arguments)

    assert result.exit_code != 0
    assert expected_message in result.output


def test_set_password_replaces_the_password(run_command, signed_out_browser):
    run_command("set-password", EMAIL)

    assert signed_out_browser.sign_in().status_code == 401
    assert signed_out_browser.sign_in(password=NEW_PASSWORD).status_code == 302


@pytest.mark.parametrize("command", ["set-password", "delete"])
def test_command_ends_the_editors_sessions(run_command, browser, command):
    run_command(command, EMAIL)

    assert not browser.is_signed_in()


def test_lists_editors(run_command, editor):
    assert run_command("list").output == f"{EMAIL}\n"
