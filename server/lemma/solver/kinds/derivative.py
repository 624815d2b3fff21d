"""Finds a derivative, optionally at a point, and verifies it numerically."""

from lemma.solver.algebra.conversion import Converter
from lemma.solver.algebra.derivation import Derivation
from lemma.solver.algebra.simplifier import Simplifier
from lemma.solver.calculus.derivatives import Differentiator
from lemma.solver.calculus.limits import LimitSolver
from lemma.solver.calculus.notation import choose_converter, start_derivation
from lemma.solver.outcome import Form, Outcome, ValueAnswer
from lemma.solver.reading.request import Option, Request
from lemma.solver.syntax.latex import format_inline, format_latex
from lemma.solver.syntax.nodes import (
    ONE,
    ZERO,
    Negation,
    Node,
    Quotient,
    Sum,
    Symbol,
    Verbatim,
    create_call,
    create_relation,
    find_variables,
    substitute_values,
)
from lemma.solver.syntax.numbers import get_integer
from lemma.solver.verification.calculus import is_derivative
from lemma.solver.verification.comparison import are_equivalent, is_defined, require_verified


def solve_derivative(request: Request) -> Outcome:
    problem, *points = request.formulas
    derivation, converter = start_derivation(problem), choose_converter(problem)
    body, variable, order_node = derivation.current.children
    order = get_integer(order_node) or 1
    for index in range(order):
        if index:
            step = create_call("derivative", body, variable, ONE)
            derivation.add_step(f"Differentiate again, for derivative number ${index + 1}$.", step)
        if Option.DEFINITION in request.options and has_difference_quotient(body, converter):
            apply_definition(derivation, body, variable, converter)
        else:
            derivation.add_steps(Differentiator(variable, converter).derive_derivative(body))
        body = derivation.current
    is_correct = is_derivative(body, problem.children[0], request.variables[0], order)
    require_verified(is_correct, "the slope differs from the derivative")
    for point in points:
        value = substitute_values(body, {variable: point})
        assignment = create_relation(variable, point)
        derivation.add_step(f"Substitute {format_inline(assignment)}.", value)
        function_value = substitute_values(problem.children[0], {variable: point})
        require_verified(is_defined(function_value), "the function is undefined at the point")
        require_verified(is_defined(value), "the derivative is undefined at the point")
        derivation.apply_deriver(Simplifier(converter).derive_steps)
        require_verified(are_equivalent(value, derivation.current), "values differ")
        problem = Verbatim(
            rf"\left. {format_latex(problem)} \right|_{{{format_latex(assignment)}}}", ""
        )
    verification = (
        "The slope of the function was measured numerically at several points and matches."
    )
    answer = ValueAnswer(derivation.current, Form.SIMPLIFIED if points else Form.ANY)
    return Outcome(problem, derivation.rewrites, answer, verification)


def has_difference_quotient(body: Node, converter: Converter) -> bool:
    """Return whether the limit of the difference quotient of `body` is found by algebra alone."""
    return bool(converter.to_sympy(body).is_algebraic_expr()) and "h" not in find_variables(body)


def apply_definition(
    derivation: Derivation, body: Node, variable: Node, converter: Converter
) -> None:
    step = Symbol("h")
    shifted = substitute_values(body, {variable: Sum((variable, step))})
    limit = create_call("limit", Quotient(Sum((shifted, Negation(body))), step), step, ZERO)
    derivation.add_step("Write the limit of the difference quotient.", limit)
    derivation.add_steps(LimitSolver(limit, converter).derive_steps())
