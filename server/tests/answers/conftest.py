"""Fixtures that add the stand-in model, the solver pool and a worker to the app."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import closing
from threading import Thread

import httpx
import pytest

from dev.model_server.control import ScriptRegistry
from dev.model_server.server import create_server
from lemma.solver.pool import SolverPool
from tests.answers.helpers import ScriptedModel, send_question


@pytest.fixture(scope="session")
def model_server():
    server = create_server(0)
    Thread(target=server.serve_forever, daemon=True).start()
    yield server
    server.shutdown()


@pytest.fixture(scope="session")
def model_http_client(model_server):
    with httpx.Client(base_url=f"http://127.0.0.1:{model_server.port}") as http_client:
        yield http_client


@pytest.fixture(autouse=True)
def model(model_server, model_http_client, settings):
    """The stand-in, on loopback and without scripts, as the app's text and image model."""
    model_server.app.extensions["script_registry"] = ScriptRegistry()
    url = f"{model_http_client.base_url}/v1"
    settings.text_model_url = settings.image_model_url = url
    settings.image_model_size = "64x64"
    return ScriptedModel(model_http_client)


@pytest.fixture(scope="session", autouse=True)
def solver(migrated_app):
    with closing(SolverPool(process_count=1)) as pool:
        pool.start()
        migrated_app.extensions["solver"] = pool
        yield pool


@pytest.fixture
def start_worker(model, run_queued_tasks):
    """Return a function that runs a queue's tasks in another thread, and returns its future."""
    executor = ThreadPoolExecutor()
    yield lambda queue_name="free": executor.submit(run_queued_tasks, queue_name)
    model.resume_replies()
    executor.shutdown()


@pytest.fixture
def ask(client, run_queued_tasks):
    """Return a function that sends a question, runs the worker and reads the whole stream."""

    def ask_question(*args, **fields):
        stream = send_question(client, *args, **fields)
        run_queued_tasks("free")
        return stream.read_until("end")

    return ask_question
