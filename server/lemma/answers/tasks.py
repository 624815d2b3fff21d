"""Celery tasks for answers and practice."""

import secrets
from datetime import timedelta
from uuid import UUID

from celery import shared_task
from pydantic import BaseModel
from pydantic_core import to_json

from lemma.answers.generation import run_attempt
from lemma.answers.schemas import PracticeResultSchema
from lemma.answers.service import expire_answer_if_stale, list_answers_in_progress
from lemma.answers.solving import get_solver
from lemma.extensions import get_redis

REPLY_LIFETIME = timedelta(minutes=1)


@shared_task
def generate_answer(answer_id: str, attempt_number: int) -> None:
    run_attempt(UUID(answer_id), attempt_number)


@shared_task
def expire_stale_answers() -> None:
    for answer in list_answers_in_progress():
        expire_answer_if_stale(answer)


@shared_task
def create_practice_problem(problem: str, reply_key: str) -> None:
    _send_reply(reply_key, get_solver().create_practice_problem(problem, secrets.randbits(32)))


@shared_task
def check_practice_answer(problem: str, answer: str, reply_key: str) -> None:
    result = None
    if solution := get_solver().solve_problem(problem):
        verdict = get_solver().check_answer(problem, answer)
        result = PracticeResultSchema(verdict=verdict, solution=solution)
    _send_reply(reply_key, result)


def _send_reply(reply_key: str, result: BaseModel | None) -> None:
    """Use a list per request: Celery's results share one pub/sub connection among requests."""
    pipeline = get_redis().pipeline()
    pipeline.rpush(reply_key, to_json(result))
    pipeline.expire(reply_key, REPLY_LIFETIME)
    pipeline.execute()
