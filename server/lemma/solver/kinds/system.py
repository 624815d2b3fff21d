"""Solves a system of linear equations and verifies the result."""

from dataclasses import replace

import sympy

from lemma.solver.algebra.conversion import Expression
from lemma.solver.equations.context import Context
from lemma.solver.equations.dispatch import is_polynomial
from lemma.solver.equations.systems import SystemDerivation, get_difference
from lemma.solver.errors import UnsupportedProblemError
from lemma.solver.graphs import plot_system
from lemma.solver.outcome import INFINITELY_MANY, Outcome, RootsAnswer, SystemAnswer
from lemma.solver.reading.request import Option
from lemma.solver.syntax.nodes import (
    Conjunction,
    Relation,
    Symbol,
    find_variables,
)
from lemma.solver.verification.comparison import compile_statement, require_verified
from lemma.solver.verification.evaluation import REAL

MAX_UNKNOWN_COUNT = 5


def solve_system(
    equations: list[Relation], requested: tuple[str, ...], context: Context
) -> Outcome:
    problem, names = Conjunction(tuple(equations)), find_variables(*equations)
    matrix = create_augmented_matrix(equations, names, context)
    if not len(equations) == len(names) <= MAX_UNKNOWN_COUNT:
        raise UnsupportedProblemError(f"{len(equations)} equations have {len(names)} unknowns")
    system = SystemDerivation(equations, context)
    values = system.find_values()
    if values == {}:
        require_verified(matrix.rank() == matrix[:, :-1].rank() == 1, "the equations differ")
        verification = "The coefficients were checked separately: both equations are the same line."
        graph = plot_system(equations, matrix.tolist(), None)
        return Outcome(problem, system.derivation.rewrites, INFINITELY_MANY, verification, graph)
    graph = plot_system(equations, matrix.tolist(), values) if len(names) == 2 else None
    if values is None:
        require_verified(matrix.rank() > matrix[:, :-1].rank(), "the system is consistent")
        verification = (
            "The coefficients were checked separately: the equations contradict each other."
        )
        answer = RootsAnswer(Symbol(names[0]), ())
        return Outcome(problem, system.derivation.rewrites, answer, verification, graph)
    context.require_requested_format(values.values())
    point = {name: REAL.evaluate_node(value) for name, value in values.items()}
    require_verified(compile_statement(problem)(point), "the values do not solve the system")
    return Outcome(
        problem,
        system.derivation.rewrites,
        SystemAnswer(values, requested or tuple(names), Option.ONE_VALUE in context.options),
        "The values were put back into every original equation, and each one holds.",
        graph,
    )


def create_augmented_matrix(
    equations: list[Relation], names: list[str], context: Context
) -> Expression:
    symbols = [context.converter.to_sympy(Symbol(name)) for name in names]
    differences = [get_difference(equation, context) for equation in equations]
    contexts = [replace(context, variable=Symbol(name)) for name in names]
    are_polynomial = all(is_polynomial(Conjunction(tuple(equations)), each) for each in contexts)
    if not are_polynomial or any(sympy.total_degree(row, *symbols) > 1 for row in differences):
        raise UnsupportedProblemError("the system is not linear")
    return sympy.Matrix.hstack(*sympy.linear_eq_to_matrix(differences, symbols))
