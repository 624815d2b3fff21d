"""Issues bearer tokens and authenticates requests by them."""

from functools import lru_cache
from uuid import UUID

from apiflask import HTTPTokenAuth
from flask_jwt_extended import create_access_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import InvalidTokenError
from sqlalchemy import ColumnElement, bindparam, delete, select

from lemma.accounts.models import User, UserSession
from lemma.database import db
from lemma.live.service import disconnect_session

VERIFIED_TOKEN_CACHE_SIZE = 10_000

token_auth = HTTPTokenAuth()

_SESSION_QUERY = select(UserSession).filter_by(id=bindparam("session_id"))


def create_session(user: User) -> str:
    """Add a session for `user` to the current transaction and return its token."""
    session = UserSession(user=user)
    db.session.add(session)
    db.session.flush()
    return create_token(session)


def create_token(session: UserSession) -> str:
    token: str = create_access_token(identity=str(session.id))
    return token


def end_sessions(condition: ColumnElement[bool]) -> None:
    """Delete the sessions that match `condition`, commit, and close their sockets."""
    statement = delete(UserSession).where(condition).returning(UserSession.id)
    session_ids = db.session.scalars(statement).all()
    db.session.commit()
    for session_id in session_ids:
        disconnect_session(session_id)


def find_session(token: str) -> UserSession | None:
    try:
        session_id = _verify_token(token)
    except (InvalidTokenError, JWTExtendedException):
        return None
    return db.session.scalar(_SESSION_QUERY, {"session_id": session_id})


@lru_cache(VERIFIED_TOKEN_CACHE_SIZE)
def _verify_token(token: str) -> UUID:
    """Return the session id. A signature never expires; only the session's row revokes a token."""
    return UUID(decode_token(token)["sub"])


token_auth.verify_token(find_session)


def get_current_session() -> UserSession:
    session = token_auth.current_user
    assert isinstance(session, UserSession), "the route lacks auth_required(token_auth)"
    return session


def get_current_user() -> User:
    return get_current_session().user
