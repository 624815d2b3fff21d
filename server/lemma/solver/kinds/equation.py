"""Solves one equation, rejects extraneous roots and verifies the rest."""

from lemma.solver.algebra.derivation import Derivation
from lemma.solver.algebra.real_sets import REAL_LINE
from lemma.solver.equations.context import Context
from lemma.solver.equations.dispatch import derive_solutions, is_polynomial
from lemma.solver.equations.kernels import find_kernels
from lemma.solver.equations.polynomial import get_polynomial
from lemma.solver.equations.rational import find_denominators
from lemma.solver.errors import UnsupportedProblemError
from lemma.solver.graphs import plot_equation
from lemma.solver.outcome import Outcome, RealSetAnswer, RootsAnswer
from lemma.solver.reading.request import Option
from lemma.solver.syntax.latex import format_inline
from lemma.solver.syntax.nodes import (
    ALL_NUMBERS,
    Conjunction,
    Node,
    Relation,
    contains_call,
    create_disjunction,
    create_relation,
    find_variables,
    get_alternatives,
    replace_nodes,
)
from lemma.solver.verification.comparison import (
    are_equivalent,
    compile_statement,
    is_close,
    require_verified,
)
from lemma.solver.verification.evaluation import COMPLEX, REAL, Scalar
from lemma.solver.verification.roots import has_other_root


def solve_equation(equation: Relation, conditions: tuple[Node, ...], context: Context) -> Outcome:
    """Solve `equation`, keeping only the solutions that meet the inequalities in `conditions`."""
    if Option.COMPLEX in context.options and not is_polynomial(equation, context):
        raise UnsupportedProblemError("complex roots are found only for polynomial equations")
    if not set(find_variables(*conditions)) <= {context.variable.name}:
        raise UnsupportedProblemError(f"a condition has a variable other than {context.variable}")
    derivation = Derivation(equation)
    derivation.add_steps(derive_solutions(equation, context))
    if ALL_NUMBERS in get_alternatives(derivation.current):
        return conclude_identity(equation, conditions, derivation, context)
    candidates = read_candidates(derivation.current, context)
    if len(find_variables(equation)) > 1:
        return conclude_rearrangement(equation, conditions, derivation, candidates, context)
    roots = evaluate_candidates(candidates, context)
    reject_extraneous_roots(derivation, equation, roots, context)
    verify_completeness(equation, roots, context)
    for condition in conditions:
        is_satisfied = compile_statement(condition)
        roots = {
            root: value
            for root, value in roots.items()
            if not value.imag and is_satisfied({context.variable.name: value})
        }
        reason = f"Keep the solutions with {format_inline(condition)}."
        derivation.add_step(reason, create_solution_statement(roots, context))
    context.require_requested_format(roots)
    real_roots = {root: float(value.real) for root, value in roots.items() if not value.imag}
    return Outcome(
        Conjunction((equation, *conditions)) if conditions else equation,
        derivation.rewrites,
        RootsAnswer(context.variable, tuple(roots), is_selection=bool(conditions)),
        describe_verification(len(roots)),
        plot_equation(equation, context.variable, real_roots),
        has_practice=bool(roots) and not conditions,
    )


def describe_verification(root_count: int) -> str:
    if root_count == 0:
        return (
            "The two sides were compared across the number line, and no value solves the problem."
        )
    subject = "The solution" if root_count == 1 else "Each solution"
    return f"{subject} was put back into the original equation, and both sides came out equal."


def read_candidates(statement: Node, context: Context) -> list[Node]:
    cases = get_alternatives(statement)
    for case in cases:
        is_solved = isinstance(case, Relation) and case.left == context.variable
        if not is_solved or context.has_variable(case.children[1]):
            raise UnsupportedProblemError(f"case {case} is not solved for {context.variable}")
    return [case.children[1] for case in cases]


def evaluate_candidates(candidates: list[Node], context: Context) -> dict[Node, Scalar]:
    """Return the distinct candidates and their values: real ones first, in ascending order."""
    values: dict[Node, Scalar] = {}
    for candidate in candidates:
        value = COMPLEX.evaluate_node(candidate)
        require_verified(value is not None, "a candidate has no value")
        if not any(is_close(value, other) for other in values.values()):
            values[candidate] = value
    return dict(sorted(values.items(), key=lambda i: (i[1].imag != 0, i[1].real, i[1].imag)))


def create_solution_statement(roots: dict[Node, Scalar], context: Context) -> Node:
    return create_disjunction(create_relation(context.variable, root) for root in roots)


def reject_extraneous_roots(
    derivation: Derivation, equation: Relation, roots: dict[Node, Scalar], context: Context
) -> None:
    """Remove from `roots` those that fail in `equation`, with a step for each."""
    is_satisfied = compile_statement(equation)
    for root, value in list(roots.items()):
        point = {context.variable.name: value}
        if is_satisfied(point):
            continue
        require_verified(not is_polynomial(equation, context), "a polynomial's root is wrong")
        if all(REAL.evaluate_node(side, point) is not None for side in equation.operands):
            cause = "its two sides come out different"
        elif contains_call(equation, "ln", "log"):
            cause = "a logarithm is not defined there"
        elif find_denominators(equation, context):
            cause = "it makes a denominator zero"
        else:
            cause = "it puts a negative number under an even root"
        del roots[root]
        derivation.add_step(
            f"Check {format_inline(create_relation(context.variable, root))} in the original "
            f"equation: {cause}, so reject it as extraneous.",
            create_solution_statement(roots, context),
        )


def verify_completeness(equation: Relation, roots: dict[Node, Scalar], context: Context) -> None:
    if is_polynomial(equation, context):
        polynomial = get_polynomial(equation, context)
        if polynomial.degree() > 1:
            polynomial = polynomial.sqf_part()
        if polynomial.degree() > 0 and (context.allows_complex or polynomial.degree() == 1):
            require_verified(len(roots) == polynomial.degree(), "root count differs from degree")
            return
    positions = [float(value.real) for value in roots.values()]
    require_verified(not has_other_root(equation, context.variable.name, positions), "missed root")


def conclude_identity(
    equation: Relation, conditions: tuple[Node, ...], derivation: Derivation, context: Context
) -> Outcome:
    if conditions or not is_polynomial(equation, context):
        raise UnsupportedProblemError("the identity holds only on a part of the number line")
    require_verified(are_equivalent(equation.left, equation.right), "sides of the identity differ")
    verification = "Both sides were evaluated at several values and came out equal every time."
    return Outcome(
        equation,
        derivation.rewrites,
        RealSetAnswer(context.variable, REAL_LINE, is_identity=True),
        verification,
    )


def conclude_rearrangement(
    equation: Relation,
    conditions: tuple[Node, ...],
    derivation: Derivation,
    candidates: list[Node],
    context: Context,
) -> Outcome:
    if conditions or len(candidates) != 1 or find_kernels(equation, context):
        raise UnsupportedProblemError("only a formula that is linear in its variable is rearranged")
    left, right = replace_nodes(equation, {context.variable: candidates[0]}).children
    require_verified(are_equivalent(left, right), "the rearranged formula is wrong")
    verification = (
        "The result was put back into the formula and tested with several sets of values."
    )
    return Outcome(
        equation, derivation.rewrites, RootsAnswer(context.variable, (candidates[0],)), verification
    )
