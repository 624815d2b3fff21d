"""Request and response bodies of the account routes."""

from datetime import datetime
from typing import Annotated
from uuid import UUID

from email_validator import validate_email
from pydantic import AfterValidator, EmailStr, Field, StringConstraints

from lemma.accounts.models import ExplanationLevel, IdentityProvider
from lemma.billing.models import Plan
from lemma.flags.models import FeatureKey
from lemma.schemas import CleanText, LanguageCode, Schema, limit_length

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128
MAX_ABOUT_TEXT_LENGTH = 300
RESET_CODE_LENGTH = 6


def _normalize_email(email: str) -> str:
    """Return the ASCII form in lower case. Flask-Mail cannot deliver to any other."""
    address = validate_email(email, allow_smtputf8=False, check_deliverability=False)
    return str(address.ascii_email).lower()


EmailAddress = Annotated[EmailStr, AfterValidator(_normalize_email)]
NewPassword = Annotated[str, Field(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH)]
ResetCode = Annotated[str, StringConstraints(pattern=f"^[0-9]{{{RESET_CODE_LENGTH}}}$")]
AboutText = Annotated[CleanText, limit_length(max_length=MAX_ABOUT_TEXT_LENGTH)]


class SignUpSchema(Schema):
    email: EmailAddress
    password: NewPassword


class LoginSchema(Schema):
    email: EmailAddress
    password: str = Field(min_length=1, max_length=MAX_PASSWORD_LENGTH)


class IdentityCredentialSchema(Schema):
    provider: IdentityProvider
    identity_token: str = Field(max_length=8192)
    nonce: str = Field(default="", max_length=256, description="Apple only: the raw nonce.")
    authorization_code: str | None = Field(default=None, max_length=1024, description="Apple only.")


class PasswordResetRequestSchema(Schema):
    email: EmailAddress


class PasswordResetSchema(Schema):
    email: EmailAddress
    code: ResetCode
    password: NewPassword


class PreviewFeatureSchema(Schema):
    key: FeatureKey
    is_active: bool


class UpdateAccountSchema(Schema):
    """A field that is absent or null keeps its value, as does a feature that is not listed."""

    answer_language: LanguageCode | None = None
    explanation_level: ExplanationLevel | None = None
    about_text: AboutText | None = None
    preview_features: list[PreviewFeatureSchema] = Field(default=[], max_length=len(FeatureKey))


class UserSchema(Schema):
    id: UUID
    auth_id: str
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
