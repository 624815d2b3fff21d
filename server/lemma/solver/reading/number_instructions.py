"""Instructions about percentages, divisors, multiples and primes."""

from lemma.solver.errors import UnsupportedProblemError
from lemma.solver.reading.instructions import ASK, Grammar, Slots
from lemma.solver.reading.request import Option, Request, Task
from lemma.solver.syntax.nodes import (
    Negation,
    Node,
    Product,
    Quotient,
    Sum,
    find_variables,
    is_call,
)
from lemma.solver.syntax.numbers import get_rational

GRAMMAR = Grammar()
TRANSLATE = r"(?:(?:translate and )?solve (?:percent problem )?)?"
UNKNOWN = r"(?:what|which) (?:number |amount )?"
RATE = r"what percent(?:age)? "


def get_percentage(slots: Slots) -> Node:
    rate = slots.get_formula("rate")
    if not is_call(rate, "percent"):
        raise UnsupportedProblemError(f"rate {rate} is not a percentage")
    return rate


@GRAMMAR.register_patterns(
    rf"{TRANSLATE}(?:{UNKNOWN}is |{ASK})?<rate:expression>of <base:expression>"
    rf"(?:(?:is|equals) (?:{UNKNOWN}|how much )?)?"
)
def read_part(slots: Slots) -> Request:
    rate, base = slots.get_formula("rate"), slots.get_formula("base")
    is_numeric_fraction = isinstance(rate, Quotient) and get_rational(rate) is not None
    if not (is_numeric_fraction or is_call(rate, "percent", "mixed")):
        raise UnsupportedProblemError(f"rate {rate} is neither a fraction nor a percentage")
    if isinstance(base, Sum) and not base.is_bracketed:
        raise UnsupportedProblemError("'of' may apply to the whole sum or to its first term")
    if find_variables(rate, base):
        raise UnsupportedProblemError("'of' requires numeric operands")
    return Request(Task.SIMPLIFY, (Product((rate, base)),))


@GRAMMAR.register_patterns(
    rf"{TRANSLATE}<part:expression>is <rate:expression>of {UNKNOWN}",
    rf"{TRANSLATE}<rate:expression>of {UNKNOWN}(?:is|equals) <part:expression>",
)
def read_base(slots: Slots) -> Request:
    return Request(Task.PERCENT_BASE, (slots.get_formula("part"), get_percentage(slots)))


@GRAMMAR.register_patterns(
    rf"{TRANSLATE}<part:expression>is {RATE}of <base:expression>",
    rf"{TRANSLATE}{RATE}of <base:expression>is <part:expression>",
    rf"{RATE}is <part:expression>(?:out )?of <base:expression>",
    rf"<part:expression>out of <base:expression>is {RATE}",
    rf"(?:{ASK}|express |write )?<part:expression>as percent(?:age)? of <base:expression>",
)
def read_rate(slots: Slots) -> Request:
    return Request(Task.PERCENT_RATE, (slots.get_formula("part"), slots.get_formula("base")))


@GRAMMAR.register_patterns(rf"{ASK}?<part:expression>out of <base:expression>")
def read_ratio(slots: Slots) -> Request:
    ratio = Quotient(slots.get_formula("part"), slots.get_formula("base"))
    return Request(Task.SIMPLIFY, (ratio,), options=frozenset([Option.REQUIRES_FORMAT]))


@GRAMMAR.register_patterns(
    rf"{ASK}?<rate:expression>(?P<direction>off|more than) (?:of )?<base:expression>",
    r"(?P<direction>increase|decrease|reduce) <base:expression>by <rate:expression>",
    rf"{ASK}?<base:expression>(?P<direction>increase|decrease|reduce)d by <rate:expression>",
)
def read_change(slots: Slots) -> Request:
    base = slots.get_formula("base")
    if get_rational(base) is None:
        raise UnsupportedProblemError(f"base {base} is not a number")
    change = Product((get_percentage(slots), base))
    is_increase = slots.get_words("direction") in ("increase", "more than")
    return Request(Task.SIMPLIFY, (Sum((base, change if is_increase else Negation(change))),))


@GRAMMAR.register_patterns(
    rf"{ASK}?(?:(?:greatest|highest|largest|biggest) common (?:factor|divisor) (?:gc[df] |hcf )?"
    r"|gc[df] |hcf )(?:of |for |between )?(?:numbers )?<numbers:expressions>"
)
def read_gcd(slots: Slots) -> Request:
    return Request(Task.GCD, slots.get_formulas("numbers"))


@GRAMMAR.register_patterns(
    rf"{ASK}?(?:(?:least|lowest|smallest) common multiple (?:lcm )?|lcm )"
    r"(?:of |for |between )?(?:numbers )?<numbers:expressions>"
)
def read_lcm(slots: Slots) -> Request:
    return Request(Task.LCM, slots.get_formulas("numbers"))


@GRAMMAR.register_patterns(
    rf"{ASK}?(?:(?:least |lowest |smallest )?common denominator (?:lcd )?|lcd )"
    r"(?:of |for )?(?:fractions )?<fractions:expressions>"
)
def read_common_denominator(slots: Slots) -> Request:
    return Request(Task.COMMON_DENOMINATOR, slots.get_formulas("fractions"))


@GRAMMAR.register_patterns(
    rf"{ASK}?(?:all )?prime (?:factors|divisors) (?:of )?<number:expression>"
)
def read_prime_factors(slots: Slots) -> Request:
    return Request(Task.PRIME_FACTORS, slots.get_formulas("number"))


@GRAMMAR.register_patterns(
    rf"{ASK}?prime (?:factori[sz]ation|decomposition|factori[sz]e) "
    r"(?:of |for )?<number:expression>",
    r"(?:factor|factori[sz]e|write|express|break|decompose) <number:expression>"
    r"(?:into|as product of) (?:its )?(?:primes|prime factors) ",
)
def read_prime_factorization(slots: Slots) -> Request:
    return Request(Task.PRIME_FACTORIZATION, slots.get_formulas("number"))


@GRAMMAR.register_patterns(
    rf"{ASK}?remainder (?:when|if) (?P<operands>E\d+ is divided by E\d+ )",
    rf"{ASK}?remainder (?:of|when|for|in) (?P<operands>E\d+ )",
    rf"{ASK}?(?P<operands>E\d+ mod(?:ulo)? E\d+ )",
)
def read_remainder(slots: Slots) -> Request:
    operands = slots.get_formulas("operands")
    if len(operands) == 1 and isinstance(operands[0], Quotient):
        operands = operands[0].children
    return Request(Task.REMAINDER, operands)
