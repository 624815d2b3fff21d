"""Steps that find a limit."""

from dataclasses import dataclass

import sympy

from lemma.solver.algebra.conversion import Converter, Expression
from lemma.solver.algebra.derivation import Derivation, Rewrite
from lemma.solver.algebra.quotients import has_square_root
from lemma.solver.algebra.rational_expressions import derive_rational_form
from lemma.solver.algebra.simplifier import Simplifier
from lemma.solver.errors import UnsupportedProblemError
from lemma.solver.outcome import NO_LIMIT
from lemma.solver.syntax.latex import format_inline
from lemma.solver.syntax.nodes import (
    Call,
    Node,
    Product,
    Quotient,
    apply_sign,
    contains_call,
    create_relation,
    create_sum,
    find_variables,
    is_call,
    is_fraction,
    substitute_values,
    transform_tree,
)
from lemma.solver.verification.comparison import is_defined

SIDES = {"limit": (-1, 1), "left_limit": (-1,), "right_limit": (1,)}
MAX_RULE_COUNT = 5


@dataclass
class LimitSolver:
    """Each rule is a method that adds its steps and returns whether it applied."""

    limit: Call
    converter: Converter

    def __post_init__(self) -> None:
        self.body, self.variable, self.target = self.limit.operands
        self.symbol, self.point = map(self.converter.to_sympy, (self.variable, self.target))
        self.sides = SIDES[self.limit.name]
        self.derivation = Derivation(self.limit)

    @property
    def value(self) -> Expression:
        return self.converter.to_sympy(self.body)

    def split_fraction(self) -> tuple[Expression, Expression]:
        numerator, denominator = sympy.fraction(sympy.together(self.value))
        return numerator, denominator

    def derive_steps(self) -> list[Rewrite]:
        rules = (
            self.remove_absolute_values,
            self.cancel_factors,
            self.rationalize_radical,
            self.apply_lhopital,
        )
        for _ in range(MAX_RULE_COUNT):
            if self.substitute_point() or self.compare_leading_terms():
                return self.derivation.rewrites
            if not any(rule() for rule in rules):
                break
        self.describe_behavior()
        return self.derivation.rewrites

    def rewrite_body(self, reason: str, body: Node) -> None:
        self.body = body
        self.derivation.add_step(
            reason, self.limit.with_children([body, self.variable, self.target])
        )

    def compute_limit(self, value: Expression, side: int) -> Expression:
        try:
            return sympy.limit(value, self.symbol, self.point, "+" if side > 0 else "-")
        except NotImplementedError as error:
            raise UnsupportedProblemError(f"SymPy finds no limit of {value}") from error

    def substitute_point(self) -> bool:
        if self.point.is_infinite:
            return False
        substituted = substitute_values(self.body, {self.variable: self.target})
        if not is_defined(substituted):
            return False
        powers = self.converter.to_sympy(substituted).atoms(sympy.Pow)
        if any(power.base == 0 for power in powers):
            raise UnsupportedProblemError("a power of zero depends on the sign of its exponent")
        assignment = format_inline(create_relation(self.variable, self.target))
        self.derivation.add_step(
            f"This is continuous there, so substitute {assignment}.", substituted
        )
        if find_variables(substituted):
            result = sympy.factor(self.converter.to_sympy(substituted))
            result = sympy.expand(result) if result.is_polynomial() else result
            self.derivation.add_change("Simplify.", self.converter.to_node(result))
        else:
            self.derivation.apply_deriver(Simplifier(self.converter).derive_steps)
        return True

    def compare_leading_terms(self) -> bool:
        if self.point.is_finite or not self.value.is_rational_function(self.symbol):
            return False
        numerator, denominator = (sympy.LT(part, self.symbol) for part in self.split_fraction())
        leading = self.converter.to_node(numerator)
        if denominator != 1:
            leading = Quotient(leading, self.converter.to_node(denominator))
        if leading != self.body:
            self.rewrite_body("Far from zero, only the highest powers matter.", leading)
        result = self.compute_limit(numerator / denominator, 1)
        reason = "The powers cancel, which leaves the ratio of the coefficients."
        if result == 0:
            reason = "The denominator grows faster than the numerator."
        elif result.is_infinite:
            reason = "This grows without bound."
        self.derivation.add_step(reason, self.converter.to_node(result))
        return True

    def remove_absolute_values(self) -> bool:
        if len(self.sides) > 1 or not contains_call(self.body, "abs") or self.point.is_infinite:
            return False
        nearby = self.point + sympy.Rational(self.sides[0], 10**9)

        def remove_absolute_value(node: Node) -> Node:
            if not is_call(node, "abs"):
                return node
            content = self.converter.to_sympy(node.children[0]).subs(self.symbol, nearby)
            return apply_sign(-1 if content.is_negative else 1, node.children[0])

        reason = "On this side the expression in the bars keeps one sign, so remove the bars."
        self.rewrite_body(reason, transform_tree(self.body, remove_absolute_value))
        return True

    def is_indeterminate(self) -> bool:
        parts = self.split_fraction()
        numerator, denominator = (
            part.subs(self.symbol, self.point)
            if self.point.is_finite
            else self.compute_limit(part, 1)
            for part in parts
        )
        return bool(
            numerator == denominator == 0 or (numerator.is_infinite and denominator.is_infinite)
        )

    def cancel_factors(self) -> bool:
        if contains_call(self.body, "root", "abs") or not self.value.is_rational_function():
            return False
        rewrites = [rewrite for rewrite in derive_rational_form(self.body) if rewrite.reason]
        for rewrite in rewrites:
            self.rewrite_body(rewrite.reason, rewrite.result)
        return bool(rewrites)

    def rationalize_radical(self) -> bool:
        numerator, denominator = self.split_fraction()
        factors = (*sympy.Mul.make_args(numerator), *sympy.Mul.make_args(denominator))
        sums = (factor for factor in factors if factor.is_Add)
        radical = next((f for f in sums if any(map(has_square_root, f.args))), None)
        if radical is None or len(radical.args) != 2 or self.point.is_infinite:
            return False
        if not self.is_indeterminate():
            return False
        first, second = sorted(radical.args, key=lambda term: term.could_extract_minus_sign())
        conjugate = create_sum(map(self.converter.to_node, (first, -second)))
        is_in_numerator = numerator.has(radical)
        parts = [self.converter.to_node(numerator), self.converter.to_node(denominator)]
        self.rewrite_body(
            r"Substituting gives $\frac{0}{0}$. Multiply the numerator and the denominator by the "
            f"conjugate {format_inline(conjugate)}.",
            Quotient(Product((parts[0], conjugate)), Product((parts[1], conjugate))),
        )
        exponent = 1 if is_in_numerator else -1
        conjugate_product = sympy.expand(first**2 - second**2)
        rest = numerator / denominator / radical**exponent * conjugate_product**exponent
        result = sympy.factor(rest) / (first - second) ** exponent
        reason = "The roots square out. Cancel the common factor."
        self.rewrite_body(reason, self.converter.to_node(result))
        return True

    def apply_lhopital(self) -> bool:
        numerator, denominator = self.split_fraction()
        is_circular = self.point.is_infinite and contains_call(self.body, "root")
        if contains_call(self.body, "abs") or is_circular or not denominator.has(self.symbol):
            return False
        if not self.is_indeterminate():
            return False
        derivatives = [
            self.converter.to_node(part.diff(self.symbol)) for part in (numerator, denominator)
        ]
        reason = (
            r"This has the form $\frac{0}{0}$ or $\frac{\infty}{\infty}$. By L'Hôpital's rule, "
            "differentiate the numerator and the denominator."
        )
        self.rewrite_body(reason, Quotient(derivatives[0], derivatives[1]))
        if any(map(is_fraction, derivatives)):
            self.rewrite_body("Simplify.", self.converter.to_node(self.value))
        return True

    def describe_behavior(self) -> None:
        sides = self.sides if self.point.is_finite else (1,)
        results = [self.compute_limit(self.value, side) for side in sides]
        if not all(result.is_extended_real and result.is_comparable for result in results):
            raise UnsupportedProblemError(f"limits {results} are not real numbers")
        nodes = [self.converter.to_node(result) for result in results]
        if len(set(results)) > 1:
            left, right = map(format_inline, nodes)
            reason = f"From the left this tends to {left}, and from the right to {right}."
            self.derivation.add_step(reason, NO_LIMIT.node)
        elif results[0].is_infinite:
            direction = "positive" if results[0] > 0 else "negative"
            self.derivation.add_step(
                f"The values are {direction} and grow without bound.", nodes[0]
            )
        else:
            reason = "Use the standard limits of its parts, comparing how fast they change."
            self.derivation.add_step(reason, nodes[0])
