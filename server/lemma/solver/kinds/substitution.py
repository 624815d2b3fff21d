"""Evaluates an expression at given values of its variables."""

from dataclasses import replace

from lemma.solver.algebra.derivation import Rewrite
from lemma.solver.errors import UnsupportedProblemError
from lemma.solver.kinds.expression import simplify_expression
from lemma.solver.outcome import Outcome
from lemma.solver.presentation import create_list_node
from lemma.solver.reading.interpretation import mark_degrees
from lemma.solver.reading.request import Request, Task
from lemma.solver.syntax.latex import format_inline, format_latex
from lemma.solver.syntax.nodes import (
    Relation,
    Symbol,
    Verbatim,
    find_variables,
    substitute_values,
    transform_tree,
)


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
