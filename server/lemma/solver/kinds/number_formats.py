"""Writes a rational result as a decimal, fraction, mixed number, percentage or power of ten."""

from decimal import Decimal
from fractions import Fraction

from lemma.solver.algebra.arithmetic import create_fraction
from lemma.solver.algebra.derivation import Derivation
from lemma.solver.errors import UnsupportedProblemError
from lemma.solver.outcome import Form, ValueAnswer
from lemma.solver.reading.request import Option
from lemma.solver.syntax.nodes import TEN, Node, Power, Product, apply_sign, create_call
from lemma.solver.syntax.numbers import (
    contains_decimal,
    count_decimal_places,
    create_number,
    format_decimal,
    get_rational,
)
from lemma.solver.verification.comparison import are_equivalent, require_verified


def apply_format(derivation: Derivation, options: frozenset[Option]) -> ValueAnswer:
    original, value = derivation.current, get_rational(derivation.current)
    if value is None:
        raise UnsupportedProblemError(f"result {original} is not rational")
    if options & {Option.FRACTION, Option.MIXED_NUMBER} and contains_decimal(original):
        scale = 10 ** (count_decimal_places(value) or 0)
        fraction = create_fraction(int(value * scale), scale)
        derivation.add_step("Write the decimal over a power of ten.", fraction)
    derivation.add_change(*describe_format(value, options))
    require_verified(are_equivalent(original, derivation.current), "the format changed the value")
    return ValueAnswer(derivation.current, Form.EXACT_NOTATION)


def describe_format(value: Fraction, options: frozenset[Option]) -> tuple[str, Node]:
    sign = -1 if value < 0 else 1
    if Option.MIXED_NUMBER in options and abs(value) > 1 and value.denominator > 1:
        whole, fraction = divmod(abs(value), 1)
        mixed = create_call("mixed", create_number(whole), create_number(fraction))
        reason = "Divide the numerator by the denominator. The remainder stays in the fraction."
        return reason, apply_sign(sign, mixed)
    if options & {Option.MIXED_NUMBER, Option.FRACTION}:
        return "Reduce the fraction.", create_number(value)
    if count_decimal_places(value) is None:
        raise UnsupportedProblemError(f"value {value} has no terminating decimal")
    if Option.PERCENT in options:
        percentage = create_call("percent", create_number(abs(value) * 100, prefers_decimal=True))
        return "Multiply by $100$ to get a percentage.", apply_sign(sign, percentage)
    if Option.SCIENTIFIC in options and value:
        exponent = Decimal(format_decimal(value)).adjusted()
        mantissa = create_number(value / Fraction(10) ** exponent, prefers_decimal=True)
        reason = (
            "Move the decimal point to just after the first nonzero digit, counting the places."
        )
        return reason, Product((mantissa, Power(TEN, create_number(exponent))))
    return "Divide the numerator by the denominator.", create_number(value, prefers_decimal=True)
