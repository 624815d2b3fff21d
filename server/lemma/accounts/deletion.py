"""Deletes an account with everything that it owns."""

from sqlalchemy import delete

from lemma.accounts.apple import revoke_apple_token
from lemma.accounts.mail import send_deletion_mail
from lemma.accounts.models import User, UserSession
from lemma.accounts.sessions import end_sessions
from lemma.answers.service import stop_user_answers
from lemma.database import db
from lemma.media.tasks import delete_user_files


def delete_account(user: User) -> None:
    # Sessions end first, so that no new answer or upload starts during the deletion.
    end_sessions(UserSession.user_id == user.id)
    stop_user_answers(user)
    # Every table that refers to a user cascades.
    db.session.execute(delete(User).filter_by(id=user.id))
    db.session.commit()
    delete_user_files.delay(str(user.id))
    if user.apple_refresh_token:
        revoke_apple_token.delay(user.apple_refresh_token)
    if user.email:
        send_deletion_mail.delay(user.email)
