"""Prints answers as readable Unicode text, and as SymPy source for benchmarks."""

import re
from typing import ClassVar

from lemma.solver.syntax.nodes import (
    TEN,
    TWO,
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
    is_call,
)
from lemma.solver.syntax.numbers import get_integer
from lemma.solver.syntax.printer import Printer, requires_multiplication_sign

SUPERSCRIPTS = str.maketrans("0123456789-", "⁰¹²³⁴⁵⁶⁷⁸⁹⁻")
ROOT_SIGNS = {"2": "√", "3": "∛", "4": "∜"}
POSTFIX_SIGNS = {"factorial": "!", "percent": "%", "degrees": "°"}


class LinearPrinter(Printer):
    """Shared by the notations that write a fraction on one line."""

    def format_quotient(self, node: Quotient) -> str:
        numerator, denominator = map(self.format_node, node.children)
        if isinstance(node.numerator, Sum | Quotient) or is_call(node.numerator, "plus_minus"):
            numerator = self.add_brackets(numerator)
        if isinstance(node.denominator, Sum | Product | Quotient | Negation):
            denominator = self.add_brackets(denominator)
        return f"{numerator}/{denominator}"


class UnicodePrinter(LinearPrinter):
    minus_sign = "−"
    names: ClassVar[dict[str, str]] = {
        "pi": "π",
        "oo": "∞",
        "<=": "≤",
        ">=": "≥",
        "!=": "≠",
        "~": "≈",
    }

    def get_multiplication_sign(self, left: Node, right: Node) -> str:
        has_caret = isinstance(left, Power) and get_integer(left.exponent) is None
        if requires_multiplication_sign(left, right) or has_caret or isinstance(left, Quotient):
            return " · "
        is_named = re.match("[a-z]{2}", self.format_node(right)) and not isinstance(right, Product)
        return " " if is_named or is_call(left, "root") else ""

    def format_power(self, node: Power) -> str:
        base, exponent = self.format_base(node.base), get_integer(node.exponent)
        if exponent is None:
            return f"{base}^{self.format_base(node.exponent)}"
        return base + str(exponent).translate(SUPERSCRIPTS)

    def format_call(self, node: Call) -> str:
        first, *others = parts = [self.format_node(operand) for operand in node.operands]
        match node.name:
            case "root" if others[0] in ROOT_SIGNS:
                return ROOT_SIGNS[others[0]] + self.format_base(node.operands[0])
            case "abs":
                return f"|{first}|"
            case "log":
                base = "" if node.operands[1] == TEN else f"_{self.format_base(node.operands[1])}"
                return f"log{base}({first})"
            case "mixed":
                return f"{first} {others[0]}"
            case name if name in POSTFIX_SIGNS:
                return self.format_base(node.operands[0]) + POSTFIX_SIGNS[name]
        return f"{node.name}({', '.join(parts)})"


class SympyPrinter(LinearPrinter):
    names: ClassVar[dict[str, str]] = {"θ": "theta"}

    def format_node(self, node: Node) -> str:
        if isinstance(node, Constant) and node.name in ("e", "i"):
            return node.name.upper()
        return super().format_node(node)

    def get_multiplication_sign(self, left: Node, right: Node) -> str:
        return "*"

    def format_power(self, node: Power) -> str:
        base, exponent = (
            self.format_node(part)
            if isinstance(part, Number | Symbol | Constant | Call)
            else self.add_brackets(self.format_node(part))
            for part in node.children
        )
        return f"{base}**{exponent}"

    def format_call(self, node: Call) -> str:
        parts = [self.format_node(operand) for operand in node.operands]
        if node.name == "root" and node.operands[1] == TWO:
            return f"sqrt({parts[0]})"
        if node.name == "root" and parts[1] == "3":
            return f"cbrt({parts[0]})"
        name = {"abs": "Abs", "ln": "log"}.get(node.name, node.name)
        return f"{name}({', '.join(parts)})"


format_text = UnicodePrinter().format_node
format_sympy = SympyPrinter().format_node
