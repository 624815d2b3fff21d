"""Steps for quotients that hold sums, roots or imaginary numbers."""

import sympy

from lemma.solver.algebra.conversion import Converter, Expression
from lemma.solver.algebra.derivation import Rewrite
from lemma.solver.syntax.latex import format_inline
from lemma.solver.syntax.nodes import Product, Quotient, Sum, apply_sign, create_sum


def has_square_root(expression: Expression) -> bool:
    return any(
        factor == sympy.I or (factor.is_Pow and factor.exp.is_Rational and factor.exp.q == 2)
        for factor in sympy.Mul.make_args(expression)
    )


def get_square_roots(term: Expression) -> Expression:
    factors = filter(has_square_root, sympy.Mul.make_args(term))
    return sympy.Mul(*(sympy.I if f == sympy.I else sympy.sqrt(f.base) for f in factors))


def divides_under_root(numerator: Expression, denominator: Expression) -> bool:
    """Return whether the roots cancel as in √10/√2, which needs no rationalizing."""
    ratio = (get_square_roots(numerator) / get_square_roots(denominator)) ** 2
    return has_square_root(numerator) and sympy.denom(ratio) == 1


def rationalize_denominator(node: Quotient, converter: Converter) -> Rewrite | None:
    """Return the step that multiplies away a square root or i in the denominator, if any."""
    numerator, denominator = map(converter.to_sympy, node.children)
    if converter.root_notation != "radicals" and not denominator.is_number:
        return None
    terms = node.denominator.children if isinstance(node.denominator, Sum) else ()
    if len(terms) == 2 and any(map(has_square_root, sympy.Add.make_args(denominator))):
        multiplier = create_sum([terms[0], apply_sign(-1, terms[1])])
        name = f"the conjugate {format_inline(multiplier)}"
    elif has_square_root(denominator) and not divides_under_root(numerator, denominator):
        multiplier = converter.to_node(get_square_roots(denominator))
        name = format_inline(multiplier)
    else:
        return None
    result = Quotient(
        Product((node.numerator, multiplier)), Product((node.denominator, multiplier))
    )
    return Rewrite(f"Multiply the numerator and the denominator by {name}.", result)


def divide_expressions(
    node: Quotient, converter: Converter, splits_fractions: bool
) -> list[Rewrite]:
    numerator, denominator = map(converter.to_sympy, node.children)
    if not denominator.is_Add:
        terms = [converter.to_sympy(term) / denominator for term in node.numerator.children]
        is_exact = all(sympy.fraction(term)[1] == 1 for term in terms)
        if splits_fractions or is_exact or numerator.has(sympy.I):
            reason = f"Divide each term by {format_inline(node.denominator)}."
            return [Rewrite(reason, create_sum(map(converter.to_node, terms)))]
    quotient = numerator / denominator
    reduced = sympy.factor(quotient) if denominator.is_Add else sympy.expand(quotient)
    result = converter.to_fraction_node(reduced)
    is_unchanged = (
        isinstance(result, Quotient) and converter.to_sympy(result.denominator) == denominator
    )
    reason = (
        "Divide each term, and reduce." if isinstance(result, Sum) else "Cancel common factors."
    )
    return [Rewrite("" if is_unchanged else reason, result)]
