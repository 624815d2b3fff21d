"""Decides whether a value is written in the form that a problem asks for."""

import math

import sympy

from lemma.solver.algebra.conversion import CONVERTER, Converter, Expression
from lemma.solver.algebra.quotients import has_square_root
from lemma.solver.outcome import Form
from lemma.solver.syntax.nodes import (
    ANGLE_FUNCTIONS,
    Call,
    Constant,
    Negation,
    Node,
    Number,
    Power,
    Product,
    Quotient,
    Sum,
    Symbol,
    contains_type,
    find_variables,
    get_base,
    get_factors,
    get_terms,
    has_nested_sum,
    is_call,
    split_sign,
    walk_tree,
)
from lemma.solver.syntax.numbers import get_integer, get_rational


def has_form(written: Node, expected: Node, form: Form) -> bool:
    """`written` and `expected` have the same value, and `expected` is in `form`."""
    if written == expected:
        return True
    if form is Form.ANY:
        return get_rational(expected) is None or is_reduced_number(written)
    if form is Form.FACTORED:
        adds_fractions = has_fractional_term(written) and not has_fractional_term(expected)
        return is_factored(written) and not adds_fractions
    if form is Form.PRIME_FACTORS:
        bases = map(get_base, get_factors(written))
        return all(sympy.isprime(get_integer(base) or 1) for base in bases)
    if form in (Form.EXACT_NOTATION, Form.ROUNDED):
        is_same_kind = type(split_sign(written)[1]) is type(split_sign(expected)[1])
        return is_same_kind and list_numbers(written) == list_numbers(expected)
    if get_rational(expected) is not None:
        return is_reduced_number(written)
    if form is Form.EXPANDED and has_nested_sum(written):
        return False
    return is_simplified(written, expected)


def list_numbers(node: Node) -> list[Node]:
    return [part for part in walk_tree(node) if isinstance(part, Number)]


def is_reduced_number(node: Node) -> bool:
    node = node.operand if isinstance(node, Negation) else node
    if is_call(node, "mixed"):
        node = node.children[1]
    if isinstance(node, Quotient):
        numerator, denominator = map(get_integer, node.children)
        return bool(
            numerator
            and denominator
            and abs(denominator) > 1
            and math.gcd(numerator, denominator) == 1
        )
    return isinstance(node, Number)


def has_pending_arithmetic(node: Node) -> bool:
    """Return whether a part of `node`, such as 6/2 or 2³, works out to a plainer number."""
    if is_reduced_number(node) or not node.children:
        return False
    is_arithmetic = not contains_type(node, Symbol, Constant, Call)
    if is_arithmetic and CONVERTER.to_sympy(node).is_Rational:
        return True
    return any(map(has_pending_arithmetic, node.children))


def has_fractional_term(node: Node) -> bool:
    sums = (CONVERTER.to_sympy(part) for part in walk_tree(node) if isinstance(part, Sum))
    return any(value.as_content_primitive()[0].q > 1 for value in sums)


def is_factored(node: Node) -> bool:
    if isinstance(node, Quotient) and find_variables(node.denominator):
        return False
    if isinstance(node, Negation | Product | Power | Quotient):
        return all(map(is_factored, node.children))
    if not isinstance(node, Sum):
        return not isinstance(node, Call)
    polynomial = sympy.expand(CONVERTER.to_sympy(node))
    if not find_variables(node):
        return False
    content, factors = sympy.factor_list(polynomial)
    is_collected = len(node.operands) == len(sympy.Add.make_args(polynomial))
    return is_collected and abs(content.p) == 1 and [count for _, count in factors] == [1]


def measure_size(node: Node) -> tuple[int, int]:
    """Return the count of operands, and the total size of the numbers under roots."""
    nodes = list(walk_tree(node))
    radicands = (n.children[0] for n in nodes if is_call(n, "root"))
    radicand_size = sum(int(get_rational(n) or 0) for r in radicands for n in list_numbers(r))
    return sum(not n.children for n in nodes), radicand_size


def is_simplified(written: Node, expected: Node) -> bool:
    """Accept a form that is no larger than the solver's, or than a standard rewrite of it."""
    if has_root_denominator(written) and not has_root_denominator(expected):
        return False
    if has_pending_arithmetic(written) or any(map(has_like_operands, walk_tree(written))):
        return False
    if count_unapplied_operations(written) > count_unapplied_operations(expected):
        return False
    value = CONVERTER.to_sympy(expected)
    if value.free_symbols and value.is_rational_function():
        adds_brackets = has_nested_sum(written) and not has_nested_sum(expected)
        if has_common_factor(written) or (adds_brackets and sympy.denom(value.together()) == 1):
            return False
    operand_count, radicand_size = measure_size(written)
    # A coefficient may be written as a fraction with numerator 1, which adds one operand a term.
    operand_count -= sum(
        isinstance(n, Quotient) and get_integer(n.numerator) == 1 for n in walk_tree(written)
    )
    limits = map(measure_size, [expected, *list_standard_forms(value)])
    return any(
        operand_count <= max_operand_count and radicand_size <= max_radicand_size
        for max_operand_count, max_radicand_size in limits
    )


def list_standard_forms(value: Expression) -> list[Node]:
    """Write `value` as one fraction, and also expanded unless it is an algebraic fraction."""
    converter, combined = Converter(root_notation="radicals"), sympy.together(value)
    forms = [converter.to_node(combined)]
    numerator, denominator = sympy.fraction(combined)
    is_rational_function = bool(value.free_symbols) and value.is_rational_function()
    if not is_rational_function or denominator.is_number:
        forms.append(converter.to_node(sympy.expand(value)))
    if is_rational_function and denominator != 1:
        forms += [
            Quotient(CONVERTER.to_node(sympy.expand(numerator)), CONVERTER.to_node(divisor))
            for divisor in (denominator, sympy.expand(denominator))
        ]
    return forms


def count_unapplied_operations(node: Node) -> int:
    """Count the operations that a simplified form has applied: (2x)³, x⁻², 50^½ and sin 60°."""

    def is_unapplied(part: Node) -> bool:
        if not isinstance(part, Power):
            return is_call(part, *ANGLE_FUNCTIONS) and not find_variables(part)
        is_compound = isinstance(part.base, Negation | Product | Quotient | Power)
        is_numeric = isinstance(part.base, Number) and not find_variables(part)
        return is_compound or is_numeric or isinstance(part.exponent, Negation)

    return sum(map(is_unapplied, walk_tree(node)))


def has_root_denominator(node: Node) -> bool:
    denominators = (part.denominator for part in walk_tree(node) if isinstance(part, Quotient))
    terms = (term for denominator in denominators for term in get_terms(denominator))
    return any(has_square_root(CONVERTER.to_sympy(term)) for term in terms)


def has_like_operands(node: Node) -> bool:
    """Return whether `node` adds like terms, or multiplies two powers of one variable."""
    if isinstance(node, Sum):
        return len(sympy.Add.make_args(CONVERTER.to_sympy(node))) < len(node.operands)
    bases = map(get_base, get_factors(node))
    symbols = [base for base in bases if isinstance(base, Symbol)]
    return len(set(symbols)) < len(symbols)


def has_common_factor(node: Node) -> bool:
    fraction = split_sign(node)[1]
    if not isinstance(fraction, Quotient):
        return False
    numerator, denominator = map(CONVERTER.to_sympy, fraction.children)
    return (
        not (numerator.is_polynomial() and denominator.is_polynomial())
        or sympy.gcd(numerator, denominator) != 1
    )
