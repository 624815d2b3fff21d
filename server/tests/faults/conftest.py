"""One stack of real processes, which the tests of this package share."""

from contextlib import ExitStack, closing
from http.client import HTTPConnection

import httpx
import pytest

from dev.stack.process import TIMEOUT_SECONDS
from dev.stack.stack import run_stack
from lemma.billing.models import Plan
from tests.answers.helpers import ScriptedModel
from tests.faults.helpers import CONCURRENCY

VARIABLES = {
    "WEB_CONCURRENCY": "2",
    "PREMIUM_CONCURRENCY": str(CONCURRENCY),
    "FREE_CONCURRENCY": str(CONCURRENCY),
    "SOLVER_PROCESS_COUNT": "1",
    "TEXT_MODEL_TIMEOUT_SECONDS": "120",
    "FREE_QUEUE_TIMEOUT_SECONDS": "9",
    "ANSWER_LEASE_SECONDS": "5",
}


@pytest.fixture(scope="package")
def shared_stack():
    with run_stack("faults", VARIABLES) as stack:
        yield stack


@pytest.fixture
def stack(shared_stack):
    """The stack. After the test, added processes are killed and ended ones are restarted."""
    original_processes = list(shared_stack.processes)
    yield shared_stack
    for process in shared_stack.processes[len(original_processes) :]:
        shared_stack.remove_process(process)
    for process in original_processes:
        if not process.is_running:
            process.start()
            process.wait_until_ready()


@pytest.fixture
def model(stack):
    with httpx.Client(base_url=stack.model.url, trust_env=False) as http_client:
        model = ScriptedModel(http_client)
        yield model
        model.resume_replies()


@pytest.fixture
def create_client(stack):
    """Return a function that creates a client for a new user on a plan."""
    with ExitStack() as exit_stack:
        yield lambda plan: exit_stack.enter_context(closing(stack.create_client(plan)))


@pytest.fixture
def client(create_client):
    return create_client(Plan.PREMIUM)


@pytest.fixture
def connect(stack):
    """Return a function that creates a plain connection to the web server."""
    with ExitStack() as exit_stack:
        yield lambda: exit_stack.enter_context(
            closing(HTTPConnection("127.0.0.1", stack.web.port, timeout=TIMEOUT_SECONDS))
        )
