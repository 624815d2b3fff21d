"""Request bodies and stream events of the answer routes."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, RootModel

from lemma.chats.models import Mode
from lemma.chats.schemas import MessageSchema
from lemma.schemas import CleanText, LanguageCode, Schema, limit_length
from lemma.solver.results import Solution

MAX_QUESTION_LENGTH = 4000


class SendQuestionSchema(Schema):
    id: UUID = Field(description="Repeating an id attaches to the same answer and counts once.")
    mode: Mode
    text: Annotated[CleanText, limit_length(max_length=MAX_QUESTION_LENGTH)]
    target_language: LanguageCode | None = None
    attachment_id: UUID | None = None
    is_voice_note: bool = False
    starts_chat: bool = Field(
        default=False, description="Create the chat in the same transaction, if it is new."
    )
    replaces_question_id: UUID | None = Field(
        default=None,
        description="The chat's last question. Its turn is superseded once the new one is done.",
    )
    is_continuation: bool = Field(
        default=False, description="Extend the truncated answer of `replacesQuestionId`."
    )


class AcceptedEventSchema(Schema):
    """The question is stored and counted."""

    type: Literal["accepted"] = "accepted"
    question: MessageSchema
    answer: MessageSchema


class TranscriptionEventSchema(Schema):
    """The problem as it was read from the question's photo."""

    type: Literal["transcription"] = "transcription"
    text: str


class SolutionEventSchema(Solution):
    """The solver's exact result, sent before the model's text."""

    type: Literal["solution"] = "solution"


class DeltaEventSchema(Schema):
    """Text to append."""

    type: Literal["delta"] = "delta"
    text: str


class ReplaceEventSchema(Schema):
    """Text that replaces all text so far."""

    type: Literal["replace"] = "replace"
    text: str


class EndEventSchema(Schema):
    """The stored answer. This is the last event."""

    type: Literal["end"] = "end"
    message: MessageSchema


AnswerEvent = Annotated[
    AcceptedEventSchema
    | TranscriptionEventSchema
    | SolutionEventSchema
    | DeltaEventSchema
    | ReplaceEventSchema
    | EndEventSchema,
    Field(discriminator="type"),
]


class AnswerEventSchema(RootModel[AnswerEvent]):
    """The JSON in the `data` line of a server-sent event."""
