"""Rounds a number, or the solutions of an equation."""

from dataclasses import replace
from fractions import Fraction

from lemma.solver.algebra.conversion import CONVERTER
from lemma.solver.algebra.derivation import Derivation, Rewrite
from lemma.solver.errors import UnsupportedProblemError
from lemma.solver.outcome import Form, Outcome, RootsAnswer, ValueAnswer
from lemma.solver.presentation import create_answer_node
from lemma.solver.reading.request import Request
from lemma.solver.syntax.latex import format_latex
from lemma.solver.syntax.nodes import (
    Node,
    Number,
    Verbatim,
    apply_sign,
    create_relation,
    find_variables,
    split_sign,
)
from lemma.solver.syntax.numbers import create_number, get_rational, round_half_up
from lemma.solver.verification.comparison import require_verified
from lemma.solver.verification.evaluation import REAL

MAX_MAGNITUDE = 1e30


def compute_precise_value(node: Node) -> Fraction:
    value = None if find_variables(node) else REAL.evaluate_node(node)
    if value is None or value.imag or abs(value) > MAX_MAGNITUDE:
        raise UnsupportedProblemError(f"expression {node} has no real value to round")
    exact = CONVERTER.to_sympy(node)
    return Fraction(str(exact if exact.is_Rational else exact.evalf(60)))


def round_node(node: Node, place_count: int) -> Node:
    rounded = round_half_up(compute_precise_value(node), place_count)
    error = abs(REAL.convert_fraction(rounded) - REAL.evaluate_node(node)) * 10.0**place_count
    require_verified(error < 0.5 + 1e-15, "the rounded value is too far away")
    return apply_sign(-1 if rounded < 0 else 1, Number(abs(rounded), max(place_count, 0)))


def format_unit(place_count: int) -> str:
    return format_latex(create_number(Fraction(10) ** -place_count, prefers_decimal=True))


def create_rounding_problem(body: Node, place_count: int) -> Node:
    return Verbatim(
        rf"{format_latex(body)} \text{{ to the nearest }} {format_unit(place_count)}", ""
    )


def round_number(request: Request) -> Outcome:
    body, place_count = request.formulas[0], request.place_count or 0
    derivation, precise = Derivation(body), compute_precise_value(body)
    if not isinstance(split_sign(body)[1], Number):
        shown = create_number(round_half_up(precise, max(place_count, 0) + 3), prefers_decimal=True)
        operator = "=" if get_rational(shown) == precise else "~"
        derivation.add_step("Write it as a decimal.", create_relation(body, shown, operator))
    digit = int(abs(precise) * Fraction(10) ** (place_count + 1)) % 10
    direction = "$5$ or more, so round up" if digit >= 5 else "less than $5$, so round down"
    result = round_node(body, place_count)
    derivation.add_step(f"The first digit to drop is ${digit}$. It is {direction}.", result)
    return Outcome(
        create_rounding_problem(body, place_count),
        derivation.rewrites,
        ValueAnswer(result, Form.ROUNDED, source=body),
        "The value was computed a second way, and no other rounded number is nearer.",
    )


def round_roots(outcome: Outcome, place_count: int) -> Outcome:
    if not isinstance(outcome.answer, RootsAnswer) or not outcome.answer.roots:
        raise UnsupportedProblemError("only the roots of one equation are rounded")
    roots = tuple(round_node(root, place_count) for root in outcome.answer.roots)
    answer = replace(outcome.answer, roots=roots, is_rounded=True)
    step = Rewrite(
        f"Round to the nearest ${format_unit(place_count)}$.", create_answer_node(answer)
    )
    return replace(
        outcome,
        problem=create_rounding_problem(outcome.problem, place_count),
        rewrites=[*outcome.rewrites, step],
        answer=answer,
        verification=f"{outcome.verification} The exact values were then rounded.",
        has_practice=False,
    )
