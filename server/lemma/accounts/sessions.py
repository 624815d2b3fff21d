"""Issues bearer tokens and authenticates requests by them."""

from uuid import UUID

from apiflask import HTTPTokenAuth
from flask_jwt_extended import create_access_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import InvalidTokenError

from lemma.accounts.models import User, UserSession
from lemma.database import db

token_auth = HTTPTokenAuth()


def create_session(user: User) -> str:
    """Add a session for `user` to the current transaction and return its token."""
    session = UserSession(user=user)
    db.session.add(session)
    db.session.flush()
    token: str = create_access_token(identity=str(session.id))
    return token


def find_session(token: str) -> UserSession | None:
    try:
        claims = decode_token(token)
    except (InvalidTokenError, JWTExtendedException):
        return None
    return db.session.get(UserSession, UUID(claims["sub"]))


token_auth.verify_token(find_session)


def get_current_session() -> UserSession:
    session = token_auth.current_user
    assert isinstance(session, UserSession), "the route lacks auth_required(token_auth)"
    return session


def get_current_user() -> User:
    return get_current_session().user
