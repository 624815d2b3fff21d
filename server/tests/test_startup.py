"""The production entries refuse to start without valid settings, and load every task."""

import subprocess
import sys

import pytest
from pydantic import ValidationError

from dev.processes import SERVER_DIRECTORY
from dev.settings import create_default_variables
from lemma.base_app import TASK_MODULES
from lemma.settings import Settings

REQUIRED_VARIABLES = [
    "DATABASE_URL",
    "REDIS_URL",
    "SECRET_KEY",
    "STORAGE_URL",
    "TEXT_MODEL_NAME",
    "TEXT_MODEL_URL",
]
GUNICORN_ARGUMENTS = ["gunicorn", "lemma.wsgi:app", "--bind=127.0.0.1:0"]


def run_entry(arguments, variables):
    return subprocess.run(
        [sys.executable, "-m", *arguments],
        cwd=SERVER_DIRECTORY,
        env=variables,
        capture_output=True,
        text=True,
        timeout=120,
    )


def list_reported_variables(output):
    heading, *problems = output.splitlines()
    assert heading == "Invalid settings (see docs/configuration.md):"
    return sorted(problem.split(":")[0].strip() for problem in problems)


@pytest.mark.parametrize(
    "arguments",
    [GUNICORN_ARGUMENTS, ["lemma.worker", "free"], ["lemma.beat"]],
    ids=["web", "worker", "beat"],
)
def test_entry_names_each_missing_setting_and_exits(arguments):
    result = run_entry(arguments, {})

    assert result.returncode == 1
    assert list_reported_variables(result.stderr) == REQUIRED_VARIABLES


@pytest.mark.parametrize(
    ("name", "value"), [("guest_rate_limit", "200 an hour"), ("image_model_url", "localhost/v1")]
)
def test_malformed_optional_setting_is_refused(name, value):
    with pytest.raises(ValidationError, match=name):
        Settings(**{name: value})


def test_invalid_setting_is_reported_without_any_value():
    variables = {
        "DATABASE_URL": "mysql://lemma:hunter2@127.0.0.1/lemma",
        "REDIS_URL": ":hunter2@127.0.0.1",
        "SECRET_KEY": "hunter2",
        "TEXT_MODEL_API_KEY": "hunter2",
    }

    result = run_entry(GUNICORN_ARGUMENTS, variables)

    assert list_reported_variables(result.stderr) == REQUIRED_VARIABLES
    assert "hunter2" not in result.stdout + result.stderr


def test_unknown_storage_scheme_is_refused_at_startup():
    variables = create_default_variables(api_port=1) | {"STORAGE_URL": "s4://bucket"}

    result = run_entry(["lemma.worker", "maintenance"], variables)

    assert result.returncode == 1
    assert result.stderr.startswith("STORAGE_URL: scheme 's4' is unknown")


def test_worker_imports_the_module_of_every_task(app):
    tasks = app.extensions["celery"].tasks

    task_modules = {name.rpartition(".")[0] for name in tasks if name.startswith("lemma.")}

    assert task_modules == set(TASK_MODULES)
