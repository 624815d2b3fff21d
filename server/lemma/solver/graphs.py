"""Samples the curves of equations, inequalities and two-variable systems."""

import itertools
import math

from lemma.solver.algebra.conversion import Converter, Expression
from lemma.solver.algebra.real_sets import get_components, get_endpoints
from lemma.solver.results import Coordinate, Curve, Graph, GraphInterval, GraphPoint
from lemma.solver.syntax.latex import format_latex
from lemma.solver.syntax.nodes import ZERO, Node, Relation, Symbol, find_variables, walk_tree
from lemma.solver.syntax.plain_text import format_text
from lemma.solver.verification.evaluation import FLOAT, Function, evaluate_function

SAMPLE_COUNT = 100
MAX_COORDINATE = 1e9
MAX_LABEL_LENGTH = 6
JUMP_BISECTION_COUNT = 12
Range = tuple[float, float]  # The lower and the upper bound.
Sample = tuple[float, float]  # x and y.
Segment = list[Sample]


def format_label(value: Node, position: float) -> str:
    text = format_text(value)
    if len(text) <= MAX_LABEL_LENGTH or abs(position) >= 1000:
        return text
    return f"≈ {position:.3g}".replace("-", "−")


def plot_equation(equation: Relation, variable: Symbol, roots: dict[Node, float]) -> Graph | None:
    points = [
        GraphPoint(x=x, y=float(y.real), label=format_label(root, x), is_included=True)
        for root, x in roots.items()
        if (y := FLOAT.evaluate_node(equation.right, {variable.name: x})) is not None
    ]
    return plot_sides(list(equation.operands), variable, points, [])


def plot_inequality(
    statement: Node, variable: Symbol, solutions: Expression, converter: Converter
) -> Graph | None:
    relations = [node for node in walk_tree(statement) if isinstance(node, Relation)]
    sides = list(dict.fromkeys(side for relation in relations for side in relation.operands))
    points = [
        GraphPoint(
            x=float(end),
            y=0.0,
            label=format_label(converter.to_fraction_node(end), float(end)),
            is_included=end in solutions,
        )
        for end in get_endpoints(solutions)
    ]
    intervals = [(float(part.inf), float(part.sup)) for part in get_components(solutions)]
    return plot_sides(sides, variable, points, intervals)


def plot_sides(
    sides: list[Node], variable: Symbol, points: list[GraphPoint], intervals: list[Range]
) -> Graph | None:
    """Plot y = side for each of `sides` that is not zero."""
    if any(not abs(value) < MAX_COORDINATE for point in points for value in (point.x, point.y)):
        return None
    x_range = add_integer_margin([point.x for point in points] or [-3.0, 3.0])
    sides = [side for side in sides if side != ZERO]
    functions = [FLOAT.compile_node(side) for side in sides]
    samples = [sample_function(function, variable.name, x_range) for function in functions]
    heights = [trim_outliers([y for segment in s for _, y in segment]) for s in samples]
    if not all(heights):
        return None
    limit = find_height_limit(samples, points, x_range)
    shown = [min(max(y, -limit), limit) for y in itertools.chain(*heights)]
    y_range = add_margin([0.0, *shown, *(point.y for point in points)])
    name = "f(y)" if variable.name == "y" else "y"
    curves = [
        create_curve(f"{name} = {format_latex(side)}", segments, x_range, y_range)
        for side, segments in zip(sides, samples, strict=True)
    ]
    clipped = [
        GraphInterval(start=max(start, x_range[0]), end=min(end, x_range[1]))
        for start, end in intervals
        if start < end
    ]
    return create_graph(x_range, y_range, curves, points, clipped)


def plot_system(
    equations: list[Relation], rows: list[list[Expression]], values: dict[str, Node] | None
) -> Graph | None:
    """Plot two lines. Each of `rows` holds a, b and c of ax + by = c."""
    nodes = [values[name] for name in find_variables(*equations)] if values else []
    x, y = [float(FLOAT.evaluate_node(node) or 0) for node in nodes] or (0.0, 0.0)
    if max(abs(x), abs(y)) > MAX_COORDINATE:
        return None
    x_range, y_range = add_integer_margin([x, 0]), add_integer_margin([y, 0])
    lines = []
    for a, b, c in ([float(value) for value in row] for row in rows):
        if not (a or b):
            return None
        ends = [(e, (c - a * e) / b) for e in x_range] if b else [(c / a, e) for e in y_range]
        lines.append([Coordinate(x=round(end[0], 6), y=round(end[1], 6)) for end in ends])
    if not values:
        x_range = add_margin([end.x for line in lines for end in line])
        y_range = add_margin([end.y for line in lines for end in line])
    curves = [
        Curve(formula=format_latex(equation), segments=[line])
        for equation, line in zip(equations, lines, strict=True)
    ]
    label = f"({', '.join(map(format_text, nodes))})"
    points = [GraphPoint(x=x, y=y, label=label, is_included=True)] if values else []
    return create_graph(x_range, y_range, curves, points, [])


