"""Resolves what depends on the task: whether e and i are constants, and the unit of an angle."""

import re
from dataclasses import replace

from lemma.solver.errors import UnsupportedProblemError
from lemma.solver.reading.request import FORMAT_OPTIONS, Option, Request, Task
from lemma.solver.syntax.nodes import (
    TRIGONOMETRIC_FUNCTIONS,
    Call,
    Constant,
    Node,
    Number,
    Quotient,
    Sum,
    Symbol,
    contains_call,
    contains_type,
    create_call,
    find_variables,
    get_factors,
    is_call,
    replace_nodes,
    split_sign,
    transform_tree,
    walk_tree,
)
from lemma.solver.syntax.numbers import get_integer

MAX_RADIANS = 6
# The options that can change an answer, with the tasks that honour each.
EVALUATION_TASKS = {Task.SIMPLIFY, Task.SUBSTITUTE}
SUPPORTED_TASKS = {
    Option.DECIMAL: {*EVALUATION_TASKS, Task.SOLVE},
    Option.FRACTION: {*EVALUATION_TASKS, Task.SOLVE},
    Option.PERCENT: {*EVALUATION_TASKS, Task.PERCENT_RATE},
    Option.MIXED_NUMBER: EVALUATION_TASKS,
    Option.SCIENTIFIC: EVALUATION_TASKS,
    Option.REAL: {Task.SOLVE},
    Option.COMPLEX: {*EVALUATION_TASKS, Task.EXPAND, Task.SOLVE},
    Option.POSITIVE: {Task.SIMPLIFY, Task.EXPAND, Task.FACTOR},
}


def interpret_request(request: Request, message: str) -> Request:
    reject_unsupported_options(request)
    reject_ambiguous_formulas(request, message)
    constants: dict[Node, Node] = {
        Symbol(name): Constant(name) for name in find_constants(request, message)
    }
    formulas = (replace_nodes(formula, constants) for formula in request.formulas)
    return replace(request, formulas=tuple(transform_tree(f, mark_degrees) for f in formulas))


def reject_unsupported_options(request: Request) -> None:
    restricted = request.options & SUPPORTED_TASKS.keys()
    are_supported = all(request.task in SUPPORTED_TASKS[option] for option in restricted)
    if not are_supported or len(request.options & FORMAT_OPTIONS) > 1:
        raise UnsupportedProblemError(f"task {request.task} cannot honour {request.options}")


def reject_ambiguous_formulas(request: Request, message: str) -> None:
    nodes = [node for formula in request.formulas for node in walk_tree(formula)]
    for node in nodes:
        reject_ambiguous_node(node)
    if Constant("oo") in nodes and request.task not in (Task.LIMIT, Task.INTEGRAL):
        raise UnsupportedProblemError("infinity is not a number to calculate with")
    # The answer to x + 40° = 90° is in degrees, but the solver calculates in radians.
    has_degrees = any(is_call(node, "degrees") for node in nodes)
    if has_degrees and not any(is_call(node, *TRIGONOMETRIC_FUNCTIONS) for node in nodes):
        raise UnsupportedProblemError("degrees are supported only in trigonometric functions")
    is_calculus = request.task in (Task.DERIVATIVE, Task.INTEGRAL, Task.LIMIT)
    if is_calculus and re.search(r"(?i)\dx\d", message):
        raise UnsupportedProblemError("3x2 may be 3x² without its superscript")


def reject_ambiguous_node(node: Node) -> None:
    if is_call(node, "function"):
        raise UnsupportedProblemError(f"node {node} applies an undefined function")
    if isinstance(node, Quotient) and len(get_factors(node.denominator)) == 2:
        leading = [get_factors(part)[0] for part in node.children]
        if leading == [Symbol("d")] * 2:
            raise UnsupportedProblemError("a derivative is written in an unsupported notation")
    if isinstance(node, Sum):
        # A calculator takes 80 + 20% as 96, and a textbook as 80.2.
        percentages = [is_call(split_sign(term)[1], "percent") for term in node.operands]
        if any(percentages) and not all(percentages):
            raise UnsupportedProblemError("a percentage is added to a plain number")


def find_constants(request: Request, message: str) -> set[str]:
    names = set(find_variables(*request.formulas))
    constants = {"e", "i"} - set(request.variables)
    if request.task is Task.SUBSTITUTE:
        return constants - set(find_variables(*(f.children[0] for f in request.formulas[1:])))
    if request.task in (Task.SOLVE, Task.CHECK_WORK) and request.formulas[0].children:
        is_euler = names != {"e"} and (
            len(request.formulas) == 1 or request.task is Task.CHECK_WORK
        )
        return constants & {"e"} if is_euler else set()
    # "Expand 3*i**2" and "Collect the terms in 2i" treat i as a polynomial's variable.
    is_polynomial = request.task is Task.EXPAND and re.search(r"(?i)\*i|i\*|collect", message)
    is_numeric = request.task in (Task.SIMPLIFY, Task.EXPAND) and names <= {"e", "i"}
    has_logarithm = any(contains_call(formula, "ln") for formula in request.formulas)
    is_imaginary = Option.COMPLEX in request.options or (
        is_numeric and not is_polynomial and Option.POSITIVE not in request.options
    )
    if "i" in names and not is_imaginary and request.task is Task.SIMPLIFY and len(names) > 1:
        raise UnsupportedProblemError("i may be a variable or the imaginary unit")
    if request.task is Task.FACTOR and not has_logarithm:
        return set()
    return constants if is_imaginary else constants - {"i"}


def mark_degrees(node: Node) -> Node:
    """Read sin 30 as sin 30°: nobody asks for a whole multiple of 15 radians."""
    if not is_call(node, *TRIGONOMETRIC_FUNCTIONS):
        return node
    angle = node.children[0]
    if (integer := get_integer(angle)) and integer % 15 == 0:
        return node.with_children([create_call("degrees", angle)])
    is_large = any(isinstance(n, Number) and n.value > MAX_RADIANS for n in walk_tree(angle))
    if is_large and not contains_type(angle, Symbol, Constant, Call):
        raise UnsupportedProblemError(f"angle {angle} may be in degrees or in radians")
    return node
