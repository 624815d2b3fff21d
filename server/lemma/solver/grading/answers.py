"""Compares a written final answer with the solver's."""

import contextlib
import re

from lemma.solver.errors import UnsupportedProblemError
from lemma.solver.grading.answer_reading import (
    get_written_values,
    normalize_answer,
    read_items,
)
from lemma.solver.grading.labels import has_foreign_label
from lemma.solver.grading.solution_sets import (
    are_roots_correct,
    is_real_set_correct,
    is_system_correct,
)
from lemma.solver.grading.values import is_antiderivative_correct, is_value_correct
from lemma.solver.outcome import (
    Answer,
    AntiderivativeAnswer,
    Outcome,
    PhraseAnswer,
    RealSetAnswer,
    RootsAnswer,
    SystemAnswer,
    ValueAnswer,
)
from lemma.solver.syntax.nodes import (
    Node,
    Symbol,
    find_variables,
)
from lemma.solver.verification.evaluation import REAL

# One answer in two notations: "1/2 or 0.5", "x < 3, i.e. (-∞, 3)" or "no solution (contradiction)".
RESTATEMENT = re.compile(
    r"(.+?)[,;]? (?:(?:or|i\.e\.,?|that is,?) (.+)|\((?:(?:or|i\.e\.,?) )?(.+)\))"
)
RESTRICTION = re.compile(
    r"(?P<value>.+?)[,;]? \(?(?:(?:for|where|if|provided) )?(?P<exclusions>[a-z] ?!=[^()]+)\)?"
)


def is_answer_correct(outcome: Outcome, text: str) -> bool:
    """Raise `UnsupportedProblemError` if `text` cannot be read as an answer to the problem."""
    text = normalize_answer(text)
    if has_foreign_label(outcome, text):
        return False
    if isinstance(outcome.answer, ValueAnswer) and (restricted := RESTRICTION.fullmatch(text)):
        text = restricted["value"]
        if not are_values_excluded(outcome.problem, restricted["exclusions"]):
            return False
    if restated := RESTATEMENT.fullmatch(text):
        first, second = filter(None, restated.groups())
        with contextlib.suppress(UnsupportedProblemError):
            if first != second and all(matches_answer(outcome.answer, t) for t in (first, second)):
                return True
    return matches_answer(outcome.answer, text)


def are_values_excluded(problem: Node, text: str) -> bool:
    """Return whether `problem` is undefined at each value in a list such as "x != 0, 3"."""
    names = find_variables(problem)
    if len(names) != 1:
        raise UnsupportedProblemError(f"exclusions {text!r} need a problem in one variable")
    items = read_items(text.replace("!=", "="), names, splits_commas=True)
    values = [value for item in items for value in get_written_values(item, Symbol(names[0]))]
    points = [
        {names[0]: REAL.evaluate_node(value)} for value in values if not find_variables(value)
    ]
    return len(points) == len(values) and all(
        REAL.evaluate_node(problem, p) is None for p in points
    )


def matches_answer(answer: Answer, text: str) -> bool:
    if not text:
        raise UnsupportedProblemError("the answer is empty")
    match answer:
        case PhraseAnswer():
            return re.fullmatch(answer.pattern, text, re.IGNORECASE) is not None
        case ValueAnswer():
            return is_value_correct(answer, text)
        case AntiderivativeAnswer():
            return is_antiderivative_correct(answer, text)
        case RootsAnswer():
            return are_roots_correct(answer, text)
        case SystemAnswer():
            return is_system_correct(answer, text)
    assert isinstance(answer, RealSetAnswer)
    return is_real_set_correct(answer, text)
