"""Fails when openapi.json or the migrations no longer match the routes and models."""

import sys

import flask_migrate

from dev.database import add_database_suffix, recreate_database
from dev.export_openapi import OPENAPI_PATH, render_openapi_document
from dev.settings import create_development_settings
from lemma.app import create_app


def check_openapi_document() -> None:
    if OPENAPI_PATH.read_text(encoding="utf-8") != render_openapi_document():
        sys.exit("openapi.json is out of date. Run: npm run generate:api")


def check_migrations() -> None:
    settings = create_development_settings()
    settings.database_url = add_database_suffix(settings.database_url, "drift")
    recreate_database(settings.database_url)
    with create_app(settings).app_context():
        flask_migrate.upgrade()
        flask_migrate.check()


if __name__ == "__main__":
    check_openapi_document()
    check_migrations()
