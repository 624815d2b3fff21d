"""Percent problems whose unknown is the base or the rate."""

from fractions import Fraction

from lemma.solver.algebra.conversion import CONVERTER
from lemma.solver.algebra.derivation import Rewrite
from lemma.solver.errors import UnsupportedProblemError
from lemma.solver.outcome import Outcome, ValueAnswer
from lemma.solver.reading.request import Request
from lemma.solver.syntax.latex import format_inline
from lemma.solver.syntax.nodes import (
    Node,
    Product,
    Quotient,
    Relation,
    Symbol,
    Verbatim,
    create_call,
    create_relation,
)
from lemma.solver.syntax.numbers import create_number
from lemma.solver.verification.comparison import are_equivalent, require_verified

PERCENT_SIGN = Verbatim(r"\%", "%")
PERCENT_VERIFICATION = "The percentage was taken of the whole, and it gives back the part."


def compute_rational(node: Node) -> Fraction:
    value = CONVERTER.to_sympy(node)
    if not value.is_Rational or value == 0:
        raise UnsupportedProblemError(f"node {node} is not a nonzero rational number")
    return Fraction(value.p, value.q)


def find_percent_base(request: Request) -> Outcome:
    part, percentage = request.formulas
    unknown, rate = Symbol("n"), compute_rational(percentage)
    rate_node = create_number(rate, prefers_decimal=True)
    base = create_number(compute_rational(part) / rate, prefers_decimal=True)
    require_verified(are_equivalent(part, Product((percentage, base))), "the base is wrong")
    problem = create_relation(Product((percentage, unknown)), part)
    rewrites = [
        Rewrite('Call the number $n$. "Of" means multiply.', problem),
        Rewrite(
            "Percent means hundredths, so divide by $100$.",
            create_relation(Product((rate_node, unknown)), part),
        ),
        Rewrite(
            f"Divide both sides by {format_inline(rate_node)}.", create_relation(unknown, base)
        ),
    ]
    return Outcome(problem, rewrites, ValueAnswer(base, shows_decimal=True), PERCENT_VERIFICATION)


def find_percent_rate(request: Request) -> Outcome:
    part, base = request.formulas
    unknown, rate = Symbol("p"), compute_rational(part) / compute_rational(base)
    percent = create_number(rate * 100, prefers_decimal=True)
    percentage = create_call("percent", percent)
    require_verified(are_equivalent(part, Product((percentage, base))), "the rate is wrong")
    problem = create_relation(Product((unknown, base)), part)
    quotient = (unknown, Quotient(part, base), create_number(rate, prefers_decimal=True))
    rewrites = [
        Rewrite('Call the percentage $p$. "Of" means multiply.', problem),
        Rewrite(f"Divide both sides by {format_inline(base)}.", Relation(quotient, ("=", "="))),
        Rewrite(
            "Multiply by $100$ to write it as a percentage.", create_relation(unknown, percentage)
        ),
    ]
    return Outcome(problem, rewrites, ValueAnswer(percent, unit=PERCENT_SIGN), PERCENT_VERIFICATION)
