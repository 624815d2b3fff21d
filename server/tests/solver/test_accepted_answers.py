import pytest

from lemma.solver.tasks import check_answer, solve_problem

QUADRATIC = "x^2 - 5x + 4 = 0"
SYSTEM = "x + y = 10, x - y = 4"


@pytest.mark.parametrize(
    "answer",
    [
        "x = 5",
        "5",
        "$x = 5$.",
        r"\(x=5\)",
        "**x = 5**",
        r"$$\boxed{x = 5}$$",
        "** $x=5$",
        "X=5",
        "5 = x",
        "The solution is $x = 5$.",
        "x = 15/3 = 5",
    ],
)
def test_accepts_a_root_in_any_delimiters(answer):
    assert check_answer("3x - 4 = 11", answer) == "correct"


@pytest.mark.parametrize(
    "answer",
    [
        "x = 1 or x = 4",
        "x = 4, x = 1",
        "1, 4",
        "1,4",
        "x = 1 or 4",
        r"x \in \{1, 4\}",
        "$x_1 = 1$; $x_2 = 4$",
        r"x = 1 \text{ oder } x = 4",
        "$x = 1$ ou $x = 4$",
        "x = 1 o x = 4",
        "x = 1 y x = 4",
        "x = 1 или x = 4",
        "x = 1 または x = 4",
        "x=1或x=4",
        "x = 1 أو x = 4",
        "x = 1 या x = 4",
        "x = 1 hoặc x = 4",
        r"x = 1 \quad \text{or} \quad x = 4",
    ],
)
def test_accepts_roots_joined_in_any_language(answer):
    assert check_answer(QUADRATIC, answer) == "correct"


