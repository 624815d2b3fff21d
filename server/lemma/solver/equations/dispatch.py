"""Chooses the method for an equation from the parts that hold its variable."""

from dataclasses import replace

from lemma.solver.algebra.derivation import Rewrite
from lemma.solver.equations.absolute_value import solve_absolute_value
from lemma.solver.equations.context import Context
from lemma.solver.equations.exponential import solve_exponential
from lemma.solver.equations.kernels import (
    find_kernels,
    get_kernel_coefficient,
    get_substitute,
    solve_by_substitution,
)
from lemma.solver.equations.logarithmic import solve_logarithmic
from lemma.solver.equations.polynomial import solve_polynomial
from lemma.solver.equations.radical import solve_radical
from lemma.solver.equations.rational import find_denominators, solve_rational
from lemma.solver.errors import UnsupportedProblemError
from lemma.solver.syntax.nodes import Call, Node, Relation

METHODS = {
    "root": solve_radical,
    "abs": solve_absolute_value,
    "log": solve_logarithmic,
    "exponential": solve_exponential,
}


def classify_kernel(kernel: Node, context: Context) -> str:
    if isinstance(kernel, Call):
        return "log" if kernel.name == "ln" else kernel.name
    return "exponential" if context.has_variable(kernel.children[1]) else "root"


def is_polynomial(relation: Node, context: Context) -> bool:
    return not find_kernels(relation, context) and not find_denominators(relation, context)


def derive_solutions(equation: Relation, context: Context) -> list[Rewrite]:
    """Return steps that end in `x = a or x = b ...`. No step loses a solution; some add one."""
    if is_polynomial(equation, context):
        return solve_polynomial(equation, context)
    kernels = find_kernels(equation, context)
    context = replace(context, allows_complex=False)
    if not kernels:
        return solve_rational(equation, context)
    names = {classify_kernel(kernel, context) for kernel in kernels}
    if len(names) > 1 or not names <= METHODS.keys():
        raise UnsupportedProblemError(f"no method solves an equation with kernels {names}")
    name, kernel = names.pop(), kernels[0]
    is_only_kernel = len(kernels) == 1 and name != "root"
    if is_only_kernel and not get_kernel_coefficient(equation, kernel, context).is_number:
        return solve_by_substitution(equation, kernel, {kernel: get_substitute(context)}, context)
    return METHODS[name](equation, kernels, context)
