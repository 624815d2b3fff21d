"""The production entry for gunicorn and the `flask` command."""

from lemma.app import create_app
from lemma.settings import Settings

app = create_app(Settings())
