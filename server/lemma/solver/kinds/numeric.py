"""Percent problems with an unknown, rounding, and evaluating an expression at given values."""

from dataclasses import replace
from fractions import Fraction

from lemma.solver.algebra.conversion import Converter
from lemma.solver.algebra.derivation import Derivation, Rewrite
from lemma.solver.errors import UnsupportedProblemError
from lemma.solver.kinds.expression import simplify_expression
from lemma.solver.outcome import Form, Outcome, ValueAnswer
from lemma.solver.presentation import create_list_node
from lemma.solver.reading.interpretation import mark_degrees
from lemma.solver.reading.request import Request, Task
from lemma.solver.syntax.latex import format_inline, format_latex
from lemma.solver.syntax.nodes import (
    Node,
    Number,
    Product,
    Quotient,
    Relation,
    Symbol,
    Verbatim,
    apply_sign,
    create_call,
    create_relation,
    find_variables,
    split_sign,
    substitute_values,
    transform_tree,
)
from lemma.solver.syntax.numbers import create_number, get_integer, get_rational, round_half_up
from lemma.solver.verification.comparison import are_equivalent, require_verified
from lemma.solver.verification.evaluation import REAL

PERCENT_SIGN = Verbatim(r"\%", "%")
PERCENT_VERIFICATION = "The percentage was taken of the whole, and it gives back the part."


def compute_rational(node: Node) -> Fraction:
    value = Converter().to_sympy(node)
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


def round_number(request: Request) -> Outcome:
    body, place_count = request.formulas[0], get_integer(request.formulas[1]) or 0
    value = None if find_variables(body) else REAL.evaluate_node(body)
    if value is None or value.imag or abs(value) > 1e30:
        raise UnsupportedProblemError(f"expression {body} has no real value to round")
    derivation = Derivation(body)
    exact = Converter().to_sympy(body)
    precise = Fraction(str(exact if exact.is_Rational else exact.evalf(60)))
    if not isinstance(split_sign(body)[1], Number):
        shown = create_number(round_half_up(precise, max(place_count, 0) + 3), prefers_decimal=True)
        operator = "=" if get_rational(shown) == precise else "~"
        derivation.add_step("Write it as a decimal.", create_relation(body, shown, operator))
    rounded = round_half_up(precise, place_count)
    unit = Fraction(10) ** -place_count
    error = abs(REAL.convert_fraction(rounded) - value) / REAL.convert_fraction(unit)
    require_verified(error < 0.5 + 1e-15, "the rounded value is too far away")
    digit = int(abs(precise) / unit * 10) % 10
    direction = "$5$ or more, so round up" if digit >= 5 else "less than $5$, so round down"
    result = apply_sign(-1 if rounded < 0 else 1, Number(abs(rounded), max(place_count, 0)))
    derivation.add_step(f"The first digit to drop is ${digit}$. It is {direction}.", result)
    unit_formula = format_latex(create_number(unit, prefers_decimal=True))
    problem = Verbatim(rf"{format_latex(body)} \text{{ to the nearest }} {unit_formula}", "")
    verification = "The value was computed a second way, and no other rounded number is nearer."
    return Outcome(problem, derivation.rewrites, ValueAnswer(result, Form.ROUNDED), verification)


def evaluate_at_values(request: Request) -> Outcome:
    body, *assignments = request.formulas
    values = {a.left: a.right for a in assignments if isinstance(a, Relation) and a.is_equation}
    are_assignments = len(values) == len(assignments) and not find_variables(*values.values())
    if not are_assignments or set(values) != set(map(Symbol, find_variables(body))):
        raise UnsupportedProblemError("the conditions do not give one number for each variable")
    substituted = transform_tree(substitute_values(body, values), mark_degrees)
    outcome = simplify_expression(Request(Task.SIMPLIFY, (substituted,), options=request.options))
    listed = " and ".join(map(format_inline, assignments))
    conditions = format_latex(create_list_node(assignments))
    return replace(
        outcome,
        problem=Verbatim(rf"{format_latex(body)} \text{{ at }} {conditions}", ""),
        rewrites=[Rewrite(f"Substitute {listed}.", substituted), *outcome.rewrites],
    )
