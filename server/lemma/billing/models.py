"""The subscription record."""

from datetime import datetime, timedelta
from enum import StrEnum

from sqlalchemy import true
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
    # False once the user has cancelled. The status stays active until the paid period ends.
    will_renew: Mapped[bool] = mapped_column(server_default=true())

    @property
    def premium_until(self) -> datetime | None:
        """When Premium ends unless the record changes. None for a status that grants nothing."""
        match self.status:
            case SubscriptionStatus.ACTIVE | SubscriptionStatus.TRIALING:
                return self.current_period_end
            case SubscriptionStatus.PAST_DUE:
                return self.current_period_end + PAST_DUE_GRACE_PERIOD
            case SubscriptionStatus.CANCELED | SubscriptionStatus.EXPIRED:
                return None

    @property
    def grants_premium(self) -> bool:
        return self.premium_until is not None and get_current_time() < self.premium_until