def create_graph(
    x_range: Range,
    y_range: Range,
    curves: list[Curve],
    points: list[GraphPoint],
    intervals: list[GraphInterval],
) -> Graph:
    return Graph(
        x_min=x_range[0],
        x_max=x_range[1],
        y_min=y_range[0],
        y_max=y_range[1],
        curves=curves,
        points=points,
        intervals=intervals,
    )


def add_integer_margin(values: list[float]) -> Range:
    """Return integer bounds around `values`, at least 2 away from them."""
    low, high = min(values), max(values)
    margin = max((high - low) / 2, 2.0) if high > low else max(abs(low) * 1.2, 3.0)
    return math.floor(low - margin), math.ceil(high + margin)


def add_margin(values: list[float]) -> Range:
    low, high = min(values), max(values)
    margin = (high - low) / 10 or 1.0
    return float(f"{low - margin:.4g}"), float(f"{high + margin:.4g}")


def find_height_limit(
    samples: list[list[Segment]], points: list[GraphPoint], x_range: Range
) -> float:
    """Bound the heights by those near `points`, so that a steep curve does not flatten them."""
    if not points:
        return math.inf
    margin = (x_range[1] - x_range[0]) / 10
    low, high = min(p.x for p in points) - margin, max(p.x for p in points) + margin
    nearby = (
        trim_outliers([y for segment in segments for x, y in segment if low <= x <= high])
        for segments in samples
    )
    return 3 * max(map(abs, itertools.chain(*nearby)), default=0) or math.inf


def trim_outliers(heights: list[float]) -> list[float]:
    """Drop the heights farthest from the median, so that a pole does not flatten the curve."""
    heights = sorted(heights)
    median = heights[len(heights) // 2] if heights else 0
    heights.sort(key=lambda height: abs(height - median))
    return heights[: math.ceil(len(heights) * 0.85)]


def evaluate_height(function: Function, name: str, x: float) -> float | None:
    y = evaluate_function(function, {name: x})
    return float(y.real) if y is not None and not y.imag and abs(y) < 1e100 else None


def sample_function(function: Function, name: str, x_range: Range) -> list[Segment]:
    step = (x_range[1] - x_range[0]) / SAMPLE_COUNT
    positions = [x_range[0] + index * step for index in range(SAMPLE_COUNT + 1)]
    heights = [evaluate_height(function, name, x) for x in positions]
    changes = [
        abs(b - a) for a, b in itertools.pairwise(heights) if a is not None and b is not None
    ]
    typical_change = sorted(changes)[len(changes) // 2] if changes else 0
    segments: list[Segment] = [[]]
    for x, y in zip(positions, heights, strict=True):
        previous = segments[-1][-1] if segments[-1] else None
        is_steep = previous and y is not None and abs(y - previous[1]) > 3 * typical_change
        if y is None or (previous and is_steep and has_jump(function, name, previous, (x, y))):
            segments.append([])
        if y is not None:
            segments[-1].append((x, y))
    return [segment for segment in segments if len(segment) > 1]


def has_jump(function: Function, name: str, left: Sample, right: Sample) -> bool:
    """Bisect towards the larger change: it shrinks on a continuous curve, but not at a pole."""
    initial_change = abs(right[1] - left[1])
    for _ in range(JUMP_BISECTION_COUNT):
        x = (left[0] + right[0]) / 2
        y = evaluate_height(function, name, x)
        if y is None:
            return True
        left, right = (left, (x, y)) if abs(y - left[1]) > abs(y - right[1]) else ((x, y), right)
        if abs(right[1] - left[1]) < initial_change * 0.4:
            return False
    return True


def create_curve(formula: str, segments: list[Segment], x_range: Range, y_range: Range) -> Curve:
    """Round to the resolution of a screen, and limit heights to one graph beyond its edges."""
    (low, high), height = y_range, y_range[1] - y_range[0]
    x_digits, y_digits = (3 - math.floor(math.log10(b - a)) for a, b in (x_range, y_range))

    def create_coordinates(segment: Segment) -> list[Coordinate]:
        is_constant = len({y for _, y in segment}) == 1
        return [
            Coordinate(
                x=round(x, x_digits), y=round(min(max(y, low - height), high + height), y_digits)
            )
            for x, y in ([segment[0], segment[-1]] if is_constant else segment)
        ]

    return Curve(formula=formula, segments=[create_coordinates(segment) for segment in segments])
