from datetime import UTC, date, datetime

import time_machine

from tests.factories import SubscriptionFactory, UsageDayFactory


def test_reports_free_limits(client):
    usage = client.get("/usage").json

    assert (usage["plan"], usage["questionLimit"], usage["imageLimit"]) == ("free", 15, 3)


def test_reports_premium_limits(client, user):
    SubscriptionFactory(user_id=user.id)

    usage = client.get("/usage").json

    assert (usage["plan"], usage["questionLimit"], usage["imageLimit"]) == ("premium", 300, 50)


def test_reports_todays_counters(client, user):
    UsageDayFactory(user_id=user.id, questions_used=9, images_used=1)

    usage = client.get("/usage").json

    assert (usage["questionsUsed"], usage["imagesUsed"]) == (9, 1)


def test_counters_reset_at_utc_midnight(client, user):
    UsageDayFactory(user_id=user.id, date=date(2099, 3, 1), questions_used=15)

    with time_machine.travel(datetime(2099, 3, 2, tzinfo=UTC)):
        usage = client.get("/usage").json

    assert (usage["questionsUsed"], usage["resetAt"]) == (0, "2099-03-03T00:00:00Z")
