"""Decides where brackets and signs go. Subclasses supply the symbols of one notation."""

from abc import ABC, abstractmethod
from typing import ClassVar

from lemma.solver.syntax.nodes import (
    Call,
    Conjunction,
    Constant,
    Disjunction,
    Negation,
    Node,
    Number,
    Power,
    Product,
    Quotient,
    Relation,
    Sum,
    Symbol,
    Verbatim,
    get_alternatives,
    is_call,
)
from lemma.solver.syntax.numbers import format_decimal

OPERATOR_CALLS = ("derivative", "integral", "limit", "left_limit", "right_limit")


class Printer(ABC):
    minus_sign: ClassVar[str] = "-"
    names: ClassVar[dict[str, str]] = {}

    def format_node(self, node: Node) -> str:
        match node:
            case Number(value):
                return format_decimal(value, node.place_count)
            case Symbol(name) | Constant(name):
                return self.names.get(name, name)
            case Negation(operand):
                return self.minus_sign + self.format_operand(operand)
            case Sum():
                return self.format_sum(node)
            case Product():
                return self.format_product(node)
            case Quotient():
                return self.format_quotient(node)
            case Power():
                return self.format_power(node)
            case Call():
                return self.format_call(node)
        return self.format_statement(node)

    def format_statement(self, node: Node) -> str:
        match node:
            case Relation(operands, operators):
                parts = [self.format_node(operands[0])]
                for operator, operand in zip(operators, operands[1:], strict=True):
                    parts += [self.names.get(operator, operator), self.format_node(operand)]
                return " ".join(parts)
            case Disjunction() if not get_alternatives(node):
                return self.format_words("No solution")
            case Disjunction():
                return self.join_statements(get_alternatives(node), "or")
            case Conjunction(()):
                return self.format_words("All real numbers")
            case Conjunction(operands):
                return self.join_statements(operands, "and")
            case Verbatim():
                return self.format_verbatim(node)
        raise TypeError(f"node {node!r} has no printed form")

    def format_operand(self, node: Node, allows_sign: bool = False) -> str:
        """Format a factor or a negated term, in brackets if it is a sum or has a sign."""
        formula = self.format_node(node)
        has_sign = formula.startswith(self.minus_sign) and not allows_sign
        is_sum = isinstance(node, Sum) or is_call(node, "plus_minus")
        return self.add_brackets(formula) if is_sum or has_sign else formula

    def format_base(self, node: Node) -> str:
        """Format the operand of a power or a postfix operator."""
        is_atom = isinstance(node, Number | Symbol | Constant) or is_call(node, "abs")
        return self.format_node(node) if is_atom else self.add_brackets(self.format_node(node))

    def format_sum(self, node: Sum) -> str:
        formula = ""
        for term in node.operands:
            is_bracketed = isinstance(term, Sum) and term.is_bracketed
            text = self.format_operand(term) if is_bracketed else self.format_node(term)
            if not formula:
                formula = text
            elif text.startswith(self.minus_sign):
                formula += f" {self.minus_sign} {text[1:]}"
            else:
                formula += f" + {text}"
        return formula

    def format_product(self, node: Product) -> str:
        formula = self.format_operand(node.operands[0], allows_sign=True)
        for previous, factor in zip(node.operands, node.operands[1:], strict=False):
            text = self.format_operand(factor)
            if isinstance(factor, Quotient) and factor.is_inline:
                text = self.add_brackets(self.format_node(factor))
            formula += self.get_multiplication_sign(previous, factor) + text
        return formula

    def format_words(self, words: str) -> str:
        return words

    def format_verbatim(self, node: Verbatim) -> str:
        return node.text

    def add_brackets(self, formula: str) -> str:
        return f"({formula})"

    def join_statements(self, statements: tuple[Node, ...], conjunction: str) -> str:
        return f" {conjunction} ".join(map(self.format_node, statements))

    @abstractmethod
    def get_multiplication_sign(self, left: Node, right: Node) -> str: ...

    @abstractmethod
    def format_quotient(self, node: Quotient) -> str: ...

    @abstractmethod
    def format_power(self, node: Power) -> str: ...

    @abstractmethod
    def format_call(self, node: Call) -> str: ...


def requires_multiplication_sign(left: Node, right: Node) -> bool:
    """Return whether writing `right` directly after `left` could be misread."""
    leading = right
    while isinstance(leading, Power | Product):
        leading = leading.children[0]
    return (
        isinstance(leading, Number | Negation | Quotient)
        or is_call(leading, "mixed", "percent", "factorial", "degrees", "derivative")
        or is_call(left, "percent", "mixed", *OPERATOR_CALLS)
        or (isinstance(left, Quotient) and left.is_inline)
        or (isinstance(right, Symbol | Constant) and right in (left, *left.children[-1:]))
    )
