"""Checks a student's working line by line, and solves the first line."""

import itertools
from dataclasses import replace

import sympy

from lemma.solver.algebra.conversion import CONVERTER, Expression
from lemma.solver.algebra.derivation import get_result
from lemma.solver.algebra.real_sets import REAL_LINE
from lemma.solver.equations.context import Context
from lemma.solver.equations.dispatch import derive_solutions, is_polynomial
from lemma.solver.errors import UnsupportedProblemError
from lemma.solver.kinds.equation import solve_equation
from lemma.solver.kinds.expression import simplify_expression
from lemma.solver.kinds.factorization import factor_expression
from lemma.solver.kinds.inequality import solve_inequality
from lemma.solver.kinds.relations import create_context, solve_relations
from lemma.solver.kinds.system import create_augmented_matrix
from lemma.solver.outcome import Outcome, RealSetAnswer, RootsAnswer
from lemma.solver.reading.request import Option, Request, Task
from lemma.solver.reading.working import is_solved, is_statement
from lemma.solver.results import LineVerdict
from lemma.solver.syntax.latex import format_latex
from lemma.solver.syntax.nodes import (
    Node,
    Number,
    Power,
    Product,
    Relation,
    Sum,
    contains_type,
    create_disjunction,
    create_relation,
    find_variables,
    get_alternatives,
    split_sign,
)
from lemma.solver.syntax.numbers import count_decimal_places, get_rational
from lemma.solver.verification.comparison import are_equivalent, compile_statement

MAX_LINE_COUNT = 20


def check_working(request: Request) -> Outcome:
    lines, names = list(request.formulas), find_variables(*request.formulas)
    if not 2 <= len(lines) <= MAX_LINE_COUNT:
        raise UnsupportedProblemError(f"line count {len(lines)} is outside 2 to {MAX_LINE_COUNT}")
    if not is_statement(lines[0]):
        outcome, verdicts = check_expressions(lines)
    elif len(names) > 1:
        outcome, verdicts = check_system(lines, names)
    else:
        outcome = solve_relations(Request(Task.SOLVE, (lines[0],)))
        if isinstance(outcome.answer, RootsAnswer) and len(outcome.answer.roots) > 1:
            lines = merge_solution_lines(lines)
        verdicts = check_statements(lines, create_context(names[0], tuple(lines), frozenset()))
    may_be_unrelated = Option.UNREQUESTED in request.options and not any(verdicts)
    if may_be_unrelated and not is_attempted_answer(lines[-1], outcome):
        raise UnsupportedProblemError("the lines are unrelated, so they are separate problems")
    given_count = len(lines) - len(verdicts)
    line_verdicts = [
        LineVerdict(formula=format_latex(line), verdict="given") for line in lines[:given_count]
    ] + [
        LineVerdict(formula=format_latex(line), verdict="follows" if follows else "does_not_follow")
        for line, follows in zip(lines[given_count:], verdicts, strict=True)
    ]
    verification = f"Each line was compared with the one before it. {outcome.verification}"
    return replace(outcome, line_verdicts=line_verdicts, verification=verification)


def is_rounding_of(written: Node, exact: Expression) -> bool:
    """Return whether `written` is `exact` to two or more decimal places."""
    magnitude = split_sign(written)[1]
    if not isinstance(magnitude, Number) or not (exact.is_number and exact.is_real):
        return False
    place_count = count_decimal_places(magnitude.value) or 0
    error = abs(exact - CONVERTER.to_sympy(written))
    return place_count >= 2 and bool(error * 10**place_count <= sympy.S.Half)


def check_expressions(lines: list[Node]) -> tuple[Outcome, list[bool]]:
    """The answer is factored if the working ends in a product of brackets, else simplified."""
    first, last = lines[0], split_sign(lines[-1])[1]
    has_brackets = contains_type(last, Sum)
    is_factoring = isinstance(first, Sum) and isinstance(last, Product | Power) and has_brackets
    solve = factor_expression if is_factoring and find_variables(first) else simplify_expression
    verdicts = [
        are_equivalent(previous, line) or is_rounding_of(line, CONVERTER.to_sympy(previous))
        for previous, line in itertools.pairwise(lines)
    ]
    return solve(Request(Task.SIMPLIFY, (first,))), verdicts


def merge_solution_lines(lines: list[Node]) -> list[Node]:
    """Read final lines such as "x = 2" and "x = 3" as one line, "x = 2 or x = 3"."""
    solved = list(itertools.takewhile(is_solved, reversed(lines[1:])))[::-1]
    return [*lines[: -len(solved)], create_disjunction(solved)] if solved else lines


