"""Compares a written number, expression or antiderivative with the solver's."""

import re
from contextlib import suppress

from lemma.solver.errors import UnsupportedProblemError
from lemma.solver.grading.answer_reading import (
    get_written_values,
    normalize_answer,
    parse_item,
    require_rounding,
)
from lemma.solver.grading.forms import has_form
from lemma.solver.grading.labels import VALUE_LABEL
from lemma.solver.outcome import (
    AntiderivativeAnswer,
    Form,
    ValueAnswer,
)
from lemma.solver.reading.unit_names import find_unit
from lemma.solver.syntax.nodes import (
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
)
from lemma.solver.verification.calculus import have_equal_derivatives
from lemma.solver.verification.comparison import are_equivalent

NAME_LABEL = re.compile(r"^[A-Za-z]+ ?(?:=|$)")
QUANTITY = re.compile(r"(?s)((?:[-+\d\s.,/()*^{}]|pi(?![a-z]))*)(.*)")


def is_value_correct(answer: ValueAnswer, text: str) -> bool:
    expected = answer.value
    text = VALUE_LABEL.sub("", text).replace(" percent", "%").replace("% of ", "% * ")
    if answer.form is Form.ROUNDED and answer.source:
        *unrounded_texts, text = text.split("~")
        if not all(restates_value(answer.source, part) for part in unrounded_texts):
            return False
    if answer.unit:
        if not all(restates_quantity(answer, part) for part in text.split("=")[:-1]):
            return False
        text, unit = split_unit(text)
        if not matches_unit(unit, answer.unit):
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


def restates_value(value: Node, text: str) -> bool:
    """Return whether `text` is `value`, a decimal approximation of it, a name or empty."""
    text = NAME_LABEL.sub("", text.strip())
    if not text:
        return True
    with suppress(UnsupportedProblemError):
        require_rounding(value, text)
        return True
    return all(are_equivalent(value, side) for side in get_written_values(parse_item(text, [])))


def restates_quantity(answer: ValueAnswer, text: str) -> bool:
    """Return whether `text` is the given or the converted amount, in that amount's own unit."""
    if NAME_LABEL.fullmatch(text.strip()):
        return True
    amount, unit = split_unit(text)
    quantities = [(answer.source, answer.source_unit), (answer.value, answer.unit)]
    return any(
        matches_unit(unit, expected_unit) and are_equivalent(value, parse_item(amount, []))
        for value, expected_unit in quantities
        if value and expected_unit
    )


def matches_unit(unit: str, expected: Verbatim) -> bool:
    """An omitted `unit` matches."""
    expected_unit = split_unit(normalize_answer(f"1{expected.text}"))[1]
    return not unit or (find_unit(unit) or unit) == (find_unit(expected_unit) or expected_unit)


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
    if not has_constant or not set(find_variables(value)) <= set(variables):
        return False
    return have_equal_derivatives(answer.value, value, answer.variable.name)
