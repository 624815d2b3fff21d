"""Checks the part of an answer that restates the problem, such as "gcd(12, 18) =" or "f'(x) ="."""

import re

from lemma.solver.outcome import Outcome, ValueAnswer
from lemma.solver.syntax.latex import format_latex

VALUE_LABEL = re.compile(
    r"(?i)^(?:[a-z]'+(?:\([-\w.]+\))?|[a-z]\([a-z]\)|d(?:\^\S+)? ?[a-z]? ?/ ?d[^=]*"
    r"|(?:lim|∫|gc[df]|hcf|lc[md])[^=]*) ?="
)
# An operator in a label, and the pattern that the problem's LaTeX must then match.
OPERATORS = {
    "∫": r"\\int",
    "lim": r"\\lim",
    "gc[df]|hcf": "gcd",
    "lc[md]": "lcm|denominator",
    r"[a-z]'(?!')|d ?[a-z]? ?/": r"\\frac\{d\}",
    r"[a-z]''|d\^": r"\\frac\{d\^",
}


def has_foreign_label(outcome: Outcome, text: str) -> bool:
    """Return whether `text` starts with an operator or an amount that the problem lacks."""
    label, sign, _ = text.partition("=")
    problem = format_latex(outcome.problem)
    if sign and isinstance(outcome.answer, ValueAnswer) and outcome.answer.unit:
        known = find_numbers(f"{problem} {format_latex(outcome.answer.value)}")
        return not find_numbers(label) <= known
    return VALUE_LABEL.match(text) is not None and any(
        re.match(operator, label, re.IGNORECASE) and not re.search(pattern, problem, re.IGNORECASE)
        for operator, pattern in OPERATORS.items()
    )


def find_numbers(text: str) -> set[str]:
    return set(re.findall(r"\d+", re.sub(r"(?<=\d),(?=\d{3})", "", text)))
