"""Conventions that the calculus modules share."""

import sympy

from lemma.solver.algebra.conversion import CONVERTER, Converter, Expression
from lemma.solver.algebra.derivation import Derivation
from lemma.solver.syntax.nodes import (
    Constant,
    Node,
    Power,
    Quotient,
    create_call,
    is_call,
    transform_tree,
)
from lemma.solver.syntax.numbers import contains_decimal, get_rational


def choose_converter(problem: Node) -> Converter:
    return Converter(prefers_decimal=contains_decimal(problem))


def start_derivation(problem: Node) -> Derivation:
    """Begin by rewriting what the rules of calculus do not cover."""
    derivation = Derivation(problem)
    reason = r"Change the base: $\log_b(a) = \frac{\ln(a)}{\ln(b)}$."
    derivation.add_change(reason, transform_tree(problem, change_logarithm_base))
    reason = "Write the root of a power as one power."
    derivation.add_change(reason, transform_tree(derivation.current, merge_odd_root))
    return derivation


def change_logarithm_base(node: Node) -> Node:
    if not is_call(node, "log"):
        return node
    argument, base = (create_call("ln", operand) for operand in node.children)
    return argument if node.children[1] == Constant("e") else Quotient(argument, base)


def merge_odd_root(node: Node) -> Node:
    """Rewrite ∛(x²) as x^(2/3), which SymPy's complex roots would treat differently."""
    if is_call(node, "root") and isinstance(power := node.children[0], Power):
        exponent, index = get_rational(power.exponent), get_rational(node.children[1])
        if exponent and index and (index % 2 or exponent.numerator % 2):
            return Power(power.base, CONVERTER.to_node(sympy.Rational(exponent / index)))
    return node


def simplify_result(value: Expression) -> Expression:
    """Return the shortest of a few standard forms. `sympy.simplify` is too slow for this."""
    if value.is_polynomial():
        expanded = sympy.expand(value)
        return value if sympy.count_ops(expanded) > 2 * sympy.count_ops(value) else expanded
    value = sympy.powsimp(sympy.together(value) if value.is_Mul else value, combine="exp")
    forms = [value, sympy.factor_terms(value)]
    has_sum_divisor = any(p.base.is_Add and p.exp.is_negative for p in value.atoms(sympy.Pow))
    if has_sum_divisor:
        numerator, denominator = sympy.fraction(sympy.together(value))
        is_rational = value.is_rational_function()
        forms.append(
            sympy.factor(value)
            if is_rational
            else sympy.factor_terms(numerator.expand()) / denominator
        )
    else:
        forms.append(sympy.expand_mul(value))
    return min(forms, key=sympy.count_ops)
