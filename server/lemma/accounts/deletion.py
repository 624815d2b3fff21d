"""Deletes an account with everything that it owns."""

from sqlalchemy import delete, select

from lemma.accounts.apple import revoke_apple_token
from lemma.accounts.mail import send_deletion_mail
from lemma.accounts.models import User, UserSession
from lemma.answers.service import stop_user_answers
from lemma.database import db
from lemma.live.service import disconnect_session
from lemma.media.tasks import delete_user_files


def delete_account(user: User) -> None:
    stop_user_answers(user)
    session_ids = db.session.scalars(select(UserSession.id).filter_by(user_id=user.id)).all()
    # Every table that refers to a user cascades.
    db.session.execute(delete(User).filter_by(id=user.id))
    # Before the commit: without Redis nothing is deleted, and the user can repeat the request.
    delete_user_files.delay(str(user.id))
    if user.apple_refresh_token:
        revoke_apple_token.delay(user.apple_refresh_token)
    if user.email:
        send_deletion_mail.delay(user.email)
    db.session.commit()
    for session_id in session_ids:
        disconnect_session(session_id)
