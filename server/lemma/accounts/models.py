"""Users, their sessions and their password reset codes."""

from datetime import datetime
from enum import StrEnum
from uuid import uuid4

from sqlalchemy import ARRAY, Text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from lemma.billing.models import Plan, Subscription
from lemma.database import Base, Timestamp, UserForeignKey, UuidPrimaryKey


class ExplanationLevel(StrEnum):
    SIMPLE = "simple"
    STANDARD = "standard"
    EXPERT = "expert"


class IdentityProvider(StrEnum):
    APPLE = "apple"
    GOOGLE = "google"


class User(Base):
    __tablename__ = "users"

    id: Mapped[UuidPrimaryKey]
    # How the user signs in: `email:ADDRESS`, `apple:SUBJECT`, `google:SUBJECT` or `guest:UUID`.
    auth_id: Mapped[str] = mapped_column(unique=True, default=lambda: f"guest:{uuid4()}")
    # Not unique: an address never links a provider's identity to another account.
    email: Mapped[str | None]
    password_hash: Mapped[str | None]
    # Kept only in order to revoke it when the account is deleted.
    apple_refresh_token: Mapped[str | None]
    is_anonymous: Mapped[bool] = mapped_column(default=True)
    answer_language: Mapped[str] = mapped_column(default="en")
    explanation_level: Mapped[ExplanationLevel] = mapped_column(default=ExplanationLevel.STANDARD)
    about_text: Mapped[str] = mapped_column(default="")
    selected_features: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    created_at: Mapped[Timestamp]

    subscription: Mapped[Subscription | None] = relationship(lazy="joined", passive_deletes="all")

    @property
    def plan(self) -> Plan:
        is_premium = self.subscription is not None and self.subscription.grants_premium
        return Plan.PREMIUM if is_premium else Plan.FREE


class UserSession(Base):
    """A token is valid for as long as its row exists."""

    __tablename__ = "user_sessions"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserForeignKey] = mapped_column(index=True)
    created_at: Mapped[Timestamp]

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)


class PasswordReset(Base):
    """The reset code that was last mailed to a user."""

    __tablename__ = "password_resets"

    user_id: Mapped[UserForeignKey] = mapped_column(primary_key=True)
    code_digest: Mapped[str]
    failed_attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
