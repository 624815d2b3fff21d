"""Finds an antiderivative one rule at a time."""

from dataclasses import dataclass, replace

import sympy

from lemma.solver.algebra.conversion import Converter, Expression
from lemma.solver.algebra.derivation import Derivation, Rewrite
from lemma.solver.calculus.integral_table import (
    find_standard_integral,
    rewrite_rational_function,
    rewrite_trigonometric,
)
from lemma.solver.errors import UnsupportedProblemError
from lemma.solver.syntax.latex import format_inline, format_latex
from lemma.solver.syntax.nodes import (
    Node,
    Sum,
    Verbatim,
    apply_sign,
    create_call,
    create_product,
    create_relation,
    is_call,
    split_sign,
)

MAX_RULE_DEPTH = 12
POWER_RULE = "Use the power rule: raise the exponent by $1$, then divide by the new exponent."
INVERSE_FUNCTIONS = (sympy.log, sympy.asin, sympy.acos, sympy.atan)


@dataclass(frozen=True)
class Integrator:
    converter: Converter
    depth: int = 0

    def create_integral(self, integrand: Expression, x: Expression) -> Node:
        """Write the integral with its constant factor in front."""
        constant, rest = integrand.as_independent(x, as_Add=False)
        sign, factor = split_sign(self.converter.to_node(constant))
        integral = create_call("integral", *map(self.converter.to_node, (rest, x)))
        return apply_sign(sign, create_product([factor, integral]))

    def resolve_integrals(self, node: Node) -> list[Rewrite]:
        derivation = Derivation(node)
        if not is_call(node, "integral"):
            derivation.derive_children(self.resolve_integrals)
            return derivation.rewrites
        if self.depth > MAX_RULE_DEPTH:
            raise UnsupportedProblemError(f"the integral needs more than {MAX_RULE_DEPTH} rules")
        integrand, x = map(self.converter.to_sympy, node.children)
        deeper = replace(self, depth=self.depth + 1)
        derivation.add_steps(deeper.apply_rule(sympy.powsimp(integrand, combine="exp"), x))
        derivation.apply_deriver(deeper.resolve_integrals)
        return derivation.rewrites

    def apply_rule(self, integrand: Expression, x: Expression) -> list[Rewrite]:
        rules = (
            self.apply_power_rule,
            self.apply_linearity,
            self.apply_table,
            self.apply_substitution,
            self.apply_identity,
            self.apply_parts,
        )
        for rule in rules:
            if rewrites := rule(integrand, x):
                return rewrites
        raise UnsupportedProblemError(f"no rule integrates {integrand}")

    def apply_power_rule(self, integrand: Expression, x: Expression) -> list[Rewrite]:
        terms = []
        for term in sympy.Add.make_args(integrand):
            constant, rest = term.as_independent(x, as_Add=False)
            base, exponent = (x, sympy.S.Zero) if rest == 1 else rest.as_base_exp()
            if base != x or exponent.has(x) or exponent == -1:
                return []
            terms.append(constant * x ** (exponent + 1) / (exponent + 1))
        reason = f"Integrate term by term. {POWER_RULE}" if len(terms) > 1 else POWER_RULE
        if not integrand.has(x):
            reason = f"A constant integrates to itself times {self.converter.format_inline(x)}."
        return [Rewrite(reason, self.converter.to_node(sympy.Add(*terms)))]

    def apply_linearity(self, integrand: Expression, x: Expression) -> list[Rewrite]:
        if integrand.is_Add:
            parts = map(extract_content, integrand.as_ordered_terms())
            terms = (self.create_integral(part, x) for part in parts)
            return [Rewrite("Integrate term by term.", Sum(tuple(terms)))]
        if integrand.as_independent(x, as_Add=False)[0] != 1:
            return [
                Rewrite("Move the constant factor in front.", self.create_integral(integrand, x))
            ]
        return []

    def apply_table(self, integrand: Expression, x: Expression) -> list[Rewrite]:
        antiderivative = find_standard_integral(integrand, x)
        if antiderivative is None:
            return []
        result = self.converter.to_node(antiderivative)
        rule = format_inline(create_relation(self.create_integral(integrand, x), result))
        is_short = sympy.count_ops(antiderivative) < 5
        return [
            Rewrite(
                f"Use {rule}." if is_short else "Use the standard integral of this form.", result
            )
        ]

    def apply_substitution(self, integrand: Expression, x: Expression) -> list[Rewrite]:
        names = {symbol.name for symbol in integrand.free_symbols}
        u = sympy.Symbol(next(name for name in "uwzps" if name not in names), real=True)
        for inner in find_inner_functions(integrand, x):
            slope = inner.diff(x)
            substituted = sympy.factor_terms(integrand.subs(inner, u) / slope).subs(inner, u)
            if substituted.has(x) and not slope.has(x) and is_root_argument(inner, integrand):
                substituted = substituted.subs(x, sympy.expand(x + (u - inner) / slope))
            if substituted.has(x) and inner.is_Pow and inner.exp == sympy.S.Half:
                substituted = eliminate_square(substituted, inner.base - u**2, x)
            if substituted.has(x):
                continue
            integral = self.create_integral(substituted, u)
            dx = Verbatim(rf"\,d{format_latex(self.converter.to_node(x))}", "")
            differential = format_latex(create_product([self.converter.to_node(slope), dx]))
            assignment = f"${u.name} = {format_latex(self.converter.to_node(inner))}$"
            derivation = Derivation(integral)
            derivation.add_step(
                f"Substitute {assignment}, so $d{u.name} = {differential}$.", integral
            )
            try:
                derivation.apply_deriver(self.resolve_integrals)
            except UnsupportedProblemError:
                continue
            result = self.converter.to_sympy(derivation.current).subs(u, inner)
            derivation.add_step(f"Put {assignment} back.", self.converter.to_node(result))
            return derivation.rewrites
        return []

    def apply_identity(self, integrand: Expression, x: Expression) -> list[Rewrite]:
        rewrite = rewrite_rational_function(integrand, x) or rewrite_trigonometric(integrand, x)
        expanded = sympy.expand(integrand, power_exp=False, log=False)
        is_transcendental = integrand.has(sympy.exp, sympy.sin, sympy.cos, sympy.log)
        prefers_parts = is_transcendental and find_factor_to_differentiate(integrand, x)
        if not rewrite and expanded.is_Add and not prefers_parts:
            rewrite = "Multiply out.", expanded
        if not rewrite:
            return []
        integral = create_call("integral", *map(self.converter.to_node, (rewrite[1], x)))
        return [Rewrite(rewrite[0], integral)]

    def apply_parts(self, integrand: Expression, x: Expression) -> list[Rewrite]:
        u = find_factor_to_differentiate(integrand, x)
        if u is None:
            return []
        dv = integrand / u
        v = self.converter.to_sympy(self.resolve_integrals(self.create_integral(dv, x))[-1].result)
        remaining = sympy.powsimp(v * u.diff(x), combine="exp")
        result = Sum((self.converter.to_node(u * v), self.create_integral(-remaining, x)))
        reason = (
            r"Integrate by parts, $\int u \, dv = uv - \int v \, du$, with "
            f"$u = {format_latex(self.converter.to_node(u))}$ and "
            f"$v = {format_latex(self.converter.to_node(v))}$."
        )
        return [Rewrite(reason, result)]


