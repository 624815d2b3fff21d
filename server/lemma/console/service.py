"""Editors' accounts and sessions."""

import secrets
from datetime import timedelta
from functools import cache
from uuid import UUID

from sqlalchemy import delete, select

from lemma.accounts.passwords import hash_password, verify_password
from lemma.console.models import Editor, EditorSession
from lemma.database import db, get_current_time

SESSION_LIFETIME = timedelta(hours=12)


def find_editor(email: str) -> Editor | None:
    return db.session.scalar(select(Editor).filter_by(email=email))


def create_editor(email: str, password: str) -> None:
    db.session.add(Editor(email=email, password_hash=hash_password(password)))
    db.session.commit()


def change_password(editor: Editor, password: str) -> None:
    """Also ends the editor's sessions."""
    editor.password_hash = hash_password(password)
    db.session.execute(delete(EditorSession).filter_by(editor_id=editor.id))
    db.session.commit()


def delete_editor(editor: Editor) -> None:
    db.session.delete(editor)
    db.session.commit()


def start_session(email: str, password: str) -> UUID | None:
    """Return a new session's id, or None if `email` or `password` is wrong."""
    editor = find_editor(email)
    is_correct = verify_password(password, editor.password_hash if editor else _get_dummy_hash())
    if editor is None or not is_correct:
        return None
    expired_before = get_current_time() - SESSION_LIFETIME
    db.session.execute(delete(EditorSession).where(EditorSession.created_at < expired_before))
    session = EditorSession(editor=editor)
    db.session.add(session)
    db.session.commit()
    return session.id


def find_session_editor(session_id: UUID) -> Editor | None:
    session = db.session.get(EditorSession, session_id)
    if session is None or session.created_at + SESSION_LIFETIME < get_current_time():
        return None
    return session.editor


def end_session(session_id: UUID) -> None:
    db.session.execute(delete(EditorSession).filter_by(id=session_id))
    db.session.commit()


@cache
def _get_dummy_hash() -> str:
    """Verified for an unknown email, so that response time does not disclose who is an editor."""
    return hash_password(secrets.token_hex())
