"""Steps of polynomial long division."""

import sympy

from lemma.solver.algebra.conversion import CONVERTER
from lemma.solver.algebra.derivation import Rewrite
from lemma.solver.algebra.rational_expressions import has_division
from lemma.solver.syntax.nodes import Node, Quotient, apply_sign, create_sum, find_variables


def derive_long_division(node: Node) -> list[Rewrite]:
    """Return no steps unless `node` divides a polynomial by a sum of no higher degree."""
    remainder, divisor = (sympy.expand(CONVERTER.to_sympy(part)) for part in node.children)
    if len(find_variables(node)) != 1 or any(map(has_division, node.children)):
        return []
    if not (divisor.is_Add and divisor.free_symbols and remainder.free_symbols):
        return []
    (symbol,) = divisor.free_symbols
    if not (remainder.is_polynomial(symbol) and divisor.is_polynomial(symbol)):
        return []
    if 0 < sympy.degree(sympy.gcd(remainder, divisor), symbol) < sympy.degree(divisor, symbol):
        return []  # Cancelling the common factor gives a simpler result.
    rewrites, quotient_terms = [], []
    while remainder != 0 and sympy.degree(remainder, symbol) >= sympy.degree(divisor, symbol):
        leading, divisor_leading = sympy.LT(remainder, symbol), sympy.LT(divisor, symbol)
        term = leading / divisor_leading
        product = sympy.expand(term * divisor)
        remainder -= product
        quotient_terms.append(CONVERTER.to_node(term))
        sign = -1 if remainder != 0 and sympy.LC(remainder, symbol) < 0 else 1
        rest = apply_sign(sign, Quotient(CONVERTER.to_node(sign * remainder), node.children[1]))
        reason = (
            f"Divide {CONVERTER.format_inline(leading)} by "
            f"{CONVERTER.format_inline(divisor_leading)} to get {CONVERTER.format_inline(term)}, "
            f"then subtract {CONVERTER.format_inline(product)}."
        )
        terms = quotient_terms if remainder == 0 else [*quotient_terms, rest]
        rewrites.append(Rewrite(reason, create_sum(terms)))
    return rewrites
