"""Practice problems. The solver runs in an answer worker, and the request waits for it."""

import json
from typing import Any
from uuid import uuid4

from celery.canvas import Signature

from lemma.accounts.models import User
from lemma.answers import tasks
from lemma.answers.schemas import CheckPracticeSchema, PracticeResultSchema
from lemma.answers.solving import format_problem
from lemma.chats.models import Message
from lemma.database import db
from lemma.errors import ApiError, ErrorCode
from lemma.extensions import get_redis
from lemma.queues import Queue
from lemma.solver.results import PracticeProblem

TASK_TIMEOUT_SECONDS = 10


def create_practice_problem(user: User, answer: Message) -> PracticeProblem:
    question = db.session.get_one(Message, answer.question_id)
    problem = format_problem(question.text, answer.photo_transcription)
    result = _run_task(user, tasks.create_practice_problem.s(problem)) if answer.solution else None
    if result is None:
        message = f"answer {answer.id} has no practice problem"
        raise ApiError(409, ErrorCode.INVALID_MESSAGE_STATE, message)
    return PracticeProblem.model_validate(result)


def check_practice_answer(user: User, request: CheckPracticeSchema) -> PracticeResultSchema:
    result = _run_task(user, tasks.check_practice_answer.s(request.problem, request.answer))
    if result is None:
        raise ApiError(422, ErrorCode.INVALID_REQUEST, "problem is not valid solver input")
    return PracticeResultSchema.model_validate(result)


def _run_task(user: User, task: "Signature[None]") -> Any:
    queue = Queue(user.plan).value
    db.session.commit()  # Returns the connection to the pool before the wait.
    reply_key = f"practice:{uuid4()}"
    task.apply_async(kwargs={"reply_key": reply_key}, queue=queue, expires=TASK_TIMEOUT_SECONDS)
    reply = get_redis().blpop([reply_key], TASK_TIMEOUT_SECONDS)
    if reply is None:
        message = f"queue {queue} sent no reply within {TASK_TIMEOUT_SECONDS} s"
        raise ApiError(503, ErrorCode.QUEUE_TIMEOUT, message)
    return json.loads(reply[1])
