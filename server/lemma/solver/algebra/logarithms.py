"""Combines a sum of logarithms into one."""

import math
from fractions import Fraction

from lemma.solver.algebra.functions import get_logarithm_base
from lemma.solver.syntax.nodes import (
    Node,
    Quotient,
    create_product,
    get_factors,
    get_terms,
    is_call,
    split_sign,
)
from lemma.solver.syntax.numbers import create_power, get_rational

LOGARITHM_RULES = (
    "Combine the logarithms: a sum becomes a product, a difference a quotient "
    "and a coefficient an exponent."
)


def combine_logarithms(node: Node) -> Node | None:
    """Return None unless every term is a rational multiple of a logarithm in the same base."""
    factors, divisors, logarithms = list[Node](), list[Node](), list[Node]()
    for sign, term in map(split_sign, get_terms(node)):
        *multipliers, logarithm = get_factors(term)
        coefficients = [get_rational(multiplier) or Fraction(0) for multiplier in multipliers]
        exponent = math.prod(coefficients, start=Fraction(sign))
        if not exponent or not is_call(logarithm, "ln", "log"):
            return None
        argument = logarithm.children[0]
        power = create_power(argument, abs(exponent))
        (factors if exponent > 0 else divisors).append(power)
        logarithms.append(logarithm)
    if len(set(map(get_logarithm_base, logarithms))) > 1:
        return None
    product = create_product(factors)
    argument = Quotient(product, create_product(divisors)) if divisors else product
    return logarithms[0].with_children([argument, *logarithms[0].children[1:]])
