"""Compares expressions and tests statements at sample points."""

import itertools
import operator
import random
from collections.abc import Callable, Iterator
from fractions import Fraction

from lemma.solver.errors import UnsupportedProblemError
from lemma.solver.syntax.nodes import Conjunction, Disjunction, Node, Relation, find_variables
from lemma.solver.verification.evaluation import (
    COMPLEX,
    PRECISE_CONTEXT,
    REAL,
    Evaluator,
    Point,
    Scalar,
    evaluate_function,
)

POINT_COUNT = 48
SUFFICIENT_MATCH_COUNT = 8
MIN_MATCH_COUNT = 3
MAGNITUDES = (1, 4, 0.3, 15, 2, 60)
COMPARISONS = {
    "=": operator.eq,
    "!=": operator.ne,
    "<": operator.lt,
    "<=": operator.le,
    ">": operator.gt,
    ">=": operator.ge,
}


def require_verified(is_verified: bool, check_name: str) -> None:
    if not is_verified:
        raise UnsupportedProblemError(f"verification failed: {check_name}")


def is_close(first: Scalar, second: Scalar, tolerance: float = 1e-60) -> bool:
    return bool(first == second or abs(first - second) < tolerance * max(abs(first), abs(second)))


def generate_points(names: list[str], is_positive: bool = False) -> Iterator[Point]:
    """Yield the same irregular points on every call, cycling through combinations of signs."""
    generator = random.Random(0)
    signs = itertools.cycle(itertools.product((1,) if is_positive else (1, -1), repeat=len(names)))
    for index in range(POINT_COUNT if names else 1):
        magnitude = MAGNITUDES[index // 2 % len(MAGNITUDES)]
        yield {
            name: PRECISE_CONTEXT.mpf(sign * magnitude * generator.uniform(0.2, 1))
            for name, sign in zip(names, next(signs), strict=True)
        }


def are_functions_equal(
    reference: Callable[[Point], Scalar],
    candidate: Callable[[Point], Scalar],
    names: list[str],
    is_positive: bool = False,
    tolerance: float = 1e-60,
) -> bool:
    """Return whether `candidate` has the value of `reference` wherever that is defined."""
    match_count = 0
    for point in generate_points(names, is_positive):
        expected = evaluate_function(reference, point)
        if expected is None:
            continue
        actual = evaluate_function(candidate, point)
        if actual is None or not is_close(expected, actual, tolerance):
            return False
        match_count += 1
        if match_count >= max(SUFFICIENT_MATCH_COUNT, 2 ** len(names)):
            break
    return match_count >= (MIN_MATCH_COUNT if names else 1)


def are_equivalent(reference: Node, candidate: Node, is_positive: bool = False) -> bool:
    """Compare over the reals, except that the square root of a negative constant is imaginary."""
    names = find_variables(reference, candidate)
    evaluator = REAL if names else COMPLEX
    return are_functions_equal(
        evaluator.compile_node(reference), evaluator.compile_node(candidate), names, is_positive
    )


def is_nearly_rational(node: Node) -> bool:
    """Return whether the constant `node` agrees with a small fraction to 60 digits."""
    value = REAL.evaluate_node(node)
    if value is None or value.imag or not abs(value) < 1e9:
        return False
    return is_close(
        value, REAL.convert_fraction(Fraction(float(value.real)).limit_denominator(10**4))
    )


def compile_statement(statement: Node, evaluator: Evaluator = REAL) -> Callable[[Point], bool]:
    """Return a test of `statement`. A relation with an undefined side is false."""
    if isinstance(statement, Conjunction | Disjunction):
        combine = all if isinstance(statement, Conjunction) else any
        predicates = [compile_statement(operand, evaluator) for operand in statement.operands]
        return lambda point: combine(predicate(point) for predicate in predicates)
    if not isinstance(statement, Relation) or not COMPARISONS.keys() >= set(statement.operators):
        raise UnsupportedProblemError(f"node {statement} is not a statement")
    sides = [evaluator.compile_node(operand) for operand in statement.operands]

    def test_relation(point: Point) -> bool:
        values = [evaluate_function(side, point) for side in sides]
        return None not in values and all(
            compare_values(left, sign, right)
            for left, sign, right in zip(values, statement.operators, values[1:], strict=False)
        )

    return test_relation


def compare_values(left: Scalar, sign: str, right: Scalar) -> bool:
    if is_close(left, right):
        return bool(COMPARISONS[sign](0, 0))
    return bool(COMPARISONS[sign](left, right))
