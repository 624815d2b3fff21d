"""Steps for equations with the variable inside a logarithm."""

from lemma.solver.algebra.derivation import Rewrite
from lemma.solver.algebra.functions import get_logarithm_base
from lemma.solver.algebra.logarithms import LOGARITHM_RULES, combine_logarithms
from lemma.solver.equations.context import Context, RelationDerivation
from lemma.solver.equations.kernels import isolate_kernel
from lemma.solver.errors import UnsupportedProblemError
from lemma.solver.syntax.nodes import (
    ZERO,
    Node,
    Power,
    Relation,
    apply_sign,
    contains_call,
    create_relation,
    create_sum,
    get_terms,
    is_call,
    transform_tree,
    walk_tree,
)


def solve_logarithmic(relation: Relation, kernels: list[Node], context: Context) -> list[Rewrite]:
    derivation = RelationDerivation(relation)
    reason = "The logarithm of a power of its base is the exponent."
    derivation.add_change(reason, transform_tree(relation, cancel_logarithm))
    if derivation.rewrites:
        return derivation.solve_cases(context)
    logarithms = [node for node in walk_tree(relation) if is_call(node, "ln", "log")]
    has_one_base = len(set(map(get_logarithm_base, logarithms))) == 1
    if len(set(logarithms)) == 1 or not has_one_base:
        if len(kernels) > 1:
            raise UnsupportedProblemError("the logarithms have different bases")
        isolate_kernel(derivation, kernels[0], context)
    else:
        condense_sides(derivation)
    left, right = derivation.relation.operands
    if is_call(right, "ln", "log") and has_one_base:
        reason = "The logarithms are equal, so their arguments are equal."
        derivation.add_step(reason, create_relation(left.children[0], right.children[0]))
    else:
        power = Power(get_logarithm_base(left), right)
        reason = r"Write in exponential form: $\log_b(a) = c$ means $a = b^c$."
        derivation.add_step(reason, create_relation(left.children[0], power))
    return derivation.solve_cases(context)


def cancel_logarithm(node: Node) -> Node:
    if is_call(node, "ln", "log") and isinstance(power := node.children[0], Power):
        return power.exponent if power.base == get_logarithm_base(node) else node
    return node


def condense_sides(derivation: RelationDerivation) -> None:
    """Bring the equation to `log = log` or `log = constant`."""
    left, right = (get_terms(side) for side in derivation.relation.operands)
    if not all(contains_call(term, "ln", "log") for term in (*left, *right)):
        terms = [*left, *(apply_sign(-1, term) for term in right if term != ZERO)]
        logarithms = [term for term in terms if contains_call(term, "ln", "log")]
        constants = [apply_sign(-1, term) for term in terms if term not in logarithms]
        collected = create_relation(create_sum(logarithms), create_sum(constants))
        derivation.add_change("Collect the logarithms on the left side.", collected)
    sides = [
        combine_logarithms(side) if contains_call(side, "ln", "log") else side
        for side in derivation.relation.operands
    ]
    if None in sides:
        raise UnsupportedProblemError("a term is not a multiple of a logarithm")
    combined = derivation.relation.with_children([side for side in sides if side])
    derivation.add_change(LOGARITHM_RULES, combined)
