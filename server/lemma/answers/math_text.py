"""Writes and reads the Markdown of a math answer: numbered steps, then an `Answer:` line."""

import re

from lemma.solver.results import Solution

# Models also put the marker in bold or in a heading.
_ANSWER_MARKER = re.compile(r"^[#*_ \t]*Answer[*_ ]*:", re.MULTILINE)


def format_solution(solution: Solution) -> str:
    steps = []
    for number, step in enumerate(solution.steps, start=1):
        marker = f"{number}. "
        steps.append(f"{marker}{step.reason}\n{' ' * len(marker)}$${step.formula}$$")
    return "\n\n".join([*steps, f"Answer: ${solution.answer_formula}$"])


def find_final_answer(text: str) -> str | None:
    """Return all that follows the last marker, so that a later retraction is not overlooked."""
    *preceding_parts, final_answer = _ANSWER_MARKER.split(text)
    return final_answer.strip("*_ \t\n") if preceding_parts else None
