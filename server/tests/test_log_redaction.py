"""The JSON formatter on library records that tests/faults/test_logs.py cannot provoke."""

import json
import logging
import warnings

import pytest

from lemma.observability.logs import create_formatter


def format_record(logger_name, message, *arguments):
    record = logging.LogRecord(logger_name, logging.ERROR, "", 0, message, arguments, None)
    return json.loads(create_formatter("json").format(record))["event"]


@pytest.mark.parametrize(
    ("message", "arguments", "expected"),
    [
        ("pid %d failed on %s", (7, "/messages?query=private"), "pid 7 failed on [redacted]"),
        ("cannot connect: %s", (ConnectionError("private"),), "cannot connect: ConnectionError"),
        ("task raised %(exc)s", ({"exc": "private"},), "task raised [redacted]"),
        (ValueError("private"), (), "ValueError"),
    ],
)
def test_library_message_keeps_only_numbers_and_exception_types(message, arguments, expected):
    assert format_record("celery.worker", message, *arguments) == expected


def test_python_warning_keeps_only_its_location_and_category():
    message = warnings.formatwarning("input: private", UserWarning, "module.py", 7)

    assert format_record("py.warnings", message) == "module.py:7: UserWarning"


def test_own_message_keeps_its_arguments():
    assert format_record("lemma.answers", "failed with %s", "timeout") == "failed with timeout"
