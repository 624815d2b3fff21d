import pytest

from lemma.solver.tasks import solve_problem


def get_reading(text):
    return solve_problem(text).problem_formula


@pytest.mark.parametrize(
    "text",
    [
        "2x² − 8 = 0",
        "２ｘ^２－８＝０",
        "2*x**2 - 8 = 0",
        "$2x^{2} - 8 = 0$",
        r"\[ 2 \cdot x^2 - 8 = 0 \]",
        "SOLVE 2X^2-8=0",
        "c) 2x^2 - 8 = 0",
        "Hi, could you please solve 2x^2 - 8 = 0 for me? Thanks!",
        "Solve this\n2x^2-8=0",
        "Find x such that 2x^2 - 8 = 0.",
        "2x^2 - 8 = 0, x = ?",
        "Solve the following quadratic equation and check your solutions: 2x^2 - 8 = 0",
        "two x squared minus eight equals zero",
        "What are the roots of 2x^2 - 8?",
    ],
)
def test_reads_one_equation_however_it_is_written(text):
    assert get_reading(text) == "2x^{2} - 8 = 0"


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("1,234 + 1", "1234 + 1"),
        ("1,5 + 1", "1.5 + 1"),
        ("0,125 + 1", "0.125 + 1"),
        ("1.234,5 + 1", "1234.5 + 1"),
        ("1 000 000 + 1", "1000000 + 1"),
        ("2.5e3 + 1", "2500 + 1"),
        ("2½ + 1", r"2\frac{1}{2} + 1"),
        (r"2\frac{1}{2} + 1", r"2\frac{1}{2} + 1"),
        ("two and a half plus one", r"2\frac{1}{2} + 1"),
        ("three hundred and twenty-one plus one", "321 + 1"),
        ("seven and twenty-one hundredths plus one", r"7\frac{21}{100} + 1"),
        ("one point two five plus one", "1.25 + 1"),
    ],
)
def test_reads_numbers_as_people_write_them(text, expected):
    assert get_reading(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("1/2x = 4", r"\frac{1}{2}x = 4"),
        ("simplify 6x^2/3x", r"\frac{6x^{2}}{3x}"),
        ("6 x 7", r"6 \cdot 7"),
        ("18 : 3", r"18 \div 3"),
        ("sin 30", r"\sin\left(30^\circ\right)"),
        ("cos 2pi/3", r"\cos\left(\frac{2\pi}{3}\right)"),
        ("ln 1/2", r"\ln\left(\frac{1}{2}\right)"),
        ("3:4 = x:20", r"\frac{3}{4} = \frac{x}{20}"),
        ("2^3x = 64", "2^{3x} = 64"),
        ("log3(9)", r"\log_{3}(9)"),
        ("||-3| - 5|", r"\left|\left|-3\right| - 5\right|"),
    ],
)
def test_shows_ambiguous_notation_as_it_was_read(text, expected):
    assert get_reading(text) == expected


@pytest.mark.parametrize(
    "text",
    [
        "sin (3pi)/2",
        "ln 8/3",
        "derivative of sin x/2",
        "x^1/2 = 3",
        "8^2/3",
        "√9/16",
        "√4x = 8",
        "sin(30 + 60)",
        "5!!",
        "lim x->0 x!",
        "2 to the x plus 1 equals 16",
        "x plus 1 over 2 equals 4",
        "x plus 1 squared equals 4",
        "negative 3 squared",
        "derivative of sin2(x)",
        "derivative of cos 2(x + 1)",
        "log2x = 3",
        "derivative of 3x2",
    ],
)
def test_abstains_on_notation_with_two_common_meanings(text):
    assert solve_problem(text) is None


def test_does_not_read_equation_labels_as_factors():
    assert solve_problem("(1) x + y = 4\n(2) x - y = 2").answer_text == "x = 3, y = 1"


@pytest.mark.parametrize(
    "text",
    [
        "If 2x + 3 = 9, what is 4x?",
        "Solve 2x = 7 to 1 significant figure",
        "Solve x^2 = 2 over the integers",
        "Find the larger root of x^2 - 5x + 6 = 0",
        "What is the sum of the solutions of x^2 = 4?",
        "Solve 3x = 12, then add 5",
        "What is 101 + 11 in binary?",
        "Don't solve 2x = 4, explain what it means",
        "If f(x) = 2x + 3, find g(4)",
        "Solve 3x = 10 as a decimal",
        "Solve 3x > 1 as a decimal",
        "Solve x + y = 1, x - 2y = 0 as a decimal",
        "Solve x + 1/x = 0 over the complex numbers",
        "Solve x^2 = 4 for x where y > 0",
        "2x + 30 = 180 degrees",
        "180° - 45°",
        "Factor x^2 - 2 over the reals",
        "Solve e^x = -1 over the complex numbers",
        "Solve x^2 = 4. Assume all variables are positive.",
        "Write 8 * 8 * 8 using exponents",
        "Find the cube root: 8/27",
        "Add 2 + 5 and 4 + 4",
        "£10 - $2",
        "so 2x = 8?",
        "Write 1/3 as a decimal",
        "80 + 20%",
        "square root of x plus five equals three",
        "5 km + 300 m",
        "d/dx (x^2) + 3x",
        "Tom has 3 apples and buys 4 more. How many does he have?",
    ],
)
def test_abstains_unless_the_whole_request_is_understood(text):
    assert solve_problem(text) is None


@pytest.mark.parametrize(
    "text",
    [
        "",
        "hello",
        "42",
        "100%",
        "x = 5",
        "24/7",
        "what is 9/11?",
        "12/05/2024",
        "2024-05-12",
        "12/25/2024 + 30",
        "2024-11-14 - 2024-10-12",
        "4-0",
        "10-0",
        "2020-2021",
        "10:30",
        "555-123-4567",
        "555 123-4567",
        "1 (555) 123-4567",
        "+1 415 555 0100",
        "192.168.1.1",
        "covid-19",
        "E=mc^2",
        "__import__('os').getpid()",
    ],
)
def test_abstains_on_text_that_is_not_a_problem(text):
    assert solve_problem(text) is None


@pytest.mark.parametrize(
    ("text", "expected"),
    [("3-2", "1"), ("4 - 0", "4"), ("2024 - 1990", "34"), ("555123-4567", "550556")],
)
def test_solves_arithmetic_that_resembles_other_text(text, expected):
    assert solve_problem(text).answer_text == expected