def find_solution_set(line: Node, context: Context) -> Expression:
    sets = []
    for part in get_alternatives(line):
        if isinstance(part, Relation) and set(part.operators) == {"="}:
            # In "x = 12/3 = 4", the last equality must be true as well.
            sides = [create_relation(part.left, side) for side in part.operands[1:]]
            sets.append(sympy.Intersection(*(find_equation_set(side, context) for side in sides)))
        else:
            answer = solve_inequality(part, context).answer
            assert isinstance(answer, RealSetAnswer)
            sets.append(answer.solutions)
    return sympy.Union(*sets)


def find_equation_set(equation: Relation, context: Context) -> Expression:
    if not context.has_variable(equation):
        return REAL_LINE if compile_statement(equation)({}) else sympy.EmptySet
    answer = solve_equation(equation, (), context).answer
    if not isinstance(answer, RootsAnswer):
        return REAL_LINE
    roots = (sympy.expand(context.converter.to_sympy(root)) for root in answer.roots)
    return sympy.FiniteSet(*(sympy.radsimp(sympy.expand_log(root)) for root in roots))


def check_statements(lines: list[Node], context: Context) -> list[bool]:
    sets = [find_solution_set(line, context) for line in lines]
    verdicts: list[bool] = []
    for index, (previous, current) in enumerate(itertools.pairwise(sets), start=1):
        line = lines[index]
        if previous == current or is_case(sets, index):
            follows = True
        elif not find_variables(line):  # It may substitute the solution to test it.
            follows = is_solved(lines[index - 1]) and not current.is_empty
        elif current.is_subset(previous):  # It may drop the extraneous roots.
            follows = current == sets[0] and all(verdicts)
        elif previous.is_subset(current):  # Squaring or clearing a denominator may add roots.
            follows = adds_only_extraneous_roots(lines[index - 1], line, context)
        else:  # It may round the only root.
            has_one_root = is_solved(line) and previous.is_FiniteSet and len(previous) == 1
            follows = has_one_root and is_rounding_of(line.children[1], previous.args[0])
        verdicts.append(follows)
    is_finished = all(map(is_solved, get_alternatives(lines[-1])))
    keeps_extraneous_root = sets[0].is_subset(sets[-1]) and sets[0] != sets[-1]
    if all(verdicts) and is_finished and keeps_extraneous_root:
        verdicts[-1] = False
    return verdicts


def is_case(sets: list[Expression], index: int) -> bool:
    """Return whether line `index` is one of several cases that together cover an earlier line."""
    if sets[index].is_empty:
        return False
    for start, whole in enumerate(sets[:index], start=1):
        cases = [part for part in sets[start:] if part != whole and part.is_subset(whole)]
        if sets[index].is_subset(whole) and sympy.Union(*cases) == whole:
            return True
    return False


def is_attempted_answer(line: Node, outcome: Outcome) -> bool:
    """Return whether `line` gives a value, or the right bound with perhaps the wrong sign."""
    if not isinstance(outcome.answer, RealSetAnswer) or is_solved(line):
        return is_solved(line)
    bounds = (CONVERTER.to_sympy(side) for side in line.children if get_rational(side) is not None)
    is_isolated = outcome.answer.variable in line.children
    return is_isolated and set(bounds) == set(outcome.answer.solutions.boundary)


def adds_only_extraneous_roots(previous: Node, line: Node, context: Context) -> bool:
    """Return whether `line` has only the candidates that solving `previous` gives."""
    if (
        not isinstance(previous, Relation)
        or not previous.is_equation
        or is_polynomial(previous, context)
    ):
        return False
    real_context = replace(context, allows_complex=False)
    candidates = get_result(previous, derive_solutions(previous, real_context))
    return bool(
        find_solution_set(line, real_context).is_subset(find_solution_set(candidates, real_context))
    )


def check_system(lines: list[Node], names: list[str]) -> tuple[Outcome, list[bool]]:
    equations = [line for line in lines if isinstance(line, Relation) and line.is_equation]
    if len(equations) < len(lines):
        raise UnsupportedProblemError("working on a system must consist of equations")
    outcome = solve_relations(Request(Task.SOLVE, tuple(equations[: len(names)])))
    context = create_context(names[0], tuple(lines), frozenset())
    matrix = create_augmented_matrix(equations, names, context)

    def follows_from(index: int, earlier: tuple[int, ...]) -> bool:
        rank = matrix[list(earlier), :].rank()
        is_consistent = rank == matrix[list(earlier), :-1].rank()
        return bool(is_consistent and matrix[[*earlier, index], :].rank() == rank)

    verdicts = [
        any(
            follows_from(index, earlier)
            for earlier in itertools.combinations(range(index), len(names))
        )
        for index in range(len(names), len(lines))
    ]
    return outcome, verdicts
