from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from lemma.billing.models import SubscriptionStatus
from lemma.database import get_current_time
from tests.factories import SubscriptionFactory, UserFactory
from tests.helpers import run_command

PERIOD_END = datetime(2099, 3, 1, tzinfo=UTC)
SECOND = timedelta(seconds=1)
GRACE_PERIOD = timedelta(days=3)


def get_plan(client):
    return client.get("/account").json["plan"]


def get_subscription(client):
    return client.get("/subscription").json["subscription"]


@pytest.mark.parametrize(
    ("status", "time_since_period_end", "expected_plan"),
    [
        ("active", -SECOND, "premium"),
        ("active", timedelta(), "free"),
        ("trialing", -SECOND, "premium"),
        ("trialing", timedelta(), "free"),
        ("past_due", GRACE_PERIOD - SECOND, "premium"),
        ("past_due", GRACE_PERIOD, "free"),
        ("canceled", -SECOND, "free"),
        ("expired", -SECOND, "free"),
    ],
    ids=str,
)
def test_plan_follows_the_subscription(client, user, status, time_since_period_end, expected_plan):
    SubscriptionFactory(
        user_id=user.id, status=SubscriptionStatus(status), current_period_end=PERIOD_END
    )

    with time_machine.travel(PERIOD_END + time_since_period_end, tick=False):
        assert get_plan(client) == expected_plan


def test_premium_lasts_until_the_period_ends_after_renewal_is_turned_off(client, user):
    SubscriptionFactory(user_id=user.id, will_renew=False)

    assert get_plan(client) == "premium"


def test_reports_no_subscription(client):
    assert get_subscription(client) is None


def test_reports_the_end_of_the_grace_period(client, user):
    SubscriptionFactory(
        user_id=user.id, status=SubscriptionStatus.PAST_DUE, current_period_end=PERIOD_END
    )

    assert get_subscription(client)["premiumUntil"] == "2099-03-04T00:00:00Z"


def test_reports_a_lapsed_period_as_expired(client, user):
    SubscriptionFactory(user_id=user.id, current_period_end=get_current_time() - SECOND)

    subscription = get_subscription(client)

    assert (subscription["status"], subscription["premiumUntil"]) == ("expired", None)


def test_production_app_has_no_route_that_writes_a_subscription(app):
    routes = {
        (rule.rule, method)
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
        if rule.endpoint.startswith(("billing.", "dev_")) or rule.rule.startswith("/dev")
    }

    assert routes == {("/subscription", "GET")}


def test_client_cannot_set_its_plan(client):
    client.patch("/account", json={"plan": "premium", "subscription": {"status": "active"}})

    assert get_plan(client) == "free"


def test_operator_grants_premium_by_email(app, create_client):
    client = create_client(UserFactory(email="sam@example.com"))

    run_command(app, "subscription", "grant", "Sam@example.com")

    assert get_plan(client) == "premium"


def test_granted_premium_ends_after_the_given_days(app, client, user):
    with time_machine.travel(PERIOD_END, tick=False):
        run_command(app, "subscription", "grant", str(user.id), "--days", "7")

    assert get_subscription(client)["premiumUntil"] == "2099-03-08T00:00:00Z"


def test_grant_replaces_an_expired_subscription(app, client, user):
    SubscriptionFactory(user_id=user.id, status=SubscriptionStatus.EXPIRED)

    run_command(app, "subscription", "grant", str(user.id))

    assert get_plan(client) == "premium"


def test_operator_ends_premium(app, client, user):
    SubscriptionFactory(user_id=user.id)

    run_command(app, "subscription", "end", str(user.id))

    assert get_plan(client) == "free"


def test_command_reports_an_unknown_user(app):
    result = run_command(app, "subscription", "grant", "kim@example.com")

    assert result.output == "Error: no user has the email or id 'kim@example.com'\n"


def test_command_asks_for_an_id_when_users_share_an_email(app):
    UserFactory.create_batch(2, email="sam@example.com")

    assert "pass an id" in run_command(app, "subscription", "grant", "sam@example.com").output
