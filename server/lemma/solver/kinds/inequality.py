"""Solves linear, absolute-value, polynomial and rational inequalities in one variable."""

import itertools

import sympy

from lemma.solver.algebra.conversion import Expression
from lemma.solver.algebra.derivation import Rewrite
from lemma.solver.algebra.factoring import create_factored_node, derive_factorization
from lemma.solver.algebra.real_sets import (
    REVERSED_OPERATORS,
    create_interval_node,
    create_set,
    create_set_statement,
    get_endpoints,
    split_chain,
)
from lemma.solver.equations.context import Context, RelationDerivation, interleave_cases
from lemma.solver.equations.dispatch import is_polynomial
from lemma.solver.equations.kernels import find_kernels, isolate_kernel
from lemma.solver.equations.linear import solve_linear
from lemma.solver.equations.polynomial import get_polynomial, write_standard_form
from lemma.solver.equations.rational import find_denominators, find_excluded_values
from lemma.solver.errors import UnsupportedProblemError
from lemma.solver.graphs import plot_inequality
from lemma.solver.outcome import Outcome, RealSetAnswer
from lemma.solver.reading.request import Option
from lemma.solver.syntax.latex import format_inline
from lemma.solver.syntax.nodes import (
    ALL_NUMBERS,
    NO_SOLUTION,
    ZERO,
    Conjunction,
    Disjunction,
    Node,
    Relation,
    Sum,
    apply_sign,
    create_relation,
    is_call,
)
from lemma.solver.verification.comparison import COMPARISONS, compile_statement, require_verified
from lemma.solver.verification.evaluation import PRECISE_CONTEXT, REAL
from lemma.solver.verification.roots import SCAN_POSITIONS

VERIFICATION = (
    "The original inequality was tested at each boundary, on both sides of it and across the "
    "number line."
)


def solve_inequality(statement: Node, context: Context) -> Outcome:
    derivation = RelationDerivation(statement)
    derivation.apply_deriver(lambda node: derive_bounds(node, context))
    solutions = create_set(derivation.current, context.variable)
    result = create_set_statement(context.variable, solutions, context.converter)
    if isinstance(derivation.current, Conjunction):
        derivation.add_change("Keep the values that meet every condition.", result)
    elif len(derivation.current.children) != len(result.children):
        derivation.add_change("Keep the values that meet either condition.", result)
    verify_set(statement, solutions, context)
    context.require_requested_format(map(context.converter.to_node, get_endpoints(solutions)))
    uses_intervals = Option.INTERVAL in context.options
    if uses_intervals and not solutions.is_empty:
        derivation.add_step(
            "Write in interval notation. A square bracket includes its end.",
            create_interval_node(solutions, context.converter),
        )
    answer = RealSetAnswer(
        context.variable, solutions, uses_intervals, context.converter.prefers_decimal
    )
    graph = plot_inequality(statement, context.variable, solutions, context.converter)
    return Outcome(statement, derivation.rewrites, answer, VERIFICATION, graph)


def derive_bounds(statement: Node, context: Context) -> list[Rewrite]:
    """Return steps that end in relations that each compare the variable with a number."""
    if not isinstance(statement, Relation):
        chains = [derive_bounds(part, context) for part in statement.children]
        return interleave_cases(list(statement.children), chains, statement.with_children)
    if not set(statement.operators) <= {"<", "<=", ">", ">="} or len(statement.operators) > 2:
        raise UnsupportedProblemError(f"operators {statement.operators} are not supported")
    if len(statement.operators) == 2:
        first, middle, last = statement.operands
        is_linear = is_polynomial(statement, context) and (
            get_polynomial(create_relation(middle, ZERO), context).degree() == 1
        )
        if is_linear and not context.has_variable(Sum((first, last))):
            return solve_linear(statement, context)
        pair = split_chain(statement)
        return [Rewrite("Split into two inequalities.", pair), *derive_bounds(pair, context)]
    if kernels := find_kernels(statement, context):
        return split_absolute_value(statement, kernels, context)
    if is_polynomial(statement, context) and get_polynomial(statement, context).degree() <= 1:
        return solve_linear(statement, context)
    return apply_sign_chart(statement, context)


