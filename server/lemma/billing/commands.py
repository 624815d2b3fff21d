"""The operator's `flask subscription` commands."""

from datetime import timedelta

import click
from flask.cli import AppGroup

from lemma.accounts.commands import get_user_by_argument
from lemma.billing.models import BillingInterval, Subscription, SubscriptionStatus
from lemma.billing.service import save_subscription
from lemma.database import get_current_time

OPERATOR_PROVIDER_ID = "operator"
DAYS_PER_YEAR = 365

subscription_commands = AppGroup("subscription", help="Grant and end Premium.")


@subscription_commands.command("grant")
@click.argument("email_or_id")
@click.option("--days", type=click.IntRange(1, 100 * DAYS_PER_YEAR), default=30, show_default=True)
def grant_subscription(email_or_id: str, days: int) -> None:
    """Give a user Premium from now, without renewal, replacing any subscription."""
    user = get_user_by_argument(email_or_id)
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
    user = get_user_by_argument(email_or_id)
    if user.subscription is None:
        raise click.ClickException(f"user {user.id} has no subscription")
    user.subscription.status = SubscriptionStatus.CANCELED
    user.subscription.current_period_end = get_current_time()
    user.subscription.will_renew = False
    save_subscription(user, user.subscription)
    click.echo(f"User {user.id} is on the free plan.")
