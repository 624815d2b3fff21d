"""Compares expressions and tests statements at sample points."""

import itertools
import operator
import random
from collections.abc import Callable, Iterator
from fractions import Fraction

from lemma.solver.errors import UnsupportedProblemError
from lemma.solver.syntax.nodes import (
    Conjunction,
    Disjunction,
    Node,
    Number,
    Power,
    Relation,
    find_variables,
    is_call,
    walk_tree,
)
from lemma.solver.verification.evaluation import (
    COMPLEX,
    PRECISE_CONTEXT,
    REAL,
    Evaluator,
    Function,
    Point,
    Scalar,
    evaluate_function,
)

POINT_COUNT = 48
SUFFICIENT_MATCH_COUNT = 8
MIN_MATCH_COUNT = 3
MAGNITUDES = (1, 4, 0.3, 15, 2, 60)
DISTANT_POINT_FACTOR = 10.37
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


def has_variable_exponent(node: Node) -> bool:
    return any(isinstance(n, Power) and find_variables(n.exponent) for n in walk_tree(node))


def generate_distant_points(nodes: list[Node], is_positive: bool) -> Iterator[Point]:
    """Yield points beyond the numbers in roots and absolute values: |x + 20| is not x + 20."""
    calls = (part for node in nodes for part in walk_tree(node) if is_call(part, "abs", "root"))
    # Far from zero, an exponential would exceed the precision of a finite difference.
    algebraic = (call for call in calls if not has_variable_exponent(call))
    numbers = [n.value for call in algebraic for n in walk_tree(call) if isinstance(n, Number)]
    if not numbers:
        return
    names = find_variables(*nodes)
    distance = REAL.convert_fraction(max(numbers)) * DISTANT_POINT_FACTOR
    origin = next(generate_points(names, is_positive=True))
    for name, sign in itertools.product(names, (1,) if is_positive else (1, -1)):
        yield {**origin, name: sign * distance}


def are_functions_equal(
    reference: Function,
    candidate: Function,
    nodes: list[Node],
    is_positive: bool = False,
    tolerance: float = 1e-60,
) -> bool:
    """Return whether `candidate` has the value of `reference` wherever that is defined.

    The sample points are chosen from the variables and numbers in `nodes`.
    """

    def compare_points(points: Iterator[Point]) -> Iterator[bool]:
        for point in points:
            if (expected := evaluate_function(reference, point)) is not None:
                actual = evaluate_function(candidate, point)
                yield actual is not None and is_close(expected, actual, tolerance)

    names = find_variables(*nodes)
    sample_count = max(SUFFICIENT_MATCH_COUNT, 2 ** len(names))
    matches = list(
        itertools.islice(compare_points(generate_points(names, is_positive)), sample_count)
    )
    return (
        len(matches) >= (MIN_MATCH_COUNT if names else 1)
        and all(matches)
        and all(compare_points(generate_distant_points(nodes, is_positive)))
    )


def are_equivalent(reference: Node, candidate: Node, is_positive: bool = False) -> bool:
    """Compare over the reals, except that the square root of a negative constant is imaginary."""
    nodes = [reference, candidate]
    evaluator = REAL if find_variables(*nodes) else COMPLEX
    return are_functions_equal(
        evaluator.compile_node(reference), evaluator.compile_node(candidate), nodes, is_positive
    )


def is_defined(node: Node) -> bool:
    """Return whether `node` has a real value, for at least some values of its variables."""
    function, points = REAL.compile_node(node), generate_points(find_variables(node))
    return any(evaluate_function(function, point) is not None for point in points)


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
