"""Keeps CPU-bound work from blocking the other requests of a gevent web process."""

from collections.abc import Callable
from typing import ParamSpec, TypeVar

import gevent

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")


def run_in_thread(
    function: Callable[Parameters, Result], *args: Parameters.args, **kwargs: Parameters.kwargs
) -> Result:
    """Call `function` in a native thread, outside the application context, and wait for it."""
    result: Result = gevent.get_hub().threadpool.apply(function, args, kwargs)
    return result
