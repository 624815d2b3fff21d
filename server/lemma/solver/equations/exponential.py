"""Steps for equations with the variable in an exponent."""

import sympy

from lemma.solver.algebra.conversion import Expression
from lemma.solver.algebra.derivation import Rewrite
from lemma.solver.algebra.functions import find_rational_logarithm
from lemma.solver.equations.context import Context, RelationDerivation
from lemma.solver.equations.kernels import get_substitute, isolate_kernel, solve_by_substitution
from lemma.solver.errors import UnsupportedProblemError
from lemma.solver.syntax.nodes import (
    NO_SOLUTION,
    Node,
    Power,
    Product,
    Quotient,
    Relation,
    apply_sign,
    create_call,
    create_product,
    create_relation,
    create_sum,
    get_terms,
    split_sign,
)

Powers = list[tuple[Expression, Expression]]


def solve_exponential(relation: Relation, kernels: list[Node], context: Context) -> list[Rewrite]:
    converter = context.converter
    bases = [converter.to_sympy(kernel.children[0]) for kernel in kernels]
    if not all(base.is_number and base.is_positive and base != 1 for base in bases):
        raise UnsupportedProblemError(f"bases {bases} are not all positive numbers other than 1")
    base = find_smallest_base(bases[0])
    derivation = RelationDerivation(relation)
    terms = [t for side in relation.operands for t in get_terms(side) if converter.to_sympy(t) != 0]
    if len(kernels) > 1 and len(terms) > 2:
        return substitute_power(relation, kernels, base, context)
    if len(kernels) == 1 or any(len(get_terms(side)) > 1 for side in relation.operands):
        isolate_kernel(derivation, kernels[0], context)
    left, right = derivation.get_sides(context)
    if (left.is_positive and right.is_nonpositive) or (right.is_positive and left.is_nonpositive):
        reason = "A power of a positive number is always positive, so there is no solution."
        derivation.add_step(reason, NO_SOLUTION)
        return derivation.rewrites
    sides = [collect_powers(side, context) for side in derivation.relation.operands]
    if all(find_rational_logarithm(b, base) is not None for side in sides for b, _ in side):
        equate_exponents(derivation, sides, base, context)
    else:
        take_logarithms(derivation, sides, context)
    return derivation.solve_cases(context)


def find_smallest_base(base: Expression) -> Expression:
    """Return the smallest number above 1 that has `base` as a rational power: 2 for 1/8."""
    base = base.base if base.is_Pow else base
    base = 1 / base if base < 1 else base
    if base.is_Rational and (perfect_power := sympy.perfect_power(base)):
        return sympy.S(perfect_power[0])
    return base


def collect_powers(side: Node, context: Context) -> Powers:
    """Return the (base, exponent) pairs whose product is `side`."""
    converter = context.converter
    if not context.has_variable(side):
        value = converter.to_sympy(side)
        if value.is_positive and value.is_number:
            return [value.as_base_exp() if value.has(sympy.exp) else (value, sympy.S.One)]
    elif isinstance(side, Product):
        return [pair for factor in side.operands for pair in collect_powers(factor, context)]
    elif isinstance(side, Quotient):
        numerator, denominator = (collect_powers(part, context) for part in side.children)
        return numerator + [(base, -exponent) for base, exponent in denominator]
    elif isinstance(side, Power):
        outer = converter.to_sympy(side.exponent)
        return [(base, inner * outer) for base, inner in collect_powers(side.base, context)]
    raise UnsupportedProblemError(f"side {side} is not a product of powers of positive numbers")


def equate_exponents(
    derivation: RelationDerivation, sides: list[Powers], base: Expression, context: Context
) -> None:
    converter = context.converter
    exponents = [
        converter.to_node(sympy.expand(sum(find_rational_logarithm(b, base) * e for b, e in side)))
        for side in sides
    ]
    powers = [Power(converter.to_node(base), exponent) for exponent in exponents]
    reason = f"Write each side as one power of {converter.format_inline(base)}."
    derivation.add_change(reason, derivation.relation.with_children(powers))
    reason = "The bases are equal, so the exponents are equal."
    derivation.add_step(reason, derivation.relation.with_children(exponents))


def take_logarithms(derivation: RelationDerivation, sides: list[Powers], context: Context) -> None:
    converter, relation = context.converter, derivation.relation

    def create_term(base: Expression, exponent: Expression) -> Node:
        sign, factor = split_sign(converter.to_node(exponent))
        logarithms = [] if base == sympy.E else [create_call("ln", converter.to_node(base))]
        return apply_sign(sign, create_product([factor, *logarithms]))

    logarithms = [create_call("ln", side) for side in relation.operands]
    derivation.add_step(
        "Take the natural logarithm of both sides.", relation.with_children(logarithms)
    )
    sums = [create_sum(create_term(*pair) for pair in side if pair[0] != 1) for side in sides]
    is_natural = all(base == sympy.E for base, _ in sides[0])
    reason = r"Use $\ln(e^a) = a$." if is_natural else r"Use $\ln(b^a) = a \ln(b)$."
    derivation.add_step(reason, create_relation(sums[0], sums[1]))


def substitute_power(
    relation: Relation, kernels: list[Node], base: Expression, context: Context
) -> list[Rewrite]:
    converter = context.converter
    substitute, replacements = converter.to_sympy(get_substitute(context)), {}
    for kernel in kernels:
        kernel_base, exponent = map(converter.to_sympy, kernel.children)
        scale = find_rational_logarithm(kernel_base, base)
        offset, variable_part = exponent.as_independent(context.symbol, as_Add=True)
        if scale is None or not (degree := scale * variable_part / context.symbol).is_Integer:
            raise UnsupportedProblemError(f"kernel {kernel} is not a power of base {base}")
        replacements[kernel] = converter.to_node(kernel_base**offset * substitute**degree)
    power = Power(converter.to_node(base), context.variable)
    return solve_by_substitution(relation, power, replacements, context)
