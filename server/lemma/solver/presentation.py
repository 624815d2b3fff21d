"""Formats an `Outcome` as the plain data that leaves the solver process."""

from fractions import Fraction
from typing import Literal, NamedTuple

from lemma.solver.algebra.conversion import CONVERTER, Converter
from lemma.solver.algebra.derivation import Derivation
from lemma.solver.algebra.real_sets import create_interval_node, create_set_statement, format_set
from lemma.solver.errors import UnsupportedProblemError
from lemma.solver.outcome import (
    Answer,
    AntiderivativeAnswer,
    Form,
    Outcome,
    PhraseAnswer,
    RealSetAnswer,
    RootsAnswer,
    SystemAnswer,
    ValueAnswer,
)
from lemma.solver.results import ExactAnswer, Solution, Step
from lemma.solver.syntax.latex import format_latex
from lemma.solver.syntax.nodes import (
    Node,
    Relation,
    Sum,
    Symbol,
    Verbatim,
    contains_call,
    create_disjunction,
    create_relation,
    find_variables,
    is_fraction,
)
from lemma.solver.syntax.numbers import (
    count_decimal_places,
    create_number,
    get_rational,
    round_half_up,
)
from lemma.solver.syntax.plain_text import format_sympy, format_text
from lemma.solver.verification.evaluation import REAL

APPROXIMATION_PLACE_COUNT = 4
MAX_STEP_COUNT = 60
MAX_FORMULA_LENGTH = 1200


class DecimalForm(NamedTuple):
    operator: Literal["=", "~"]
    value: Node


def create_solution(outcome: Outcome) -> Solution:
    answer = create_answer_node(outcome.answer)
    derivation = Derivation(outcome.problem)
    derivation.add_steps(outcome.rewrites)
    steps = [
        Step(reason=rewrite.reason, formula=format_latex(rewrite.result))
        for rewrite in derivation.rewrites
        if rewrite.reason
    ] or [Step(reason="This has no simpler exact form.", formula=format_latex(answer))]
    if len(steps) > MAX_STEP_COUNT or any(len(s.formula) > MAX_FORMULA_LENGTH for s in steps):
        raise UnsupportedProblemError("the steps are too long to show")
    return Solution(
        problem_formula=format_latex(outcome.problem),
        answer_formula=format_latex(answer),
        answer_text=format_text(answer),
        steps=steps,
        verification=outcome.verification,
        graph=outcome.graph,
        line_verdicts=outcome.line_verdicts,
        has_practice=outcome.has_practice,
        exact_answer=create_exact_answer(outcome.answer),
    )


def create_list_node(items: list[Node]) -> Node:
    return Verbatim(r",\; ".join(map(format_latex, items)), ", ".join(map(format_text, items)))


def create_answer_node(answer: Answer) -> Node:
    match answer:
        case ValueAnswer(value, unit=Verbatim(latex, text)):
            quantity = Verbatim(format_latex(value) + latex, format_text(value) + text)
            if (decimal := find_decimal(value, includes_rationals=True)) is None:
                return quantity
            rounded = create_answer_node(ValueAnswer(decimal.value, unit=answer.unit))
            return create_relation(quantity, rounded, decimal.operator)
        case ValueAnswer(value):
            return append_decimal([value], answer.shows_decimal)
        case AntiderivativeAnswer(value):
            return Sum((value, Symbol("C")))
        case RootsAnswer():
            return create_roots_node(answer)
        case PhraseAnswer():
            return answer.node
        case SystemAnswer(values, requested):
            return create_list_node([create_relation(Symbol(n), values[n]) for n in requested])
    assert isinstance(answer, RealSetAnswer)
    converter = Converter(answer.prefers_decimal)
    if answer.uses_intervals and not answer.solutions.is_empty:
        return create_interval_node(answer.solutions, converter)
    return create_set_statement(answer.variable, answer.solutions, converter)


def create_roots_node(answer: RootsAnswer) -> Node:
    variable, roots = answer.variable, answer.roots
    if variable is None:
        return create_list_node(list(roots))
    if len(roots) == 1 and not answer.is_rounded:
        return append_decimal([variable, roots[0]])
    operator = "~" if answer.is_rounded else "="
    return create_disjunction(create_relation(variable, root, operator) for root in roots)


def append_decimal(sides: list[Node], includes_rationals: bool = False) -> Node:
    """Join `sides` with equals signs, and follow an irrational last side with its decimal."""
    operators, value = ["="] * (len(sides) - 1), sides[-1]
    if decimal := find_decimal(value, includes_rationals):
        sides, operators = [*sides, decimal.value], [*operators, decimal.operator]
    return Relation(tuple(sides), tuple(operators)) if operators else value


def find_decimal(value: Node, includes_rationals: bool) -> DecimalForm | None:
    """Return the decimal of `value`, where that tells the reader something."""
    rational = get_rational(value)
    if rational is not None and not (includes_rationals and is_fraction(value)):
        return None
    if rational is not None and count_decimal_places(rational) is not None:
        return DecimalForm("=", create_number(rational, prefers_decimal=True))
    if find_variables(value):
        return None
    number = REAL.evaluate_node(value)
    if number is None or number.imag or not 0.01 < abs(number) < 1e9:
        return None
    if rational is None and CONVERTER.to_sympy(value).is_Rational:
        return None  # A requested notation, such as a mixed number or a product of primes.
    rounded = round_half_up(Fraction(float(number.real)), APPROXIMATION_PLACE_COUNT)
    return DecimalForm("~", create_number(rounded, prefers_decimal=True))


def create_exact_answer(answer: Answer) -> ExactAnswer:
    match answer:
        case PhraseAnswer() | RootsAnswer(is_rounded=True):
            return None
        case ValueAnswer(value, Form.EXACT_NOTATION | Form.ROUNDED):
            scale = 100 if contains_call(value, "percent") else 1
            return str(CONVERTER.to_sympy(value) * scale)
        case ValueAnswer(value) | AntiderivativeAnswer(value):
            return format_sympy(value)
        case RootsAnswer(_, (root,), is_selection=True):
            return format_sympy(root)
        case RootsAnswer(_, roots):
            return [format_sympy(root) for root in roots]
        case SystemAnswer(values, (name,), is_selection=True):
            return format_sympy(values[name])
        case SystemAnswer(values):
            return {name: format_sympy(value) for name, value in values.items()}
    assert isinstance(answer, RealSetAnswer)
    return format_set(answer.solutions)
