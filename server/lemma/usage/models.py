"""A user's counters for one UTC day."""

import datetime

from sqlalchemy.orm import Mapped, mapped_column

from lemma.database import Base, UserForeignKey


class UsageDay(Base):
    __tablename__ = "usage_days"

    user_id: Mapped[UserForeignKey] = mapped_column(primary_key=True)
    date: Mapped[datetime.date] = mapped_column(primary_key=True)
    questions_used: Mapped[int] = mapped_column(default=0)
    images_used: Mapped[int] = mapped_column(default=0)
