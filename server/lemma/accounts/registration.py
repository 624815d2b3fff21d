"""Signs users in, and registers new users and guests by email or by a provider's identity."""

from dataclasses import dataclass

from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from lemma.accounts.identity import Identity
from lemma.accounts.mail import send_welcome_mail
from lemma.accounts.models import User
from lemma.accounts.passwords import hash_password, verify_password
from lemma.database import db
from lemma.errors import ApiError, ErrorCode
from lemma.live.service import notify_change


@dataclass(frozen=True)
class Credentials:
    auth_id: str
    email: str | None
    password_hash: str | None
    # Reported when another user already has `auth_id`.
    conflict_code: ErrorCode


def create_email_credentials(email: str, password: str) -> Credentials:
    auth_id = _format_email_auth_id(email)
    return Credentials(auth_id, email, hash_password(password), ErrorCode.EMAIL_IN_USE)


def create_identity_credentials(identity: Identity) -> Credentials:
    auth_id = f"{identity.provider}:{identity.subject}"
    return Credentials(auth_id, identity.email, None, ErrorCode.IDENTITY_IN_USE)


def find_email_user(email: str) -> User | None:
    """Return the user who signs in with `email` and a password."""
    return _find_user(_format_email_auth_id(email))


def authenticate_user(email: str, password: str) -> User:
    """Return the user, whose password cannot be reset until the current transaction ends."""
    user = find_email_user(email)
    if user and user.password_hash and verify_password(password, user.password_hash):
        # A reset or a deletion may have been committed during the verification.
        query = select(User.id).filter_by(id=user.id, password_hash=user.password_hash)
        if db.session.scalar(query.with_for_update(read=True)):
            return user
    raise ApiError(401, ErrorCode.WRONG_PASSWORD, "email or password is incorrect")


def get_or_register_user(identity: Identity) -> User:
    credentials = create_identity_credentials(identity)
    return _find_user(credentials.auth_id) or register_user(User(), credentials)


def upgrade_guest(user: User, credentials: Credentials) -> None:
    """Register `user` under the same id, which keeps their chats, usage and subscription."""
    # The lock keeps a concurrent upgrade from replacing the credentials of this one.
    is_anonymous = db.session.scalar(
        select(User.is_anonymous).filter_by(id=user.id).with_for_update(key_share=True)
    )
    if not is_anonymous:
        raise ApiError(409, ErrorCode.ALREADY_REGISTERED, f"user {user.id} is not a guest")
    register_user(user, credentials)
    notify_change(user.id, "account")


def register_user(user: User, credentials: Credentials) -> User:
    user.auth_id = credentials.auth_id
    user.email = credentials.email
    user.password_hash = credentials.password_hash
    user.is_anonymous = False
    db.session.add(user)
    try:
        db.session.commit()
    except IntegrityError:
        db.session.rollback()
        message = "another account uses these credentials"
        raise ApiError(409, credentials.conflict_code, message) from None
    if user.email:
        send_welcome_mail.delay(user.email)
    return user


def _find_user(auth_id: str) -> User | None:
    return db.session.scalar(select(User).filter_by(auth_id=auth_id))


def _format_email_auth_id(email: str) -> str:
    return f"email:{email}"
