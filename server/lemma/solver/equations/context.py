"""What every method of solving an equation shares."""

from __future__ import annotations

from collections.abc import Callable, Iterable
from dataclasses import dataclass

from lemma.solver.algebra.conversion import Converter, Expression
from lemma.solver.algebra.derivation import Derivation, Rewrite, get_result
from lemma.solver.errors import UnsupportedProblemError
from lemma.solver.reading.request import Option
from lemma.solver.syntax.nodes import (
    Call,
    Node,
    Number,
    Power,
    Relation,
    Symbol,
    contains_node,
    create_disjunction,
    create_relation,
    get_alternatives,
    split_sign,
    walk_tree,
)

ORDINAL_WORDS = ("first", "second", "third", "fourth", "fifth", "sixth")


@dataclass(frozen=True)
class Context:
    variable: Symbol
    converter: Converter
    # Chooses the method for an equation. Methods call it for the simpler equations they produce.
    dispatch: Callable[[Relation, Context], list[Rewrite]]
    options: frozenset[Option] = frozenset()
    allows_complex: bool = False

    @property
    def symbol(self) -> Expression:
        return self.converter.to_sympy(self.variable)

    def has_variable(self, node: Node) -> bool:
        return contains_node(node, self.variable)

    def create_equation(self, left: Expression, right: Expression) -> Relation:
        return create_relation(self.converter.to_node(left), self.converter.to_node(right))

    def require_requested_format(self, values: Iterable[Node]) -> None:
        are_decimals = all(isinstance(split_sign(value)[1], Number) for value in values)
        if Option.DECIMAL in self.options and not are_decimals:
            raise UnsupportedProblemError("a solution has no terminating decimal")


class RelationDerivation(Derivation):
    """A derivation whose current statement is one relation until it splits into cases."""

    @property
    def relation(self) -> Relation:
        assert isinstance(self.current, Relation)
        return self.current

    def get_sides(self, context: Context) -> list[Expression]:
        return [context.converter.to_sympy(side) for side in self.relation.operands]

    def solve_cases(self, context: Context) -> list[Rewrite]:
        """Solve each relation of the current statement, and return all the steps so far."""
        cases = list(get_alternatives(self.current))
        chains = [context.dispatch(c, context) if isinstance(c, Relation) else [] for c in cases]
        longest = max(map(len, chains), default=0)
        has_shared_steps = len({tuple(step.reason for step in chain) for chain in chains}) == 1
        parts = (part for part in walk_tree(self.current) if isinstance(part, Power | Call))
        are_linear = not any(map(context.has_variable, parts))
        if len(cases) > 1 and are_linear and longest <= 2 and not has_shared_steps:
            results = map(get_result, cases, chains)
            self.add_change("Solve each equation.", create_disjunction(results))
            return self.rewrites
        self.add_steps(interleave_cases(cases, chains, create_disjunction))
        return self.rewrites


def interleave_cases(
    cases: list[Node], chains: list[list[Rewrite]], join: Callable[[list[Node]], Node]
) -> list[Rewrite]:
    """Advance the cases together while they share a reason, and otherwise one after another."""
    rewrites, pending = [], [list(chain) for chain in chains]
    while any(pending):
        reason = next(chain for chain in pending if chain)[0].reason
        indexes = [i for i, chain in enumerate(pending) if chain and chain[0].reason == reason]
        for index in indexes:
            cases[index] = pending[index].pop(0).result
        if reason and len(cases) > 1 and len(indexes) == 1 and indexes[0] < len(ORDINAL_WORDS):
            reason = (
                f"{ORDINAL_WORDS[indexes[0]].capitalize()} case: {reason[0].lower()}{reason[1:]}"
            )
        rewrites.append(Rewrite(reason, join(cases)))
    return rewrites
