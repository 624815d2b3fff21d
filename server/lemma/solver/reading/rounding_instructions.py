"""Instructions to round a number, or the solutions of an equation."""

from dataclasses import replace

from lemma.solver.errors import UnsupportedProblemError
from lemma.solver.reading import equation_instructions
from lemma.solver.reading.instructions import ASK, Grammar, Slots, match_instruction
from lemma.solver.reading.request import Request, Task
from lemma.solver.syntax.numbers import get_integer, get_rational

GRAMMAR = Grammar()
MAX_PLACE_COUNT = 20
PLACES = {"whole number": 0, "integer": 0, "unit": 0, "tenth": 1, "hundredth": 2, "thousandth": 3}
PLACES |= {"ten": -1, "hundred": -2, "thousand": -3}
PRECISION = (
    rf"to (?:nearest (?P<place>{'|'.join(PLACES)}) |nearest <unit:expression>"
    r"|<count:expression>(?:decimal places?|decimals|places) )"
)


def read_place_count(slots: Slots) -> int:
    place_count = PLACES.get(slots.get_words("place"))
    if slots.get_words("count"):
        place_count = get_integer(slots.get_formula("count"))
    elif slots.get_words("unit"):
        unit = get_rational(slots.get_formula("unit"))
        place_count = next((-power for power in range(10) if unit == 10**power), None)
    if place_count is None or abs(place_count) > MAX_PLACE_COUNT:
        raise UnsupportedProblemError(f"place_count {place_count} is not supported")
    return place_count


@GRAMMAR.register_patterns(
    rf"(?:round |{ASK})?<body:expression>(?:rounded |round |correct )?{PRECISION}"
)
def read_rounding(slots: Slots) -> Request:
    return Request(Task.ROUND, slots.get_formulas("body"), place_count=read_place_count(slots))


@GRAMMAR.register_patterns(
    r"(?P<instruction>.*?R\d+ (?:for V\d+ )?)(?:and )?"
    r"(?:(?:round|rounding|give|giving) )?(?:(?:answer|solution)s? )?"
    rf"(?:correct |rounded )?{PRECISION}"
)
def read_rounded_equation(slots: Slots) -> Request:
    instruction = slots.match["instruction"]
    request = match_instruction([equation_instructions.GRAMMAR], instruction, slots.formulas)
    return replace(request, place_count=read_place_count(slots))
