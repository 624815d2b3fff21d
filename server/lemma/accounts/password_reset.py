"""Resets a password with a single-use code that is sent by mail."""

import hmac
import secrets
from datetime import timedelta

from lemma.accounts.mail import mail_task, send_mail
from lemma.accounts.models import PasswordReset, User, UserSession
from lemma.accounts.passwords import hash_password
from lemma.accounts.registration import find_email_user
from lemma.accounts.schemas import RESET_CODE_LENGTH
from lemma.accounts.sessions import end_sessions
from lemma.database import db, get_current_time
from lemma.errors import ApiError, ErrorCode
from lemma.extensions import get_settings

CODE_LIFETIME_MINUTES = 15
MAX_FAILED_ATTEMPTS = 5


def request_password_reset(email: str) -> None:
    """The task looks the account up, so the response and its timing disclose nothing about it."""
    if not get_settings().mail_server:
        raise ApiError(503, ErrorCode.SERVICE_UNAVAILABLE, "MAIL_SERVER is not set on the server")
    send_reset_code.delay(email)


@mail_task
def send_reset_code(email: str) -> None:
    """Replace the user's code, if `email` has a password, and mail the new one."""
    user = find_email_user(email)
    if user is None:
        return
    code = str(secrets.randbelow(10**RESET_CODE_LENGTH)).zfill(RESET_CODE_LENGTH)
    db.session.merge(
        PasswordReset(
            user_id=user.id,
            code_digest=_digest_code(code),
            failed_attempt_count=0,
            expires_at=get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
        )
    )
    db.session.commit()
    paragraphs = [
        "Enter this code in Lemma to choose a new password:",
        code,
        f"It works once, for the next {CODE_LIFETIME_MINUTES} minutes. "
        "If you didn’t ask for it, you can ignore this email.",
    ]
    send_mail(email, "Your Lemma password reset code", paragraphs)


def reset_password(email: str, code: str, password: str) -> User:
    """Set the password and end all of the user's sessions."""
    password_hash = hash_password(password)
    user = find_email_user(email)
    if user is None or not _consume_code(user, code):
        db.session.commit()
        raise ApiError(400, ErrorCode.INVALID_RESET_CODE, "code is incorrect, used or expired")
    user.password_hash = password_hash
    end_sessions(UserSession.user_id == user.id)
    return user


def _consume_code(user: User, code: str) -> bool:
    """Delete a matching code or count a failed attempt, in the current transaction."""
    reset = db.session.get(PasswordReset, user.id, with_for_update=True)
    if (
        reset is None
        or reset.expires_at <= get_current_time()
        or reset.failed_attempt_count >= MAX_FAILED_ATTEMPTS
    ):
        return False
    if not hmac.compare_digest(reset.code_digest, _digest_code(code)):
        reset.failed_attempt_count += 1
        return False
    db.session.delete(reset)
    return True


def _digest_code(code: str) -> str:
    key = get_settings().secret_key.get_secret_value().encode()
    return hmac.new(key, f"password-reset:{code}".encode(), "sha256").hexdigest()
