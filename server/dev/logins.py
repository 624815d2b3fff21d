"""The app's test logins, and the route that sets up users for e2e tests."""

from datetime import timedelta

from apiflask import APIBlueprint

from dev.checkout import create_subscription
from lemma.accounts.models import User
from lemma.accounts.registration import create_email_credentials, find_email_user
from lemma.accounts.schemas import EmailAddress, SessionSchema
from lemma.accounts.service import start_session
from lemma.billing.models import BillingInterval, Plan, SubscriptionStatus
from lemma.billing.service import save_subscription
from lemma.database import db, get_current_time
from lemma.flags.models import FeatureKey
from lemma.schemas import Schema
from lemma.usage.models import UsageDay
from lemma.usage.service import IMAGE_LIMITS, QUESTION_LIMITS

TEST_PASSWORD = "lemma-test"

blueprint = APIBlueprint("dev_logins", __name__, enable_openapi=False)


class UserStateSchema(Schema):
    """Describes a guest, unless `email` is given."""

    email: EmailAddress | None = None
    password: str = TEST_PASSWORD
    plan: Plan = Plan.FREE
    # The next two apply to the premium plan. Negative days put the period's end in the past.
    subscription_status: SubscriptionStatus = SubscriptionStatus.ACTIVE
    remaining_days: int = 30
    questions_used: int = 0
    images_used: int = 0
    preview_features: tuple[FeatureKey, ...] = ()


TEST_LOGINS = [
    UserStateSchema(email="free@example.com"),
    UserStateSchema(
        email="limit@example.com",
        questions_used=QUESTION_LIMITS[Plan.FREE],
        images_used=IMAGE_LIMITS[Plan.FREE],
    ),
    UserStateSchema(email="premium@example.com", plan=Plan.PREMIUM),
]


@blueprint.post("/dev/users")
@blueprint.input(UserStateSchema)
@blueprint.output(SessionSchema)
def create_user(json_data: UserStateSchema) -> SessionSchema:
    return start_session(_set_up_user(json_data))


def seed_logins() -> None:
    """Create the test logins, or restore today's usage and the Premium period of existing ones."""
    for state in TEST_LOGINS:
        _set_up_user(state)


def _set_up_user(state: UserStateSchema) -> User:
    user = _get_or_create_email_user(state.email, state.password) if state.email else User()
    user.selected_features = list(state.preview_features)
    db.session.add(user)
    db.session.flush()
    db.session.merge(
        UsageDay(
            user_id=user.id,
            date=get_current_time().date(),
            questions_used=state.questions_used,
            images_used=state.images_used,
        )
    )
    db.session.commit()
    if state.plan is Plan.PREMIUM:
        subscription = create_subscription(user, BillingInterval.MONTH)
        subscription.status = state.subscription_status
        subscription.current_period_end = get_current_time() + timedelta(days=state.remaining_days)
        save_subscription(user, subscription)
    return user


def _get_or_create_email_user(email: str, password: str) -> User:
    if user := find_email_user(email):
        return user
    credentials = create_email_credentials(email, password)
    return User(
        auth_id=credentials.auth_id,
        email=email,
        password_hash=credentials.password_hash,
        is_anonymous=False,
    )
