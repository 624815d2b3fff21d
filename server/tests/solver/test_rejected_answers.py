import pytest

from lemma.solver.tasks import check_answer

QUADRATIC = "x^2 - 5x + 4 = 0"
SYSTEM = "x + y = 10, x - y = 4"


@pytest.mark.parametrize(
    ("problem", "answer"),
    [
        ("3x - 4 = 11", "x = -5"),
        ("3x - 4 = 11", "y = 5"),
        ("3x - 4 = 11", "x = 15/3 = 6"),
        ("3x - 4 = 11", "No solution"),
        ("x^2 = 2", "x = ±1.414"),
        ("1/3 + 1/3", "0.67"),
        ("solve 3x = 10 to 2 dp", "x ≈ 3.3"),
        ("x + y = 1, 2x + 2y = 2", "All real numbers"),
        (SYSTEM, "(3, 7)"),
        ("2x + 1 <= 9", "x < 4"),
        ("x^2 < 9", "x > -3 or x < 3"),
        ("72 km/h in m/s", "20 km/h"),
        ("72 km/h in m/s", "27 km/h = 20 m/s"),
        ("5 km in m", "5000 km = 5000 m"),
        ("5 km in m", "5 cm = 5000 m"),
        ("round 2.675 to 2 decimal places", "9 ≈ 2.68"),
        ("gcd(12, 18)", "lcm(12, 18) = 6"),
        ("derivative of x^2", "f''(x) = 2x"),
        ("derivative of x^2", "2x + 1"),
        ("integrate 2x", "2x^2 + C"),
        ("integrate 2x", "x^2 + Cx + C"),
        ("simplify (x^2 - 9)/(x + 3)", "x - 3, x ≠ 3"),
        ("simplify sqrt(x^2)", "x"),
        ("simplify sqrt(x^2 + 24x + 144)", "x + 12"),
        ("derivative of |x - 20|", "-1"),
        ("integrate 2x", "x^2 + y + C"),
    ],
)
def test_rejects_a_different_answer(problem, answer):
    assert check_answer(problem, answer) == "incorrect"


@pytest.mark.parametrize(
    ("problem", "answer"),
    [
        (QUADRATIC, "x = 1"),
        (QUADRATIC, "x = 1 or x = 4 or x = 0"),
        ("sqrt(x + 2) = x", "x = 2 or x = -1"),
        (SYSTEM, "x = 7"),
        ("integrate 2x", "x^2"),
        ("integrate 1/x", "ln(x) + C"),
        ("integrate 1/(x + 20)", "ln(x + 20) + C"),
        (SYSTEM, "x = 7 or y = 3"),
        ("2x < 8", "x < 4 or x < 3"),
    ],
)
def test_rejects_an_answer_with_missing_or_extra_parts(problem, answer):
    assert check_answer(problem, answer) == "incorrect"


@pytest.mark.parametrize(
    ("problem", "answer"),
    [
        ("2/3 + 1/4", "2/3 + 1/4"),
        ("1/4 + 1/4", "2/4"),
        ("3x - 4 = 11", "x = 15/3"),
        ("sqrt(50)", "sqrt(50)"),
        ("sqrt(50)", "50^(1/2)"),
        ("sin(60°)", "cos(30°)"),
        ("simplify (2x)^3", "(2x)^3"),
        ("x^2 = 2", "x = ±sqrt(4/2)"),
        ("2x < 8", "x < 8/2"),
        ("factor 2x^2 - 8", "4(x/2 - 1)(x + 2)"),
        ("6/sqrt(5)", "6/sqrt(5)"),
        ("factor x^4 - 1", "(x^2 - 1)(x^2 + 1)"),
        ("factor 2x^2 - 2", "(2x - 2)(x + 1)"),
        ("expand (x + 1)^2", "(x + 1)(x + 1)"),
        ("expand (x + 1)^2", "x^2 + x + x + 1"),
        ("simplify (x^2 - 1)/(x - 1)", "(x^2 - 1)/(x - 1)"),
        ("simplify x^-3 * x", "x^-3 * x"),
        ("write 3/4 as a decimal", "3/4"),
        ("prime factorization of 60", "4 * 15"),
    ],
)
def test_rejects_an_answer_in_the_wrong_form(problem, answer):
    assert check_answer(problem, answer) == "incorrect"


@pytest.mark.parametrize(
    "answer",
    [
        "",
        "see above",
        "x =",
        r"\unknown{5}",
        "x > 5",
        "x ≠ 5",
        "not 5",
        "x = 1 but not x = 4",
        "не 5",
        "5 times 5",
        "x = 5 never x = 5",
        "x ≈ 5",
    ],
)
def test_reports_an_answer_that_cannot_be_read(answer):
    assert check_answer("3x - 4 = 11", answer) == "unreadable"


@pytest.mark.parametrize(
    ("problem", "answer"),
    [("sqrt(50)", "5√2 ≈ 7.5"), ("3x = 10", "10/3 ≈ 3.4"), ("100 F to C", "340/9 °C ≈ 39.8 °C")],
)
def test_does_not_accept_an_exact_answer_with_a_false_decimal(problem, answer):
    assert check_answer(problem, answer) != "correct"
