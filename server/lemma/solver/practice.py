"""Creates an equation of the same shape as a solved one, with other numbers."""

import itertools
import random
from collections.abc import Iterator
from fractions import Fraction

import sympy

from lemma.solver.algebra.conversion import CONVERTER, Converter
from lemma.solver.errors import UnsupportedProblemError
from lemma.solver.kinds.dispatch import solve_request
from lemma.solver.outcome import Outcome, RootsAnswer
from lemma.solver.reading.reader import read_request
from lemma.solver.results import PracticeProblem
from lemma.solver.syntax.latex import format_latex
from lemma.solver.syntax.nodes import (
    Call,
    Node,
    Number,
    Power,
    Relation,
    Symbol,
    contains_node,
    contains_type,
    has_nested_sum,
    is_call,
    is_fraction,
)
from lemma.solver.syntax.numbers import contains_decimal, count_decimal_places, get_rational

VARIATION_COUNT = 40
SHIFTS = (1, 2, 3, 4, 5, -1, -2, -3)


def create_similar_problem(outcome: Outcome, seed: int) -> PracticeProblem | None:
    answer, equation = outcome.answer, outcome.problem
    if not (outcome.has_practice and isinstance(answer, RootsAnswer) and answer.variable):
        return None
    generator = random.Random(seed)
    variations = (vary_numbers(equation, generator) for _ in range(VARIATION_COUNT))
    simple_variations = (node for node in variations if has_simple_roots(node, answer))
    shifted = generate_shifted_equations(equation, answer.variable, generator)
    for candidate in itertools.chain(simple_variations, shifted):
        formula = format_latex(candidate)
        try:
            solved = solve_request(read_request(formula))
        except UnsupportedProblemError:
            continue
        roots = solved.answer.roots if isinstance(solved.answer, RootsAnswer) else ()
        if len(roots) == len(answer.roots) and roots != answer.roots:
            return PracticeProblem(text=formula, formula=format_latex(solved.problem))
    return None


def vary_numbers(node: Node, generator: random.Random) -> Node:
    """Change each number by a few units of its last digit, but no exponent, base or index."""
    if isinstance(node, Number) and node.value not in (0, 1):
        unit = Fraction(1, 10 ** (count_decimal_places(node.value) or 0))
        value = node.value + unit * generator.randint(-3, 5)
        return Number(value) if value > unit else node
    if isinstance(node, Power) or is_call(node, "root", "log"):
        return node.with_children([vary_numbers(node.children[0], generator), node.children[1]])
    if get_rational(node) is not None and is_fraction(node):
        return node
    return node.with_children([vary_numbers(child, generator) for child in node.children])


def has_simple_roots(equation: Node, original: RootsAnswer) -> bool:
    """Return whether `equation` is a polynomial with as many small rational roots as `original`."""
    left, right = map(CONVERTER.to_sympy, equation.children)
    difference = left - right
    if (
        contains_type(equation, Call)
        or not difference.is_polynomial()
        or not difference.free_symbols
    ):
        return False
    denominators = [(get_rational(root) or Fraction(1)).denominator for root in original.roots]
    roots = sympy.Poly(difference, *difference.free_symbols).ground_roots()
    return len(roots) == len(original.roots) and all(
        root.is_Rational and root.q <= max(denominators) for root in roots
    )


def generate_shifted_equations(
    equation: Node, variable: Symbol, generator: random.Random
) -> Iterator[Node]:
    """Replace x by x + k, which moves every root by k and so keeps the equation solvable."""
    for shift in generator.sample(SHIFTS, len(SHIFTS)):
        yield shift_variable(equation, variable, shift)


def shift_variable(node: Node, variable: Symbol, shift: int) -> Node:
    """Multiply out the parts that were written without brackets, and keep the other brackets."""
    if not contains_node(node, variable):
        return node
    if not isinstance(node, Relation) and not has_nested_sum(node):
        value, symbol = CONVERTER.to_sympy(node), CONVERTER.to_sympy(variable)
        if value.is_polynomial(symbol) and not contains_type(node, Call):
            converter = Converter(prefers_decimal=contains_decimal(node))
            return converter.to_node(sympy.expand(value.subs(symbol, symbol + shift)))
    return node.with_children([shift_variable(child, variable, shift) for child in node.children])
