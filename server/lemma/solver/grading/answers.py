"""Compares a written final answer with the solver's."""

import contextlib
import re

from lemma.solver.algebra.real_sets import create_set
from lemma.solver.errors import UnsupportedProblemError
from lemma.solver.grading.answer_reading import (
    NO_SOLUTION,
    normalize_answer,
    parse_item,
    read_items,
    read_statement,
    split_top_level,
)
from lemma.solver.grading.connectives import replace_connectives
from lemma.solver.grading.forms import has_form, has_pending_arithmetic
from lemma.solver.outcome import (
    Answer,
    AntiderivativeAnswer,
    Form,
    Outcome,
    RealSetAnswer,
    RootsAnswer,
    SystemAnswer,
    ValueAnswer,
)
from lemma.solver.reading.unit_names import find_unit
from lemma.solver.syntax.nodes import (
    ZERO,
    Constant,
    Node,
    Relation,
    Symbol,
    Verbatim,
    contains_node,
    create_sum,
    find_variables,
    get_terms,
    split_sign,
    walk_tree,
)
from lemma.solver.syntax.numbers import get_rational
from lemma.solver.verification.calculus import have_equal_derivatives
from lemma.solver.verification.comparison import are_equivalent
from lemma.solver.verification.evaluation import REAL

# One answer in two notations: "1/2 or 0.5", "x < 3, i.e. (-∞, 3)" or "no solution (contradiction)".
RESTATEMENT = re.compile(
    r"(.+?)[,;]? (?:(?:or|i\.e\.,?|that is,?) (.+)|\((?:(?:or|i\.e\.,?) )?(.+)\))"
)
RESTRICTION = re.compile(
    r"(?P<value>.+?)[,;]? \(?(?:(?:for|where|if|provided) )?(?P<exclusions>[a-z] ?!=[^()]+)\)?"
)
NO_LIMIT = re.compile(r"(?i)(?:the limit )?does ?n[o']t exist|dne|no limit")
QUANTITY = re.compile(r"(?s)((?:[-+\d\s.,/()*^{}]|pi(?![a-z]))*)(.*)")
VALUE_LABEL = re.compile(
    r"(?i)^(?:[a-z]'+(?:\([-\w.]+\))?|[a-z]\([a-z]\)|d(?:\^\S+)? ?[a-z]? ?/ ?d[^=]*"
    r"|(?:lim|∫|gc[df]|hcf|lc[md])[^=]*) ?="
)


def is_answer_correct(outcome: Outcome, text: str) -> bool:
    """Raise `UnsupportedProblemError` if `text` cannot be read as an answer to the problem."""
    text = normalize_answer(text)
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


def is_real_set_correct(answer: RealSetAnswer, text: str) -> bool:
    statement = read_statement(text, answer.variable)
    if not create_set(statement, answer.variable).symmetric_difference(answer.solutions).is_empty:
        return False
    relations = (node for node in walk_tree(statement) if isinstance(node, Relation))
    sides = {side for relation in relations for side in relation.operands} - {answer.variable}
    bounds = [side for side in sides if not contains_node(side, Constant("oo"))]
    is_minimal = len(bounds) <= len(answer.solutions.boundary)
    return is_minimal and not any(map(has_pending_arithmetic, bounds))


def get_written_values(item: Node, allowed_label: Node | None = None) -> tuple[Node, ...]:
    """Return the sides of `a = b = c`, without a label such as `x`."""
    if not isinstance(item, Relation):
        return (item,)
    if set(item.operators) != {"="}:
        raise UnsupportedProblemError(f"item {item} is not an exact value")
    return tuple(side for side in item.operands if side != allowed_label) or item.operands


