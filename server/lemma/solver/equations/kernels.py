"""Isolates or substitutes a kernel: a root, power or function that holds the variable."""

from collections.abc import Mapping
from dataclasses import replace

from lemma.solver.algebra.conversion import Expression
from lemma.solver.algebra.derivation import Rewrite
from lemma.solver.equations.context import Context, RelationDerivation
from lemma.solver.equations.linear import solve_linear
from lemma.solver.errors import UnsupportedProblemError
from lemma.solver.syntax.latex import format_inline, format_latex
from lemma.solver.syntax.nodes import (
    Call,
    Node,
    Power,
    Relation,
    Symbol,
    create_disjunction,
    create_relation,
    get_alternatives,
    replace_nodes,
)
from lemma.solver.syntax.numbers import get_integer

# Private-use characters, which no problem contains.
FIRST_PLACEHOLDER_CODE = 0xE000


def find_kernels(node: Node, context: Context) -> list[Node]:
    """Return the outermost parts of `node` that are not rational functions of the variable."""
    is_kernel = isinstance(node, Call) or (
        isinstance(node, Power) and get_integer(node.exponent) is None
    )
    if is_kernel:
        return [node] if context.has_variable(node) else []
    kernels = (kernel for child in node.children for kernel in find_kernels(child, context))
    return list(dict.fromkeys(kernels))


class Placeholders:
    """Symbols that stand for kernels, so that SymPy leaves the kernels as they were written."""

    def __init__(self, kernels: list[Node]) -> None:
        self.symbols = {
            kernel: Symbol(chr(FIRST_PLACEHOLDER_CODE + index))
            for index, kernel in enumerate(dict.fromkeys(kernels))
        }

    def hide_kernels(self, node: Node) -> Node:
        return replace_nodes(node, self.symbols)

    def restore_kernels(self, node: Node) -> Node:
        return replace_nodes(node, {symbol: kernel for kernel, symbol in self.symbols.items()})

    def restore_rewrite(self, rewrite: Rewrite) -> Rewrite:
        reason = rewrite.reason
        for kernel, symbol in self.symbols.items():
            formula = format_latex(kernel)
            is_after_digit = any(f"{digit}{symbol.name}" in reason for digit in range(10))
            separator = r" \cdot " if is_after_digit and formula[0].isdigit() else ""
            reason = reason.replace(symbol.name, separator + formula)
        return Rewrite(reason, self.restore_kernels(rewrite.result))


def get_kernel_coefficient(relation: Relation, kernel: Node, context: Context) -> Expression:
    """Return the derivative of left - right by `kernel`, which is a number if it is linear."""
    placeholders = Placeholders([kernel, *find_kernels(relation, context)])
    left, right = (
        context.converter.to_sympy(placeholders.hide_kernels(side))
        for side in (relation.left, relation.right)
    )
    return (left - right).diff(context.converter.to_sympy(placeholders.symbols[kernel]))


def isolate_kernel(derivation: RelationDerivation, kernel: Node, context: Context) -> Node:
    """Bring the relation to the form `kernel = rest`, and return the rest."""
    relation = derivation.relation
    coefficient = get_kernel_coefficient(relation, kernel, context)
    if coefficient == 0 or not coefficient.is_number:
        raise UnsupportedProblemError(f"relation {relation} is not linear in kernel {kernel}")
    placeholders = Placeholders([kernel, *find_kernels(relation, context)])
    hidden = placeholders.hide_kernels(relation)
    assert isinstance(hidden, Relation)
    rewrites = solve_linear(hidden, replace(context, variable=placeholders.symbols[kernel]))
    derivation.add_steps(map(placeholders.restore_rewrite, rewrites))
    return derivation.relation.right


def get_substitute(context: Context) -> Symbol:
    return Symbol("w" if context.variable.name == "u" else "u")


def solve_by_substitution(
    relation: Relation, kernel: Node, replacements: Mapping[Node, Node], context: Context
) -> list[Rewrite]:
    """Solve for u = `kernel` first. `replacements` writes each part in terms of u."""
    substitute = get_substitute(context)
    derivation = RelationDerivation(relation)
    reason = f"Substitute {format_inline(create_relation(substitute, kernel))}."
    derivation.add_step(reason, replace_nodes(relation, replacements))
    if context.has_variable(derivation.current):
        raise UnsupportedProblemError(f"relation {relation} is not a function of kernel {kernel}")
    derivation.solve_cases(replace(context, variable=substitute))
    cases = get_alternatives(derivation.current)
    restored = create_disjunction(replace_nodes(case, {substitute: kernel}) for case in cases)
    derivation.add_change(f"Replace ${substitute.name}$ with {format_inline(kernel)}.", restored)
    return derivation.solve_cases(context)
