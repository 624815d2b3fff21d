"""Settings for sign-in and mail."""

from pydantic import BaseModel


class AccountSettings(BaseModel):
    guest_rate_limit: str = "200 per hour"
