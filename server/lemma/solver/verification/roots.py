"""Looks for real roots that a list of solutions misses."""

import itertools
import math

from lemma.solver.syntax.nodes import Negation, Relation, Sum
from lemma.solver.verification.evaluation import FLOAT, Function, evaluate_function

# Dense near zero and reaching about ±1500. The offset avoids round numbers.
SCAN_POSITIONS = [math.sinh(index / 15 + 0.0123) for index in range(-120, 121)]
BISECTION_COUNT = 45


def has_other_root(equation: Relation, name: str, roots: list[float]) -> bool:
    """Return whether the two sides of `equation` cross anywhere but at `roots`."""
    difference = FLOAT.compile_node(Sum((equation.left, Negation(equation.right))))
    samples = [(x, evaluate_function(difference, {name: x})) for x in SCAN_POSITIONS]
    for (low, low_value), (high, high_value) in itertools.pairwise(samples):
        if not (low_value and high_value) or (low_value < 0) == (high_value < 0):
            continue
        if not any(low <= root <= high for root in roots):
            residual = bisect_sign_change(difference, name, low, high)
            if residual < 1e-6 * min(abs(low_value), abs(high_value)):
                return True
    return False


def bisect_sign_change(difference: Function, name: str, low: float, high: float) -> float:
    """Return the size of `difference` where its sign changes: tiny at a root, not at a pole."""
    is_low_negative = difference({name: low}) < 0
    residual = math.inf
    for _ in range(BISECTION_COUNT):
        middle = (low + high) / 2
        value = evaluate_function(difference, {name: middle})
        if value is None:
            return math.inf
        low, high = (middle, high) if (value < 0) == is_low_negative else (low, middle)
        residual = abs(value)
    return residual
