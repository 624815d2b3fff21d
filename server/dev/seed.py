"""Migrates the development database, and creates or restores the test logins."""

import flask_migrate

from dev.editors import seed_editor
from dev.logins import seed_logins
from dev.settings import create_development_settings
from lemma.app import create_app

if __name__ == "__main__":
    with create_app(create_development_settings()).app_context():
        flask_migrate.upgrade()
        seed_logins()
        seed_editor()
