"""Request and response bodies of the feedback route."""

from datetime import datetime
from typing import Annotated
from uuid import UUID

from lemma.feedback.models import FeedbackRating, FeedbackReason, FeedbackStatus
from lemma.schemas import CleanText, Schema, limit_length

MAX_COMMENT_LENGTH = 500


class SubmitFeedbackSchema(Schema):
    reason: FeedbackReason | None = None
    comment: Annotated[CleanText, limit_length(max_length=MAX_COMMENT_LENGTH)] | None = None


class FeedbackSchema(Schema):
    id: UUID
    message_id: UUID
    rating: FeedbackRating
    reason: FeedbackReason | None
    comment: str | None
    status: FeedbackStatus
    created_at: datetime
