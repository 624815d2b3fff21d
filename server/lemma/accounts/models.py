"""Users and their sessions."""

from enum import StrEnum

from sqlalchemy import ARRAY, Text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from lemma.billing.models import Plan, Subscription
from lemma.database import Base, Timestamp, UserForeignKey, UuidPrimaryKey


class ExplanationLevel(StrEnum):
    SIMPLE = "simple"
    STANDARD = "standard"
    EXPERT = "expert"


class User(Base):
    __tablename__ = "users"

    id: Mapped[UuidPrimaryKey]
    email: Mapped[str | None]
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
