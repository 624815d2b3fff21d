"""Finds false numeric equalities in a model's answer. A false alarm is worse than a miss."""

import itertools
import re
from collections.abc import Iterator
from fractions import Fraction

from lemma.solver.errors import UnsupportedProblemError
from lemma.solver.reading.normalization import normalize_numbers, normalize_text
from lemma.solver.reading.segmentation import read_formula
from lemma.solver.results import StepCorrection
from lemma.solver.syntax.latex import format_latex
from lemma.solver.syntax.nodes import (
    Node,
    Number,
    Quotient,
    Sum,
    contains_call,
    create_relation,
    find_variables,
    is_call,
    replace_nodes,
    split_sign,
    walk_tree,
)
from lemma.solver.syntax.numbers import (
    count_decimal_places,
    create_number,
    get_rational,
    round_half_up,
)
from lemma.solver.verification.evaluation import FLOAT

MAX_CORRECTION_COUNT = 10
STEP_MARKERS = (
    re.compile(r"(?i)[ #*_]*step \d+\b[.:)]?[*_]*"),
    re.compile(r"(?:#+ )?[*_]*\d+[.)][*_]*(?= |$)"),
)
CODE = re.compile(r"(?s)```.*?(?:```|$)|`[^`\n]*`")
MATH_SPAN = re.compile(
    r"\$\$(.+?)\$\$|\\\[(.+?)\\\]|\\\((.+?)\\\)|(?<!\\)\$(?! )([^$]*=[^$]*)(?<![ \\])\$(?!\d)"
)
ARITHMETIC = re.compile(r"(?:[-+*/÷^=~(){}\d .%]|sqrt|(?<=\d) x (?=\d))+")
# In such an answer, a false equality may be deliberate, or true in another number system.
EXCEPTIONAL_CONTEXT = re.compile(
    r"(?i)\bmod|binary|hexadec|octal|\bbase[ -]\d|boolean|\bxor\b|clock|≡|\\equiv"
)
EXCEPTIONAL_STEP = re.compile(
    r"(?i)false|wrong|incorrect|mistake|error|contradict|impossible|absurd|reject|extraneous|remainder"
    r"|\b(?:not|no|never|if|whether|suppose|assume|check\w*|test\w*|try|nicht|pas|falsch|falso|faux)\b"
    r"|n't|[?≠✗✘❌]|\\neq?\b"
)
# A word next to the arithmetic that may be a part of it: "half of 8 + 2 = 6", "3 + 1 = 4 million".
OPERATOR_BEFORE = re.compile(
    r"(?i)(?:\b(?:of|times|plus|minus|by|over|from|twice|half|log|ln|sin|cos|tan|pi|[b-hj-z])|[^\s:,;.]|\d[,.:])$"
    r"|\d\W{0,2} ?(?:[a-z/]+ ){0,2}[a-z/]+ $(?<!and )(?<!so )(?<!then )|\b(?:of|times|plus|minus|by|over|twice|log|ln|sin|cos|tan|pi|[b-hj-z]) $"
)
OPERATOR_AFTER = re.compile(
    r"(?i)[^\s,.;:]|[,:]\d| (?:hundred|thousand|million|billion|trillion|dozen|percent|cents?|and a"
    r"|times|plus|minus|over|squared|cubed|half|halves|thirds?|quarters?|\w+ths?|pi|[a-z])\b| [^\d=,.;]{1,20}\d"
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
    marker = STEP_MARKERS[0] if any(map(STEP_MARKERS[0].match, lines)) else STEP_MARKERS[1]
    position, number, text = 0, None, ""
    for line in lines:
        match, is_answer = marker.match(line), re.match(r"[ #*_]*Answer\b", line)
        if match or is_answer:
            yield number, text
            position += bool(match)
            number, text = position if match else None, ""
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
            if not (OPERATOR_BEFORE.search(before) or OPERATOR_AFTER.match(after)):
                yield from (sentence.split("=") for sentence in formula.split(". "))


def normalize_line(text: str) -> str:
    """Return nothing for a line whose numbers could be read in two ways."""
    if re.search(r"\d\.\d{3}\b.*\d,\d|\d,\d.*\d\.\d{3}\b|\.\.\.|…", text):
        return ""
    try:
        return normalize_numbers(
            normalize_text(re.sub(r"(?<=\d)\\,(?=\d{3})", "", text).replace("&", " "))
        )
    except UnsupportedProblemError:
        return ""


def parse_side(text: str) -> tuple[Node, float] | None:
    try:
        node = read_formula(text.strip(" ."))
        has_function = contains_call(node, "sin", "cos", "tan", "sec", "csc", "cot", "log")
        value = None if find_variables(node) or has_function else FLOAT.evaluate_node(node)
    except (UnsupportedProblemError, OverflowError):
        return None
    return None if value is None or not abs(value) < 1e15 else (node, float(value))


def check_chain(sides: list[str]) -> Iterator[tuple[str, str]]:
    parsed = [parse_side(side) for side in sides]
    for index, (left, right) in enumerate(itertools.pairwise(parsed)):
        if not (left and right and split_sign(left[0])[1].children):
            continue
        # "2 + 3 = 5 * 4 = 20" is careless notation, not a wrong result.
        is_running_total = index + 2 < len(sides) and get_rational(right[0]) is None
        is_result = get_rational(right[0]) is not None or is_call(right[0], "percent", "mixed")
        if is_result and not is_running_total and not is_plausible(left, right, sides[index + 1]):
            claim = format_latex(create_relation(left[0], right[0]))
            yield claim, format_latex(create_correction(left[0], left[1], right[0]))


def measure_rounding_error(node: Node, value: float) -> float:
    """Return how far the value can move if the long decimals in `node` were rounded."""
    error = 0.0
    for number in {part for part in walk_tree(node) if isinstance(part, Number)}:
        if (place_count := count_decimal_places(number.value) or 0) >= 2:
            shifted = Number(number.value + Fraction(1, 2 * 10**place_count))
            error += abs((FLOAT.evaluate_node(replace_nodes(node, {number: shifted})) or 0) - value)
    return error


def is_plausible(left: tuple[Node, float], right: tuple[Node, float], right_text: str) -> bool:
    (node, value), (result, claimed) = left, right
    digits = re.search(r"\.(\d+)", right_text)
    unit = 10.0 ** -len(digits[1]) if digits else 1.0
    is_exact = isinstance(split_sign(result)[1], Quotient) or is_call(result, "mixed")
    has_percent = contains_call(node, "percent") or is_call(result, "percent")
    if has_percent and contains_call(node, "percent") and isinstance(node, Sum):
        return True
    # "0.25 * 100 = 25%" and "15% = 15" leave the scale to the reader.
    scales = (1, 100, 0.01) if has_percent else (1,)
    unit /= 100 if is_call(result, "percent") else 1
    is_rounded = not is_exact and abs(value / unit - round(value / unit)) > 1e-6
    tolerance = 1e-9 * abs(value) + unit * is_rounded * 0.999
    if is_rounded or digits:
        tolerance += measure_rounding_error(node, value) * is_rounded
    return any(
        abs(value * scale - claimed) <= tolerance * scale + (unit * 0.999 if scale != 1 else 0)
        for scale in scales
    )


def create_correction(node: Node, value: float, claimed: Node) -> Node:
    if isinstance(split_sign(claimed)[1], Quotient):
        fraction = Fraction(value).limit_denominator(10**6)
        if abs(fraction - value) < 1e-13:
            return create_relation(node, create_number(fraction))
    rounded = round_half_up(Fraction(value), 4 if abs(value) > 0.01 else 10)
    operator = "=" if abs(rounded - value) <= 1e-12 * abs(value) else "~"
    return create_relation(node, create_number(rounded, prefers_decimal=True), operator)
