"""The quadratic formula and completing the square."""

import sympy

from lemma.solver.algebra.conversion import Expression
from lemma.solver.algebra.derivation import Rewrite
from lemma.solver.equations.context import Context, RelationDerivation
from lemma.solver.equations.linear import (
    collect_variable_terms,
    divide_sides,
    simplify_sides,
    subtract_from_sides,
)
from lemma.solver.syntax.latex import format_latex
from lemma.solver.syntax.nodes import (
    NO_SOLUTION,
    TWO,
    Negation,
    Node,
    Power,
    Product,
    Quotient,
    Sum,
    create_call,
    create_disjunction,
    create_relation,
)
from lemma.solver.syntax.numbers import create_number


def apply_quadratic_formula(derivation: RelationDerivation, context: Context) -> list[Rewrite]:
    converter, variable = context.converter, context.variable
    a, b, c = sympy.Poly(derivation.get_sides(context)[0], context.symbol).all_coeffs()
    a_node, b_node, c_node = map(converter.to_node, (a, b, c))
    discriminant = sympy.expand(b**2 - 4 * a * c)

    def create_formula(offset: Node, denominator: Node) -> Node:
        numerator = create_call("plus_minus", converter.to_node(-b), offset)
        return create_relation(variable, Quotient(numerator, denominator))

    written = Sum((Power(b_node, TWO), Negation(Product((create_number(4), a_node, c_node)))))
    derivation.add_step(
        rf"Use the quadratic formula ${format_latex(variable)} = "
        r"\frac{-b \pm \sqrt{b^2 - 4ac}}{2a}$ with "
        f"$a = {format_latex(a_node)}$, $b = {format_latex(b_node)}$ "
        f"and $c = {format_latex(c_node)}$.",
        create_formula(create_call("root", written, TWO), Product((TWO, a_node))),
    )
    denominator = converter.to_node(2 * a)
    root = create_call("root", converter.to_node(discriminant), TWO)
    derivation.add_step("Work out the discriminant.", create_formula(root, denominator))
    if discriminant.is_negative and not context.allows_complex:
        derivation.add_step("A negative number has no real square root.", NO_SOLUTION)
        return derivation.rewrites
    offset = sympy.sqrt(discriminant)
    reason = "Simplify the root."
    if discriminant.is_negative:
        reason += r" Use $\sqrt{-1} = i$."
    derivation.add_change(reason, create_formula(converter.to_node(offset), denominator))
    roots = (converter.to_fraction_node((-b + sign * offset) / (2 * a)) for sign in (-1, 1))
    reason = "Simplify." if offset == 0 else "Write the two solutions separately, and simplify."
    derivation.add_step(reason, create_disjunction(create_relation(variable, r) for r in roots))
    return derivation.rewrites


def complete_square(derivation: RelationDerivation, context: Context) -> Power:
    """Bring a quadratic equation to `(x + p)² = q` and return the square."""
    simplify_sides(derivation, context)
    collect_variable_terms(derivation, context)
    a, b, c = sympy.Poly(derivation.get_sides(context)[0], context.symbol).all_coeffs()
    if b**2 == 4 * a * c and b != 0 and sympy.sqrt(a).is_Integer:
        root = sympy.sqrt(a)
        return write_square(derivation, root * context.symbol + b / (2 * root), context)
    subtract_from_sides(derivation, context, c)
    divide_sides(derivation, context, a)
    if b == 0:
        return Power(context.variable, TWO)
    converter, half = context.converter, b / (2 * a)
    left, right = (side + half**2 for side in derivation.get_sides(context))
    derivation.add_step(
        f"Half of {converter.format_inline(b / a)} is {converter.format_inline(half)}. "
        f"Add its square, {converter.format_inline(half**2)}, to both sides.",
        context.create_equation(left, right),
    )
    return write_square(derivation, context.symbol + half, context)


def write_square(derivation: RelationDerivation, base: Expression, context: Context) -> Power:
    square = Power(context.converter.to_node(base), TWO)
    derivation.add_step(
        "Write the left side as a square.", create_relation(square, derivation.relation.right)
    )
    return square
