"""Keeps CPU-bound work from blocking the other requests of a gevent web process."""

from collections.abc import Callable
from typing import ParamSpec, TypeVar

import gevent
from gevent.util import wrap_errors

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")


def run_in_thread(
    function: Callable[Parameters, Result], *args: Parameters.args, **kwargs: Parameters.kwargs
) -> Result:
    """Call `function` in a native thread, outside the application context, and wait for it."""
    # The pool prints every exception that reaches it, including those that the caller handles.
    function_returning_errors = wrap_errors(Exception, function)
    outcome: Result = gevent.get_hub().threadpool.apply(function_returning_errors, args, kwargs)
    if isinstance(outcome, Exception):
        raise outcome
    return outcome
