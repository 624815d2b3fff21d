"""Stores and describes subscriptions. A store's server notifications belong here too."""

from lemma.accounts.models import User
from lemma.billing.models import Subscription, SubscriptionStatus
from lemma.billing.schemas import SubscriptionSchema
from lemma.database import db
from lemma.live.service import notify_change


def save_subscription(user: User, subscription: Subscription) -> None:
    """Store `subscription` as the user's only one, and tell their devices."""
    subscription.user_id = user.id
    if user.subscription is not None:
        subscription.id = user.subscription.id
    user.subscription = db.session.merge(subscription)
    db.session.commit()
    notify_change(user.id, "account")
    notify_change(user.id, "usage")


def serialize_subscription(subscription: Subscription) -> SubscriptionSchema:
    schema = SubscriptionSchema.model_validate(subscription)
    # No write marks the end of a period, so the stored status can be out of date.
    if subscription.premium_until is not None and not subscription.grants_premium:
        schema.status = SubscriptionStatus.EXPIRED
        schema.premium_until = None
    return schema
