"""What an answer shows, and how to recover it when its worker cannot supply it."""

from typing import Any
from uuid import UUID

from pydantic import Field

from lemma.answers.event_log import EventLog
from lemma.answers.schemas import (
    AnswerEventSchema,
    DeltaEventSchema,
    ReplaceEventSchema,
    SolutionEventSchema,
    TranscriptionEventSchema,
)
from lemma.chats.models import Message
from lemma.schemas import Schema
from lemma.solver.results import Solution, StepCorrection


class AnswerContent(Schema):
    """Each field is a column of `Message`."""

    text: str = ""
    solution: Solution | None = None
    step_corrections: list[StepCorrection] = Field(default_factory=list)
    photo_transcription: str | None = None
    attachment_id: UUID | None = None
    is_verified: bool = False
    is_truncated: bool = False

    @property
    def is_chargeable(self) -> bool:
        return bool(self.text or self.solution or self.attachment_id)

    def dump_columns(self) -> dict[str, Any]:
        """Return values by column name. JSON columns keep the API's camelCase keys."""
        values = self.model_dump()
        return {
            name: values[field.alias or name] for name, field in type(self).model_fields.items()
        }

    def apply_to(self, answer: Message) -> None:
        for name, value in self.dump_columns().items():
            setattr(answer, name, value)


def recover_content(answer: Message) -> AnswerContent:
    """Return what readers have been sent or, if Redis lost that, the last stored checkpoint."""
    entries = EventLog(answer).read()
    if not entries:
        return AnswerContent.model_validate(answer)
    content = AnswerContent()
    for entry in entries:
        match AnswerEventSchema.model_validate_json(entry.event_json).root:
            case DeltaEventSchema(text=text):
                content.text += text
            case ReplaceEventSchema(text=text):
                content.text = text
            case TranscriptionEventSchema(text=text):
                content.photo_transcription = text
            case SolutionEventSchema() as solution:
                content.solution = solution
    return content
