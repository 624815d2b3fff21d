"""Instructions to differentiate, integrate and take limits."""

import re

from lemma.solver.errors import UnsupportedProblemError
from lemma.solver.reading.dictation import ORDINAL, parse_ordinal
from lemma.solver.reading.instructions import ASK, Grammar, Slots, split_definition
from lemma.solver.reading.request import Request, Task
from lemma.solver.syntax.nodes import (
    Node,
    Relation,
    Symbol,
    contains_node,
    create_call,
    find_variables,
)
from lemma.solver.syntax.numbers import create_number

GRAMMAR = Grammar()
MAX_ORDER = 6
CONVENTIONAL_VARIABLES = ("x", "θ", "t")
PARAMETER_LETTERS = "abckmn"
RESPECT = r"(?:wrt|with respect to) "
FUNCTION = r"(?:of )*(?:functions? |expression )?"
DERIVATIVE = rf"(?:(?P<order>{ORDINAL}) )?(?:derivatives?|deriv|differential coefficients?) "
POINT = r"(?:(?:at|when) <point:formula>)?"
INTEGRAL = r"(?:(?:definite |indefinite )?(?:integral|anti ?derivative|integrate) )+"
BOUNDS = r"(?:(?:from|between) <lower:formula>(?:to|and) <upper:formula>)"
APPROACH = (
    r"(?:as |when |for )+<variable:variable>approaches <point:expression>"
    r"(?:from (?P<side>left|right|below|above) )?"
)


def choose_variable(body: Node, *named_variables: Node | None) -> Node:
    named = {variable for variable in named_variables if variable is not None}
    if not named:
        names = [name for name in find_variables(body) if name != "e"] or ["x"]
        conventional = [name for name in CONVENTIONAL_VARIABLES if name in names][:1]
        conventional = conventional or [name for name in names if name not in PARAMETER_LETTERS]
        is_decidable = len(names) > 1 and not {"x", "y"} <= set(names)
        named = {Symbol(name) for name in (conventional if is_decidable else names)}
    if len(named) != 1 or not isinstance(variable := named.pop(), Symbol):
        raise UnsupportedProblemError("the independent variable is ambiguous")
    return variable


def get_bound(formula: Node, variable: Node) -> Node:
    """Return the value of a bound that is written as `3` or as `x = 3`."""
    if isinstance(formula, Relation) and formula.is_equation and formula.left == variable:
        formula = formula.right
    if isinstance(formula, Relation) or contains_node(formula, variable):
        raise UnsupportedProblemError(f"formula {formula} is not a value of {variable}")
    return formula


@GRAMMAR.register_patterns(
    rf"(?:{ASK}?{DERIVATIVE}|differentiate |derive |diff ){FUNCTION}(?:{RESPECT}<before:variable>)?"
    rf"{FUNCTION}(?:for |if )?<body:formula>(?:{RESPECT}<after:variable>)?{POINT}",
    rf"{ASK}?{DERIVATIVE}of <name:variable>(?:{RESPECT}<before:variable>)?{POINT}"
    rf"(?:if |for |when |where |given that |of )?{FUNCTION}<body:relation>",
    rf"(?:if |let |given that |for )?<body:relation>(?:then )?(?:{ASK}?{DERIVATIVE}|differentiate )"
    rf"(?:of <name:variable>)?(?:{RESPECT}<before:variable>)?{POINT}",
)
def read_derivative(slots: Slots) -> Request:
    name, own_variable, body = split_definition(slots.get_formula("body"))
    if slots.get_formulas("name") not in ((), (name,)):
        raise UnsupportedProblemError(f"the derivative is not that of function {name}")
    named = slots.get_formulas("before") + slots.get_formulas("after")
    variable = choose_variable(body, own_variable, *named)
    order = parse_ordinal(slots.get_words("order") or "first")
    if not 1 <= order <= MAX_ORDER:
        raise UnsupportedProblemError(f"order {order} is outside 1 to {MAX_ORDER}")
    points = [get_bound(point, variable) for point in slots.get_formulas("point")]
    derivative = create_call("derivative", body, variable, create_number(order))
    return Request(Task.DERIVATIVE, (derivative, *points), tuple(find_variables(variable)))


@GRAMMAR.register_patterns(
    rf"{ASK}?(?:value of )?{INTEGRAL}{FUNCTION}<body:formula>(?:{RESPECT}<variable:variable>)?"
    rf"{BOUNDS}?(?:{RESPECT}<last_variable:variable>)?",
    rf"{ASK}?(?:value of )?{INTEGRAL}{BOUNDS}{FUNCTION}<body:formula>"
    rf"(?:{RESPECT}<variable:variable>)?",
)
def read_integral(slots: Slots) -> Request:
    _, own_variable, body = split_definition(slots.get_formula("body"))
    named = slots.get_formulas("variable") + slots.get_formulas("last_variable")
    variable = choose_variable(body, own_variable, *named)
    bounds = slots.get_formulas("lower") + slots.get_formulas("upper")
    if not bounds and re.search(r"\bdefinite", slots.match[0]):
        raise UnsupportedProblemError("the definite integral has no bounds")
    integral = create_call("integral", body, variable, *(get_bound(b, variable) for b in bounds))
    return Request(Task.INTEGRAL, (integral,), tuple(find_variables(variable)))


@GRAMMAR.register_patterns(
    rf"{ASK}?(?:value of )?(?:limits? )+{APPROACH}{FUNCTION}<body:expression>",
    rf"{ASK}?(?:value of )?(?:limits? )+{FUNCTION}<body:expression>{APPROACH}",
)
def read_limit(slots: Slots) -> Request:
    sides = {"": "", "left": "left_", "below": "left_", "right": "right_", "above": "right_"}
    variable = slots.get_formula("variable")
    point = get_bound(slots.get_formula("point"), variable)
    name = f"{sides[slots.get_words('side')]}limit"
    limit = create_call(name, slots.get_formula("body"), variable, point)
    return Request(Task.LIMIT, (limit,), slots.get_variables("variable"))