def extract_content(term: Expression) -> Expression:
    """Write 1/(4x + 4) as (1/4) · 1/(x + 1), whose logarithm is the plainer one."""
    is_fraction = term.is_rational_function() and not term.is_polynomial()
    return sympy.factor_terms(term) if is_fraction else term


def find_inner_functions(integrand: Expression, x: Expression) -> list[Expression]:
    """Return the candidates for a substitution, largest first."""
    candidates = set()
    for part in integrand.atoms(sympy.Function, sympy.Pow):
        candidates |= {*part.args, part} if part.is_Function or part.base == x else set(part.args)
    roots = (p for p in integrand.atoms(sympy.Pow) if p.exp.is_Rational and p.exp.q == 2)
    candidates |= {sympy.sqrt(root.base) for root in roots}
    usable = (part for part in candidates if part.has(x) and part not in (x, integrand))
    return sorted(usable, key=lambda part: (part.is_Pow, -sympy.count_ops(part), str(part)))


def eliminate_square(integrand: Expression, constraint: Expression, x: Expression) -> Expression:
    """Replace x² in `integrand`, if `constraint = 0` has the form ax² + b = 0."""
    rest, square_term = sympy.expand(constraint).as_independent(x, as_Add=True)
    coefficient = square_term / x**2
    return (
        integrand if coefficient.has(x) else sympy.cancel(integrand.subs(x**2, -rest / coefficient))
    )


def is_root_argument(inner: Expression, integrand: Expression) -> bool:
    """Return whether `inner` is under a root or in a power too high to multiply out."""
    powers = (power for power in integrand.atoms(sympy.Pow) if power.base == inner)
    return any(not power.exp.is_Integer or power.exp > 3 for power in powers)


def find_factor_to_differentiate(integrand: Expression, x: Expression) -> Expression | None:
    """Choose u for integration by parts: a logarithm or inverse function, else a polynomial."""
    factors = sympy.Mul.make_args(integrand)
    for factor in factors:
        base, exponent = factor.as_base_exp()
        if base.func in INVERSE_FUNCTIONS and exponent.is_Integer and exponent > 0:
            return factor
    polynomial = sympy.Mul(*(factor for factor in factors if factor.is_polynomial(x)))
    is_transcendental = not (integrand / polynomial).is_algebraic_expr(x)
    return polynomial if polynomial.has(x) and is_transcendental else None
