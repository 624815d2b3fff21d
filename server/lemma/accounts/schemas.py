"""Request and response bodies of the account routes."""

from datetime import datetime
from uuid import UUID

from lemma.accounts.models import ExplanationLevel
from lemma.billing.models import Plan
from lemma.flags.models import FeatureKey
from lemma.schemas import Schema


class PreviewFeatureSchema(Schema):
    key: FeatureKey
    is_active: bool


class UserSchema(Schema):
    id: UUID
    email: str | None
    is_anonymous: bool
    plan: Plan
    answer_language: str
    explanation_level: ExplanationLevel
    about_text: str
    preview_features: list[PreviewFeatureSchema]
    created_at: datetime


class SessionSchema(Schema):
    token: str
    user: UserSchema
