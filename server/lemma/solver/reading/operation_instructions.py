"""Instructions that name an operation in words, such as "subtract 3 from 10"."""

from lemma.solver.errors import UnsupportedProblemError
from lemma.solver.reading.instructions import ASK, Grammar, Slots
from lemma.solver.reading.request import Option, Request, Task
from lemma.solver.syntax.nodes import (
    TWO,
    Negation,
    Node,
    Power,
    Product,
    Quotient,
    Sum,
    create_call,
    create_relation,
    find_variables,
)

GRAMMAR = Grammar()


def require_operands(formulas: tuple[Node, ...]) -> tuple[Node, ...]:
    """Reject "add 2 + 5 and 4 + 4", which is two exercises."""
    are_calculations = all(
        isinstance(f, Product) or (isinstance(f, Sum) and not f.is_bracketed) for f in formulas
    )
    if are_calculations and not find_variables(*formulas):
        raise UnsupportedProblemError("the formulas may be separate problems")
    return formulas


def create_simplification(body: Node, *options: Option) -> Request:
    return Request(Task.SIMPLIFY, (body,), options=frozenset(options))


@GRAMMAR.register_patterns(
    rf"(?:add |add up |add together |put together |sum |{ASK}?(?:sum|total) of )"
    r"<terms:expressions>",
    r"add (?P<terms>[EV]\d+ to [EV]\d+ )",
)
def read_sum(slots: Slots) -> Request:
    return create_simplification(Sum(require_operands(slots.get_formulas("terms"))))


@GRAMMAR.register_patterns(
    r"(?:subtract|take|take away) <second:expression>(?:away )?from <first:expression>",
    rf"{ASK}?difference of <first:expression>and <second:expression>",
)
def read_difference(slots: Slots) -> Request:
    return create_simplification(
        Sum((slots.get_formula("first"), Negation(slots.get_formula("second"))))
    )


@GRAMMAR.register_patterns(rf"(?:solve |{ASK})?<first:expression>less than <second:expression>")
def read_less_than(slots: Slots) -> Request:
    """Read "3 less than 10" as a subtraction and "2x + 1 less than 9" as an inequality."""
    first, second = slots.get_formula("first"), slots.get_formula("second")
    if find_variables(second):
        raise UnsupportedProblemError("'less than' before a variable is ambiguous")
    if find_variables(first):
        return Request(Task.SOLVE, (create_relation(first, second, "<"),))
    return create_simplification(Sum((second, Negation(first))))


@GRAMMAR.register_patterns(
    rf"{ASK}?(?:difference|distance) between <first:expression>and <second:expression>"
)
def read_distance(slots: Slots) -> Request:
    difference = Sum((slots.get_formula("first"), Negation(slots.get_formula("second"))))
    if find_variables(difference):
        raise UnsupportedProblemError("the difference between variable terms has no known sign")
    return create_simplification(create_call("abs", difference))


@GRAMMAR.register_patterns(
    rf"(?:multiply |{ASK}?product of )<factors:expressions>",
    r"multiply (?P<factors>[EV]\d+ (?:by|with) [EV]\d+ )",
)
def read_product(slots: Slots) -> Request:
    return create_simplification(Product(require_operands(slots.get_formulas("factors"))))


@GRAMMAR.register_patterns(
    r"divide <first:expression>by <second:expression>",
    rf"{ASK}?quotient of <first:expression>and <second:expression>",
)
def read_quotient(slots: Slots) -> Request:
    quotient = Quotient(slots.get_formula("first"), slots.get_formula("second"), is_inline=True)
    return create_simplification(quotient, Option.DIVISION)


@GRAMMAR.register_patterns(
    rf"(?:square (?:binomial )?|{ASK}?square of )<body:expression>",
)
def read_square(slots: Slots) -> Request:
    body = slots.get_formula("body")
    if isinstance(body, Sum) and not body.is_bracketed:
        raise UnsupportedProblemError("the square may apply to the sum or to its first term")
    # In "Square each binomial. (x+3)^2" the square is already written.
    is_written = isinstance(body, Power) and "binomial" in slots.match[0]
    return create_simplification(body if is_written else Power(body, TWO))
