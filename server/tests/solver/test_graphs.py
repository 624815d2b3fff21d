from lemma.solver.tasks import solve_problem


def get_graph(text):
    return solve_problem(text).graph


def test_labels_the_roots_of_an_equation():
    points = get_graph("x^2 - 5x + 4 = 0").points

    assert [(point.x, point.y, point.label) for point in points] == [(1, 0, "1"), (4, 0, "4")]


def test_plots_both_sides_of_an_equation():
    assert [curve.formula for curve in get_graph("3x - 4 = 11").curves] == ["y = 3x - 4", "y = 11"]


def test_keeps_the_roots_inside_the_bounds():
    graph = get_graph("x^2 = 250000")

    assert all(graph.x_min < point.x < graph.x_max for point in graph.points)
    assert all(graph.y_min < point.y < graph.y_max for point in graph.points)


def test_bounds_a_steep_curve_by_its_intersection():
    assert get_graph("2^x = 1000").y_max < 20_000


def test_labels_a_root_with_a_long_formula_by_its_decimal():
    assert get_graph("2^x = 1000").points[0].label == "≈ 9.97"


def test_breaks_a_curve_at_a_pole():
    left, right = get_graph("1/(3x - 1) = 2").curves[0].segments

    assert left[-1].x < 1 / 3 < right[0].x


def test_keeps_a_steep_curve_in_one_piece():
    assert len(get_graph("2^x = 1024").curves[0].segments) == 1


def test_draws_a_curve_only_on_its_domain():
    (segment,) = get_graph("sqrt(x - 1) = 2").curves[0].segments

    assert segment[0].x >= 1


def test_marks_the_solutions_of_an_inequality():
    graph = get_graph("(x + 2)/(x - 1) <= 0")

    assert [(interval.start, interval.end) for interval in graph.intervals] == [(-2, 1)]
    assert [point.is_included for point in graph.points] == [True, False]


def test_labels_the_intersection_of_a_system():
    assert [point.label for point in get_graph("x + y = 10, x - y = 4").points] == ["(7, 3)"]


def test_has_no_graph_for_arithmetic():
    assert get_graph("2 + 2") is None
