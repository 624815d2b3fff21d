"""Routes for asking, following, stopping and retrying, and for practice."""

from typing import Any
from uuid import UUID

from apiflask import APIBlueprint
from flask import Response, request

from lemma.accounts.sessions import get_current_user, token_auth
from lemma.answers import practice, service, submission
from lemma.answers.admission import hold_admission_slot
from lemma.answers.schemas import CheckPracticeSchema, PracticeResultSchema, SendQuestionSchema
from lemma.answers.stream import resume_answer, stream_turn
from lemma.chats.models import Message
from lemma.chats.schemas import MessageSchema
from lemma.flags.models import FeatureKey
from lemma.flags.service import require_feature
from lemma.solver.results import PracticeProblem

blueprint = APIBlueprint("answers", __name__)

_EVENT_SCHEMA = {
    "type": "object",
    "required": ["id", "data"],
    "properties": {
        "id": {"type": "string"},
        "data": {
            "type": "string",
            "contentMediaType": "application/json",
            "contentSchema": {"$ref": "#/components/schemas/AnswerEvent"},
        },
    },
}
_EVENT_STREAM_RESPONSES: dict[int | str, dict[str, Any]] = {
    200: {
        "description": "Server-sent events, each with an `id` line and one JSON `data` line.",
        "content": {"text/event-stream": {"schema": _EVENT_SCHEMA}},
    }
}


@blueprint.post("/chats/<uuid:chat_id>/messages")
@hold_admission_slot()
@blueprint.auth_required(token_auth)
@blueprint.input(SendQuestionSchema)
@blueprint.doc(responses=_EVENT_STREAM_RESPONSES)
def send_question(chat_id: UUID, json_data: SendQuestionSchema) -> Response:
    """Store and count a question, and stream its answer."""
    return stream_turn(*submission.submit_question(get_current_user(), chat_id, json_data))


@blueprint.get("/messages/<uuid:message_id>/events")
@blueprint.auth_required(token_auth)
@blueprint.doc(responses=_EVENT_STREAM_RESPONSES)
def stream_answer_events(message_id: UUID) -> Response:
    """Stream an answer's events after the `Last-Event-ID` header, or from the start."""
    answer = service.get_answer(get_current_user(), message_id)
    return resume_answer(answer, request.headers.get("Last-Event-ID", ""))


@blueprint.post("/messages/<uuid:message_id>/stop")
@blueprint.auth_required(token_auth)
@blueprint.output(MessageSchema)
def stop_answer(message_id: UUID) -> Message:
    """Stop an answer. One that has already ended is returned unchanged."""
    return service.stop_answer(get_current_user(), message_id)


@blueprint.post("/messages/<uuid:message_id>/retry")
@blueprint.auth_required(token_auth)
@blueprint.doc(responses=_EVENT_STREAM_RESPONSES)
def retry_answer(message_id: UUID) -> Response:
    """Stream a new attempt at a failed answer. The question is charged once in all."""
    return stream_turn(*submission.retry_answer(get_current_user(), message_id))


@blueprint.post("/messages/<uuid:message_id>/practice")
@blueprint.auth_required(token_auth)
@blueprint.output(PracticeProblem)
def create_practice_problem(message_id: UUID) -> PracticeProblem:
    """Create a problem similar to the one that an answer solved."""
    user = get_current_user()
    answer = service.get_answer(user, message_id)
    require_feature(user, FeatureKey.PRACTICE)
    return practice.create_practice_problem(user, answer)


@blueprint.post("/practice/check")
@blueprint.auth_required(token_auth)
@blueprint.input(CheckPracticeSchema)
@blueprint.output(PracticeResultSchema)
def check_practice_answer(json_data: CheckPracticeSchema) -> PracticeResultSchema:
    """Check the user's answer to a practice problem."""
    user = get_current_user()
    require_feature(user, FeatureKey.PRACTICE)
    return practice.check_practice_answer(user, json_data)
