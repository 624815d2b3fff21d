"""Steps that multiply out brackets."""

import math

import sympy

from lemma.solver.algebra.conversion import Converter
from lemma.solver.algebra.derivation import Rewrite
from lemma.solver.errors import UnsupportedProblemError
from lemma.solver.syntax.latex import format_inline
from lemma.solver.syntax.nodes import (
    TWO,
    Constant,
    Negation,
    Node,
    Power,
    Product,
    Sum,
    contains_node,
    create_product,
    create_sum,
    get_terms,
    split_sign,
)
from lemma.solver.syntax.numbers import create_number, create_power, get_integer

MAX_EXPANDED_EXPONENT = 12


def distribute_product(node: Product, converter: Converter) -> Rewrite:
    """Multiply out the first pair of factors of a product that has a sum among them."""
    sums = [factor for factor in node.operands if isinstance(factor, Sum)]
    others = [factor for factor in node.operands if not isinstance(factor, Sum)]
    if len(sums) > 1:
        first, second, remaining = sums[0], sums[1], [*others, *sums[2:]]
        reason = "Multiply each term of the first bracket by each term of the second."
        multipliers = get_terms(first)
    else:
        multiplier = converter.to_node(converter.to_sympy(create_product(others)))
        multipliers, second, remaining = (multiplier,), sums[0], []
        reason = f"Multiply each term in the brackets by {format_inline(multiplier)}."
    if all(contains_node(Sum(part), Constant("i")) for part in (multipliers, second.operands)):
        reason += " Use $i^2 = -1$."
    terms = (
        converter.to_node(converter.to_sympy(left) * converter.to_sympy(right))
        for left in multipliers
        for right in second.operands
    )
    product = create_sum(terms)
    factors = [*remaining[: len(others)], product, *remaining[len(others) :]]
    return Rewrite(reason, Product(tuple(factors)) if remaining else product)


def is_expandable(node: Power) -> bool:
    return isinstance(node.base, Sum) and (get_integer(node.exponent) or 0) > 0


def expand_power(node: Power, converter: Converter) -> list[Rewrite]:
    exponent, terms = get_integer(node.exponent) or 0, node.base.children
    if exponent > MAX_EXPANDED_EXPONENT:
        raise UnsupportedProblemError(f"exponent {exponent} exceeds {MAX_EXPANDED_EXPONENT}")
    if exponent == 1:
        return [Rewrite("", node.base)]
    if len(terms) > 2:
        return [Rewrite("Write the power as a product.", Product((node.base,) * exponent))]
    if exponent == 2:
        return square_binomial(terms[0], terms[1], converter)
    expanded = converter.to_node(sympy.expand(converter.to_sympy(node)))
    coefficients = ", ".join(str(sympy.binomial(exponent, k)) for k in range(exponent + 1))
    reason = f"Use the binomial theorem. Row ${exponent}$ of Pascal's triangle is {coefficients}."
    return [
        Rewrite(reason, create_binomial_terms(terms[0], terms[1], exponent)),
        Rewrite("Simplify each term.", expanded),
    ]


def create_binomial_terms(first: Node, second: Node, exponent: int) -> Node:
    terms = []
    for index in range(exponent + 1):
        coefficient = create_number(math.comb(exponent, index))
        counts = ((first, exponent - index), (second, index))
        powers = (create_power(base, count) for base, count in counts if count > 0)
        terms.append(create_product([coefficient, *powers]))
    return create_sum(terms)


def square_binomial(first: Node, second: Node, converter: Converter) -> list[Rewrite]:
    sign, second = split_sign(second)
    operator = "+" if sign > 0 else "-"
    middle = Product((TWO, first, second))
    terms = (Power(first, TWO), middle if sign > 0 else Negation(middle), Power(second, TWO))
    values = [converter.to_node(converter.to_sympy(term)) for term in terms]
    reason = "Simplify each term."
    if contains_node(middle, Constant("i")):
        reason += " Use $i^2 = -1$."
    return [
        Rewrite(f"Use $(a {operator} b)^2 = a^2 {operator} 2ab + b^2$.", Sum(terms)),
        Rewrite(reason, create_sum(values)),
    ]
