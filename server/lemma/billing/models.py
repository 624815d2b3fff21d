"""The subscription record."""

from datetime import datetime, timedelta
from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from lemma.database import Base, UserForeignKey, UuidPrimaryKey, get_current_time

PAST_DUE_GRACE_PERIOD = timedelta(days=3)


class Plan(StrEnum):
    FREE = "free"
    PREMIUM = "premium"


class SubscriptionStatus(StrEnum):
    ACTIVE = "active"
    TRIALING = "trialing"
    PAST_DUE = "past_due"
    CANCELED = "canceled"
    EXPIRED = "expired"


class BillingInterval(StrEnum):
    MONTH = "month"
    YEAR = "year"


class Subscription(Base):
    __tablename__ = "subscriptions"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserForeignKey] = mapped_column(unique=True)
    provider_customer_id: Mapped[str]
    provider_subscription_id: Mapped[str]
    status: Mapped[SubscriptionStatus]
    interval: Mapped[BillingInterval]
    current_period_end: Mapped[datetime]

    @property
    def grants_premium(self) -> bool:
        now = get_current_time()
        if self.status is SubscriptionStatus.PAST_DUE:
            return now < self.current_period_end + PAST_DUE_GRACE_PERIOD
        is_current = self.status in (SubscriptionStatus.ACTIVE, SubscriptionStatus.TRIALING)
        return is_current and now < self.current_period_end
