"""Sends a request to the module of its kind."""

from collections.abc import Callable

from lemma.solver.errors import UnsupportedProblemError
from lemma.solver.kinds.expression import factor_expression, simplify_expression
from lemma.solver.kinds.relations import solve_relations
from lemma.solver.outcome import Outcome
from lemma.solver.reading.request import Request, Task

SOLVERS: dict[Task, Callable[[Request], Outcome]] = {
    Task.SIMPLIFY: simplify_expression,
    Task.EXPAND: simplify_expression,
    Task.FACTOR: factor_expression,
    Task.SOLVE: solve_relations,
}


def solve_request(request: Request) -> Outcome:
    if request.task not in SOLVERS:
        raise UnsupportedProblemError(f"task {request.task} is not implemented")
    return SOLVERS[request.task](request)
