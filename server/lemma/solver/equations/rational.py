"""Steps for an equation with the variable in a denominator."""

import sympy

from lemma.solver.algebra.conversion import Expression
from lemma.solver.algebra.derivation import Derivation, Rewrite
from lemma.solver.algebra.factoring import create_factored_node
from lemma.solver.algebra.rational_expressions import (
    derive_operand,
    factor_fraction,
    list_divisors,
    multiply_numerator,
    split_fraction,
)
from lemma.solver.equations.context import Context, RelationDerivation
from lemma.solver.syntax.latex import format_inline
from lemma.solver.syntax.nodes import (
    Node,
    Relation,
    apply_sign,
    create_relation,
    create_sum,
    get_terms,
    split_sign,
)
from lemma.solver.syntax.numbers import contains_decimal


def find_denominators(node: Node, context: Context) -> list[Node]:
    """Return the denominators that hold the variable, counting bases of negative powers."""
    return list(filter(context.has_variable, list_divisors(node)))


def find_excluded_values(node: Node, context: Context) -> list[Expression]:
    values = set()
    for denominator in map(context.converter.to_sympy, find_denominators(node, context)):
        if denominator.free_symbols == {context.symbol}:
            roots = sympy.roots(sympy.numer(sympy.together(denominator)), context.symbol)
            values |= {root for root in roots if root.is_real}
    return sorted(values)


def solve_rational(relation: Relation, context: Context) -> list[Rewrite]:
    derivation = RelationDerivation(relation)
    derivation.derive_children(derive_terms)
    sides = [get_terms(side) for side in derivation.relation.operands]
    if not contains_decimal(relation):
        factored = [
            create_sum(factor_fraction(term, includes_numerator=False) for term in side)
            for side in sides
        ]
        derivation.add_change("Factor the denominators.", relation.with_children(factored))
    denominators = [split_fraction(term)[2] for side in sides for term in side]
    common = sympy.lcm_list([context.converter.to_sympy(node) for node in denominators])
    common_node = split_sign(create_factored_node(common))[1]
    products = [create_sum(multiply_term(t, common_node, context) for t in side) for side in sides]
    reason = f"Multiply both sides by the common denominator {format_inline(common_node)}."
    restrictions = [
        format_inline(create_relation(context.variable, context.converter.to_node(value), "!="))
        for value in find_excluded_values(relation, context)
    ]
    if restrictions:
        reason += f" A denominator can't be zero, so {' and '.join(restrictions)}."
    derivation.add_step(reason, relation.with_children(products))
    return derivation.solve_cases(context)


def derive_terms(side: Node) -> list[Rewrite]:
    """Write each term of `side` as a simple fraction."""
    if len(get_terms(side)) == 1:
        return derive_operand(side)
    derivation = Derivation(side)
    derivation.derive_children(derive_operand)
    return derivation.rewrites


def multiply_term(term: Node, multiplier: Node, context: Context) -> Node:
    sign, numerator, denominator = split_fraction(term)
    ratio = sympy.cancel(
        context.converter.to_sympy(multiplier) / context.converter.to_sympy(denominator)
    )
    ratio_sign, rest = split_sign(create_factored_node(ratio))
    return apply_sign(sign * ratio_sign, multiply_numerator(numerator, rest, context.converter))
