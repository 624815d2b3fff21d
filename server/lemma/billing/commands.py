"""The operator's `flask subscription` commands."""

from datetime import timedelta

import click
from flask.cli import AppGroup
from sqlalchemy import Text, or_, select

from lemma.accounts.models import User
from lemma.billing.models import BillingInterval, Subscription, SubscriptionStatus
from lemma.billing.service import save_subscription
from lemma.database import db, get_current_time

OPERATOR_PROVIDER_ID = "operator"
DAYS_PER_YEAR = 365

subscription_commands = AppGroup("subscription", help="Grant and end Premium.")


@subscription_commands.command("grant")
@click.argument("email_or_id")
@click.option("--days", type=click.IntRange(1, 100 * DAYS_PER_YEAR), default=30, show_default=True)
def grant_subscription(email_or_id: str, days: int) -> None:
    """Give a user Premium from now, without renewal, in place of any subscription."""
    user = _get_user(email_or_id)
    subscription = Subscription(
        provider_customer_id=OPERATOR_PROVIDER_ID,
        provider_subscription_id=OPERATOR_PROVIDER_ID,
        status=SubscriptionStatus.ACTIVE,
        interval=BillingInterval.YEAR if days >= DAYS_PER_YEAR else BillingInterval.MONTH,
        current_period_end=get_current_time() + timedelta(days=days),
        will_renew=False,
    )
    save_subscription(user, subscription)
    click.echo(f"User {user.id} has Premium until {subscription.current_period_end:%F %R} UTC.")


@subscription_commands.command("end")
@click.argument("email_or_id")
def end_subscription(email_or_id: str) -> None:
    """End a user's Premium now."""
    user = _get_user(email_or_id)
    if user.subscription is None:
        raise click.ClickException(f"user {user.id} has no subscription")
    user.subscription.status = SubscriptionStatus.CANCELED
    user.subscription.current_period_end = get_current_time()
    user.subscription.will_renew = False
    save_subscription(user, user.subscription)
    click.echo(f"User {user.id} is on the free plan.")


def _get_user(email_or_id: str) -> User:
    value = email_or_id.strip().lower()
    query = select(User).where(or_(User.email == value, User.id.cast(Text) == value))
    users = db.session.scalars(query).all()
    if not users:
        raise click.ClickException(f"no user has the email or id {value!r}")
    if len(users) > 1:
        matches = ", ".join(f"{user.id} ({user.auth_id})" for user in users)
        raise click.ClickException(f"several users have the email {value!r}; pass an id: {matches}")
    return users[0]
