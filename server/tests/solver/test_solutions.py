import pytest

from lemma.solver.tasks import solve_problem


def get_answer(text):
    return solve_problem(text).answer_text


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("2 + 3 * 4 - 6 / 2", "11"),
        ("-3^2", "−9"),
        ("2^3^2", "512"),
        ("0.1 + 0.2", "0.3"),
        ("3/4 ÷ 1/2", "3/2"),
        ("2 1/3 + 1/6", "5/2"),
        ("10/3", "10/3 ≈ 3.3333"),
        ("27^(-2/3)", "1/9"),
        ("cbrt(-8)", "−2"),
        ("sqrt(75)", "5√3 ≈ 8.6603"),
        ("4/(1 + sqrt(5))", "−1 + √5 ≈ 1.2361"),
        ("log_4(1/8)", "−3/2"),
        ("log_2 1/8", "−3"),
        ("log 2 + log 50", "2"),
        ("10^(log 7)", "7"),
        ("cos(150°)", "−√3/2 ≈ −0.866"),
        ("(1 + 2i)/(3 - i)", "1/10 + 7i/10"),
        ("sqrt(-4) * sqrt(-9)", "−6"),
        ("6!/4!", "30"),
    ],
)
def test_evaluates_numbers_exactly(text, expected):
    assert get_answer(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("12% of 250", "30"),
        ("18 is 30% of what number?", "60"),
        ("What percent of 40 is 7?", "17.5%"),
        ("25% off 60", "45"),
        ("gcd of 84 and 120", "12"),
        ("lcm(4, 6, 10)", "60"),
        ("prime factorization of 360", "2³ · 3² · 5"),
        ("What is the remainder when 47 is divided by 6?", "5"),
        ("Round 2.675 to 2 decimal places", "2.68"),
        ("Round 2.04 to 1 dp", "2.0"),
        ("If f(x) = 2x + 3, find f(4)", "11"),
        ("Evaluate sin(x) when x = 30", "1/2"),
        ("Write 0.375 as a fraction", "3/8"),
        ("Write 17/5 as a mixed number", "3 2/5"),
        ("52000 in scientific notation", "5.2 · 10⁴"),
        ("9999999999999 in scientific notation", "9.999999999999 · 10¹²"),
        ("Evaluate x^2 - y when x = -3 and y = 4", "5"),
        ("pi/4 radians in degrees", "45 deg"),
        ("2 pints in cups", "4 cups"),
        ("90 km/h in m/s", "25 m/s"),
        ("Convert 212°F to Celsius", "100 °C"),
        ("How many years are there in three fifths of a decade?", "6 years"),
    ],
)
def test_answers_questions_about_numbers(text, expected):
    assert get_answer(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("simplify 3(a + 2) - (a - 4)", "2a + 10"),
        ("expand (2x - 3)^3", "8x³ − 36x² + 54x − 27"),
        ("simplify (2x^3 y^-1)^-2", "y²/(4x⁶)"),
        ("simplify (x^2 - 4)/(x^2 + x - 6)", "(x + 2)/(x + 3)"),
        ("simplify 1/(x - 1) - 1/(x + 1)", "2/((x + 1)(x − 1))"),
        ("divide x^2 + 4x + 7 by x + 1", "x + 3 + 4/(x + 1)"),
        ("divide x^2 + 3x + 2 by x^2 - 1", "(x + 2)/(x − 1)"),
        ("simplify 2^3 x^2", "8x²"),
        ("simplify sqrt(18x^2)", "3|x|√2"),
        ("simplify sqrt(18x^2) assuming x is positive", "3x√2"),
        ("simplify sin(x)^2 + cos(x)^2", "1"),
        ("factor 6x^2 + x - 2", "(3x + 2)(2x − 1)"),
        ("factor 2a^3 - 16", "2(a − 2)(a² + 2a + 4)"),
    ],
)
def test_rewrites_expressions(text, expected):
    assert get_answer(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("3x−4=11", "x = 5"),
        ("(x + 1)/2 - x/3 = 1", "x = 3"),
        ("x + 1 = x + 2", "No solution"),
        ("2(x + 1) = 2x + 2", "All real numbers"),
        ("x^2 - 5x + 4 = 0", "x = 1 or x = 4"),
        ("x^2 = x + 1", "x = (1 − √5)/2 or x = (1 + √5)/2"),
        ("x^2 + 2x + 5 = 0", "x = −1 − 2i or x = −1 + 2i"),
        ("Find the real solutions of x^2 + 4 = 0", "No solution"),
        ("x^3 - 7x + 6 = 0", "x = −3 or x = 1 or x = 2"),
        ("x/(x - 3) = 3/(x - 3)", "No solution"),
        ("sqrt(x + 6) = x", "x = 3"),
        ("cbrt(x - 1) = -2", "x = −7"),
        ("|2x - 1| = 7", "x = −3 or x = 4"),
        ("9^x = 27", "x = 3/2"),
        ("e^(2x) - 3e^x = 4", "x = ln(4) ≈ 1.3863"),
        ("log(x) + log(x - 3) = 1", "x = 5"),
        ("Solve ax + b = cx for x", "x = −b/(a − c)"),
        ("Solve x^2 = 36 where x is negative", "x = −6"),
        ("Solve x^2 = 2. Give your answers to 2 decimal places.", "x ≈ −1.41 or x ≈ 1.41"),
        ("x + y = 2, 2x + 2y = 4", "Infinitely many solutions"),
        ("2a + b = 7, a - b = 2", "a = 3, b = 1"),
        ("x + y + z = 6, x - y = 1, y + 2z = 4", "x = 3, y = 2, z = 1"),
    ],
)
def test_solves_equations(text, expected):
    assert get_answer(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("5 - 2x >= 11", "x ≤ −3"),
        ("-1 < 2x + 3 <= 9", "−2 < x ≤ 3"),
        ("|x - 1| > 2", "x < −1 or x > 3"),
        ("x^2 <= 2x + 3", "−1 ≤ x ≤ 3"),
        ("(x + 2)/(x - 1) <= 0", "−2 ≤ x < 1"),
        ("Solve x^2 > 4 in interval notation", "(−∞, −2) ∪ (2, ∞)"),
    ],
)
def test_solves_inequalities(text, expected):
    assert get_answer(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("derivative of (2x + 1)/(x - 3)", "−7/(x − 3)²"),
        ("derivative of sqrt(e^(2x) + 25)", "e^(2x)/√(e^(2x) + 25)"),
        ("second derivative of x^4", "12x²"),
        ("derivative of x^3 at x = 2", "12"),
        ("integrate 2x/(x^2 + 1)", "ln(x² + 1) + C"),
        ("integrate x/((x - 1)(x + 3))", "ln(|x − 1|)/4 + 3 ln(|x + 3|)/4 + C"),
        ("integrate 1/x", "ln(|x|) + C"),
        ("integrate 1/sqrt(x^2 + 40x + 399)", "ln(|x + √(x² + 40x + 399) + 20|) + C"),
        ("integral of sin x from 0 to pi", "2"),
        ("integral of e^(-x) from 0 to infinity", "1"),
        ("lim x->3 (x^2 - 9)/(x - 3)", "6"),
        ("limit of (2x + 1)/(5x) as x approaches infinity", "2/5"),
        ("lim x->0+ 1/x", "∞"),
        ("lim x->0 |x|/x", "The limit does not exist"),
    ],
)
def test_solves_calculus_problems(text, expected):
    assert get_answer(text) == expected


@pytest.mark.parametrize(
    "text",
    [
        "1/0",
        "0^0",
        "log(-1)",
        "tan(90°)",
        "9^9^9^9",
        "integral of 1/x from -1 to 1",
        "integral of 1/x^2 from -1 to 1",
        "integral of 0.0000000000001/x^2 from -1 to 2",
        "derivative of ln(x) at x = -1",
        "derivative of (x^2 - 1)/(x - 1) at x = 1",
        "lim x->0 x^a",
        "lim x->oo e^(-ax)",
        "sin(x) = 1/2",
        "x^5 - x - 1 = 0",
        "|x| = x",
        "x/x = 1",
        "x + y + z = 2, 2x + 2y + 2z = 4, x - y = 1",
        "2x + y = 5",
        "3 months in days",
        "5 kg in km",
    ],
)
def test_abstains_where_it_has_no_verified_answer(text):
    assert solve_problem(text) is None
