"""Simplifies an expression from the inside out, one operation a step."""

from collections import Counter
from dataclasses import dataclass, replace

import sympy

from lemma.solver.algebra import arithmetic
from lemma.solver.algebra.conversion import Converter
from lemma.solver.algebra.derivation import Derivation, Rewrite
from lemma.solver.algebra.functions import evaluate_call, get_logarithm_base
from lemma.solver.algebra.products import distribute_product, expand_power, is_expandable
from lemma.solver.algebra.quotients import divide_expressions, rationalize_denominator
from lemma.solver.syntax.nodes import (
    ONE,
    TWO,
    ZERO,
    Call,
    Constant,
    Negation,
    Node,
    Number,
    Power,
    Product,
    Quotient,
    Sum,
    Symbol,
    apply_sign,
    contains_call,
    contains_node,
    create_call,
    create_sum,
    find_variables,
    get_factors,
    get_terms,
    is_call,
    is_fraction,
    split_sign,
    walk_tree,
)
from lemma.solver.syntax.numbers import get_rational

IMAGINARY_UNIT = Constant("i")


@dataclass(frozen=True)
class Simplifier:
    converter: Converter
    # Whether a final (x + 1)/2 becomes x/2 + 1/2. Inside a larger expression it always does.
    splits_fractions: bool = True

    def derive_steps(self, node: Node) -> list[Rewrite]:
        derivation = Derivation(absorb_sign(node))
        if not (is_call(node, "mixed", "degrees") or arithmetic.get_shared_denominator(node)):
            derivation.derive_children(replace(self, splits_fractions=True).derive_steps)
        derivation.apply_deriver(self.apply_operation)
        is_unchanged = derivation.current == node and not any(r.reason for r in derivation.rewrites)
        return [] if is_unchanged else derivation.rewrites

    def apply_operation(self, node: Node) -> list[Rewrite]:
        """Carry out the outermost operation of `node`, whose children are simplified."""
        values = arithmetic.get_operands(node)
        match node:
            case Negation():
                return negate_expression(node)
            case Sum() if values:
                return arithmetic.add_numbers(node, values, self.converter)
            case Sum():
                return self.add_terms(node)
            case Product() if values:
                return arithmetic.multiply_numbers(node, values, self.converter)
            case Product():
                return self.multiply_factors(node)
            case Quotient() if values:
                return arithmetic.divide_numbers(node, values, self.converter)
            case Quotient():
                return self.divide_operands(node)
            case Power():
                return self.raise_base(node)
            case Call():
                return self.apply_function(node)
        return []

    def continue_derivation(self, rewrite: Rewrite) -> list[Rewrite]:
        return [rewrite, *self.derive_steps(rewrite.result)]

    def add_terms(self, node: Sum) -> list[Rewrite]:
        derivation = Derivation(node)
        terms = [part for term in node.operands for part in get_terms(term)]
        if any(isinstance(term, Sum) and term.is_bracketed for term in node.operands):
            derivation.add_step("Remove the brackets.", node.with_children(terms))
        total = sympy.Add(*map(self.converter.to_sympy, terms))
        if any(map(is_fraction, terms)):
            total = sympy.expand_mul(total, deep=False)
        reason = "Combine like terms." if len(sympy.Add.make_args(total)) < len(terms) else ""
        if reason and contains_node(node, IMAGINARY_UNIT):
            reason = "Combine the real parts, and combine the imaginary parts."
        result = self.converter.to_node(total) if reason else create_sum(terms)
        derivation.add_change(reason, keep_brackets(node, result))
        return derivation.rewrites

    def multiply_factors(self, node: Product) -> list[Rewrite]:
        if any(isinstance(factor, Sum) for factor in node.operands):
            rewrite = distribute_product(node, self.converter)
            return self.continue_derivation(rewrite)
        reason = "Multiply."
        bases = Counter(n for factor in node.operands for n in set(find_bases(factor)))
        if bases[IMAGINARY_UNIT] > 1:
            reason = "Multiply, and use $i^2 = -1$."
        elif sum(contains_call(factor, "root") for factor in node.operands) > 1:
            reason = "Multiply the roots."
        elif max(bases.values(), default=0) > 1:
            reason = "Multiply, adding the exponents of equal bases."
        return self.rewrite_term(node, reason)

    def divide_operands(self, node: Quotient) -> list[Rewrite]:
        if rewrite := rationalize_denominator(node, self.converter):
            derivation = Derivation(rewrite.result, [rewrite])
            derivation.derive_children(self.derive_steps)
            current = derivation.current
            assert isinstance(current, Quotient)
            return derivation.rewrites + self.reduce_quotient(current)
        return self.reduce_quotient(node)

    def reduce_quotient(self, node: Quotient) -> list[Rewrite]:
        if any(isinstance(part, Sum) for part in node.children):
            return divide_expressions(node, self.converter, self.splits_fractions)
        reason = "Cancel common factors." if find_variables(node.denominator) else "Divide."
        if set(find_variables(node.numerator)) & set(find_variables(node.denominator)):
            reason = "Divide, subtracting the exponents of equal bases."
        if any(map(is_fraction, node.children)):
            reason = "Multiply by the reciprocal of the divisor."
        return self.rewrite_term(node, reason)

    def raise_base(self, node: Power) -> list[Rewrite]:
        exponent = get_rational(node.exponent)
        if exponent is not None and get_rational(node.base) is not None:
            rewrite = arithmetic.raise_number(node, exponent, self.converter)
            if rewrite.result == node:
                return []
            is_final = exponent >= 0 and self.converter.root_notation == "exponents"
            return [rewrite] if is_final else self.continue_derivation(rewrite)
        if is_call(node.exponent, "ln", "log") and get_logarithm_base(node.exponent) == node.base:
            return [
                Rewrite("A power undoes the logarithm with its base.", node.exponent.children[0])
            ]
        if is_expandable(node):
            rewrites = expand_power(node, self.converter)
            return rewrites + self.derive_steps(rewrites[-1].result)
        is_compound = isinstance(split_sign(node.base)[1], Product | Quotient)
        is_numeric_sum = isinstance(node.base, Sum) and not find_variables(node)
        if exponent is not None and exponent < 0 and (is_compound or is_numeric_sum):
            return self.continue_derivation(arithmetic.invert_power(node, exponent, self.converter))
        return self.rewrite_term(node, describe_power(node), is_always_step=True)

    def apply_function(self, node: Call) -> list[Rewrite]:
        radicand = node.operands[0]
        splits_root = self.converter.root_notation == "radicals" and isinstance(radicand, Quotient)
        if splits_root and node == create_call("root", radicand, TWO):
            roots = [create_call("root", part, TWO) for part in radicand.children]
            reason = "Take the root of the numerator and of the denominator."
            return self.continue_derivation(Rewrite(reason, radicand.with_children(roots)))
        return evaluate_call(node, self.converter)

    def rewrite_term(self, node: Node, reason: str, is_always_step: bool = False) -> list[Rewrite]:
        """Write a term in standard form. Merely reordering its factors is not a step."""
        value = self.converter.to_sympy(node)
        if any(not power.exp.is_number for power in value.atoms(sympy.Pow)):
            value = sympy.powsimp(sympy.powdenest(value), combine="exp")
        result = self.converter.to_node(value)
        if result == node:
            return []
        is_reordering = not is_always_step and count_leaves(result) == count_leaves(node)
        return [Rewrite("" if is_reordering else reason, result)]


