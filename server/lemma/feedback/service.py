"""Records a thumbs down on an answer."""

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from lemma.chats.models import Message, Role
from lemma.database import db
from lemma.errors import ApiError, ErrorCode
from lemma.feedback.models import Feedback, FeedbackReason, FeedbackStatus
from lemma.live.service import notify_change


def submit_feedback(
    answer: Message, reason: FeedbackReason | None, comment: str | None
) -> Feedback:
    """Create the answer's one record. New details replace the old ones and reopen its review."""
    if answer.role is not Role.ASSISTANT:
        raise ApiError(
            409, ErrorCode.INVALID_MESSAGE_STATE, f"message {answer.id} is not an answer"
        )
    answer.has_feedback = True
    db.session.execute(
        insert(Feedback)
        .values(message_id=answer.id, user_id=answer.user_id, mode=answer.mode)
        .on_conflict_do_nothing()
    )
    query = select(Feedback).filter_by(message_id=answer.id).with_for_update()
    feedback = db.session.scalars(query).one()
    # The request without details may arrive after the one with them, and must not erase them.
    if (reason or comment) and (reason, comment) != (feedback.reason, feedback.comment):
        feedback.reason = reason
        feedback.comment = comment
        feedback.status = FeedbackStatus.NEW
    db.session.commit()
    notify_change(answer.user_id, "messages", answer.chat_id)
    return feedback
