"""The functions that run inside a solver process. Importing this module loads SymPy."""

from lemma.solver.errors import UnsupportedProblemError
from lemma.solver.grading.answers import is_answer_correct
from lemma.solver.grading.claims import find_false_claims
from lemma.solver.kinds.dispatch import solve_request
from lemma.solver.practice import create_similar_problem
from lemma.solver.presentation import create_solution
from lemma.solver.reading.reader import read_request
from lemma.solver.results import AnswerVerdict, PracticeProblem, Solution, StepCorrection


def solve_problem(text: str) -> Solution | None:
    try:
        return create_solution(solve_request(read_request(text)))
    except UnsupportedProblemError:
        return None


def check_answer(problem_text: str, answer: str) -> AnswerVerdict:
    try:
        outcome = solve_request(read_request(problem_text))
        return "correct" if is_answer_correct(outcome, answer) else "incorrect"
    except UnsupportedProblemError:
        return "unreadable"


def find_step_corrections(answer_markdown: str) -> list[StepCorrection]:
    return find_false_claims(answer_markdown)


def create_practice_problem(problem_text: str, seed: int) -> PracticeProblem | None:
    try:
        return create_similar_problem(solve_request(read_request(problem_text)), seed)
    except UnsupportedProblemError:
        return None
