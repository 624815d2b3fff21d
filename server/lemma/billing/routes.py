"""The subscription route. It is read-only: no client can set its own plan."""

from apiflask import APIBlueprint

from lemma.accounts.sessions import get_current_user, token_auth
from lemma.billing.schemas import CurrentSubscriptionSchema
from lemma.billing.service import serialize_subscription

blueprint = APIBlueprint("billing", __name__)


@blueprint.get("/subscription")
@blueprint.auth_required(token_auth)
@blueprint.output(CurrentSubscriptionSchema)
def get_subscription() -> CurrentSubscriptionSchema:
    subscription = get_current_user().subscription
    return CurrentSubscriptionSchema(
        subscription=serialize_subscription(subscription) if subscription else None
    )
