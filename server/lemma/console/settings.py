"""Settings for the support console."""

from pydantic import BaseModel, EmailStr

from lemma.setting_types import RateLimit


class ConsoleSettings(BaseModel):
    # Counts failed sign-ins, per client address.
    console_login_rate_limit: RateLimit = "10 per 5 minutes; 100 per day"
    console_cookie_secure: bool = True
    support_email: EmailStr | None = None
