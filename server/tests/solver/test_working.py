import pytest

from lemma.solver.tasks import solve_problem

GIVEN, FOLLOWS, DOES_NOT_FOLLOW = "given", "follows", "does_not_follow"


def get_verdicts(text):
    return [line.verdict for line in solve_problem(text).line_verdicts]


def test_marks_only_the_line_with_the_mistake():
    assert get_verdicts("2(x − 3) = 10\n2x − 3 = 10\nx = 6.5") == [GIVEN, DOES_NOT_FOLLOW, FOLLOWS]


def test_answers_the_first_line():
    assert solve_problem("2(x − 3) = 10\n2x − 3 = 10\nx = 6.5").answer_text == "x = 8"


@pytest.mark.parametrize(
    "text",
    [
        "Check my work:\n3x + 1 = 10\n3x = 9\nx = 3",
        "3x + 1 = 10\n3x = 9\nx = 3\nIs this right?",
        "Can you check my work please?\n1) 3x + 1 = 10\n2) 3x = 9\n3) x = 9/3 = 3",
        "check: 3x + 1 = 10; 3x = 9; x = 3",
        "3x + 1 = 10 => 3x = 9 => x = 3",
        "3x + 1 = 10\n3x = 9\nso x = 3",
        "3x + 1 = 10 → 3x = 9 → x = 3",
        "3x + 1 = 10, 3x = 9, x = 3 is that right?",
        "2x = 6\nx = 3\n2(3) = 6",
        "x^2 = 5x - 6\n(x - 2)(x - 3) = 0\nx = 2,3",
        "x^2 = 5x - 6\n(x - 2)(x - 3) = 0\nx = 2 or x = 3",
        "x^2 = 5x - 6\n(x - 2)(x - 3) = 0\nx = 2\nx = 3",
        "x^2 - 9 = 0\nx^2 = 9\nx = ±3",
        "x^2 - 2x = 1\n(x - 1)^2 = 2\nx = 1 ± √2",
        "3x + 1 = 11\n3x = 10\nx = 3.33",
        "-2x + 1 > 7\n-2x > 6\nx < -3",
        "2 + 3 * 4\n= 2 + 12\n= 14",
        "(x + 1)(x + 2)\n= x^2 + 2x + x + 2\n= x^2 + 3x + 2",
        "2^x = 8\n2^x = 2^3\nx = 3",
        "log_2(x) + 1 = 4\nlog_2(x) = 3\nx = 8",
    ],
)
def test_accepts_correct_working(text):
    assert get_verdicts(text) == [GIVEN, FOLLOWS, FOLLOWS]


@pytest.mark.parametrize(
    "text",
    [
        "x^2 - 9 = 0\nx^2 = 9\nx = 3",
        "x^2 - 3x = 0\nx^2 = 3x\nx = 3",
        "-2x + 1 > 7\n-2x > 6\nx > -3",
        "2 + 3 * 4 = 2 + 12 = 15",
        "(x + 3)^2\n= (x + 3)(x + 3)\n= x^2 + 9",
        "3x + 1 = 10\n3x = 9\nx = 9/3 = 4",
        "sqrt(x + 2) = x\nx + 2 = x^2\nx = 2 or x = -1",
    ],
)
def test_marks_a_wrong_last_line(text):
    assert get_verdicts(text) == [GIVEN, FOLLOWS, DOES_NOT_FOLLOW]


def test_allows_squaring_and_then_dropping_the_extraneous_root():
    text = "sqrt(x + 2) = x\nx + 2 = x^2\nx = 2 or x = -1\nx = 2"

    assert get_verdicts(text) == [GIVEN, FOLLOWS, FOLLOWS, FOLLOWS]


def test_allows_cases_on_separate_lines():
    text = "(x - 2)(x - 3) = 0\nx - 2 = 0\nx = 2\nx - 3 = 0\nx = 3"

    assert get_verdicts(text) == [GIVEN, FOLLOWS, FOLLOWS, FOLLOWS, FOLLOWS]


def test_marks_an_inequality_whose_sign_was_not_reversed():
    assert get_verdicts("-2x > 6\nx > -3") == [GIVEN, DOES_NOT_FOLLOW]


def test_checks_working_on_a_system():
    text = "x + y = 10\nx - y = 4\n2x = 14\nx = 7\ny = 4"

    assert get_verdicts(text) == [GIVEN, GIVEN, FOLLOWS, FOLLOWS, DOES_NOT_FOLLOW]


def test_solves_a_system_without_verdicts():
    solution = solve_problem("x + y = 10\nx - y = 4")

    assert (solution.answer_text, solution.line_verdicts) == ("x = 7, y = 3", [])


def test_checks_a_single_numeric_claim_on_request():
    assert get_verdicts("Is this right? 7 * 8 = 54") == [GIVEN, DOES_NOT_FOLLOW]


def test_abstains_on_a_numbered_list_of_separate_problems():
    assert solve_problem("1) 2x = 4\n2) 3x = 9") is None


def test_abstains_on_unrelated_equations_that_nobody_asked_to_check():
    assert solve_problem("5x = 10\n3x = 9") is None
