"""Finds false numeric equalities in a model's answer. A false alarm is worse than a miss."""

import itertools
import re
from collections.abc import Iterator
from fractions import Fraction

from lemma.solver.errors import UnsupportedProblemError
from lemma.solver.grading.plausibility import is_plausible, parse_side
from lemma.solver.reading.normalization import normalize_numbers, normalize_text
from lemma.solver.results import StepCorrection
from lemma.solver.syntax.latex import format_latex
from lemma.solver.syntax.nodes import (
    Node,
    create_relation,
    is_call,
    is_fraction,
    split_sign,
)
from lemma.solver.syntax.numbers import (
    create_number,
    get_rational,
    round_half_up,
)

MAX_CORRECTION_COUNT = 10
STEP_HEADING = re.compile(r"(?i)[ #*_]*step \d+\b[.:)]?[*_]*")
LIST_NUMBER = re.compile(r"(?:#+ )?[*_]*\d+[.)][*_]*(?= |$)")
CODE = re.compile(r"(?s)```.*?(?:```|$)|`[^`\n]*`")
MATH_SPAN = re.compile(
    r"\$\$(.+?)\$\$|\\\[(.+?)\\\]|\\\((.+?)\\\)|(?<!\\)\$(?! )([^$]*=[^$]*)(?<![ \\])\$(?!\d)"
)
ARITHMETIC = re.compile(r"(?:(?<=\d) x (?=\d)|[-+*/÷^=~(){}\d .%]|sqrt)+")
# In such an answer, a false equality may be deliberate, or true in another number system.
EXCEPTIONAL_CONTEXT = re.compile(
    r"(?i)\bmod|binary|hexadec|octal|\bbase[ -](?:\d|two|eight|sixteen)"
    r"|boolean|\bxor\b|clock|≡|\\equiv"
)
EXCEPTIONAL_STEP = re.compile(
    r"(?i)false|wrong|incorrect|mistake|error|contradict|impossible|absurd|reject|extraneous|remainder"
    r"|fail|unequal|inconsistent|discard|untrue|invalid|should be|instead|wrote|claim"
    r"|\b(?:loss|short|decrease|deficit|owes?)\b"  # Such a result may omit its minus sign.
    r"|\b(?:not|no|never|if|whether|suppose|assume|check\w*|test\w*|try|nicht|pas|falsch|falso|faux)\b"
    r"|n't|[?≠✗✘❌]|\\neq?\b"
)
# Text next to the arithmetic that may be a part of it: "half of 8 + 2 = 6", "3 + 1 = 4 million".
OPERATOR_BEFORE = re.compile(
    r"""(?ix)(?:
      [^\s:,;.] | \d[,.:]                                       # attached to it
    | \b(?:of|times|plus|minus|by|over|from|twice|half|log|ln|sin|cos|tan|pi|[b-hj-z])\ +
    | \b(?:sum|average|mean|day|week|month|year|case|part|option)\ +
    | \d\W{0,2}\ ?(?:[a-z/]+\ ){1,3}(?<!and\ )(?<!so\ )(?<!then\ )   # a quantity with its unit
    )$"""
)
# "3 + 4 = 1 week" changes the unit.
SINGLE_UNIT = re.compile(r"= ?1 (?!and|so|then)[A-Za-z]{2}")
OPERATOR_AFTER = re.compile(
    r"""(?ix)
      [^\s,.;:] | [,:]\d                                        # attached to it
    | \ (?:hundred|thousand|million|billion|trillion|dozen|percent|cents?|and\ a|times|plus|minus
          |over|squared|cubed|half|halves|thirds?|quarters?|\w+ths?|pi|[a-z]
          |lakhs?|crores?|[ap]m|o'clock|degrees)\b
    | \ [^\d=,.;]{1,20}\d                                       # "2 hours 15 minutes"
    """
)


