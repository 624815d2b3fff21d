"""Decides whether a claimed result can be a rounded or rescaled form of the true one."""

import math
import re
from dataclasses import dataclass
from fractions import Fraction

from lemma.solver.errors import UnsupportedProblemError
from lemma.solver.reading.segmentation import read_formula
from lemma.solver.syntax.nodes import (
    TRIGONOMETRIC_FUNCTIONS,
    Node,
    Number,
    Sum,
    contains_call,
    find_variables,
    is_call,
    is_fraction,
    replace_nodes,
    walk_tree,
)
from lemma.solver.syntax.numbers import count_decimal_places
from lemma.solver.verification.evaluation import FLOAT

# "30 + 30 = 1 hour" and "0.25 * 100 = 25%" change the unit without saying so.
UNIT_RATIOS = (12, 24, 60, 100, 1000, 3600, 10**6)
THOUSANDS_POINT = re.compile(r"(?<=\d)\.(?=\d{3}(?!\d))")


@dataclass(frozen=True)
class Side:
    text: str
    node: Node
    value: float


def parse_side(text: str) -> Side | None:
    """Return None unless `text` is plain arithmetic, with no angle or logarithm base to guess."""
    try:
        node = read_formula(text.strip(" ."))
        if find_variables(node) or contains_call(node, "log", *TRIGONOMETRIC_FUNCTIONS):
            return None
        value = FLOAT.evaluate_node(node)
    except (UnsupportedProblemError, OverflowError):
        return None
    return Side(text, node, float(value)) if value is not None and abs(value) < 1e15 else None


def is_plausible(calculation: Side, result: Side) -> bool:
    if isinstance(calculation.node, Sum) and contains_call(calculation.node, "percent"):
        return True  # "80 + 10% = 88"
    if is_rounding(calculation, result):
        return True
    regrouped = [parse_side(THOUSANDS_POINT.sub("", side.text)) for side in (calculation, result)]
    if regrouped[0] and regrouped[1] and is_rounding(regrouped[0], regrouped[1]):
        return True  # "1.200 + 300 = 1.500"
    ratios = [scale for ratio in UNIT_RATIOS for scale in (ratio, 1 / ratio)]
    tolerance = 0.02 if is_call(result.node, "percent") else 1e-9
    return any(math.isclose(calculation.value * r, result.value, rel_tol=tolerance) for r in ratios)


def is_rounding(calculation: Side, result: Side) -> bool:
    """Allow less than one unit of the result's last significant digit, so truncation passes too."""
    error = abs(calculation.value - result.value)
    if error <= 1e-9 * abs(calculation.value):
        return True
    if is_fraction(result.node) or is_call(result.node, "mixed"):
        return False
    decimals = re.search(r"\.(\d+)", result.text)
    zeros = re.search(r"(?<=[1-9])0{2,}\b", result.text)
    unit = 10.0 ** (-len(decimals[1]) if decimals else len(zeros[0]) if zeros else 0)
    unit /= 100 if is_call(result.node, "percent") else 1
    if zeros and not decimals:
        return error < min(unit / 2, 0.02 * abs(result.value)) + measure_input_error(calculation)
    return error < 0.999 * unit + measure_input_error(calculation)


def measure_input_error(calculation: Side) -> float:
    """Return how far the value can move if the decimals of three or more digits were rounded."""
    error = 0.0
    for number in {part for part in walk_tree(calculation.node) if isinstance(part, Number)}:
        place_count = count_decimal_places(number.value) or 0
        if place_count and number.value * 10**place_count >= 100:
            shifted = Number(number.value + Fraction(1, 2 * 10**place_count))
            value = FLOAT.evaluate_node(replace_nodes(calculation.node, {number: shifted}))
            error += abs((value or 0) - calculation.value)
    return error
