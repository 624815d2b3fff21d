"""Steps for equations with the variable inside an absolute value."""

from lemma.solver.algebra.derivation import Rewrite
from lemma.solver.equations.context import Context, RelationDerivation
from lemma.solver.equations.kernels import (
    isolate_kernel,
)
from lemma.solver.syntax.nodes import (
    NO_SOLUTION,
    ZERO,
    Negation,
    Node,
    Relation,
    create_disjunction,
    create_relation,
    is_call,
)


def solve_absolute_value(
    relation: Relation, kernels: list[Node], context: Context
) -> list[Rewrite]:
    derivation = RelationDerivation(relation)
    rest = isolate_kernel(derivation, kernels[0], context)
    content = kernels[0].children[0]
    if context.converter.to_sympy(rest).is_negative:
        reason = "An absolute value is never negative, so there is no solution."
        derivation.add_step(reason, NO_SOLUTION)
    elif rest == ZERO:
        derivation.add_step(
            "Only zero has the absolute value zero.", create_relation(content, ZERO)
        )
    else:
        rest = rest.children[0] if is_call(rest, "abs") else rest
        cases = [create_relation(content, rest), create_relation(content, Negation(rest))]
        reason = "The expression inside the bars is positive or negative. Write both cases."
        derivation.add_step(reason, create_disjunction(cases))
    return derivation.solve_cases(context)