def split_absolute_value(
    relation: Relation, kernels: list[Node], context: Context
) -> list[Rewrite]:
    if not all(is_call(kernel, "abs") for kernel in kernels):
        raise UnsupportedProblemError(f"no method solves an inequality with kernels {kernels}")
    derivation = RelationDerivation(relation)
    bound = isolate_kernel(derivation, kernels[0], context)
    content, (operator,) = kernels[0].children[0], derivation.relation.operators
    is_upper_bound = operator.startswith("<")
    if context.converter.to_sympy(bound).is_negative and not find_denominators(relation, context):
        ending, result = ("never", NO_SOLUTION) if is_upper_bound else ("always", ALL_NUMBERS)
        derivation.add_step(
            f"An absolute value is never negative, so this is {ending} true.", result
        )
    elif is_upper_bound:
        chain = Relation((apply_sign(-1, bound), content, bound), (operator, operator))
        reason = f"The expression inside the bars lies within {format_inline(bound)} of zero."
        derivation.add_step(reason, chain)
    else:
        below = create_relation(content, apply_sign(-1, bound), REVERSED_OPERATORS[operator])
        reason = "The expression inside the bars lies beyond the bound, on either side of zero."
        derivation.add_step(reason, Disjunction((below, create_relation(content, bound, operator))))
    derivation.apply_deriver(lambda node: derive_bounds(node, context))
    return derivation.rewrites


def apply_sign_chart(relation: Relation, context: Context) -> list[Rewrite]:
    derivation, converter = RelationDerivation(relation), context.converter
    excluded = find_excluded_values(relation, context)
    if find_denominators(relation, context):
        write_single_fraction(derivation, context)
    else:
        write_standard_form(derivation, context)
        signed = derivation.relation
        rewrites = derive_factorization(signed.left)
        derivation.add_steps(rewrites, lambda left: signed.with_children([left, ZERO]))
    value, compare = derivation.get_sides(context)[0], COMPARISONS[derivation.relation.operators[0]]
    zeros = sympy.Poly(sympy.numer(sympy.together(value)), context.symbol).real_roots()
    boundaries = sorted({*zeros, *excluded})
    parts = [sympy.FiniteSet(z) for z in zeros if compare(0, 0) and z not in excluded]
    tests = []
    for low, high in itertools.pairwise([-sympy.oo, *boundaries, sympy.oo]):
        point = choose_test_point(low, high)
        sign = sympy.sign(value.subs(context.symbol, point))
        parts += [sympy.Interval.open(low, high)] if compare(sign, 0) else []
        tests.append(
            f"{'positive' if sign > 0 else 'negative'} at {converter.format_inline(point)}"
        )
    result = create_set_statement(context.variable, sympy.Union(*parts), converter)
    if not boundaries:
        reason = f"The left side is never zero, so it keeps one sign. It is {tests[0]}."
        return [*derivation.rewrites, Rewrite(reason, result)]
    listed = ", ".join(format_inline(converter.to_fraction_node(value)) for value in boundaries)
    cause = "zero or undefined" if excluded else "zero"
    reason = f"The left side can change sign only where it is {cause}: at {listed}."
    derivation.add_step(reason, derivation.current)
    reason = (
        f"Test a value in each interval: it is {', '.join(tests)}. Keep the intervals that fit."
    )
    derivation.add_step(reason, result)
    return derivation.rewrites


def write_single_fraction(derivation: RelationDerivation, context: Context) -> None:
    relation = derivation.relation
    left, right = derivation.get_sides(context)
    if right != 0:
        difference = Sum((relation.left, apply_sign(-1, relation.right)))
        reason = f"Subtract {format_inline(relation.right)} from both sides."
        derivation.add_step(reason, relation.with_children([difference, ZERO]))
    is_sum = isinstance(derivation.relation.left, Sum)
    reason = "Write the left side as one fraction, and factor it." if is_sum else "Factor."
    derivation.add_change(
        reason, relation.with_children([create_factored_node(left - right), ZERO])
    )


def choose_test_point(low: Expression, high: Expression) -> Expression:
    """Return a number between `low` and `high` that is easy to substitute."""
    if low < 0 < high:
        return sympy.S.Zero
    nearest = sympy.floor(low) + 1 if low >= 0 else sympy.ceiling(high) - 1
    return nearest if low < nearest < high else (low + high) / 2


def verify_set(statement: Node, solutions: Expression, context: Context) -> None:
    claimed = create_set_statement(context.variable, solutions, context.converter)
    boundaries = [
        REAL.evaluate_node(context.converter.to_node(e)) for e in get_endpoints(solutions)
    ]
    positions = [PRECISE_CONTEXT.mpf(position) for position in SCAN_POSITIONS[::4]]
    positions += [b + offset for b in boundaries if b is not None for offset in (-1e-9, 0, 1e-9)]
    is_solution, is_claimed = compile_statement(statement), compile_statement(claimed)
    points = ({context.variable.name: position} for position in positions)
    require_verified(all(is_solution(p) == is_claimed(p) for p in points), "solution set differs")
