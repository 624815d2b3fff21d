"""Instructions about one expression: evaluate, simplify, expand, factor and round."""

import re

from lemma.solver.errors import UnsupportedProblemError
from lemma.solver.reading.calculus_instructions import split_definition
from lemma.solver.reading.clauses import match_any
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
    Symbol,
    contains_call,
    create_call,
    create_relation,
    find_variables,
    is_call,
)
from lemma.solver.syntax.numbers import create_number, get_integer, get_rational

GRAMMAR = Grammar()
ADJECTIVE = match_any(
    "algebraic rational radical complex numerical logarithmic natural common trigonometric trig"
    " quadratic exponential absolute value exact two square cube"
)
NOUN = match_any(
    "expressions? polynomials? monomials? binomials? trinomials? fractions? integers numbers"
    " decimals radicals? logarithms? conjugates operations? products quotients roots? factorial"
    " problem brackets"
)
OBJECT = rf"(?:(?:of )?(?:pair of |base V\d+ )?{ADJECTIVE}*{NOUN}(?:with exponents )?|of )?"
VERB = (
    r"(?:(?:simplify|reduce|evaluate|calculate|compute|work out|add|subtract|multiply|divide"
    r"|perform|distribute|write|rewrite|express|convert|change|turn|rationali[sz]e(?: denominator)?"
    r"|(?:combine|collect)(?: like)?(?: terms)?|expand|multiply out|foil"
    r"|remove (?:brackets|parentheses)|find (?:sum|difference|product|quotient)(?: or difference)?"
    r") (?:in |from )?)"
)
COMMANDS = rf"{VERB}{OBJECT}(?:(?:and |or )?(?:then )?{VERB}{OBJECT})*"
VALUE = r"(?:(?:exact )?(?:value|result|answer) (?:of |to |for )?)"
EQUALS = r"(?:(?:is|equals?|equal to|is equal to|makes?) (?:what |how much )?)"
# "Write 8 · 8" names no operation, unlike "write and simplify".
REWRITING_ONLY = re.compile(rf"(?:write|rewrite|express|convert|change|turn) {OBJECT}")
# "Find the cube root: 8/27" names a function that the formula lacks.
NAMED_FUNCTIONS = {
    "root": ("root",),
    "logarithm": ("ln", "log"),
    "factorial": ("factorial",),
    "absolute": ("abs",),
}
PLACES = {"whole number": 0, "integer": 0, "unit": 0, "tenth": 1, "hundredth": 2, "thousandth": 3}
PLACES |= {"ten": -1, "hundred": -2, "thousand": -3}


@GRAMMAR.register_patterns(
    rf"(?P<verbs>{COMMANDS})(?:by (?:monomial|binomial) )?<body:expression>"
    r"(?:and (?:then )?simplify )?(?:assuming <positive:variable>is positive )?",
    rf"(?P<verbs>{ASK}?{VALUE}?{OBJECT})<body:expression>{EQUALS}?",
    rf"(?P<verbs>what does )<body:expression>{EQUALS}",
    rf"<body:expression>(?P<verbs>{COMMANDS}|simplified |expanded |solve )(?:it )?",
)
def read_simplification(slots: Slots) -> Request:
    verbs, body = slots.get_words("verbs"), slots.get_formula("body")
    options = set()
    if any(
        word in verbs and not contains_call(body, *names) for word, names in NAMED_FUNCTIONS.items()
    ):
        raise UnsupportedProblemError(f"instruction {verbs!r} names a function that is not written")
    if REWRITING_ONLY.fullmatch(f"{verbs} "):
        options.add(Option.REQUIRES_FORMAT)
    if verbs.startswith(("divide", "find quotient")):
        options.add(Option.DIVISION)
    if "complex number" in verbs:
        options.add(Option.COMPLEX)
    if slots.get_words("positive"):
        if list(slots.get_variables("positive")) != find_variables(body):
            raise UnsupportedProblemError("the assumption does not cover every variable")
        options.add(Option.POSITIVE)
    is_expansion = any(verb in verbs for verb in ("expand", "multiply out", "collect"))
    task = Task.EXPAND if is_expansion else Task.SIMPLIFY
    return Request(task, (body,), options=frozenset(options))


@GRAMMAR.register_patterns(
    rf"factor(?:i[sz]e)? (?:out )?(?:(?:greatest common factor|gcf) (?:from|out of) )?"
    rf"(?:(?:sum|difference) of (?:two )?(?:squares|cubes) )?{OBJECT}<body:expression>",
    rf"{ASK}?(?:factori[sz]ation|factored form) of <body:expression>",
    r"(?:write |express )?<body:expression>(?:in factored form |factor(?:ed|i[sz]ed?)? )",
)
def read_factorization(slots: Slots) -> Request:
    body = slots.get_formula("body")
    return Request(Task.FACTOR if find_variables(body) else Task.PRIME_FACTORIZATION, (body,))


@GRAMMAR.register_patterns(
    rf"(?:{ASK}|simplify )?{VALUE}?{OBJECT}<body:expression>"
    r"(?:when|if|for|at|where|with|given that) <values:relations>",
    rf"(?:(?:if|let|suppose|given that|given|when|for) )?<values:relations>(?:then )?"
    rf"{ASK}{VALUE}?(?P<body>E\d+ )",
)
def read_substitution(slots: Slots) -> Request:
    body, values = slots.get_formula("body"), slots.get_formulas("values")
    if is_call(body, "function") and len(values) == 1:
        return create_function_value(body, values[0])
    if slots.get_words("body").startswith("V"):
        return Request(
            Task.SOLVE, values, slots.get_variables("body"), frozenset([Option.ONE_VALUE])
        )
    return Request(Task.SUBSTITUTE, (body, *values))


def create_function_value(call: Node, definition: Node) -> Request:
    """Read "f(x) = 2x + 3, find f(4)"."""
    name, variable, body = split_definition(definition)
    if not (
        isinstance(variable, Symbol) and is_call(call, "function") and call.children[0] == name
    ):
        raise UnsupportedProblemError(f"formula {call} does not call the function {name}")
    return Request(Task.SUBSTITUTE, (body, create_relation(variable, call.children[1])))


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


@GRAMMAR.register_patterns(
    rf"(?:round |{ASK})?<body:expression>(?:rounded |round |correct )?to "
    rf"(?:nearest (?P<place>{'|'.join(PLACES)}) |nearest <unit:expression>"
    r"|<count:expression>(?:decimal places?|decimals|places) )",
)
def read_rounding(slots: Slots) -> Request:
    place_count = PLACES.get(slots.get_words("place"))
    if slots.get_words("count"):
        place_count = get_integer(slots.get_formula("count"))
    elif slots.get_words("unit"):
        unit = get_rational(slots.get_formula("unit"))
        place_count = next((-power for power in range(10) if unit == 10**power), None)
    if place_count is None or abs(place_count) > 20:
        raise UnsupportedProblemError(f"place_count {place_count} is not supported")
    return Request(Task.ROUND, (slots.get_formula("body"), create_number(place_count)))
