"""Settings from the environment. docs/configuration.md describes each one."""

import sys

from pydantic import Field, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict

from lemma.accounts.settings import AccountSettings
from lemma.answers.settings import AnswerSettings
from lemma.console.settings import ConsoleSettings
from lemma.media.settings import MediaSettings
from lemma.observability.settings import ObservabilitySettings


class Settings(
    AccountSettings,
    AnswerSettings,
    ConsoleSettings,
    MediaSettings,
    ObservabilitySettings,
    BaseSettings,
):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://")
    redis_url: str = Field(pattern=r"^rediss?://")
    secret_key: SecretStr = Field(min_length=32)
    trusted_proxy_count: int = Field(default=0, ge=0)


def load_settings() -> Settings:
    """Return the settings, or exit with each invalid variable's name and never its value."""
    try:
        return Settings()
    except ValidationError as error:
        problems = [f"  {str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        sys.exit("\n".join(["Invalid settings (see docs/configuration.md):", *problems]))
