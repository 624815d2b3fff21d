"""Writes and reads the Markdown of a math answer: numbered steps, then an `Answer:` line."""

import re

from lemma.solver.results import Solution

# Models also put the marker in bold, in a heading or in a list.
_ANSWER_MARKER = re.compile(
    r"^[-#*>.)\d \t]*(?:Final )?Answer[* ]*[:：]", re.IGNORECASE | re.MULTILINE
)


def format_solution(solution: Solution) -> str:
    steps = []
    for number, step in enumerate(solution.steps, start=1):
        marker = f"{number}. "
        steps.append(f"{marker}{step.reason}\n{' ' * len(marker)}$${step.formula}$$")
    return "\n\n".join([*steps, f"Answer: ${solution.answer_formula}$"])


def find_final_answer(text: str) -> str | None:
    """Return all that follows the first marker, so that a second answer is not overlooked."""
    marker = _ANSWER_MARKER.search(text)
    return text[marker.end() :].strip("* \t\n") if marker else None
