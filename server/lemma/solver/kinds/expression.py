"""Evaluates, simplifies or expands one expression."""

from dataclasses import replace

import sympy

from lemma.solver.algebra.conversion import Converter, RootNotation
from lemma.solver.algebra.derivation import Derivation, Rewrite
from lemma.solver.algebra.even_roots import restore_absolute_values
from lemma.solver.algebra.logarithms import LOGARITHM_RULES, combine_logarithms
from lemma.solver.algebra.long_division import derive_long_division
from lemma.solver.algebra.rational_expressions import (
    derive_rational_form,
    has_division,
    list_divisors,
)
from lemma.solver.algebra.simplifier import Simplifier
from lemma.solver.errors import UnsupportedProblemError
from lemma.solver.kinds.number_formats import apply_format
from lemma.solver.outcome import Form, Outcome, ValueAnswer
from lemma.solver.reading.request import FORMAT_OPTIONS, Option, Request, Task
from lemma.solver.syntax.nodes import (
    TRIGONOMETRIC_FUNCTIONS,
    Call,
    Constant,
    Node,
    Power,
    Quotient,
    Sum,
    contains_call,
    contains_type,
    find_variables,
    get_terms,
    is_call,
    is_fraction,
    split_sign,
    walk_tree,
)
from lemma.solver.syntax.numbers import (
    contains_decimal,
    count_decimal_places,
    get_integer,
    get_rational,
)
from lemma.solver.verification.comparison import (
    are_equivalent,
    is_nearly_rational,
    require_verified,
)
from lemma.solver.verification.evaluation import COMPLEX

NUMBER_VERIFICATION = "The problem was worked out a second way, numerically, and the values match."
EXPRESSION_VERIFICATION = "The problem and the answer were evaluated at several values and match."
POSITIVE_VERIFICATION = (
    "The problem and the answer were evaluated at several positive values and match."
)


def simplify_expression(request: Request) -> Outcome:
    problem, options = request.formulas[0], request.options
    has_variables = bool(find_variables(problem))
    if not has_variables and COMPLEX.evaluate_node(problem) is None:
        raise UnsupportedProblemError("the expression is undefined or too large")
    if has_variables and (contains_call(problem, "ln", "log") or options & FORMAT_OPTIONS):
        raise UnsupportedProblemError("the expected form of the expression is not supported")
    derivation = Derivation(problem)
    derivation.add_steps(derive_simplification(problem, request.task, options))
    is_positive = Option.POSITIVE in options
    if not is_positive and choose_converter(problem, options).is_positive:
        corrected = restore_absolute_values(problem, derivation)
        if are_equivalent(problem, corrected.current):
            derivation = corrected
        else:
            is_positive = True
            derivation.rewrites.insert(
                0, Rewrite("Assume that the variables are positive.", problem)
            )
    require_verified(are_equivalent(problem, derivation.current, is_positive), "values differ")
    if not has_variables and get_rational(derivation.current) is None:
        require_verified(not is_nearly_rational(derivation.current), "a rational is not simplified")
    form = Form.EXPANDED if request.task is Task.EXPAND else Form.SIMPLIFIED
    answer = ValueAnswer(derivation.current, form, is_positive=is_positive)
    if options & FORMAT_OPTIONS:
        answer = apply_format(derivation, options)
    elif not has_variables:
        is_division_only = isinstance(problem, Quotient) and get_rational(problem) is not None
        answer = replace(answer, shows_decimal=is_division_only or contains_decimal(problem))
    is_lone_percentage = is_call(problem, "percent") and not options & FORMAT_OPTIONS
    if is_lone_percentage or not any(rewrite.reason for rewrite in derivation.rewrites):
        reject_trivial_expression(request)
    verification = POSITIVE_VERIFICATION if is_positive else EXPRESSION_VERIFICATION
    return Outcome(
        problem, derivation.rewrites, answer, verification if has_variables else NUMBER_VERIFICATION
    )


