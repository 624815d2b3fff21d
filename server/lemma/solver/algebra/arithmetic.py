"""Steps for one operation on rational numbers."""

import math
from fractions import Fraction

from lemma.solver.algebra.conversion import Converter
from lemma.solver.algebra.derivation import Rewrite
from lemma.solver.syntax.latex import format_inline
from lemma.solver.syntax.nodes import (
    ONE,
    Node,
    Power,
    Product,
    Quotient,
    Sum,
    apply_sign,
    create_call,
    is_fraction,
    split_sign,
)
from lemma.solver.syntax.numbers import create_number, create_power, get_integer, get_rational


def get_operands(node: Node) -> list[Fraction] | None:
    """Return the values of the children of `node` if all are rational literals."""
    values = [get_rational(child) for child in node.children]
    return None if None in values else [value for value in values if value is not None]


def create_fraction(numerator: int, denominator: int) -> Node:
    """Write the fraction without reducing it."""
    fraction = Quotient(create_number(abs(numerator)), create_number(denominator))
    return apply_sign(-1 if numerator < 0 else 1, fraction)


def get_shared_denominator(node: Node) -> int | None:
    """Return the denominator of a sum of integer fractions that all have the same one."""
    terms = [split_sign(term)[1] for term in node.children]
    if not isinstance(node, Sum) or not all(isinstance(term, Quotient) for term in terms):
        return None
    if any(get_integer(part) is None for term in terms for part in term.children):
        return None
    denominators = {get_integer(term.children[1]) or 0 for term in terms}
    return min(denominators) if len(denominators) == 1 and get_operands(node) else None


def reduce_fraction(numerator: int, denominator: int, converter: Converter) -> list[Rewrite]:
    value = Fraction(numerator, denominator)
    result = create_number(value, converter.prefers_decimal)
    divisor = math.gcd(numerator, denominator)
    if not is_fraction(result):
        return [Rewrite(f"Divide ${numerator}$ by ${denominator}$.", result)]
    if divisor > 1:
        fraction = format_inline(create_fraction(abs(numerator), abs(denominator)))
        return [
            Rewrite(f"Reduce {fraction}: divide the top and the bottom by ${divisor}$.", result)
        ]
    if numerator < 0 and denominator < 0:
        return [Rewrite("A negative divided by a negative is positive.", result)]
    return [Rewrite("", result)]


def add_numbers(node: Sum, values: list[Fraction], converter: Converter) -> list[Rewrite]:
    signs = {split_sign(term)[0] for term in node.operands[1:]}
    verb = "Add" if signs == {1} else "Subtract" if signs == {-1} else "Add and subtract"
    total = sum(values, Fraction(0))
    if not any(map(is_fraction, node.operands)):
        order = " from left to right" if len(values) > 2 else ""
        return [Rewrite(f"{verb}{order}.", create_number(total, prefers_decimal=True))]
    rewrites = []
    denominator = get_shared_denominator(node)
    if denominator is None:
        denominator = math.lcm(*(value.denominator for value in values))
        terms = tuple(create_fraction(int(value * denominator), denominator) for value in values)
        reason = f"Write each number with the common denominator ${denominator}$."
        rewrites.append(Rewrite(reason, node.with_children(terms)))
    numerator = int(total * denominator)
    rewrites.append(Rewrite(f"{verb} the numerators.", create_fraction(numerator, denominator)))
    return rewrites + reduce_fraction(numerator, denominator, converter)


def multiply_numbers(node: Product, values: list[Fraction], converter: Converter) -> list[Rewrite]:
    if not any(map(is_fraction, node.operands)) or 0 in values:
        has_two_negatives = sum(value < 0 for value in values) == 2
        reason = "Multiply. Two negatives give a positive." if has_two_negatives else "Multiply."
        return [Rewrite(reason, create_number(math.prod(values), prefers_decimal=True))]
    numerator = math.prod(value.numerator for value in values)
    denominator = math.prod(value.denominator for value in values)
    reason = "Multiply the numerators, and multiply the denominators."
    product = Rewrite(reason, create_fraction(numerator, denominator))
    return [product, *reduce_fraction(numerator, denominator, converter)]


def divide_numbers(node: Quotient, values: list[Fraction], converter: Converter) -> list[Rewrite]:
    dividend, divisor = values
    if any(map(is_fraction, node.children)):
        product = Product((node.numerator, create_number(1 / divisor)))
        reason = f"To divide by {format_inline(node.denominator)}, multiply by its reciprocal."
        multiplication = multiply_numbers(product, [dividend, 1 / divisor], converter)
        return [Rewrite(reason, product), *multiplication]
    if dividend.denominator == divisor.denominator == 1:
        return reduce_fraction(int(dividend), int(divisor), converter)
    return [Rewrite("Divide.", create_number(dividend / divisor, converter.prefers_decimal))]


def invert_power(node: Power, exponent: Fraction, converter: Converter) -> Rewrite:
    """Rewrite a power whose `exponent` is negative."""
    inverts_base = is_fraction(node.base)
    base = converter.to_node(1 / converter.to_sympy(node.base)) if inverts_base else node.base
    power = create_power(base, -exponent)
    reciprocal = power if inverts_base else Quotient(ONE, power)
    return Rewrite("A negative exponent means the reciprocal.", reciprocal)


def raise_number(node: Power, exponent: Fraction, converter: Converter) -> Rewrite:
    """Return the first step towards the value of the power, which may need further steps."""
    if exponent == 0:
        return Rewrite("Any nonzero number to the power $0$ is $1$.", ONE)
    if exponent < 0:
        return invert_power(node, exponent, converter)
    if exponent.denominator > 1 and converter.root_notation != "exponents":
        root = create_call("root", node.base, create_number(exponent.denominator))
        reason = "The denominator of the exponent is the index of a root."
        return Rewrite(reason, create_power(root, exponent.numerator))
    return Rewrite("Work out the power.", converter.to_node(converter.to_sympy(node)))
