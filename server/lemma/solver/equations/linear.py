"""Steps for a linear equation or inequality, also one with other letters as constants."""

import math
from collections.abc import Callable
from dataclasses import replace

import sympy

from lemma.solver.algebra.conversion import Expression
from lemma.solver.algebra.derivation import Rewrite
from lemma.solver.algebra.real_sets import REVERSED_OPERATORS
from lemma.solver.algebra.simplifier import Simplifier
from lemma.solver.equations.context import Context, RelationDerivation
from lemma.solver.errors import UnsupportedProblemError
from lemma.solver.syntax.nodes import (
    ALL_NUMBERS,
    NO_SOLUTION,
    Node,
    Product,
    Quotient,
    Relation,
    apply_sign,
    create_product,
    create_sum,
    get_factors,
    get_terms,
    is_fraction,
    split_sign,
)
from lemma.solver.syntax.numbers import get_rational
from lemma.solver.verification.comparison import compile_statement


def solve_linear(relation: Relation, context: Context) -> list[Rewrite]:
    derivation = RelationDerivation(relation)
    simplify_sides(derivation, context)
    index = 1 if len(relation.operands) > 2 else 0
    if index == 0:
        collect_variable_terms(derivation, context)
    if not context.has_variable(derivation.relation):
        return conclude_without_variable(derivation)
    side = derivation.get_sides(context)[index]
    constant, variable_part = side.as_independent(context.symbol, as_Add=True)
    coefficient = sympy.expand(variable_part / context.symbol)
    if coefficient.has(context.symbol):
        raise UnsupportedProblemError(f"relation {relation} is not linear in {context.variable}")
    subtract_from_sides(derivation, context, constant)
    if coefficient.is_Add:
        product = Product((context.converter.to_node(coefficient), context.variable))
        operands = [
            product if i == index else o for i, o in enumerate(derivation.relation.operands)
        ]
        reason = f"Factor out {context.converter.format_inline(context.symbol)}."
        derivation.add_step(reason, derivation.relation.with_children(operands))
    divide_sides(derivation, context, coefficient)
    return derivation.rewrites


def describe_sides(relation: Relation) -> str:
    return "both sides" if len(relation.operands) == 2 else "all three parts"


def simplify_sides(derivation: RelationDerivation, context: Context) -> None:
    clear_fractions(derivation, context)
    derivation.derive_children(Simplifier(context.converter).derive_steps)


def split_coefficient(term: Node, context: Context) -> tuple[Expression, Node]:
    """Return the rational coefficient of `term`, and the rest of it as written."""
    sign, term = split_sign(term)
    coefficient, rest = sympy.Integer(sign), list[Node]()
    for factor in get_factors(term):
        if get_rational(factor) is not None:
            coefficient *= context.converter.to_sympy(factor)
        elif isinstance(factor, Quotient) and get_rational(factor.denominator):
            inner_coefficient, inner_rest = split_coefficient(factor.numerator, context)
            coefficient *= inner_coefficient / context.converter.to_sympy(factor.denominator)
            rest.append(inner_rest)
        else:
            rest.append(factor)
    return coefficient, create_product(rest)


def clear_fractions(derivation: RelationDerivation, context: Context) -> None:
    """Multiply by the common denominator, unless one division would finish the equation."""
    relation = derivation.relation
    sides = [[split_coefficient(t, context) for t in get_terms(s)] for s in relation.operands]
    variable_terms = [term for side in sides for term in side if context.has_variable(term[1])]
    fractional = [rest for coefficient, rest in variable_terms if coefficient.q > 1]
    is_simple = len(variable_terms) == 1 and fractional == [context.variable]
    if not fractional or is_simple or context.converter.prefers_decimal:
        return
    multiple = math.lcm(*(coefficient.q for side in sides for coefficient, _ in side))

    def multiply_term(coefficient: Expression, rest: Node) -> Node:
        size = context.converter.to_node(abs(coefficient) * multiple)
        return apply_sign(-1 if coefficient < 0 else 1, create_product([size, rest]))

    operands = [create_sum(multiply_term(*term) for term in side) for side in sides]
    reason = f"Multiply {describe_sides(relation)} by ${multiple}$ to clear the fractions."
    derivation.add_step(reason, relation.with_children(operands))


def swap_sides(derivation: RelationDerivation) -> None:
    relation = derivation.relation
    swapped = Relation(relation.operands[::-1], (REVERSED_OPERATORS[relation.operators[0]],))
    derivation.add_step("Swap the sides.", swapped)


def collect_variable_terms(derivation: RelationDerivation, context: Context) -> None:
    """Move the variable to the left, after swapping the sides if that saves a step."""
    left_terms, right_terms = (
        [context.has_variable(term) for term in get_terms(side)]
        for side in derivation.relation.operands
    )
    if (any(right_terms) and not any(left_terms)) or (all(right_terms) and not all(left_terms)):
        swap_sides(derivation)
    right = derivation.get_sides(context)[1]
    subtract_from_sides(derivation, context, right.as_independent(context.symbol, as_Add=True)[1])


def map_sides(
    derivation: RelationDerivation, context: Context, operation: Callable[[Expression], Node]
) -> Relation:
    operands = tuple(map(operation, derivation.get_sides(context)))
    return replace(derivation.relation, operands=operands)


def subtract_from_sides(derivation: RelationDerivation, context: Context, term: Expression) -> None:
    if term == 0:
        return
    converter, sides = context.converter, describe_sides(derivation.relation)
    if all(part.could_extract_minus_sign() for part in sympy.Add.make_args(term)):
        reason = f"Add {converter.format_inline(-term)} to {sides}."
    else:
        reason = f"Subtract {converter.format_inline(term)} from {sides}."
    result = map_sides(derivation, context, lambda side: converter.to_node(side - term))
    derivation.add_step(reason, result)


def divide_sides(derivation: RelationDerivation, context: Context, divisor: Expression) -> None:
    if divisor == 1:
        return
    converter, relation = context.converter, derivation.relation

    def divide_side(side: Expression) -> Node:
        quotient = sympy.cancel(side / divisor) if divisor.is_Add else side / divisor
        if divisor.is_number and divisor.is_algebraic and not divisor.is_Rational:
            quotient = sympy.radsimp(quotient)
        is_polynomial = side.has(context.symbol) or converter.prefers_decimal
        return (
            converter.to_node(quotient) if is_polynomial else converter.to_fraction_node(quotient)
        )

    result, sides = map_sides(derivation, context, divide_side), describe_sides(relation)
    if is_fraction(converter.to_node(divisor)):
        reason = f"Multiply {sides} by {converter.format_inline(1 / divisor)}"
    else:
        reason = f"Divide {sides} by {converter.format_inline(divisor)}"
    if divisor.free_symbols:
        reason += ", assuming that it is not zero"
    if not relation.is_equation and divisor.is_negative:
        result = replace(result, operators=tuple(REVERSED_OPERATORS[o] for o in result.operators))
        reason += ". It is negative, so reverse the inequality"
    derivation.add_step(f"{reason}.", result)


def conclude_without_variable(derivation: RelationDerivation) -> list[Rewrite]:
    try:
        is_true = compile_statement(derivation.relation)({})
    except KeyError as error:
        raise UnsupportedProblemError(f"the result depends on variable {error}") from error
    if is_true:
        derivation.add_step("This is always true, so every number is a solution.", ALL_NUMBERS)
    else:
        derivation.add_step("This is never true, so there is no solution.", NO_SOLUTION)
    return derivation.rewrites
