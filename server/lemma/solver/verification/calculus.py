"""Numeric derivatives, integrals and limits of the problem as written."""

import math

from lemma.solver.syntax.nodes import Node, Symbol, find_variables
from lemma.solver.verification.comparison import are_functions_equal, is_close
from lemma.solver.verification.evaluation import (
    PRECISE_CONTEXT,
    REAL,
    Evaluator,
    Function,
    Point,
    Scalar,
    evaluate_function,
)

DIFFERENCE_STEP = PRECISE_CONTEXT.ldexp(1, -38)
DERIVATIVE_TOLERANCE = 1e-12
QUADRATURE_TOLERANCE = 1e-9
QUADRATURE_CONTEXT = PRECISE_CONTEXT.clone()
QUADRATURE_CONTEXT.dps = 24
QUADRATURE = Evaluator(QUADRATURE_CONTEXT, 1e-30)


def compile_derivative(node: Node, name: str, order: int = 1) -> Function:
    """Return the central difference of `node` by the variable `name`."""
    function = REAL.compile_node(node)

    def compute_difference(point: Point) -> Scalar:
        terms = [
            (-1) ** index
            * math.comb(order, index)
            * function({**point, name: point[name] + (order - 2 * index) * DIFFERENCE_STEP})
            for index in range(order + 1)
        ]
        return REAL.add_terms(*terms) / (2 * DIFFERENCE_STEP) ** order

    return compute_difference


def is_derivative(candidate: Node, node: Node, name: str, order: int = 1) -> bool:
    nodes = [node, candidate, Symbol(name)]
    reference, function = compile_derivative(node, name, order), REAL.compile_node(candidate)
    return are_functions_equal(reference, function, nodes, tolerance=DERIVATIVE_TOLERANCE)


def is_antiderivative(candidate: Node, integrand: Node, name: str) -> bool:
    """Other letters are taken as positive, as integral tables do."""
    nodes = [integrand, candidate, Symbol(name)]

    def make_parameters_positive(function: Function) -> Function:
        return lambda point: function({n: v if n == name else abs(v) for n, v in point.items()})

    reference = make_parameters_positive(REAL.compile_node(integrand))
    derivative = make_parameters_positive(compile_derivative(candidate, name))
    return are_functions_equal(reference, derivative, nodes, tolerance=DERIVATIVE_TOLERANCE)


def have_equal_derivatives(expected: Node, written: Node, name: str) -> bool:
    """Compare wherever `expected` is defined, so that ln(x) does not pass for ln|x|."""
    nodes = [expected, written, Symbol(name)]
    has_parameters = len(find_variables(*nodes)) > 1
    reference, candidate = (compile_derivative(node, name) for node in (expected, written))
    return are_functions_equal(reference, candidate, nodes, has_parameters, DERIVATIVE_TOLERANCE)


def is_definite_integral(value: Node, integrand: Node, name: str, bounds: list[Node]) -> bool:
    function = QUADRATURE.compile_node(integrand)
    lower, upper, expected = (QUADRATURE.evaluate_node(node) for node in (*bounds, value))
    if lower is None or upper is None or expected is None:
        return False

    def evaluate_integrand(x: Scalar) -> Scalar:
        try:
            return function({name: x})
        except OverflowError:
            return 0  # Far along an infinite interval; a divergent integral still fails below.

    # An uneven split keeps the two sides of a pole from cancelling.
    is_finite = QUADRATURE_CONTEXT.isfinite(upper - lower)
    splits = [lower, lower + (upper - lower) * 0.382, upper] if is_finite else [lower, upper]
    try:
        actual, error = QUADRATURE_CONTEXT.quad(evaluate_integrand, splits, error=True, maxdegree=5)
    except ArithmeticError:
        return False
    return bool(max(error, abs(actual - expected)) < QUADRATURE_TOLERANCE * (abs(expected) or 1))


def create_parameter_point(body: Node, target: Node) -> Point:
    names = find_variables(body, target)
    return {name: PRECISE_CONTEXT.mpf(3.37 + index) for index, name in enumerate(names)}


def sample_approach(body: Node, name: str, target: Node, side: int) -> list[Scalar]:
    """Return the defined values of `body` ever nearer to `target`, from `side` (-1 or 1)."""
    point = create_parameter_point(body, target)
    center = REAL.evaluate_node(target, point)
    if center is None:
        return []
    distances = [PRECISE_CONTEXT.mpf(10) ** power for power in (2, 3, 10, 20)]
    if PRECISE_CONTEXT.isinf(center):
        positions = [PRECISE_CONTEXT.sign(center) * distance for distance in distances]
    else:
        positions = [center + side / distance for distance in distances]
    function = REAL.compile_node(body)
    samples = (evaluate_function(function, {**point, name: x}) for x in positions)
    return [sample for sample in samples if sample is not None]


def is_limit(value: Node, body: Node, name: str, target: Node, side: int) -> bool:
    samples = sample_approach(body, name, target, side)
    expected = REAL.evaluate_node(value, create_parameter_point(body, target))
    if expected is None or len(samples) < 2:
        return False
    if PRECISE_CONTEXT.isinf(expected):
        near, nearer = (sample * PRECISE_CONTEXT.sign(expected) for sample in samples[-2:])
        return bool(nearer > 1.5 * near > 0 and nearer > 20)
    return is_close(samples[-1], expected, 1e-8) or bool(abs(samples[-1] - expected) < 1e-9)
