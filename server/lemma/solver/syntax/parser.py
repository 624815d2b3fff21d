"""Parses one formula in keyboard notation. Nothing in the text is ever executed."""

import re
from fractions import Fraction

from lark import Lark, LarkError, Token, Transformer, v_args

from lemma.solver.errors import UnsupportedProblemError
from lemma.solver.syntax.grouping import (
    FunctionName,
    Group,
    apply_function,
    divide_operands,
    divide_sequences,
    join_factors,
    remove_groups,
    take_argument,
)
from lemma.solver.syntax.nodes import (
    ONE,
    Constant,
    Negation,
    Node,
    Number,
    Power,
    Quotient,
    Relation,
    Sum,
    Symbol,
    create_call,
    find_variables,
    get_base,
    get_factors,
    is_call,
)
from lemma.solver.syntax.numbers import create_number, get_integer

MAX_BRACKET_DEPTH = 30
POSTFIX_NAMES = {"!": "factorial", "%": "percent", "°": "degrees"}


@v_args(inline=True)
class TreeBuilder(Transformer[Token, Node]):
    """Lark calls the method that is named after each rule of grammar.lark."""

    def relation(self, *parts: Node) -> Node:
        return Relation(parts[::2], tuple(map(str, parts[1::2])))

    def sum(self, first: Node, *parts: Node) -> Node:
        terms = map(self.signed, map(str, parts[::2]), parts[1::2])
        return Sum((first, *terms))

    def term(self, first: Node, *parts: Node) -> Node:
        factors = [first]
        for operator, operand in zip(map(str, parts[::2]), parts[1::2], strict=True):
            head, *tail = get_factors(operand)
            if operator == "*":
                factors += [head, *tail]
            elif find_variables(*factors, operand):
                factors = [divide_operands(join_factors(factors), operand, is_inline=True)]
            else:
                factors = [divide_operands(join_factors(factors), head, is_inline=True), *tail]
        return join_factors(factors)

    def fraction(self, result: Node, *denominators: Node) -> Node:
        for denominator in denominators:
            result = divide_sequences(result, denominator)
        return result

    def signed(self, sign: str, operand: Node) -> Node:
        return Negation(operand) if sign == "-" else operand

    exponent = signed

    def sequence(self, *parts: Node) -> Node:
        items, factors = list(parts), list[Node]()
        while items:
            item = items.pop(0)
            is_numeral = isinstance(get_base(item), Number) or is_call(item, "mixed", "percent")
            if is_numeral and factors and not isinstance(get_base(factors[-1]), Group):
                raise UnsupportedProblemError("a number follows a factor without an operator")
            factors.append(take_argument(item, items) if isinstance(item, FunctionName) else item)
        return join_factors(factors)

    def function(self, name: str, base: Node | None, exponent: Node | None) -> Node:
        return FunctionName(str(name), base, exponent)

    def applied_function(self, function: FunctionName, argument: Node) -> Node:
        return apply_function(function, argument)

    def power(self, base: Node, exponent: Node) -> Node:
        return Power(base, exponent)

    def postfix(self, operand: Node, sign: str) -> Node:
        if is_call(operand, *POSTFIX_NAMES.values()):
            raise UnsupportedProblemError(f"postfix operator {sign} follows another")
        return create_call(POSTFIX_NAMES[sign], operand)

    def number(self, text: str) -> Node:
        if re.match(r"0\d", text):
            raise UnsupportedProblemError(f"number {text} has a leading zero")
        return Number(Fraction(text))

    def mixed_number(self, text: str) -> Node:
        whole, numerator, denominator = (int(digits) for digits in re.findall(r"\d+", text))
        if numerator >= denominator:
            raise UnsupportedProblemError(f"mixed number {text} has an improper fraction")
        fraction = Quotient(create_number(numerator), create_number(denominator))
        return create_call("mixed", create_number(whole), fraction)

    def constant(self, text: str) -> Node:
        return Constant("oo" if text == "∞" else "pi")

    def application(self, text: str) -> Node:
        return create_call("function", Symbol(text[0]), parse_formula(text[2:-1]))

    def symbol(self, name: str) -> Node:
        return Symbol(str(name))

    def group(self, content: Node) -> Node:
        return Group((content,))

    def root(self, radicand: Node, index: Node) -> Node:
        if index == ONE or not isinstance(index, Number) or get_integer(index) in (None, 0):
            raise UnsupportedProblemError(f"root index {index} is not an integer above 1")
        return Group((create_call("root", radicand, index),))

    def absolute_value(self, content: Node) -> Node:
        return Group((create_call("abs", content),))


PARSER = Lark.open("grammar.lark", rel_to=__file__, parser="lalr", transformer=TreeBuilder())


def replace_bars(text: str) -> str:
    """Rewrite |x| as abs(x). A bar closes if one is open and an operand precedes it."""
    output, open_brackets = "", list[str]()
    for character in text:
        follows_operand = re.search(r"[\w)\]}!] *$", output[-8:])
        if character == "|" and open_brackets[-1:] == ["|"] and follows_operand:
            character = ")"
        if character in "([{|":
            open_brackets.append(character)
        elif character in ")]}" and open_brackets:
            open_brackets.pop()
        if len(open_brackets) > MAX_BRACKET_DEPTH:
            raise UnsupportedProblemError(f"bracket depth exceeds {MAX_BRACKET_DEPTH}")
        output += " abs(" if character == "|" else character
    return output


def parse_formula(text: str) -> Node:
    try:
        tree = PARSER.parse(replace_bars(text))
        assert isinstance(tree, Node)
        return remove_groups(tree)
    except (LarkError, RecursionError) as error:
        raise UnsupportedProblemError(f"formula {text!r} does not parse") from error
