"""Compares written solutions of an equation, inequality or system with the solver's."""

import re

from lemma.solver.algebra.real_sets import create_set
from lemma.solver.errors import UnsupportedProblemError
from lemma.solver.grading.answer_reading import (
    NO_SOLUTION_PHRASE,
    get_written_values,
    read_items,
    read_statement,
    split_top_level,
)
from lemma.solver.grading.connectives import replace_connectives
from lemma.solver.grading.forms import has_form, has_pending_arithmetic
from lemma.solver.outcome import (
    Form,
    RealSetAnswer,
    RootsAnswer,
    SystemAnswer,
)
from lemma.solver.syntax.nodes import (
    ZERO,
    Constant,
    Node,
    Relation,
    Symbol,
    contains_node,
    find_variables,
    walk_tree,
)
from lemma.solver.verification.comparison import are_equivalent

IDENTITY = re.compile(r"(?i)infinitely many(?: solutions)?|identity")


def is_real_set_correct(answer: RealSetAnswer, text: str) -> bool:
    if answer.is_identity and IDENTITY.fullmatch(text):
        return True
    statement = read_statement(text, answer.variable)
    if not create_set(statement, answer.variable).symmetric_difference(answer.solutions).is_empty:
        return False
    relations = (node for node in walk_tree(statement) if isinstance(node, Relation))
    sides = {side for relation in relations for side in relation.operands} - {answer.variable}
    bounds = [side for side in sides if not contains_node(side, Constant("oo"))]
    is_minimal = len(bounds) <= len(answer.solutions.boundary)
    return is_minimal and not any(map(has_pending_arithmetic, bounds))


def is_same_root(expected: Node, values: tuple[Node, ...]) -> bool:
    return all(are_equivalent(expected, value) for value in values) and any(
        value == expected
        or (has_form(value, expected, Form.ANY) and not has_pending_arithmetic(value))
        for value in values
    )


def are_roots_correct(answer: RootsAnswer, text: str) -> bool:
    if NO_SOLUTION_PHRASE.fullmatch(text):
        return not answer.roots
    if answer.is_rounded:
        text = text.replace("~", "=").removeprefix("=")
    variables = find_variables(*answer.roots, answer.variable or ZERO)
    # "1,4" is two roots where two are expected, and otherwise a decimal.
    is_unspaced = re.fullmatch(r"[^ ;]*(?: ?= ?[^ ;]*)?", text) is not None
    splits_commas = is_unspaced and text.count(",") == len(answer.roots) - 1
    items = read_items(text, variables, splits_commas)
    written = [get_written_values(item, answer.variable) for item in items]
    matches = [[is_same_root(root, values) for root in answer.roots] for values in written]
    are_all_roots = all(map(any, matches))
    covers_every_root = all(map(any, zip(*matches, strict=True)))
    return bool(written) and are_all_roots and covers_every_root


def is_system_correct(answer: SystemAnswer, text: str) -> bool:
    if NO_SOLUTION_PHRASE.fullmatch(text):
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
