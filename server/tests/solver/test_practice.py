import pytest

from lemma.solver.tasks import check_answer, create_practice_problem, solve_problem

EQUATIONS = [
    "3x - 4 = 11",
    "5(x - 2) = 3x + 8",
    "x/3 + 1/2 = 2",
    "0.6x - 1 = 11",
    "x^2 - 5x + 4 = 0",
    "x^2 + x + 1 = 0",
    "x^3 - x = 0",
    "2/(r - 2) = 3/(r - 1)",
    "sqrt(x + 2) = x",
    "2|x - 5| + 3 = 9",
    "2^(x + 1) = 7",
    "log_3(5x - 4) = 4",
    "3i + 1 = 7",
]


@pytest.mark.parametrize("equation", EQUATIONS)
def test_creates_a_solvable_problem_with_another_answer(equation):
    practice = create_practice_problem(equation, seed=1)

    assert solve_problem(practice.text).answer_text != solve_problem(equation).answer_text


def test_the_answer_to_a_practice_problem_can_be_checked():
    practice = create_practice_problem("3x - 4 = 11", seed=1)

    assert check_answer(practice.text, solve_problem(practice.text).answer_text) == "correct"


def test_keeps_whole_number_answers_whole():
    problems = [create_practice_problem("3x - 4 = 11", seed) for seed in range(5)]

    assert not any("/" in solve_problem(problem.text).answer_text for problem in problems)


def test_the_same_seed_gives_the_same_problem():
    assert create_practice_problem("3x - 4 = 11", 7) == create_practice_problem("3x - 4 = 11", 7)


def test_different_seeds_give_different_problems():
    assert len({create_practice_problem("3x - 4 = 11", seed).text for seed in range(8)}) > 4


@pytest.mark.parametrize("text", ["2 + 2", "x + 1 = x + 2", "solve v = u + at for t"])
def test_offers_no_practice_without_a_numeric_root(text):
    assert not solve_problem(text).has_practice
    assert create_practice_problem(text, seed=1) is None
