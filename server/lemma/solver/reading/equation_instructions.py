"""Instructions to solve equations, inequalities and systems."""

import re

from lemma.solver.errors import UnsupportedProblemError
from lemma.solver.reading.clauses import match_any
from lemma.solver.reading.instructions import ASK, Grammar, Slots, split_definition
from lemma.solver.reading.request import Option, Request, Task
from lemma.solver.syntax.nodes import ZERO, Disjunction, Relation, create_relation, is_call

GRAMMAR = Grammar()
ADJECTIVE = match_any(
    "linear quadratic cubic polynomial rational radical exponential logarithmic log absolute value"
    " compound proportion simultaneous literal function exponent fourth degree three two"
    " difference of squares"
)
NOUN = match_any(
    "equations? inequality inequalities systems? proportions? formula problem polynomial quadratic"
)
QUALIFIER = (
    r"(?:with (?:(?:fraction|decimal) coefficients|two radicals|(?:(?:variables|constants|and) )+"
    r"(?:on both sides|in all three parts)|(?:two|three) variables) "
    r"|in (?:one|two|three) variables? "
    r"|involving absolute value |requiring simplification |(?:in quadratic|quadratic in) form "
    r"|in which variable is raised to rational exponent )"
)
OBJECT = rf"(?:{ADJECTIVE}*{NOUN}(?:of {ADJECTIVE}*{NOUN})?{QUALIFIER}*)?"
ANY_VARIABLE = r"(?:for (?:unknown |specified )?(?:variable|unknown) )?"
SOLVE = r"(?:(?:factor and )?(?:solve|solving|resolve) (?:it )?)"
GIVEN = r"(?:if|when|where|given that|such that|so that|in|from|for|of|to|that satisf(?:y|ies)) "
TARGET = (
    r"(?:(?:all )?(?:real )?values? of )?<variables:variables>(?:in terms of (?:(?:and )?V\d+ )+)?"
)
CONDITION = (
    r"(?:(?:where|if|for|when|given that|with|and|assuming|such that) "
    r"(?:<conditions:relations>|<signed:variable>is (?P<sign>positive|negative) ))?"
)
SOLUTIONS = r"(?:all )?(?:exact |real |complex )?(?:solutions?|solution set|roots?|zeroe?s|answer) "


@GRAMMAR.register_patterns(
    rf"(?:{SOLVE}|{ASK}|simplify and solve )?{OBJECT}{ANY_VARIABLE}<relations:relations>"
    rf"{ANY_VARIABLE}(?:{SOLVE}?for {TARGET}|{SOLVE})?{CONDITION}",
    rf"{SOLVE}{OBJECT}for {TARGET}(?:{GIVEN})?{OBJECT}<relations:relations>{CONDITION}",
    rf"(?:{ASK}|isolate |(?=value)){TARGET}(?:{GIVEN})?{OBJECT}<relations:relations>{CONDITION}",
    rf"(?:(?:if|let|suppose|given that|when) )?<relations:relations>(?:then |so )?"
    rf"(?:{ASK}|{SOLVE}for |what does |isolate ){TARGET}(?:equal |is )?",
    rf"{ASK}?{SOLUTIONS}(?:{GIVEN})?{OBJECT}<relations:relations>{CONDITION}",
    r"make <variables:variable>subject (?:of |in )?(?:formula |equation )?<relations:relation>",
    r"rearrange <relations:relation>"
    r"(?:for <variables:variable>|to make <subject:variable>subject )",
    r"<relations:relation>make <variables:variable>subject ",
    r"(?:for )?(?:what|which) values? of <variables:variable>(?:is|does|makes?|satisf(?:y|ies)) "
    r"<relations:relation>(?:true )?",
)
def read_relations(slots: Slots) -> Request:
    relations = slots.get_formulas("relations") + slots.get_formulas("conditions")
    if re.search("roots|zeroe?s", slots.match[0]) and is_call(relations[0].children[0], "function"):
        relations = (create_relation(split_definition(relations[0])[2], ZERO), *relations[1:])
    if slots.get_words("sign"):
        operator = ">" if slots.get_words("sign") == "positive" else "<"
        relations += (create_relation(slots.get_formula("signed"), ZERO, operator),)
    variables = slots.get_variables("variables") + slots.get_variables("subject")
    options = get_domain_options(slots)
    if len(variables) == 1 and "solve" not in slots.match[0]:
        options |= {Option.ONE_VALUE}
    return Request(Task.SOLVE, relations, variables, options)


@GRAMMAR.register_patterns(rf"{SOLVE}?(?P<left>E\d+ )is (?P<right>E\d+ )")
def read_spoken_equation(slots: Slots) -> Request:
    """Read "x plus 7 is 12"."""
    return Request(
        Task.SOLVE, (create_relation(slots.get_formula("left"), slots.get_formula("right")),)
    )


@GRAMMAR.register_patterns(
    rf"{SOLVE}?{OBJECT}(?P<alternatives>R\d+ (?:or R\d+ )+)",
)
def read_alternatives(slots: Slots) -> Request:
    alternatives = slots.get_formulas("alternatives")
    if any(isinstance(node, Relation) and node.is_equation for node in alternatives):
        raise UnsupportedProblemError("only inequalities may be joined by 'or'")
    return Request(Task.SOLVE, (Disjunction(alternatives),))


@GRAMMAR.register_patterns(
    rf"{ASK}?(?:all )?(?:real |complex )?(?:roots|zeroe?s) of {OBJECT}(?P<body>E\d+ )"
)
def read_zeros(slots: Slots) -> Request:
    equation = create_relation(slots.get_formula("body"), ZERO)
    return Request(Task.SOLVE, (equation,), options=get_domain_options(slots))


def get_domain_options(slots: Slots) -> frozenset[Option]:
    domains = {"real": Option.REAL, "complex": Option.COMPLEX}
    return frozenset(domains[word] for word in slots.match[0].split() if word in domains)
