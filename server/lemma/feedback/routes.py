"""The route for a thumbs down."""

from uuid import UUID

from apiflask import APIBlueprint

from lemma.accounts.sessions import get_current_user, token_auth
from lemma.chats.service import get_message
from lemma.feedback import service
from lemma.feedback.models import Feedback
from lemma.feedback.schemas import FeedbackSchema, SubmitFeedbackSchema

blueprint = APIBlueprint("feedback", __name__)


@blueprint.post("/messages/<uuid:message_id>/feedback")
@blueprint.auth_required(token_auth)
@blueprint.input(SubmitFeedbackSchema)
@blueprint.output(FeedbackSchema)
def submit_feedback(message_id: UUID, json_data: SubmitFeedbackSchema) -> Feedback:
    """Record a thumbs down. A later call with a reason or a comment updates the same record."""
    answer = get_message(get_current_user(), message_id)
    return service.submit_feedback(answer, json_data.reason, json_data.comment or None)
