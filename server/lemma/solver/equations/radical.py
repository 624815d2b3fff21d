"""Steps for equations with roots or fractional exponents."""

import math
from fractions import Fraction

import sympy

from lemma.solver.algebra.derivation import Rewrite, get_result
from lemma.solver.equations.context import Context, RelationDerivation
from lemma.solver.equations.kernels import (
    Placeholders,
    find_kernels,
    get_kernel_coefficient,
    get_substitute,
    isolate_kernel,
    solve_by_substitution,
)
from lemma.solver.errors import UnsupportedProblemError
from lemma.solver.syntax.nodes import (
    NO_SOLUTION,
    Node,
    Power,
    Product,
    Relation,
    create_call,
    create_relation,
    is_call,
)
from lemma.solver.syntax.numbers import create_number, create_power, get_rational

POWER_VERBS = {2: "Square both sides.", 3: "Cube both sides."}


def get_exponent(kernel: Node) -> Fraction:
    """Return the exponent of a root or of a fractional power."""
    value = get_rational(kernel.children[1])
    if not value:
        raise UnsupportedProblemError(f"kernel {kernel} has no rational exponent")
    return 1 / value if is_call(kernel, "root") else value


def solve_radical(relation: Relation, kernels: list[Node], context: Context) -> list[Rewrite]:
    has_one_base = len({kernel.children[0] for kernel in kernels}) == 1
    is_linear = get_kernel_coefficient(relation, kernels[0], context).is_number
    if has_one_base and (len(kernels) > 1 or not is_linear):
        return substitute_root(relation, kernels, context)
    derivation = RelationDerivation(relation)
    kernel = relation.right if relation.right in kernels and len(kernels) > 1 else kernels[0]
    rest = isolate_kernel(derivation, kernel, context)
    exponent = get_exponent(kernel)
    index = exponent.denominator
    if index % 2 == 0 and context.converter.to_sympy(rest).is_negative:
        name = "A square root" if index == 2 else "An even root"
        derivation.add_step(f"{name} is never negative, so there is no solution.", NO_SOLUTION)
        return derivation.rewrites
    reason = POWER_VERBS.get(index, f"Raise both sides to the power ${index}$.")
    left = create_power(kernel.children[0], exponent.numerator)
    divisor = sympy.denom(sympy.together(context.converter.to_sympy(rest)))
    if derivation.rewrites and context.has_variable(rest) and divisor.is_Integer and divisor > 1:
        # Keeping the root's coefficient avoids squaring a fraction.
        rest = context.converter.to_node(sympy.expand(context.converter.to_sympy(rest) * divisor))
        scaled = create_relation(Product((create_number(int(divisor)), kernel)), rest)
        if scaled == get_result(relation, derivation.rewrites[:-1]):
            derivation.rewrites.pop()
        else:
            derivation.add_step(f"Multiply both sides by ${divisor}$.", scaled)
        left = Product((create_number(int(divisor) ** index), left))
    derivation.add_step(reason, create_relation(left, create_power(rest, index)))
    if others := find_kernels(rest, context):
        expanded = expand_radicals(Power(rest, create_number(index)), others, context)
        derivation.add_step("Expand the right side.", create_relation(left, expanded))
    return derivation.solve_cases(context)


def expand_radicals(power: Node, kernels: list[Node], context: Context) -> Node:
    """Expand `power`, replacing each root that is raised to its index by its radicand."""
    placeholders, converter = Placeholders(kernels), context.converter
    expanded = sympy.expand(converter.to_sympy(placeholders.hide_kernels(power)))
    for kernel, placeholder in placeholders.symbols.items():
        exponent = get_exponent(kernel)
        radicand = converter.to_sympy(placeholders.hide_kernels(kernel.children[0]))
        root_power = converter.to_sympy(placeholder) ** exponent.denominator
        expanded = sympy.expand(expanded.subs(root_power, radicand**exponent.numerator))
    result = placeholders.restore_kernels(converter.to_node(expanded))
    remaining = find_kernels(result, context)
    if len(remaining) > 1 or any(get_exponent(kernel).denominator > 2 for kernel in remaining):
        raise UnsupportedProblemError("raising both sides to a power does not remove the roots")
    return result


def substitute_root(relation: Relation, kernels: list[Node], context: Context) -> list[Rewrite]:
    base, substitute = kernels[0].children[0], get_substitute(context)
    index = math.lcm(*(get_exponent(kernel).denominator for kernel in kernels))
    replacements = {k: create_power(substitute, get_exponent(k) * index) for k in kernels}
    replacements[base] = create_power(substitute, index)
    root = create_call("root", base, create_number(index))
    return solve_by_substitution(relation, root, replacements, context)