@pytest.mark.parametrize(
    ("problem", "answer"),
    [
        ("x^2 = 2", r"x = \pm\sqrt{2}"),
        ("x^2 - 2x - 1 = 0", r"x = 1 \pm \sqrt{2}"),
        ("x^2 + x - 1 = 0", r"x = \frac{-1 \pm \sqrt{5}}{2}"),
        ("x^2 + 4 = 0", "x = ±2i"),
        ("2x = 1", "x = 0,5"),
        ("2^x = 7", r"x = \log_2 7 \approx 2.807"),
        ("x + 1 = x + 2", r"\emptyset"),
        ("x + 1 = x + 2", r"\text{No solution}"),
        ("2(x + 1) = 2x + 2", r"x \in \mathbb{R}"),
        (SYSTEM, "x = 7, y = 3"),
        (SYSTEM, "(7, 3)"),
        (SYSTEM, "(x, y) = (7, 3)"),
        (SYSTEM, "y = 3 and x = 7"),
        (SYSTEM, "x=7,y=3"),
        (SYSTEM, r"\begin{cases} x = 7 \\ y = 3 \end{cases}"),
        ("2x + 1 <= 9", r"x \leq 4"),
        ("2x + 1 <= 9", r"(-\infty, 4]"),
        ("2x + 1 <= 9", "4 ≥ x"),
        ("2x + 1 <= 9", r"$x \le 4$, i.e. $(-\infty, 4]$"),
        ("1/4 + 1/4", "1/2 or 0.5"),
        ("simplify (x^2 - 9)/(x + 3)", r"$x - 3$, $x \neq -3$"),
        ("integrate 2x", "$x^2 + C$, where $C$ is a constant"),
        ("round 2.675 to 2 decimal places", "2.675 ≈ 2.68"),
        (SYSTEM, r"\begin{cases}x=7\\y=3\end{cases}"),
        ("x^2 < 9", "x > -3 and x < 3"),
        ("x^2 < 9", "]-3; 3["),
        ("x^2 > 9", "x < -3 oder x > 3"),
        ("x^2 > 9", r"x \in (-\infty, -3) \cup (3, \infty)"),
        ("2/3 + 1/4", r"\dfrac{11}{12}"),
        ("2/3 + 1/4", "2/3 + 1/4 = 11/12"),
        ("3/4 + 3/4", r"1\frac{1}{2}"),
        ("3/4 + 3/4", "1.5"),
        ("1250 + 3000", "4,250"),
        ("sqrt(50)", r"5\sqrt{2}"),
        ("sqrt(50)", r"\sqrt{50} = 5\sqrt{2}"),
        ("factor x^2 - 9", "(3 + x)(x - 3)"),
        ("factor x^2 - 9", "x^2 - 9 = (x + 3)(x - 3)"),
        ("expand (x + 1)^2", "1 + 2x + x^2"),
        ("expand (x + 1)/2", r"\frac{1}{2}x + \frac{1}{2}"),
        ("simplify 1/x + 1/(x + 1)", r"\frac{2x + 1}{x^2 + x}"),
        ("derivative of x^2 sin x", r"f'(x) = x(2\sin x + x\cos x)"),
        ("derivative of x^2", r"\frac{dy}{dx} = 2x"),
        ("derivative of x^2", r"\frac{d}{dx}(x^2) = 2x"),
        ("second derivative of x^3", "f''(x) = 6x"),
        ("derivative of x^3 at x = 1", "f'(1) = 3"),
        ("lcd of 1/4 and 1/6", "LCD = 12"),
        ("2(x + 1) = 2x + 2", "Infinitely many solutions"),
        ("integrate 2x", "x^2 + C"),
        ("integrate 1/x", r"\ln|x| + C"),
        ("integrate 2x", r"\int 2x\,dx = x^2 + C"),
        ("lim x->0 sin(x)/x", r"\lim_{x \to 0} \frac{\sin x}{x} = 1"),
        ("lim x->0 1/x^2", r"+\infty"),
        ("72 km/h in m/s", r"20 \text{ m/s}"),
        ("72 km/h in m/s", "20"),
        ("5 km in m", "5,000 meters"),
        ("5 km in m", "5 kilometers = 5000 m"),
        ("round sqrt(7.2) to 2 decimal places", "√7.2 ≈ 2.683 ≈ 2.68"),
        ("30 is what percent of 120", r"25\%"),
        ("prime factorization of 60", r"2^2 \times 3 \times 5"),
        ("gcd(12, 18)", r"\gcd(12, 18) = 6"),
    ],
)
def test_accepts_an_equivalent_answer(problem, answer):
    assert check_answer(problem, answer) == "correct"


@pytest.mark.parametrize(
    "problem",
    [
        "x^2 + x + 1 = 0",
        "x^4 - 5x^2 + 6 = 0",
        "2^x = 3",
        "2(x + 1) = 2x + 2",
        "x^2 - 4x + 2 >= 0",
        "x^2 - 6x + 9 > 0",
        "|x - 5| <= 0",
        "solve x^2 > 4 in interval notation",
        "x + y = 1, x + y = 2",
        "x + y = 1, 2x + 2y = 2",
        "solve x^2 = 3 to the nearest tenth",
        "solve v = u + at for t",
        "10/3",
        "7/2",
        "sqrt(2)",
        "0.00042 in scientific notation",
        "7/2 as a mixed number",
        "3/8 as a percent",
        "1 is what percent of 3",
        "round 2.675 to 2 decimal places",
        "simplify root(48y^6, 4)",
        "derivative of atan(x) + 2^x",
        "integrate sec(x)",
        "lim x->0 1/x",
        "lim x->0- 1/x",
        "100 F to C",
        "90 degrees to radians",
        "3 m^2 in cm^2",
        "2 gallons in liters",
        "37 ns in microseconds",
        "prime factors of 84",
    ],
)
def test_accepts_the_solvers_own_answer(problem):
    solution = solve_problem(problem)

    assert check_answer(problem, solution.answer_formula) == "correct"
    assert check_answer(problem, solution.answer_text) == "correct"
