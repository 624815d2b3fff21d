"""A chain of rewrites, and the merging of the chains of sibling nodes."""

from collections.abc import Callable, Iterable, Sequence
from dataclasses import dataclass, field

from lemma.solver.syntax.nodes import Node


@dataclass(frozen=True)
class Rewrite:
    """One operation and its result. Without a `reason` it replaces the previous step's result."""

    reason: str
    result: Node


Deriver = Callable[[Node], list[Rewrite]]


@dataclass
class Derivation:
    current: Node
    rewrites: list[Rewrite] = field(default_factory=list)

    def add_step(self, reason: str, result: Node) -> None:
        self.add_steps([Rewrite(reason, result)])

    def add_change(self, reason: str, result: Node) -> None:
        """Add the step unless it leaves the formula as it is."""
        if result != self.current:
            self.add_step(reason, result)

    def add_steps(
        self, rewrites: Iterable[Rewrite], embed: Callable[[Node], Node] = lambda node: node
    ) -> None:
        """Append `rewrites`, placing each result in its context with `embed`."""
        for rewrite in rewrites:
            self.current = embed(rewrite.result)
            reason = rewrite.reason
            if not reason and self.rewrites:
                reason = self.rewrites.pop().reason
            self.rewrites.append(Rewrite(reason, self.current))

    def apply_deriver(self, derive: Deriver) -> None:
        self.add_steps(derive(self.current))

    def derive_children(self, derive: Deriver) -> None:
        chains = [derive(child) for child in self.current.children]
        self.add_steps(merge_chains(self.current, chains))


def merge_chains(parent: Node, chains: Sequence[list[Rewrite]]) -> list[Rewrite]:
    """Join one chain per child of `parent`; children with the same reason advance together.

    The longest chain is finished first, which works from the innermost brackets outwards.
    """
    children, pending = list(parent.children), [list(chain) for chain in chains]
    rewrites = []
    for longest in sorted(pending, key=len, reverse=True):
        while longest:
            has_silent_rewrite = any(chain and not chain[0].reason for chain in pending)
            reason = "" if has_silent_rewrite else longest[0].reason
            for index, chain in enumerate(pending):
                if chain and chain[0].reason == reason:
                    children[index] = chain.pop(0).result
            rewrites.append(Rewrite(reason, parent.with_children(children)))
    return rewrites


def get_result(start: Node, rewrites: Sequence[Rewrite]) -> Node:
    return rewrites[-1].result if rewrites else start
