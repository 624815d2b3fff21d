"""Reserves, refunds and reports the daily quota."""

from datetime import UTC, date, datetime, time, timedelta
from functools import cache
from uuid import UUID

from sqlalchemy import Executable, bindparam, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import InstrumentedAttribute

from lemma.accounts.models import User
from lemma.billing.models import Plan
from lemma.chats.models import Mode
from lemma.database import db, get_current_time
from lemma.errors import ApiError, ErrorCode
from lemma.usage.models import UsageDay
from lemma.usage.schemas import UsageSchema

QUESTION_LIMITS = {Plan.FREE: 15, Plan.PREMIUM: 300}
IMAGE_LIMITS = {Plan.FREE: 3, Plan.PREMIUM: 50}


def get_usage(user: User) -> UsageSchema:
    today = get_current_time().date()
    usage_day = db.session.get(UsageDay, (user.id, today))
    return UsageSchema(
        plan=user.plan,
        questions_used=usage_day.questions_used if usage_day else 0,
        question_limit=QUESTION_LIMITS[user.plan],
        images_used=usage_day.images_used if usage_day else 0,
        image_limit=IMAGE_LIMITS[user.plan],
        reset_at=_get_reset_time(today),
    )


def reserve_quota(user: User, mode: Mode) -> date:
    """Count one request in the current transaction and return the UTC day that was charged."""
    today = get_current_time().date()
    counter = _get_counter(mode)
    limit = (IMAGE_LIMITS if mode is Mode.IMAGE else QUESTION_LIMITS)[user.plan]
    parameters = {"user_id": user.id, "date": today, "limit": limit}
    if db.session.scalar(_create_increment_statement(counter.key), parameters) is None:
        message = f"{counter.key} has reached the daily limit of {limit}"
        raise ApiError(429, ErrorCode.QUOTA_EXCEEDED, message, reset_at=_get_reset_time(today))
    return today


def refund_quota(user_id: UUID, mode: Mode, charged_date: date) -> None:
    """Undo `reserve_quota` in the current transaction."""
    counter = _get_counter(mode)
    db.session.execute(
        update(UsageDay)
        .filter_by(user_id=user_id, date=charged_date)
        .values({counter: counter - 1})
    )


@cache
def _create_increment_statement(counter_name: str) -> Executable:
    """The statement returns no row if the counter has reached `limit`."""
    counter = UsageDay.__table__.c[counter_name]
    return (
        insert(counter.table)
        .values({counter: 1})
        .on_conflict_do_update(
            constraint="pk_usage_days",
            set_={counter: counter + 1},
            where=counter < bindparam("limit"),
        )
        .returning(counter)
    )


def _get_counter(mode: Mode) -> InstrumentedAttribute[int]:
    return UsageDay.images_used if mode is Mode.IMAGE else UsageDay.questions_used


def _get_reset_time(day: date) -> datetime:
    return datetime.combine(day + timedelta(days=1), time.min, UTC)
