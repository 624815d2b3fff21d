"""Settings for sign-in and mail."""

from typing import Literal

from pydantic import BaseModel, SecretStr

from lemma.setting_types import HttpAddress, RateLimit


class AccountSettings(BaseModel):
    # Per client address, which a whole classroom can share.
    guest_rate_limit: RateLimit = "200 per hour"
    signup_rate_limit: RateLimit = "200 per hour"
    login_rate_limit: RateLimit = "600 per hour"
    password_reset_rate_limit: RateLimit = "100 per hour"
    # Per email and client address together. It is the stricter of the two login limits, so that
    # one client cannot use up the limit of an email and lock its owner out.
    login_client_rate_limit: RateLimit = "10 per 5 minutes; 100 per day"
    # Per email, which bounds the guessing of one account's password or reset code.
    login_email_rate_limit: RateLimit = "500 per day"
    password_reset_email_rate_limit: RateLimit = "4 per 15 minutes; 10 per day"

    # Without a server no mail is sent, and password reset reports that it is unavailable.
    mail_server: str | None = None
    mail_port: int = 587
    mail_security: Literal["starttls", "tls", "none"] = "starttls"
    mail_username: str | None = None
    mail_password: SecretStr = SecretStr("")
    mail_default_sender: str = "Lemma <no-reply@localhost>"

    # A provider without a client id is disabled, and the server never contacts it.
    google_client_id: str | None = None
    google_keys_url: HttpAddress = "https://www.googleapis.com/oauth2/v3/certs"
    apple_client_id: str | None = None
    apple_auth_url: HttpAddress = "https://appleid.apple.com/auth"
    # Needed to revoke a deleted account's Apple token.
    apple_team_id: str | None = None
    apple_key_id: str | None = None
    apple_private_key: SecretStr | None = None
