"""Decides whether relations are an equation, an inequality or a system, and for which unknown."""

from lemma.solver.algebra.conversion import Converter
from lemma.solver.equations.context import Context
from lemma.solver.equations.dispatch import derive_solutions
from lemma.solver.errors import UnsupportedProblemError
from lemma.solver.kinds.equation import solve_equation
from lemma.solver.kinds.inequality import solve_inequality
from lemma.solver.kinds.system import solve_system
from lemma.solver.outcome import Outcome
from lemma.solver.reading.request import Option, Request
from lemma.solver.syntax.nodes import (
    Conjunction,
    Node,
    Relation,
    Symbol,
    contains_call,
    find_variables,
)
from lemma.solver.syntax.numbers import contains_decimal


def create_context(
    variable_name: str, formulas: tuple[Node, ...], options: frozenset[Option]
) -> Context:
    has_decimal = any(contains_decimal(f) or contains_call(f, "percent") for f in formulas)
    converter = Converter(
        (has_decimal or Option.DECIMAL in options) and Option.FRACTION not in options
    )
    allows_complex = Option.REAL not in options
    return Context(Symbol(variable_name), converter, derive_solutions, options, allows_complex)


def solve_relations(request: Request) -> Outcome:
    formulas, names = request.formulas, find_variables(*request.formulas)
    if not names or not set(request.variables) <= set(names):
        raise UnsupportedProblemError(f"variables {request.variables} are not among {names}")
    equations = [f for f in formulas if isinstance(f, Relation) and f.is_equation]
    inequalities = tuple(formula for formula in formulas if formula not in equations)
    context = create_context((*request.variables, *names)[0], formulas, request.options)
    if Option.COMPLEX in request.options and inequalities:
        raise UnsupportedProblemError("complex numbers have no order")
    if len(equations) > 1 and not inequalities:
        return require_steps(solve_system(equations, request.variables, context))
    if len(equations) == 1 and len(request.variables or names) == 1:
        return require_steps(solve_equation(equations[0], inequalities, context))
    if equations or len(names) > 1:
        raise UnsupportedProblemError(f"no single unknown is named among {names}")
    return require_steps(
        solve_inequality(formulas[0] if len(formulas) == 1 else Conjunction(formulas), context)
    )


def require_steps(outcome: Outcome) -> Outcome:
    """Reject a statement such as "x = 5", which asks nothing."""
    if not any(rewrite.reason for rewrite in outcome.rewrites):
        raise UnsupportedProblemError("the relation is already solved")
    return outcome
