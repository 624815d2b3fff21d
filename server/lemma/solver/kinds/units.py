"""Converts between units with pint, in exact fractions."""

import math
import re
from fractions import Fraction

import pint

from lemma.solver.algebra.conversion import CONVERTER, Converter
from lemma.solver.algebra.derivation import Rewrite
from lemma.solver.errors import UnsupportedProblemError
from lemma.solver.outcome import Outcome, ValueAnswer
from lemma.solver.reading.request import Request
from lemma.solver.syntax.latex import format_inline, format_latex
from lemma.solver.syntax.nodes import (
    ONE,
    Constant,
    Node,
    Product,
    Quotient,
    Sum,
    Verbatim,
    apply_sign,
    create_product,
    create_relation,
)
from lemma.solver.syntax.numbers import count_decimal_places, create_number
from lemma.solver.syntax.plain_text import SUPERSCRIPTS
from lemma.solver.verification.comparison import require_verified
from lemma.solver.verification.evaluation import FLOAT

REGISTRY: pint.UnitRegistry[Fraction] = pint.UnitRegistry(non_int_type=Fraction)
REGISTRY.define("decennium = 10 * year")  # pint's "decade" is a frequency ratio.
# A month or a year has no fixed number of days.
CALENDAR_UNIT = re.compile("month|year|decennium|century|millennium")
US_UNIT = re.compile("gallon|quart|pint|cup|spoon|fluid")
WORD_UNITS = {"decennium": "decades", "century": "centuries", "millennium": "millennia"} | {
    name: f"{name}s" for name in ("day", "week", "month", "year", "cup", "acre", "knot")
}
ANGLE_FACTORS: dict[tuple[str, ...], Node] = {
    ("degree", "radian"): Quotient(Constant("pi"), create_number(180)),
    ("radian", "degree"): Quotient(create_number(180), Constant("pi")),
}


def format_unit(name: str, is_plural: bool) -> str:
    if name in WORD_UNITS:
        return WORD_UNITS[name] if is_plural else name.replace("decennium", "decade")
    if "/" in name:
        return "/".join(format_unit(part, is_plural=False) for part in name.split("/"))
    base, _, power = name.partition("**")
    symbol = REGISTRY.get_symbol(base).replace("floz", "fl oz") + power.translate(SUPERSCRIPTS)
    if "liter" in name:
        return symbol.replace("l", "L")
    return f"US {symbol}" if US_UNIT.search(name) else symbol


def create_unit_node(name: str, is_plural: bool = True) -> Verbatim:
    text = format_unit(name, is_plural).replace("µ", "μ")
    latex = rf"\text{{ {text}}}"
    for sign, command in (("²", "^2"), ("³", "^3"), ("°", r"^\circ"), ("μ", r"\mu")):
        latex = latex.replace(sign, rf"}}{command}\text{{")
    return Verbatim(latex.replace(r"\text{}", ""), f" {text}")


def attach_unit(value: Node, unit: Verbatim) -> Node:
    return Verbatim(format_latex(value) + unit.latex, "")


def convert_amount(amount: Fraction, source: str, target: str) -> Fraction:
    try:
        return Fraction(REGISTRY.Quantity(amount, source).to(target).magnitude)
    except pint.PintError as error:
        raise UnsupportedProblemError(f"unit {source} does not convert to {target}") from error


def convert_units(request: Request) -> Outcome:
    amount, (source, target) = request.formulas[0], request.units
    is_calendar = [CALENDAR_UNIT.search(name) is not None for name in request.units]
    if source == target or is_calendar[0] != is_calendar[1]:
        raise UnsupportedProblemError(f"units {source} and {target} have no fixed ratio")
    converter = Converter(prefers_decimal=True)
    if request.units in ANGLE_FACTORS:
        calculation: Node = Product((amount, ANGLE_FACTORS[request.units]))
        reason = r"Use $180^\circ = \pi$ radians."
        result = CONVERTER.to_node(converter.to_sympy(calculation))
    elif any(re.search("degree|radian", name) for name in request.units):
        raise UnsupportedProblemError("an angle converts only to another angle")
    else:
        reason, calculation = describe_conversion(amount, source, target)
        result = converter.to_node(converter.to_sympy(calculation))
    value = float(FLOAT.evaluate_node(result) or 0)
    restored = convert_amount(Fraction(value), target, source)
    original = float(FLOAT.evaluate_node(amount) or 0)
    is_restored = math.isclose(restored, original, abs_tol=1e-9 if original == 0 else 0)
    require_verified(is_restored, "amounts differ")
    unit = create_unit_node(target, is_plural=value != 1)
    rewrites = [Rewrite(reason, calculation), Rewrite("Work it out.", attach_unit(result, unit))]
    source_unit = create_unit_node(source, is_plural=original > 1)
    given = format_latex(attach_unit(amount, source_unit))
    problem = Verbatim(rf"{given} \text{{ in}}{create_unit_node(target).latex}", "")
    verification = "The answer was converted back, and it gives the amount you started with."
    answer = ValueAnswer(result, unit=unit, source=amount, source_unit=source_unit)
    return Outcome(problem, rewrites, answer, verification)


def describe_conversion(amount: Node, source: str, target: str) -> tuple[str, Node]:
    """Return the conversion rule as a sentence, and its application to `amount`."""
    offset = convert_amount(Fraction(0), source, target)
    factor = convert_amount(Fraction(1), source, target) - offset
    if offset:
        reason = "The two scales have different zeros, so scale the temperature and shift it."
        if count_decimal_places(offset) is not None:
            scaled = create_product([create_number(factor), amount])
            return reason, Sum((scaled, create_number(offset, prefers_decimal=True)))
        zero = create_number(convert_amount(Fraction(0), target, source), prefers_decimal=True)
        return reason, Product((create_number(factor), Sum((amount, apply_sign(-1, zero)))))
    is_division = factor < 1 and count_decimal_places(1 / factor) is not None
    is_division |= count_decimal_places(factor) is None
    larger, smaller = (target, source) if is_division else (source, target)
    ratio = create_number(1 / factor if is_division else factor, prefers_decimal=True)
    rule = create_relation(
        attach_unit(ONE, create_unit_node(larger, is_plural=False)),
        attach_unit(ratio, create_unit_node(smaller)),
    )
    calculation = (
        Quotient(amount, ratio, is_inline=True) if is_division else Product((amount, ratio))
    )
    verb = "divide" if is_division else "multiply"
    return f"{format_inline(rule)}, so {verb} by {format_inline(ratio)}.", calculation
