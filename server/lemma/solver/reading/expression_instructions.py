"""Instructions about one expression: evaluate, simplify, expand and factor."""

import re

from lemma.solver.errors import UnsupportedProblemError
from lemma.solver.reading.clauses import match_any
from lemma.solver.reading.instructions import ASK, Grammar, Slots, split_definition
from lemma.solver.reading.request import Option, Request, Task
from lemma.solver.syntax.nodes import (
    Node,
    Symbol,
    contains_call,
    create_relation,
    find_variables,
    is_call,
)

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
