import pytest
from werkzeug.security import generate_password_hash

from lemma.console.models import Editor
from tests.console.browser import EMAIL, PASSWORD, Browser


@pytest.fixture
def editor(session):
    # One iteration keeps the many sign-ins of this suite quick.
    editor = Editor(email=EMAIL, password_hash=generate_password_hash(PASSWORD, "pbkdf2:sha256:1"))
    session.add(editor)
    session.commit()
    return editor


@pytest.fixture
def signed_out_browser(app, editor):
    return Browser(app.test_client())


@pytest.fixture
def browser(signed_out_browser):
    signed_out_browser.sign_in()
    return signed_out_browser