def reject_trivial_expression(request: Request) -> None:
    """Reject an expression without steps, unless it was to be expanded or has a decimal to show."""
    problem = request.formulas[0]
    is_literal = not split_sign(problem)[1].children or is_call(problem, "degrees", "percent")
    if is_literal or (find_variables(problem) and request.task is not Task.EXPAND):
        raise UnsupportedProblemError("the expression has nothing to simplify")


def choose_converter(problem: Node, options: frozenset[Option]) -> Converter:
    nodes = list(walk_tree(problem))
    quotients = [node for node in nodes if isinstance(node, Quotient)]
    fractions = [get_rational(node) for node in quotients if not node.is_inline]
    is_decimal = contains_decimal(problem) or contains_call(problem, "percent")
    has_repeating_decimal = any(
        value and count_decimal_places(value) is None for value in fractions
    )
    prefers_decimal = (is_decimal or Option.DECIMAL in options) and not has_repeating_decimal
    prefers_decimal |= bool(quotients) and not fractions and not find_variables(problem)
    powers = [n for n in nodes if isinstance(n, Power) and get_integer(n.exponent) is None]
    roots = [n for n in nodes if is_call(n, "root")]
    bases = [n.children[0] for n in (*powers, *roots) if find_variables(n)]
    has_sum_base = any(contains_type(base, Sum) for base in bases)
    notation: RootNotation = "radicals"
    if any(find_variables(power) for power in powers):
        notation = "mixed" if roots else "exponents"
    return Converter(
        prefers_decimal and Option.FRACTION not in options,
        is_positive=Option.POSITIVE in options or (bool(bases) and not has_sum_base),
        root_notation=notation,
        root_index=max((get_integer(root.children[1]) or 2 for root in roots), default=2),
    )


def derive_simplification(problem: Node, task: Task, options: frozenset[Option]) -> list[Rewrite]:
    converter, derivation = choose_converter(problem, options), Derivation(problem)
    is_division_task = Option.DIVISION in options and isinstance(problem, Quotient)
    if is_division_task and (rewrites := derive_long_division(problem)):
        return rewrites
    splits_fractions = task is Task.EXPAND or (is_division_task and is_monomial_division(problem))
    if not splits_fractions and is_algebraic_fraction(problem):
        return derive_rational_form(problem)
    if isinstance(problem, Sum) and (combined := combine_logarithms(problem)):
        derivation.add_step(LOGARITHM_RULES, combined)
    derivation.apply_deriver(Simplifier(converter, splits_fractions).derive_steps)
    if contains_call(derivation.current, *TRIGONOMETRIC_FUNCTIONS):
        value = converter.to_sympy(derivation.current)
        if task is Task.EXPAND:
            raise UnsupportedProblemError("expanding trigonometric functions is not supported")
        if sympy.count_ops(simplified := sympy.trigsimp(value)) < sympy.count_ops(value):
            derivation.add_step("Apply trigonometric identities.", converter.to_node(simplified))
    if isinstance(derivation.current, Sum):
        derivation.add_change("", converter.to_node(converter.to_sympy(derivation.current)))
    return derivation.rewrites


def is_monomial_division(problem: Node) -> bool:
    numerator, denominator = problem.children
    parts = [*get_terms(numerator), denominator]
    return not any(contains_type(part, Sum) or has_division(part) for part in parts)


def is_algebraic_fraction(problem: Node) -> bool:
    """Return whether `problem` should become one fraction of polynomials."""
    nodes = list(walk_tree(problem))
    has_other_parts = any(
        isinstance(n, Call | Constant) or (isinstance(n, Power) and get_integer(n.exponent) is None)
        for n in nodes
    )
    if has_other_parts or not any(isinstance(n, Sum) and find_variables(n) for n in nodes):
        return False
    are_fractions = isinstance(problem, Sum) and all(map(is_fraction, problem.operands))
    return bool(find_variables(*list_divisors(problem))) or are_fractions
