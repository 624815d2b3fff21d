"""The production entry for gunicorn and the `flask` command."""

from lemma.app import create_app
from lemma.base_app import create_production_app

app = create_production_app(create_app)