def is_value_correct(answer: ValueAnswer, text: str) -> bool:
    expected = answer.value
    if isinstance(expected, Verbatim) or NO_LIMIT.fullmatch(text):
        return isinstance(expected, Verbatim) and NO_LIMIT.fullmatch(text) is not None
    text = VALUE_LABEL.sub("", text).replace(" percent", "%").replace("% of ", "% * ")
    if answer.form is Form.ROUNDED:
        text = text.rpartition("~")[2]
    if answer.unit:
        text, unit = split_unit(text)
        expected_unit = split_unit(normalize_answer(f"1{answer.unit.text}"))[1]
        if unit and (find_unit(unit) or unit) != (find_unit(expected_unit) or expected_unit):
            return False
    variables = find_variables(expected)
    item = parse_item(re.sub(r"(?i)\binf(?:inity)?\b", "∞", text), variables)
    label = item.children[0] if isinstance(item, Relation) else None
    is_label = isinstance(label, Symbol) and label.name not in variables
    values = get_written_values(item, label if is_label else None)
    if contains_node(expected, Constant("oo")):
        return values == (expected,)
    is_equal = all(are_equivalent(expected, value, answer.is_positive) for value in values)
    return is_equal and any(has_form(value, expected, answer.form) for value in values)


def split_unit(text: str) -> tuple[str, str]:
    """Split "100 min = 5/3 h ≈ 1.67 h" into "5/3 ≈ 1.67" and "h"."""
    quantities = [QUANTITY.fullmatch(part) for part in text.rpartition("=")[2].split("~")]
    amounts = [quantity[1] for quantity in quantities if quantity]
    units = {quantity[2].strip() for quantity in quantities if quantity} - {""}
    return "~".join(amounts), " ".join(sorted(units))


def is_antiderivative_correct(answer: AntiderivativeAnswer, text: str) -> bool:
    variables = find_variables(answer.value, answer.variable)
    written = parse_item(VALUE_LABEL.sub("", text), variables)
    constants = [Symbol(name) for name in "CcKk" if name not in variables]
    terms = [term for term in get_terms(written) if split_sign(term)[1] not in constants]
    has_constant = len(terms) == len(get_terms(written)) - 1
    value = create_sum(terms)
    return has_constant and have_equal_derivatives(answer.value, value, answer.variable.name)


def is_same_root(expected: Node, values: tuple[Node, ...]) -> bool:
    form = Form.ANY if get_rational(expected) is None else Form.SIMPLIFIED
    return all(are_equivalent(expected, value) for value in values) and any(
        value == expected or (has_form(value, expected, form) and not has_pending_arithmetic(value))
        for value in values
    )


def are_roots_correct(answer: RootsAnswer, text: str) -> bool:
    if NO_SOLUTION.fullmatch(text):
        return not answer.roots
    variables = find_variables(*answer.roots, answer.variable or ZERO)
    # "1,4" is two roots where two are expected, and otherwise a decimal.
    splits_commas = (
        len(answer.roots) > 1 and re.fullmatch(r"[^ ;]*(?: ?= ?[^ ;]*)?", text) is not None
    )
    items = read_items(text, variables, splits_commas and text.count(",") == len(answer.roots) - 1)
    written = [get_written_values(item, answer.variable) for item in items]
    matches = [[is_same_root(root, values) for root in answer.roots] for values in written]
    return bool(written) and all(map(any, matches)) and all(map(any, zip(*matches, strict=True)))


def is_system_correct(answer: SystemAnswer, text: str) -> bool:
    if NO_SOLUTION.fullmatch(text):
        return False
    names = sorted(answer.values)
    ordered_tuple = re.fullmatch(r"(?:\(([a-z, ]+)\) ?= ?)?\{?\((.*[,;].*)\)\}?", text)
    if ordered_tuple:
        labels = re.findall("[a-z]", ordered_tuple[1] or "") or names
        parts = split_top_level(ordered_tuple[2], ";" if ";" in text else ",")
        if len(parts) != len(labels):
            return False
        text = "; ".join(f"{label} = {part}" for label, part in zip(labels, parts, strict=True))
    elif "=" not in text and len(answer.requested) == 1:
        text = f"{answer.requested[0]} = {text}"
    if "∨" in replace_connectives(text, names):
        return False
    given = set()
    for item in read_items(text, names, splits_commas=False):
        label = item.children[0] if isinstance(item, Relation) else None
        if not isinstance(label, Symbol) or label.name not in answer.values:
            raise UnsupportedProblemError(f"item {item} does not give the value of an unknown")
        if not is_same_root(answer.values[label.name], get_written_values(item, label)):
            return False
        given.add(label.name)
    return given >= set(answer.requested)