def absorb_sign(node: Node) -> Node:
    """Treat the minus of -2(x + 1) or of -2(-12) as part of the first factor."""
    if isinstance(node, Negation) and isinstance(product := node.operand, Product):
        first, *others = product.operands
        has_brackets = any(isinstance(factor, Sum) for factor in others)
        is_distributed = (
            isinstance(first, Number | Symbol) and has_brackets and find_variables(node)
        )
        if is_distributed or arithmetic.get_operands(product):
            return Product((Negation(first), *others))
    return node


def negate_expression(node: Negation) -> list[Rewrite]:
    operand = node.operand
    if isinstance(operand, Negation):
        return [Rewrite("Two minus signs make a plus.", operand.operand)]
    if isinstance(operand, Sum):
        terms = tuple(apply_sign(-1, term) for term in operand.operands)
        return [Rewrite("A minus before brackets changes the sign of each term.", Sum(terms))]
    return [Rewrite("", ZERO)] if operand == ZERO else []


def keep_brackets(original: Sum, result: Node) -> Node:
    return original.with_children(result.operands) if isinstance(result, Sum) else result


def describe_power(node: Power) -> str:
    exponent = get_rational(node.exponent)
    if node.base == IMAGINARY_UNIT:
        return "The powers of $i$ repeat: $i^2 = -1$ and $i^4 = 1$."
    if exponent == 0:
        return "Anything nonzero to the power $0$ is $1$."
    if exponent is not None and exponent < 0:
        return "A negative exponent means the reciprocal."
    if isinstance(node.base, Power):
        return "To raise a power to a power, multiply the exponents."
    if isinstance(node.base, Quotient):
        return "Raise the numerator and the denominator to the power."
    is_product = len(get_factors(split_sign(node.base)[1])) > 1
    return "Raise each factor to the power." if is_product else "Work out the power."


def find_bases(node: Node) -> list[Node]:
    return [part for part in walk_tree(node) if isinstance(part, Symbol) or part == IMAGINARY_UNIT]


def count_leaves(node: Node) -> Counter[Node]:
    return Counter(part for part in walk_tree(node) if not part.children and part != ONE)
