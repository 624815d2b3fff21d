"""Finds an indefinite or definite integral and verifies it numerically."""

import sympy

from lemma.solver.algebra.conversion import Converter
from lemma.solver.algebra.derivation import Derivation, Rewrite
from lemma.solver.calculus.integrals import Integrator
from lemma.solver.calculus.notation import choose_converter, start_derivation
from lemma.solver.errors import UnsupportedProblemError
from lemma.solver.outcome import AntiderivativeAnswer, Form, Outcome, ValueAnswer
from lemma.solver.reading.request import Request
from lemma.solver.syntax.latex import format_inline
from lemma.solver.syntax.nodes import (
    Constant,
    Negation,
    Node,
    Sum,
    Symbol,
    contains_call,
    contains_node,
    create_call,
    find_variables,
    is_call,
    substitute_values,
    transform_tree,
)
from lemma.solver.verification.calculus import (
    is_antiderivative,
    is_definite_integral,
)
from lemma.solver.verification.comparison import require_verified


def solve_integral(request: Request) -> Outcome:
    problem, name = request.formulas[0], request.variables[0]
    integrand, variable, *bounds = problem.children
    derivation, converter = start_derivation(problem), choose_converter(problem)
    integral = create_call("integral", *derivation.current.children[:2])
    if bounds:
        derivation.add_step("Find an antiderivative first.", integral)
    derivation.add_steps(derive_antiderivative(integral, name, converter))
    antiderivative = derivation.current
    if bounds:
        if not set(find_variables(integrand, *bounds)) <= {name}:
            raise UnsupportedProblemError("a definite integral with parameters is not verified")
        evaluate_bounds(derivation, variable, bounds, converter)
        is_correct = is_definite_integral(derivation.current, integrand, name, bounds)
        require_verified(is_correct, "the area differs from the integral")
        value = ValueAnswer(derivation.current, Form.ANY)
        verification = "The area under the curve was computed numerically and matches."
        return Outcome(problem, derivation.rewrites, value, verification)
    require_verified(is_antiderivative(antiderivative, integrand, name), "derivative differs")
    derivation.add_step("Add the constant of integration.", Sum((antiderivative, Symbol("C"))))
    verification = "The answer was differentiated numerically, and it gives back the integrand."
    if len(find_variables(integrand, variable)) > 1:
        verification += " The other letters were taken as positive constants."
    answer = AntiderivativeAnswer(antiderivative, Symbol(name))
    return Outcome(problem, derivation.rewrites, answer, verification)


def derive_antiderivative(integral: Node, name: str, converter: Converter) -> list[Rewrite]:
    derivation = Derivation(integral)
    derivation.apply_deriver(Integrator(converter).resolve_integrals)
    value = converter.to_sympy(derivation.current)
    expanded = sympy.powsimp(sympy.expand_mul(value, deep=False), combine="exp")
    derivation.add_change("Simplify.", converter.to_node(min(expanded, value, key=sympy.count_ops)))
    unwrapped = transform_tree(derivation.current, remove_absolute_value_of_root)
    if unwrapped != derivation.current and is_antiderivative(unwrapped, integral.children[0], name):
        derivation.add_step("The expression in the bars is positive, so drop them.", unwrapped)
    return derivation.rewrites


def remove_absolute_value_of_root(node: Node) -> Node:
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
