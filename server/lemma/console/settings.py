"""Settings for the support console."""

from pydantic import BaseModel


class ConsoleSettings(BaseModel):
    console_login_rate_limit: str = "10 per minute"
