"""Recognises several lines of a student's own working."""

import itertools
import re

from lemma.solver.errors import UnsupportedProblemError
from lemma.solver.reading.clauses import remove_clauses
from lemma.solver.reading.normalization import expand_plus_minus
from lemma.solver.reading.prose import LINE_LABEL
from lemma.solver.reading.request import Option, Request, Task
from lemma.solver.reading.segmentation import segment_text
from lemma.solver.syntax.nodes import (
    Node,
    Relation,
    Symbol,
    create_disjunction,
    find_variables,
)

CHECK_REQUEST = re.compile(
    r"(?i)\b(?:(?:check|verify|mark|look at|review)(?: (?:my|this|these|the))?"
    r"(?: (?:work(?:ing)?s?|steps|answer|solution|math|homework))?"
    r"|(?:is|are) (?:this|that|it|these|my \w+)(?: steps)? (?:right|correct|ok|okay|wrong)"
    r"|am i (?:right|correct)|did i (?:do|get|solve) (?:this|it|that) (?:right|correctly)"
    r"|(?:where did i go|what did i do|what'?s|what is) wrong(?: here| with this)?"
    r"|(?:find|where'?s|where is) (?:my|the) (?:mistake|error)"
    r"|(?:here'?s |here is )?my (?:work(?:ing)?|steps|attempt)|i got)\b"
)
LINE = re.compile(
    r"(?:so |then |therefore |thus |answer |solve |simplify |expand )*((?:[EVR]\d+ (?:or |and )?)*)"
)


def separate_roots(text: str) -> str:
    """Read a last line "x = 2,3" under a quadratic as two roots, unless commas are decimal."""
    if text.count(",") > 1 or not re.search(r"\^|\) ?\(", text):
        return text
    return re.sub(r"(\n[a-z] ?= ?-?\d+,)(?=\d{1,2}$)", r"\1 ", text)


def read_working(text: str) -> Request | None:
    """Return a request to check `text`, or None if it is one problem, such as a system."""
    text = re.sub(r"(?i)^is (.*=.*) (?:right|correct|true)\??$", r"check \1", text)
    text = text.replace("=>", "\n").replace("→", "\n" if text.count("=") > 1 else "→")
    text, request_count = CHECK_REQUEST.subn("\n", text)
    is_requested = request_count > 0
    lines = read_lines(text, is_requested)
    if not lines:
        return None
    is_claim = len(lines) == 1 and is_numeric_chain(lines[0], 1 if is_requested else 2)
    is_continued = len(lines) > 1 and re.search(r"\n *=", text) is not None
    if is_claim or is_continued or (is_requested and not any(map(is_statement, lines))):
        sides = (line.children if is_statement(line) else (line,) for line in lines)
        return Request(Task.CHECK_WORK, tuple(itertools.chain(*sides)))
    if len(lines) < 2 or not all(map(is_statement, lines)) or not is_working(lines, is_requested):
        return None
    options = frozenset([] if is_requested else [Option.UNREQUESTED])
    return Request(Task.CHECK_WORK, tuple(lines), options=options)


def read_lines(text: str, is_requested: bool) -> list[Node]:
    """Return nothing unless every line is a formula or courtesy."""
    is_exercise_list = len(LINE_LABEL.findall(text)) > 1 and not re.search("(?i)step", text)
    if not is_requested and (is_exercise_list or ("\n" not in text and text.count("=") < 2)):
        return []
    text = LINE_LABEL.sub("", text)
    if is_requested:
        text = re.sub(r"[;→]|,(?= ?so| ?then| [^,\n]*=)| (?=so |then )", "\n", text)
    try:
        return [line for part in text.split("\n") for line in read_line(part)]
    except UnsupportedProblemError:
        return []


def read_line(text: str) -> list[Node]:
    """Return the line's statement, or nothing for a line of courtesy."""
    text = " or ".join(expand_plus_minus(text.strip().removeprefix("=")))
    text = re.sub(r"^([a-z]) ?= ?([^=,]+?)(?:, | or )([^=a-z]+)$", r"\1 = \2 or \1 = \3", text)
    sentence = segment_text(text)
    template, options = remove_clauses(sentence.template)
    if options or not LINE.fullmatch(template):
        raise UnsupportedProblemError(f"line {text!r} is not a formula")
    if len(sentence.formulas) > 1 and len(find_variables(*sentence.formulas)) > 1:
        return list(sentence.formulas)
    if "and " in template and not all(map(is_solved, sentence.formulas)):
        raise UnsupportedProblemError(f"line {text!r} joins conditions")
    return [create_disjunction(sentence.formulas)] if sentence.formulas else []


def is_statement(line: Node) -> bool:
    return isinstance(line, Relation) or any(isinstance(c, Relation) for c in line.children)


def is_numeric_chain(line: Node, min_sign_count: int) -> bool:
    """Return whether `line` is numeric working on one line, such as 2 + 3*4 = 5*4 = 20."""
    if not isinstance(line, Relation) or find_variables(line):
        return False
    return set(line.operators) == {"="} and len(line.operators) >= min_sign_count


def is_solved(line: Node) -> bool:
    return (
        isinstance(line, Relation)
        and line.is_equation
        and isinstance(line.left, Symbol)
        and not find_variables(line.right)
    )


def is_working(lines: list[Node], is_requested: bool) -> bool:
    """A system has as many equations as unknowns; working has more lines than that."""
    variable_count = len(find_variables(*lines))
    if variable_count != 1:
        return 0 < variable_count < len(lines) and (is_requested or is_solved(lines[-1]))
    kinds = {"=" in line.operators for line in lines if isinstance(line, Relation)}
    sides = lines[0].children
    starts_solved = isinstance(sides[0], Symbol) and not find_variables(sides[-1])
    return len(kinds) == 1 and not starts_solved
