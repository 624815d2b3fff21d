"""Runs the solver in separate processes, under a time limit and a memory limit.

This module never imports SymPy or pint: only the solver processes load them.
"""

import importlib
import logging
import multiprocessing
import os
import resource
import sys
import threading
from concurrent.futures import CancelledError
from typing import Any, TypeVar

from pebble import ProcessPool

from lemma.solver.prefilter import may_be_problem
from lemma.solver.results import AnswerVerdict, PracticeProblem, Solution, StepCorrection

TIMEOUT_SECONDS = 2
# Includes the time in the queue. A task of a pool that was stopped would otherwise never end.
MAX_WAIT_SECONDS = 20
MEMORY_LIMIT_BYTES = 512 * 1024 * 1024
WARMUP_MODULE = "lemma.solver.warmup"
ResultT = TypeVar("ResultT")
logger = logging.getLogger(__name__)


def initialize_process() -> None:
    importlib.import_module(WARMUP_MODULE)
    # macOS rejects this limit, so a development machine has only the timeout.
    if sys.platform != "darwin":
        resource.setrlimit(resource.RLIMIT_AS, (MEMORY_LIMIT_BYTES, MEMORY_LIMIT_BYTES))


def run_task(task_name: str, *arguments: object) -> Any:
    try:
        return getattr(importlib.import_module("lemma.solver.tasks"), task_name)(*arguments)
    except MemoryError:
        os._exit(1)  # The heap may stay exhausted; pebble replaces the process.
    except Exception as error:
        # Some SymPy and lark exceptions cannot be unpickled, which would break the pool.
        raise RuntimeError(f"task {task_name} raised {type(error).__name__}") from error


def stop_pool(pool: ProcessPool) -> None:
    pool.stop()  # type: ignore[no-untyped-call]
    pool.join()


class SolverPool:
    """Thread-safe. A task over its limits ends only its own process, which is then replaced."""

    def __init__(self, process_count: int = 2) -> None:
        self._process_count = process_count
        self._lock = threading.Lock()
        self._pool: ProcessPool | None = self._create_pool()

    def start(self) -> None:
        """Block until a process is ready, which takes a few seconds."""
        self._get_pool().schedule(os.getpid).result()

    def close(self) -> None:
        with self._lock:
            pool, self._pool = self._pool, None
        if pool:
            stop_pool(pool)

    def solve_problem(self, text: str) -> Solution | None:
        """Return None unless the whole of `text` is understood and its result is verified."""
        if not may_be_problem(text):
            return None
        return self._run_task("solve_problem", (text,), fallback=None)

    def check_answer(self, problem_text: str, answer: str) -> AnswerVerdict:
        """An answer is correct if it is equivalent, complete and in the requested form."""
        fallback: AnswerVerdict = "unreadable"
        return self._run_task("check_answer", (problem_text, answer), fallback)

    def find_step_corrections(self, answer_markdown: str) -> list[StepCorrection]:
        """Return the purely numeric equalities in `answer_markdown` that are false."""
        if "=" not in answer_markdown:
            return []
        return self._run_task("find_step_corrections", (answer_markdown,), fallback=[])

    def create_practice_problem(self, problem_text: str, seed: int) -> PracticeProblem | None:
        """Return a similar equation, which is the same for the same `seed`."""
        return self._run_task("create_practice_problem", (problem_text, seed), fallback=None)

    def _create_pool(self) -> ProcessPool:
        context = multiprocessing.get_context("forkserver")
        context.set_forkserver_preload([WARMUP_MODULE])
        return ProcessPool(self._process_count, initializer=initialize_process, context=context)

    def _get_pool(self) -> ProcessPool:
        """Replace a pool that broke, as it does when its fork server is killed."""
        with self._lock:
            if self._pool is None:
                raise RuntimeError("the solver pool is closed")
            if not self._pool.active:
                stop_pool(self._pool)
                self._pool = self._create_pool()
            return self._pool

    def _run_task(
        self, task_name: str, arguments: tuple[object, ...], fallback: ResultT
    ) -> ResultT:
        try:
            future = self._get_pool().schedule(
                run_task, [task_name, *arguments], timeout=TIMEOUT_SECONDS
            )
            result: ResultT = future.result(MAX_WAIT_SECONDS)
        except (OSError, RuntimeError, CancelledError) as error:
            # TimeoutError and pebble's ProcessExpired are both OSErrors.
            logger.warning("solver task %s failed: %r", task_name, error)
            return fallback
        return result
