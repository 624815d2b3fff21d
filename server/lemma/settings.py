"""Settings from the environment. docs/configuration.md describes each one."""

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from lemma.accounts.settings import AccountSettings
from lemma.answers.settings import AnswerSettings
from lemma.console.settings import ConsoleSettings
from lemma.media.settings import MediaSettings


class Settings(AccountSettings, AnswerSettings, ConsoleSettings, MediaSettings, BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str
    redis_url: str
    secret_key: SecretStr = Field(min_length=32)
    trusted_proxy_count: int = Field(default=0, ge=0)
