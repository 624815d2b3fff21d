import os

import pytest

from dev import settings as development_settings
from dev.settings import create_development_settings


@pytest.fixture
def environment(monkeypatch, tmp_path):
    """An empty environment, without the developer's `.env`."""
    monkeypatch.setattr(development_settings, "REPOSITORY_ROOT", tmp_path)
    monkeypatch.setattr(os, "environ", {})
    return os.environ


def test_mail_goes_to_the_stand_in_by_default(environment):
    settings = create_development_settings()

    assert (settings.mail_port, settings.mail_security) == (8002, "none")


def test_real_mail_server_gets_the_production_port_and_encryption(environment):
    environment["MAIL_SERVER"] = "smtp.example.com"

    settings = create_development_settings()

    assert (settings.mail_port, settings.mail_security) == (587, "starttls")


def test_real_text_model_replaces_the_stand_in_moderation(environment):
    environment["TEXT_MODEL_URL"] = "http://127.0.0.1:11434/v1"

    assert create_development_settings().moderation_model_url is None
