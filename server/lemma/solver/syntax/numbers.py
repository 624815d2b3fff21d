"""Conversions between rational numbers and the nodes that write them."""

from fractions import Fraction

from lemma.solver.syntax.nodes import Negation, Node, Number, Power, Quotient, walk_tree


def count_decimal_places(value: Fraction) -> int | None:
    """Return the length of the decimal expansion of `value`, or None if it repeats."""
    limit = value.denominator.bit_length()
    return next((n for n in range(limit) if 10**n % value.denominator == 0), None)


def format_decimal(value: Fraction, place_count: int | None = None) -> str:
    """Write `value`, which must be exact to `place_count` places, in positional notation."""
    place_count = place_count or count_decimal_places(value) or 0
    whole, remainder = divmod(int(abs(value) * 10**place_count), 10**place_count)
    sign = "-" if value < 0 else ""
    return f"{sign}{whole}.{remainder:0{place_count}}" if place_count else f"{sign}{whole}"


def round_half_up(value: Fraction, place_count: int) -> Fraction:
    """Round as taught in school: ties go away from zero. `place_count` may be negative."""
    scale = Fraction(10) ** place_count
    magnitude = int(abs(value) * scale + Fraction(1, 2)) / scale
    return magnitude if value >= 0 else -magnitude


def create_number(value: Fraction | int, prefers_decimal: bool = False) -> Node:
    value = Fraction(value)
    if value < 0:
        return Negation(create_number(-value, prefers_decimal))
    if value.denominator == 1 or (prefers_decimal and count_decimal_places(value) is not None):
        return Number(value)
    return Quotient(Number(Fraction(value.numerator)), Number(Fraction(value.denominator)))


def create_power(base: Node, exponent: Fraction | int) -> Node:
    return base if exponent == 1 else Power(base, create_number(exponent))


def get_rational(node: Node) -> Fraction | None:
    """Return the value of a signed number or fraction literal, and None for any other node."""
    match node:
        case Number(value):
            return value
        case Negation(operand):
            magnitude = get_rational(operand)
            return None if magnitude is None else -magnitude
        case Quotient(Number(numerator), Number(denominator)) if denominator:
            return numerator / denominator
        case Quotient(Negation(Number(numerator)), Number(denominator)) if denominator:
            return -numerator / denominator
    return None


def get_integer(node: Node) -> int | None:
    """Return the value of a signed integer literal, and None for any other node."""
    match node:
        case Number(value) | Negation(Number(value)) if value.denominator == 1:
            return -int(value) if isinstance(node, Negation) else int(value)
    return None


def contains_decimal(node: Node) -> bool:
    return any(isinstance(n, Number) and n.value.denominator > 1 for n in walk_tree(node))
