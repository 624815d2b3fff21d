"""The response body of the subscription route."""

from datetime import datetime

from pydantic import Field

from lemma.billing.models import BillingInterval, SubscriptionStatus
from lemma.schemas import Schema


class SubscriptionSchema(Schema):
    status: SubscriptionStatus
    interval: BillingInterval
    current_period_end: datetime
    will_renew: bool
    premium_until: datetime | None = Field(
        description="Includes the grace period of `past_due`. Null once Premium has ended."
    )


class CurrentSubscriptionSchema(Schema):
    subscription: SubscriptionSchema | None
