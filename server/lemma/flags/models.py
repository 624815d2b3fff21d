"""The operator's switch for each preview feature."""

from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from lemma.database import Base


class FeatureKey(StrEnum):
    TUTOR_MODE = "tutor_mode"
    PRACTICE = "practice"


class FeatureFlag(Base):
    __tablename__ = "feature_flags"

    key: Mapped[FeatureKey] = mapped_column(primary_key=True)
    enabled: Mapped[bool]
    premium_only: Mapped[bool]
