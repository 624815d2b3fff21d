"""Prints nodes as LaTeX for MathJax's base and ams packages."""

import re
from typing import ClassVar

from lemma.solver.syntax.nodes import (
    ONE,
    TEN,
    TRIGONOMETRIC_FUNCTIONS,
    TWO,
    Call,
    Node,
    Number,
    Power,
    Quotient,
    Relation,
    Verbatim,
    is_call,
)
from lemma.solver.syntax.printer import OPERATOR_CALLS, Printer, requires_multiplication_sign

MAX_ROW_GLYPH_COUNT = 26
TALL_CONTENT = re.compile(r"\\frac|\\int|\^")
INVISIBLE_CONTENT = re.compile(r"\\(?:left|right|frac|text)|[a-z]+(?=[{ (])|[\s{}^_]")
POSTFIX_SIGNS = {"factorial": "!", "percent": r"\%", "degrees": r"^\circ"}
LIMIT_SIDES = {"limit": "", "left_limit": "^-", "right_limit": "^+"}
FUNCTION_NAMES = {"asin": "arcsin", "acos": "arccos", "atan": "arctan"}


class LatexPrinter(Printer):
    names: ClassVar[dict[str, str]] = {
        "pi": r"\pi",
        "oo": r"\infty",
        "θ": r"\theta",
        "<=": r"\le",
        ">=": r"\ge",
        "!=": r"\ne",
        "~": r"\approx",
    }

    def format_words(self, words: str) -> str:
        return rf"\text{{{words}}}"

    def format_verbatim(self, node: Verbatim) -> str:
        return node.latex

    def add_brackets(self, formula: str) -> str:
        return rf"\left({formula}\right)" if TALL_CONTENT.search(formula) else f"({formula})"

    def join_statements(self, statements: tuple[Node, ...], conjunction: str) -> str:
        """Put the statements in one row if they fit a phone's width, and in a column if not."""
        rows = [self.format_node(statement) for statement in statements]
        glyph_count = sum(len(INVISIBLE_CONTENT.sub("", row)) + 3 for row in rows)
        is_system = conjunction == "and" and all(
            isinstance(statement, Relation) and statement.is_equation for statement in statements
        )
        if is_system and len(rows) > 1:
            return r"\begin{cases} " + r" \\ ".join(rows) + r" \end{cases}"
        if glyph_count <= MAX_ROW_GLYPH_COUNT or len(rows) == 1:
            return rf" \;\text{{ {conjunction} }}\; ".join(rows)
        separator = rf" \\ \text{{{conjunction} }} & "
        return r"\begin{aligned} & " + separator.join(rows) + r" \end{aligned}"

    def get_multiplication_sign(self, left: Node, right: Node) -> str:
        if requires_multiplication_sign(left, right):
            return r" \cdot "
        if is_call(left, "root"):
            return r"\,"
        return " " if re.search(r"\\[a-z]+$", self.format_node(left)) else ""

    def format_quotient(self, node: Quotient) -> str:
        if not node.is_inline:
            numerator, denominator = map(self.format_node, node.children)
            return rf"\frac{{{numerator}}}{{{denominator}}}"
        divisor = node.denominator
        is_single = isinstance(divisor, Power | Call) or (
            isinstance(divisor, Quotient) and not divisor.is_inline
        )
        denominator = self.format_node(divisor) if is_single else self.format_base(divisor)
        return rf"{self.format_operand(node.numerator, allows_sign=True)} \div {denominator}"

    def format_power(self, node: Power) -> str:
        exponent = self.format_node(node.exponent)
        base = node.base
        is_trigonometric = is_call(base, *TRIGONOMETRIC_FUNCTIONS)
        if isinstance(base, Call) and is_trigonometric and isinstance(node.exponent, Number):
            argument = self.add_brackets(self.format_node(base.operands[0]))
            return rf"\{base.name}^{{{exponent}}}{argument}"
        return f"{self.format_base(base)}^{{{exponent}}}"

    def format_call(self, node: Call) -> str:
        first, *others = parts = [self.format_node(operand) for operand in node.operands]
        match node.name:
            case "root":
                index = "" if node.operands[1] == TWO else f"[{others[0]}]"
                return rf"\sqrt{index}{{{first}}}"
            case "abs":
                return rf"\left|{first}\right|"
            case "log":
                base = "" if node.operands[1] == TEN else f"_{{{others[0]}}}"
                return rf"\log{base}{self.add_brackets(first)}"
            case "mixed":
                return first + others[0]
            case "plus_minus":
                center = "" if first == "0" else f"{first} "
                return rf"{center}\pm {self.format_operand(node.operands[1])}"
            case "function":
                return f"{first}({others[0]})"
            case name if name in POSTFIX_SIGNS:
                return self.format_base(node.operands[0]) + POSTFIX_SIGNS[name]
            case name if name in OPERATOR_CALLS:
                return self.format_calculus_operator(node, others)
        name = FUNCTION_NAMES.get(node.name, node.name)
        command = r"\operatorname{lcm}" if name == "lcm" else f"\\{name}"
        return command + self.add_brackets(", ".join(parts))

    def format_calculus_operator(self, node: Call, parameters: list[str]) -> str:
        body, variable = node.operands[0], parameters[0]
        if node.name == "derivative":
            order = "" if node.operands[2] == ONE else f"^{{{parameters[1]}}}"
            is_bare = isinstance(body, Call)
            operand = (
                self.format_node(body) if is_bare else self.add_brackets(self.format_node(body))
            )
            return rf"\frac{{d{order}}}{{d{variable}{order}}}{operand}"
        if node.name == "integral":
            bounds = f"_{{{parameters[1]}}}^{{{parameters[2]}}}" if parameters[1:] else ""
            return rf"\int{bounds} {self.format_operand(body)} \, d{variable}"
        point = parameters[1] + LIMIT_SIDES[node.name]
        return rf"\lim_{{{variable} \to {point}}} {self.format_operand(body)}"


format_latex = LatexPrinter().format_node


def format_inline(node: Node) -> str:
    """Format `node` for use inside a step's reason."""
    return f"${format_latex(node)}$"
