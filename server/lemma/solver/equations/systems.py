"""Derives the solution of a linear system by substitution or elimination."""

from dataclasses import replace

import sympy

from lemma.solver.algebra.conversion import Expression
from lemma.solver.algebra.derivation import Derivation
from lemma.solver.equations.context import Context
from lemma.solver.equations.linear import solve_linear
from lemma.solver.errors import UnsupportedProblemError
from lemma.solver.outcome import INFINITELY_MANY
from lemma.solver.reading.request import Option
from lemma.solver.syntax.latex import format_inline
from lemma.solver.syntax.nodes import (
    NO_SOLUTION,
    Conjunction,
    Node,
    Relation,
    Symbol,
    contains_node,
    create_relation,
    find_variables,
    substitute_values,
)


def get_difference(equation: Relation, context: Context) -> Expression:
    left, right = map(context.converter.to_sympy, equation.operands)
    return sympy.expand(left - right)


class SystemDerivation:
    """Each step shows the equations that it changes."""

    def __init__(self, equations: list[Relation], context: Context) -> None:
        self.equations = equations
        self.context = context
        self.derivation = Derivation(Conjunction(tuple(equations)))

    def find_values(self) -> dict[str, Node] | None:
        """Return the value of each unknown: None for no solution, and {} for one line twice."""
        equations, pivots = list(self.equations), list[tuple[Symbol, Relation]]()
        while len(equations) > 1:
            if any(not get_difference(e, self.context).free_symbols for e in equations):
                break
            variable, pivot, equations = self.remove_variable(equations)
            pivots.append((variable, pivot))
        differences = [get_difference(equation, self.context) for equation in equations]
        if all(difference.is_number for difference in differences):
            simplified = [self.simplify_sides(equation) for equation in equations]
            self.derivation.add_change("Simplify both sides.", join_equations(simplified))
        if differences == [0] and len(self.equations) == 2:
            reason = "This is always true, so both equations describe the same line."
            self.derivation.add_step(reason, INFINITELY_MANY.node)
            return {}
        if any(difference.is_number and difference != 0 for difference in differences):
            self.derivation.add_step(
                "This can never be true, so there is no solution.", NO_SOLUTION
            )
            return None
        if len(equations) > 1 or len(differences[0].free_symbols) != 1:
            raise UnsupportedProblemError("the system has infinitely many solutions")
        variable = Symbol(differences[0].free_symbols.pop().name)
        return self.substitute_back([*pivots, (variable, equations[0])])

    def substitute_back(self, pivots: list[tuple[Symbol, Relation]]) -> dict[str, Node]:
        """Solve each pivot equation for its variable, from the last to the first."""
        values: dict[Node, Node] = {}
        for variable, pivot in reversed(pivots):
            known = [
                create_relation(*item) for item in values.items() if contains_node(pivot, item[0])
            ]
            equation = substitute_into_equation(pivot, values)
            if known:
                listed = " and ".join(map(format_inline, known))
                self.derivation.add_step(
                    f"Substitute {listed} into {format_inline(pivot)}.", equation
                )
            values[variable] = self.isolate_variable(equation, variable).right
        if any(find_variables(value) for value in values.values()):
            raise UnsupportedProblemError("the system has infinitely many solutions")
        return {find_variables(variable)[0]: value for variable, value in values.items()}

    def simplify_sides(self, equation: Relation) -> Relation:
        sides = (sympy.expand(self.context.converter.to_sympy(side)) for side in equation.operands)
        return self.context.create_equation(*sides)

    def isolate_variable(self, equation: Relation, variable: Symbol, label: str = "") -> Relation:
        rewrites = solve_linear(equation, replace(self.context, variable=variable))
        for rewrite in rewrites:
            if rewrite.reason and label:
                rewrite, label = replace(rewrite, reason=f"{label} {rewrite.reason}"), ""
            self.derivation.add_steps([rewrite])
        result = rewrites[-1].result if rewrites else equation
        assert isinstance(result, Relation)
        return result

    def remove_variable(self, equations: list[Relation]) -> tuple[Symbol, Relation, list[Relation]]:
        """Return a variable, an equation that determines it, and the others without it."""
        options = self.context.options
        pivot, symbol = self.choose_pivot(equations)
        variable = Symbol(symbol.name)
        is_isolated = variable in pivot.operands and Option.ELIMINATION not in options
        if Option.SUBSTITUTION in options or is_isolated or len(find_variables(pivot)) == 1:
            others = [equation for equation in equations if equation is not pivot]
            label = f"Solve {format_inline(pivot)} for {format_inline(variable)}."
            solved = self.isolate_variable(pivot, variable, label)
            is_used = any(contains_node(other, variable) for other in others)
            action = f"Substitute {format_inline(solved)} into" if is_used else "Go on with"
            others = [substitute_into_equation(other, {variable: solved.right}) for other in others]
            noun = "equations" if len(others) > 1 else "equation"
            self.derivation.add_step(f"{action} the other {noun}.", join_equations(others))
            return variable, solved, others
        standard = [self.write_standard_form(equation) for equation in equations]
        if standard != equations:
            reason = "Write each equation with its variables on the left and whole coefficients."
            self.derivation.add_step(reason, join_equations(standard))
        pivot = standard.pop(equations.index(pivot))
        return variable, pivot, [self.eliminate_symbol(pivot, other, symbol) for other in standard]

    def choose_pivot(self, equations: list[Relation]) -> tuple[Relation, Expression]:
        """Prefer an isolated variable, then the one whose coefficients need the least scaling."""
        rows = [get_difference(e, self.context).as_content_primitive()[1] for e in equations]

        def get_cost(choice: tuple[int, Expression]) -> tuple[object, ...]:
            index, symbol = choice
            column = [abs(row.coeff(symbol)) for row in rows if row.has(symbol)]
            scaling = sympy.lcm_list(column) / min(column)
            size = abs(rows[index].coeff(symbol))
            is_isolated = Symbol(symbol.name) in equations[index].operands
            costs = (
                (size, scaling) if Option.SUBSTITUTION in self.context.options else (scaling, size)
            )
            return (
                len(rows[index].free_symbols) > 1,
                not is_isolated,
                len(column),
                *costs,
                symbol.name,
            )

        choices = [(index, symbol) for index, row in enumerate(rows) for symbol in row.free_symbols]
        index, symbol = min(choices, key=get_cost)
        return equations[index], symbol

    def write_standard_form(self, equation: Relation) -> Relation:
        difference = get_difference(equation, self.context)
        common_denominator = difference.as_content_primitive()[0].q
        constant, variable_part = (difference * common_denominator).as_coeff_Add()
        return self.context.create_equation(variable_part, -constant)

    def eliminate_symbol(self, pivot: Relation, other: Relation, symbol: Expression) -> Relation:
        converter = self.context.converter
        first, second = (converter.to_sympy(e.left).coeff(symbol) for e in (pivot, other))
        if second == 0:
            return other
        multiple = abs(sympy.lcm(first, second))
        scales = [multiple / abs(first), multiple / abs(second)]
        sides = [
            [converter.to_sympy(side) * scale for side in equation.operands]
            for equation, scale in zip((pivot, other), scales, strict=True)
        ]
        scaled = [self.context.create_equation(*pair) for pair in sides]
        operations = [
            f"{format_inline(equation)} by ${scale}$"
            for equation, scale in zip((pivot, other), scales, strict=True)
            if scale != 1
        ]
        if operations:
            self.derivation.add_step(
                f"Multiply {' and '.join(operations)}.", join_equations(scaled)
            )
        sign = 1 if first * second < 0 else -1
        result = self.context.create_equation(*(a + sign * b for a, b in zip(*sides, strict=True)))
        upper, lower = map(format_inline, scaled)
        reason = f"Add {upper} and {lower}" if sign > 0 else f"Subtract {lower} from {upper}"
        self.derivation.add_step(f"{reason} to eliminate ${symbol.name}$.", result)
        return result


def join_equations(equations: list[Relation]) -> Node:
    return equations[0] if len(equations) == 1 else Conjunction(tuple(equations))


def substitute_into_equation(equation: Relation, values: dict[Node, Node]) -> Relation:
    left, right = substitute_values(equation, values).children
    return create_relation(left, right)
