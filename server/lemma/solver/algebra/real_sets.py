"""Converts between solved inequalities and sets of real numbers."""

import sympy

from lemma.solver.algebra.conversion import CONVERTER, Converter, Expression
from lemma.solver.errors import UnsupportedProblemError
from lemma.solver.syntax.latex import format_latex
from lemma.solver.syntax.nodes import (
    ALL_NUMBERS,
    Conjunction,
    Disjunction,
    Node,
    Relation,
    Symbol,
    Verbatim,
    create_disjunction,
    create_relation,
    find_variables,
)
from lemma.solver.syntax.plain_text import format_text

REVERSED_OPERATORS = {"<": ">", "<=": ">=", ">": "<", ">=": "<=", "=": "=", "!=": "!="}
REAL_LINE = sympy.Interval(-sympy.oo, sympy.oo)


def create_set(statement: Node, variable: Symbol) -> Expression:
    """Return the set of a statement whose relations each compare `variable` with a number."""
    if isinstance(statement, Disjunction):
        return sympy.Union(*(create_set(part, variable) for part in statement.operands))
    if isinstance(statement, Conjunction):
        sets = (create_set(part, variable) for part in statement.operands)
        return sympy.Intersection(REAL_LINE, *sets)
    if not isinstance(statement, Relation):
        raise UnsupportedProblemError(f"node {statement} is not a statement")
    if len(statement.operators) > 1:
        return create_set(split_chain(statement), variable)
    bound, operator = statement.right, statement.operators[0]
    if statement.left != variable:
        bound, operator = statement.left, REVERSED_OPERATORS.get(operator, operator)
    if variable not in statement.operands or find_variables(bound) or operator == "~":
        raise UnsupportedProblemError(f"relation {statement} is not solved for {variable}")
    value = CONVERTER.to_sympy(bound)
    if operator in ("=", "!="):
        return sympy.FiniteSet(value) if operator == "=" else REAL_LINE - sympy.FiniteSet(value)
    if operator.startswith("<"):
        return sympy.Interval(-sympy.oo, value, right_open=operator == "<")
    return sympy.Interval(value, sympy.oo, left_open=operator == ">")


def split_chain(chain: Relation) -> Conjunction:
    pairs = zip(chain.operands, chain.operands[1:], chain.operators, strict=False)
    return Conjunction(tuple(create_relation(*pair) for pair in pairs))


def get_components(solutions: Expression) -> list[Expression]:
    """Return the intervals and single points of `solutions` from left to right."""
    parts = solutions.args if solutions.is_Union else [] if solutions.is_empty else [solutions]
    points = [sympy.FiniteSet(point) for part in parts if part.is_FiniteSet for point in part]
    intervals = [part for part in parts if not part.is_FiniteSet]
    return sorted([*points, *intervals], key=lambda part: float(part.inf))


def get_endpoints(solutions: Expression) -> list[Expression]:
    """Return the finite ends of the components of `solutions` in ascending order."""
    ends = {end for part in get_components(solutions) for end in (part.inf, part.sup)}
    return sorted(end for end in ends if end.is_finite)


def create_set_statement(variable: Symbol, solutions: Expression, converter: Converter) -> Node:
    def describe_component(part: Expression) -> Node:
        low, high = converter.to_fraction_node(part.inf), converter.to_fraction_node(part.sup)
        if part.is_FiniteSet:
            return create_relation(variable, low)
        lower, upper = ("<" if is_open else "<=" for is_open in (part.left_open, part.right_open))
        if part.inf.is_infinite:
            return ALL_NUMBERS if part.sup.is_infinite else create_relation(variable, high, upper)
        if part.sup.is_infinite:
            return create_relation(variable, low, REVERSED_OPERATORS[lower])
        return Relation((low, variable, high), (lower, upper))

    return create_disjunction(map(describe_component, get_components(solutions)))


def create_interval_node(solutions: Expression, converter: Converter) -> Node:
    formulas, texts = [], []
    for part in get_components(solutions):
        ends = [converter.to_fraction_node(end) for end in dict.fromkeys([part.inf, part.sup])]
        opening, closing = "{", "}"
        if not part.is_FiniteSet:
            opening, closing = "(" if part.left_open else "[", ")" if part.right_open else "]"
        escape = "\\" if part.is_FiniteSet else ""
        content = ", ".join(map(format_latex, ends))
        formulas.append(rf"\left{escape}{opening}{content}\right{escape}{closing}")
        texts.append(opening + ", ".join(map(format_text, ends)) + closing)
    return Verbatim(r" \cup ".join(formulas), " ∪ ".join(texts))


def format_set(solutions: Expression) -> str:
    """Write `solutions` in SymPy syntax, without the braces that `str` gives a finite set."""
    parts = [
        f"FiniteSet({part.inf})" if part.is_FiniteSet else str(part)
        for part in get_components(solutions)
    ]
    return f"Union({', '.join(parts)})" if parts else "EmptySet"
