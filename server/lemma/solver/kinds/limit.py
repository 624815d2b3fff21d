"""Finds a limit and verifies it numerically."""

from lemma.solver.calculus.limits import SIDES, LimitSolver
from lemma.solver.calculus.notation import choose_converter, start_derivation
from lemma.solver.outcome import NO_LIMIT, Form, Outcome, ValueAnswer
from lemma.solver.reading.request import Request
from lemma.solver.syntax.nodes import (
    Call,
)
from lemma.solver.verification.calculus import is_limit, sample_approach
from lemma.solver.verification.comparison import require_verified


def solve_limit(request: Request) -> Outcome:
    problem, name = request.formulas[0], request.variables[0]
    derivation = start_derivation(problem)
    limit = derivation.current
    assert isinstance(limit, Call)
    solver = LimitSolver(limit, choose_converter(problem))
    derivation.add_steps(solver.derive_steps())
    body, _, target = problem.children
    sides = [side for side in SIDES[limit.name] if sample_approach(body, name, target, side)]
    require_verified(bool(sides), "the function is undefined near the point")
    has_limit = derivation.current != NO_LIMIT.node
    for side in sides:
        value = derivation.current
        if not has_limit:
            value = solver.converter.to_node(solver.compute_limit(solver.value, side))
        require_verified(is_limit(value, body, name, target, side), "nearby values differ")
    verification = (
        "The function was evaluated closer and closer to the point, and the values agree."
    )
    answer = ValueAnswer(derivation.current, Form.ANY) if has_limit else NO_LIMIT
    return Outcome(problem, derivation.rewrites, answer, verification)
