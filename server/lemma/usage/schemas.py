"""The response body of the usage route."""

from datetime import datetime

from lemma.billing.models import Plan
from lemma.schemas import Schema


class UsageSchema(Schema):
    plan: Plan
    questions_used: int
    question_limit: int
    images_used: int
    image_limit: int
    reset_at: datetime