def find_false_claims(markdown: str) -> list[StepCorrection]:
    if EXCEPTIONAL_CONTEXT.search(markdown):
        return []
    corrections = (
        StepCorrection(step_number=number, claimed_formula=claim, corrected_formula=correction)
        for number, text in split_steps(CODE.sub(" ", markdown))
        if not EXCEPTIONAL_STEP.search(text)
        for chain in find_equality_chains(text)
        for claim, correction in check_chain(chain)
    )
    return list(dict.fromkeys(itertools.islice(corrections, MAX_CORRECTION_COUNT)))


def split_steps(markdown: str) -> Iterator[tuple[int | None, str]]:
    """Yield each step's position and text, counting steps as the app does."""
    lines = markdown.split("\n")
    marker = STEP_HEADING if any(map(STEP_HEADING.match, lines)) else LIST_NUMBER
    step_numbers = itertools.count(1)
    number, text = None, ""
    for line in lines:
        match, is_answer = marker.match(line), re.match(r"[ #*_]*Answer\b", line)
        if match or is_answer:
            yield number, text
            number, text = next(step_numbers) if match else None, ""
        text += re.sub(r"^ *[-*+] ", "", line[match.end() :] if match else line) + "\n"
    yield number, text


def find_equality_chains(text: str) -> Iterator[list[str]]:
    """Yield the sides of each `a = b = c`. A side that is not plain arithmetic fails to parse."""
    text = re.sub(r"(?s)\$\$.+?\$\$|\\\[.+?\\\]", lambda m: m[0].replace("\n", " "), text)
    for line in text.replace("**", "").split("\n"):
        for span in MATH_SPAN.finditer(line):
            is_whole = not re.match(
                r" ?(?:million|billion|thousand|percent|cents|%)", line[span.end() :]
            )
            if is_whole:
                yield from (
                    row.split("=") for row in normalize_line(span[span.lastindex or 0]).split("\n")
                )
        prose = normalize_line(MATH_SPAN.sub("#", line))
        for match in ARITHMETIC.finditer(prose):
            formula = match[0].strip(" .")
            start = match.start() + match[0].find(formula)
            before, after = prose[:start], prose[start + len(formula) :]
            is_partial = OPERATOR_BEFORE.search(before) or OPERATOR_AFTER.match(after)
            if not is_partial and not SINGLE_UNIT.search(formula + after[:6]):
                yield from (sentence.split("=") for sentence in formula.split(". "))


def normalize_line(text: str) -> str:
    """Return nothing for a line whose numbers could be read in two ways."""
    if re.search(r"\d\.\d{3}\b.*\d,\d|\d,\d.*\d\.\d{3}\b|\.\.\.|…", text):
        return ""
    if re.search(r"[/÷] ?[\d.]+ ?\(|\d-\d+/\d", text):  # 6 ÷ 2(1 + 2), and 2-1/2 for 2½
        return ""
    try:
        return normalize_numbers(
            normalize_text(re.sub(r"(?<=\d)\\,(?=\d{3})", "", text).replace("&", " "))
        )
    except UnsupportedProblemError:
        return ""


def check_chain(sides: list[str]) -> Iterator[tuple[str, str]]:
    """Check each calculation that is followed by its result. "2 + 3 = 5 * 4" is only careless."""
    for left_text, right_text in itertools.pairwise(sides):
        left, right = parse_side(left_text), parse_side(right_text)
        if not (left and right and split_sign(left.node)[1].children):
            continue
        is_result = get_rational(right.node) is not None or is_call(right.node, "percent", "mixed")
        if is_result and not is_plausible(left, right):
            claim = format_latex(create_relation(left.node, right.node))
            yield claim, format_latex(create_correction(left.node, left.value, right.node))


def create_correction(node: Node, value: float, claimed: Node) -> Node:
    if is_fraction(claimed):
        fraction = Fraction(value).limit_denominator(10**6)
        if abs(fraction - value) < 1e-13:
            return create_relation(node, create_number(fraction))
    rounded = round_half_up(Fraction(value), 4 if abs(value) > 0.01 else 10)
    operator = "=" if abs(rounded - value) <= 1e-12 * abs(value) else "~"
    return create_relation(node, create_number(rounded, prefers_decimal=True), operator)
