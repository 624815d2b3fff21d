"""Sends a request to the module of its kind."""

from collections.abc import Callable

from lemma.solver.kinds import (
    derivative,
    expression,
    factorization,
    integers,
    integral,
    limit,
    percentages,
    relations,
    rounding,
    substitution,
    units,
    working,
)
from lemma.solver.outcome import Outcome
from lemma.solver.reading.request import Request, Task

SOLVERS: dict[Task, Callable[[Request], Outcome]] = {
    Task.SIMPLIFY: expression.simplify_expression,
    Task.EXPAND: expression.simplify_expression,
    Task.FACTOR: factorization.factor_expression,
    Task.SUBSTITUTE: substitution.evaluate_at_values,
    Task.ROUND: rounding.round_number,
    Task.PERCENT_BASE: percentages.find_percent_base,
    Task.PERCENT_RATE: percentages.find_percent_rate,
    Task.SOLVE: relations.solve_relations,
    Task.CHECK_WORK: working.check_working,
    Task.DERIVATIVE: derivative.solve_derivative,
    Task.INTEGRAL: integral.solve_integral,
    Task.LIMIT: limit.solve_limit,
    Task.GCD: integers.find_divisor_or_multiple,
    Task.LCM: integers.find_divisor_or_multiple,
    Task.COMMON_DENOMINATOR: integers.find_divisor_or_multiple,
    Task.PRIME_FACTORS: integers.factor_integer,
    Task.PRIME_FACTORIZATION: integers.factor_integer,
    Task.REMAINDER: integers.find_remainder,
    Task.CONVERT_UNITS: units.convert_units,
}


def solve_request(request: Request) -> Outcome:
    outcome = SOLVERS[request.task](request)
    if request.task is Task.SOLVE and request.place_count is not None:
        return rounding.round_roots(outcome, request.place_count)
    return outcome
