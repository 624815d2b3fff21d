"""Request bodies and stream events of the answer routes."""

from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, RootModel, model_validator

from lemma.chats.models import Mode
from lemma.chats.schemas import MessageSchema
from lemma.schemas import CleanText, LanguageCode, Schema, limit_length
from lemma.solver.results import AnswerVerdict, Solution

MAX_QUESTION_LENGTH = 4000
MAX_PRACTICE_TEXT_LENGTH = 500

PracticeText = Annotated[CleanText, limit_length(min_length=1, max_length=MAX_PRACTICE_TEXT_LENGTH)]


class SendQuestionSchema(Schema):
    id: UUID = Field(description="Repeating an id attaches to the same answer and counts once.")
    mode: Mode
    text: Annotated[CleanText, limit_length(max_length=MAX_QUESTION_LENGTH)]
    target_language: LanguageCode | None = Field(
        default=None, description="For mode `translate`. Defaults to the user's answer language."
    )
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

    @model_validator(mode="after")
    def validate_combination(self) -> Self:
        if not self.text and not self.attachment_id:
            raise ValueError("text is empty and attachmentId is null")
        if self.mode is Mode.IMAGE and (self.attachment_id or self.is_continuation):
            raise ValueError("mode image accepts neither attachmentId nor isContinuation")
        if self.is_continuation and not self.replaces_question_id:
            raise ValueError("isContinuation requires replacesQuestionId")
        return self


class CheckPracticeSchema(Schema):
    problem: PracticeText = Field(description="The `text` of a practice problem.")
    answer: PracticeText


class PracticeResultSchema(Schema):
    verdict: AnswerVerdict
    solution: Solution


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
