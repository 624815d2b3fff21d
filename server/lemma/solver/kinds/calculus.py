"""Derivatives, integrals and limits, each verified numerically."""

import sympy

from lemma.solver.algebra.conversion import Converter
from lemma.solver.algebra.derivation import Derivation
from lemma.solver.algebra.simplifier import Simplifier
from lemma.solver.calculus.derivatives import Differentiator
from lemma.solver.calculus.integrals import Integrator
from lemma.solver.calculus.limits import SIDES, LimitSolver
from lemma.solver.calculus.notation import choose_converter, start_derivation
from lemma.solver.errors import UnsupportedProblemError
from lemma.solver.outcome import NO_LIMIT, AntiderivativeAnswer, Form, Outcome, ValueAnswer
from lemma.solver.reading.request import Option, Request
from lemma.solver.syntax.latex import format_inline, format_latex
from lemma.solver.syntax.nodes import (
    ONE,
    ZERO,
    Call,
    Constant,
    Negation,
    Node,
    Quotient,
    Sum,
    Symbol,
    Verbatim,
    contains_call,
    contains_node,
    create_call,
    create_relation,
    find_variables,
    is_call,
    substitute_values,
    transform_tree,
)
from lemma.solver.syntax.numbers import get_integer
from lemma.solver.verification import calculus as checks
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
    is_correct = checks.is_derivative(body, problem.children[0], request.variables[0], order)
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


def solve_integral(request: Request) -> Outcome:
    problem, name = request.formulas[0], request.variables[0]
    integrand, variable, *bounds = problem.children
    derivation, converter = start_derivation(problem), choose_converter(problem)
    search = Derivation(create_call("integral", *derivation.current.children[:2]))
    if bounds:
        derivation.add_step("Find an antiderivative first.", search.current)
    search.apply_deriver(Integrator(converter).resolve_integrals)
    value = converter.to_sympy(search.current)
    tidied = sympy.powsimp(sympy.expand_mul(value, deep=False), combine="exp")
    search.add_change("Simplify.", converter.to_node(min(tidied, value, key=sympy.count_ops)))
    without_bars = transform_tree(search.current, remove_bars_around_root)
    if without_bars != search.current and checks.is_antiderivative(without_bars, integrand, name):
        search.add_step("The expression in the bars is positive, so drop them.", without_bars)
    derivation.add_steps(search.rewrites)
    antiderivative = search.current
    if bounds:
        evaluate_bounds(derivation, variable, bounds, converter)
        if find_variables(integrand, *bounds) not in ([name], []):
            raise UnsupportedProblemError("a definite integral with parameters is not verified")
        is_correct = checks.is_definite_integral(derivation.current, integrand, name, bounds)
        require_verified(is_correct, "the area differs from the integral")
        verification = "The area under the curve was computed numerically and matches."
        return Outcome(
            problem, derivation.rewrites, ValueAnswer(derivation.current, Form.ANY), verification
        )
    require_verified(
        checks.is_antiderivative(antiderivative, integrand, name), "derivative differs"
    )
    derivation.add_step("Add the constant of integration.", Sum((antiderivative, Symbol("C"))))
    verification = "The answer was differentiated numerically, and it gives back the integrand."
    if len(find_variables(integrand, variable)) > 1:
        verification += " The other letters were taken as positive constants."
    answer = AntiderivativeAnswer(antiderivative, Symbol(name))
    return Outcome(problem, derivation.rewrites, answer, verification)


def remove_bars_around_root(node: Node) -> Node:
    return node.children[0] if is_call(node, "abs") and contains_call(node, "root") else node


def evaluate_bounds(
    derivation: Derivation, variable: Node, bounds: list[Node], converter: Converter
) -> None:
    antiderivative, symbol = derivation.current, converter.to_sympy(variable)

    def evaluate_bound(bound: Node) -> Node:
        if not contains_node(bound, Constant("oo")):
            return substitute_values(antiderivative, {variable: bound})
        value = sympy.limit(converter.to_sympy(antiderivative), symbol, converter.to_sympy(bound))
        return converter.to_node(value)

    lower, upper = map(evaluate_bound, bounds)
    reason = (
        f"Subtract its value at {format_inline(bounds[0])} from its value at "
        f"{format_inline(bounds[1])}."
    )
    derivation.add_step(reason, Sum((upper, Negation(lower))))
    values = [converter.to_sympy(end) for end in (upper, lower)]
    ends = Sum((converter.to_node(values[0]), Negation(converter.to_node(values[1]))))
    derivation.add_change("Work out each value.", ends)
    derivation.add_step("Subtract.", converter.to_node(sympy.expand(values[0] - values[1])))


def solve_limit(request: Request) -> Outcome:
    problem, name = request.formulas[0], request.variables[0]
    derivation = start_derivation(problem)
    limit = derivation.current
    assert isinstance(limit, Call)
    solver = LimitSolver(limit, choose_converter(problem))
    derivation.add_steps(solver.derive_steps())
    body, _, target = problem.children
    sides = [side for side in SIDES[limit.name] if checks.sample_approach(body, name, target, side)]
    require_verified(bool(sides), "the function is undefined near the point")
    has_limit = derivation.current != NO_LIMIT.node
    for side in sides:
        value = derivation.current
        if not has_limit:
            value = solver.converter.to_node(solver.compute_limit(solver.value, side))
        require_verified(checks.is_limit(value, body, name, target, side), "nearby values differ")
    verification = (
        "The function was evaluated closer and closer to the point, and the values agree."
    )
    answer = ValueAnswer(derivation.current, Form.ANY) if has_limit else NO_LIMIT
    return Outcome(problem, derivation.rewrites, answer, verification)
