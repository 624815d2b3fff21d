"""Development defaults. A variable in the environment or in `.env` overrides its default."""

import os
from pathlib import Path

from dotenv import dotenv_values
from joserfc.jwk import ECKey

from lemma.settings import Settings

REPOSITORY_ROOT = Path(__file__).parent.parent.parent
DEFAULT_API_PORT = 8000
MODEL_PORT_OFFSET = 1
MAIL_PORT_OFFSET = 2
FAKE_CLIENT_ID = "com.example.lemma"
RAISED_RATE_LIMIT = "10000 per minute"


def load_variables() -> dict[str, str]:
    """Return the environment for the development processes."""
    configured = dotenv_values(REPOSITORY_ROOT / ".env") | os.environ
    variables = {name: value for name, value in configured.items() if value}
    defaults = create_default_variables(int(variables.get("API_PORT", DEFAULT_API_PORT)))
    if "TEXT_MODEL_URL" in variables:
        # A real text model classifies image prompts instead of the stand-in.
        del defaults["MODERATION_MODEL_URL"]
    if "MAIL_SERVER" in variables:
        # The stand-in's values would send a real server's password unencrypted, to a wrong port.
        del defaults["MAIL_PORT"], defaults["MAIL_SECURITY"]
    return defaults | variables


def create_default_variables(api_port: int) -> dict[str, str]:
    """Return defaults that point at the stand-ins, which listen on the ports after `api_port`."""
    model_url = f"http://127.0.0.1:{api_port + MODEL_PORT_OFFSET}/v1"
    identity_url = f"http://127.0.0.1:{api_port}/dev/identity"
    rate_limit_names = [name for name in Settings.model_fields if name.endswith("_rate_limit")]
    return {
        "API_HOST": "127.0.0.1",
        "API_PORT": str(api_port),
        "DATABASE_URL": "postgresql:///lemma",
        "REDIS_URL": "redis://127.0.0.1:6379/0",
        "STORAGE_URL": f"file://{REPOSITORY_ROOT / '.storage'}",
        "SECRET_KEY": "development-secret-key-not-for-production",
        "TEXT_MODEL_URL": model_url,
        "TEXT_MODEL_NAME": "stand-in",
        "SPEECH_MODEL_URL": model_url,
        "IMAGE_MODEL_URL": model_url,
        "MODERATION_MODEL_URL": model_url,
        "CONSOLE_COOKIE_SECURE": "false",
        "LOG_FORMAT": "text",
        "LOG_LEVEL": "WARNING",
        "MAIL_SERVER": "127.0.0.1",
        "MAIL_PORT": str(api_port + MAIL_PORT_OFFSET),
        "MAIL_SECURITY": "none",
        "GOOGLE_CLIENT_ID": FAKE_CLIENT_ID,
        "GOOGLE_KEYS_URL": f"{identity_url}/keys",
        "APPLE_CLIENT_ID": FAKE_CLIENT_ID,
        "APPLE_AUTH_URL": identity_url,
        "APPLE_TEAM_ID": "stand-in",
        "APPLE_KEY_ID": "stand-in",
        "APPLE_PRIVATE_KEY": ECKey.generate_key("P-256").as_pem(private=True).decode(),
        **{name.upper(): RAISED_RATE_LIMIT for name in rate_limit_names},
    }


def create_development_settings() -> Settings:
    variables = load_variables()
    names = [name for name in Settings.model_fields if name.upper() in variables]
    return Settings.model_validate({name: variables[name.upper()] for name in names})
