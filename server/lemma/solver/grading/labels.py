"""Checks the part of an answer that restates the problem, such as "gcd(12, 18) =" or "f'(x) ="."""

import re

from lemma.solver.outcome import Outcome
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
    """Return whether `text` starts with an operator that the problem lacks."""
    problem = format_latex(outcome.problem)
    return VALUE_LABEL.match(text) is not None and any(
        re.match(operator, text, re.IGNORECASE) and not re.search(pattern, problem, re.IGNORECASE)
        for operator, pattern in OPERATORS.items()
    )
