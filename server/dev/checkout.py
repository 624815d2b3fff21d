"""The stand-in for a store's billing server. The app's fake checkout calls it."""

from datetime import timedelta
from uuid import uuid4

from apiflask import APIBlueprint

from lemma.accounts.models import User
from lemma.accounts.sessions import get_current_user, token_auth
from lemma.billing.models import BillingInterval, Subscription, SubscriptionStatus
from lemma.billing.service import save_subscription
from lemma.database import get_current_time
from lemma.errors import NotFoundError
from lemma.schemas import Schema

PERIOD_LENGTHS = {
    BillingInterval.MONTH: timedelta(days=30),
    BillingInterval.YEAR: timedelta(days=365),
}

blueprint = APIBlueprint("dev_checkout", __name__, url_prefix="/dev/checkout", enable_openapi=False)


class PaymentSchema(Schema):
    interval: BillingInterval


class RenewalSchema(Schema):
    will_renew: bool


def create_subscription(user: User, interval: BillingInterval) -> Subscription:
    return Subscription(
        provider_customer_id=f"fake-customer-{user.id}",
        provider_subscription_id=f"fake-subscription-{uuid4()}",
        status=SubscriptionStatus.ACTIVE,
        interval=interval,
        current_period_end=get_current_time() + PERIOD_LENGTHS[interval],
        will_renew=True,
    )


@blueprint.post("/payments")
@blueprint.auth_required(token_auth)
@blueprint.input(PaymentSchema)
def create_payment(json_data: PaymentSchema) -> tuple[str, int]:
    user = get_current_user()
    save_subscription(user, create_subscription(user, json_data.interval))
    return "", 204


@blueprint.post("/renewal")
@blueprint.auth_required(token_auth)
@blueprint.input(RenewalSchema)
def set_renewal(json_data: RenewalSchema) -> tuple[str, int]:
    user = get_current_user()
    if user.subscription is None:
        raise NotFoundError("subscription of user", user.id)
    user.subscription.will_renew = json_data.will_renew
    save_subscription(user, user.subscription)
    return "", 204
