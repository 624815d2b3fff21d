"""Adds the absolute values that an even root of a variable needs: √(x²) is |x|."""

import itertools

from lemma.solver.algebra.derivation import Derivation
from lemma.solver.syntax.nodes import (
    Node,
    Power,
    Symbol,
    create_call,
    find_variables,
    is_call,
)
from lemma.solver.syntax.numbers import (
    get_integer,
)
from lemma.solver.verification.comparison import (
    are_equivalent,
)


def restore_absolute_values(problem: Node, derivation: Derivation) -> Derivation:
    """Correct steps that took even roots as if every variable were positive."""
    names = find_variables(problem)
    subsets = [s for size in range(len(names) + 1) for s in itertools.combinations(names, size)]
    corrected, has_note = Derivation(problem), False
    for rewrite in derivation.rewrites:
        candidates = (add_absolute_values(rewrite.result, subset) for subset in subsets)
        result = next((c for c in candidates if are_equivalent(problem, c)), rewrite.result)
        reason = rewrite.reason
        if reason and result != rewrite.result and not has_note:
            reason += " An even root is never negative, so use absolute value bars."
            has_note = True
        corrected.add_step(reason, result)
    return corrected


def add_absolute_values(node: Node, names: tuple[str, ...]) -> Node:
    base, exponent = (
        (node.base, get_integer(node.exponent)) if isinstance(node, Power) else (node, 1)
    )
    if isinstance(base, Symbol) and base.name in names:
        return create_call("abs", node) if exponent and exponent % 2 else node
    if is_call(node, "root", "abs"):
        return node
    return node.with_children([add_absolute_values(child, names) for child in node.children])
