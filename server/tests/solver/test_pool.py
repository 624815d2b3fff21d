import subprocess
import sys
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing
from pathlib import Path

import pytest

from lemma.solver.pool import SolverPool

# Multiplying this out takes far more than the pool's time and memory.
OVERSIZED_PROBLEM = "factor (a + b + c + d + x + y + z + 1)^60 + 1"


@pytest.fixture(scope="module")
def pool():
    with closing(SolverPool()) as pool:
        pool.start()
        yield pool


def test_solves_a_problem_in_another_process(pool):
    solution = pool.solve_problem("3x−4=11")

    assert (solution.answer_text, solution.answer_formula) == ("x = 5", "x = 5")


def test_checks_an_answer(pool):
    assert pool.check_answer("3x−4=11", "$x = 6$") == "incorrect"


def test_finds_step_corrections(pool):
    assert len(pool.find_step_corrections("1. $6 + 7 = 14$")) == 1


def test_creates_a_practice_problem(pool):
    assert pool.solve_problem(pool.create_practice_problem("3x−4=11", seed=1).text) is not None


def test_leaves_the_benchmark_answer_out_of_the_serialized_solution(pool):
    assert "exactAnswer" not in pool.solve_problem("2 + 2").model_dump()


@pytest.mark.parametrize(
    "text",
    ["9^9^9^9", "(" * 500 + "1 + 1" + ")" * 500, "1 + " * 2000 + "1"],
    ids=["power tower", "nested brackets", "long sum"],
)
def test_abstains_on_oversized_input(pool, text):
    assert pool.solve_problem(text) is None


def test_answers_other_problems_during_and_after_a_task_over_its_limits(pool):
    with ThreadPoolExecutor() as threads:
        oversized = threads.submit(pool.solve_problem, OVERSIZED_PROBLEM)
        answers = set()
        while not oversized.done():
            answers.add(pool.solve_problem("6 * 7").answer_text)

    assert oversized.result() is None
    assert answers == {pool.solve_problem("6 * 7").answer_text} == {"42"}


def test_gives_each_thread_its_own_answer(pool):
    with ThreadPoolExecutor(8) as threads:
        solutions = threads.map(pool.solve_problem, [f"x + 1 = {n + 1}" for n in range(24)])

    assert [solution.answer_text for solution in solutions] == [f"x = {n}" for n in range(24)]


def test_importing_the_pool_loads_no_math_library():
    code = "import sys, lemma.solver.pool; print({'sympy', 'pint'} & set(sys.modules))"

    output = subprocess.check_output(
        [sys.executable, "-c", code], cwd=Path(__file__).parents[2], text=True
    )

    assert output.strip() == "set()"


def test_abstains_after_it_is_closed():
    pool = SolverPool()
    pool.close()

    assert pool.solve_problem("2 + 2") is None
