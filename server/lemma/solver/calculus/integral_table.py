"""Standard antiderivatives, and the rewrites that lead to them."""

import sympy
from sympy.simplify.fu import TR8

from lemma.solver.algebra.conversion import Expression

U = sympy.Symbol("u", real=True)
TABLE = {
    sympy.exp(U): sympy.exp(U),
    sympy.sin(U): -sympy.cos(U),
    sympy.cos(U): sympy.sin(U),
    sympy.tan(U): -sympy.log(abs(sympy.cos(U))),
    sympy.cot(U): sympy.log(abs(sympy.sin(U))),
    sympy.sec(U): sympy.log(abs(sympy.sec(U) + sympy.tan(U))),
    sympy.csc(U): -sympy.log(abs(sympy.csc(U) + sympy.cot(U))),
    sympy.sec(U) ** 2: sympy.tan(U),
    sympy.csc(U) ** 2: -sympy.cot(U),
    sympy.cos(U) ** -2: sympy.tan(U),
    sympy.sin(U) ** -2: -sympy.cot(U),
    sympy.sec(U) * sympy.tan(U): sympy.sec(U),
    sympy.csc(U) * sympy.cot(U): -sympy.csc(U),
    sympy.sinh(U): sympy.cosh(U),
    sympy.cosh(U): sympy.sinh(U),
    1 / U: sympy.log(abs(U)),
}


def find_standard_integral(integrand: Expression, x: Expression) -> Expression | None:
    if (entry := TABLE.get(integrand.subs(x, U))) is not None and (x == U or not integrand.has(U)):
        return entry.subs(U, x)
    base, exponent = integrand.as_base_exp()
    if exponent == x and not base.has(x):
        return integrand / sympy.log(base)
    return integrate_quadratic_power(base, exponent, x) or integrate_exponential_sinusoid(
        integrand, x
    )


def take_positive_root(value: Expression) -> Expression:
    positive, originals = sympy.posify(value)
    return sympy.sqrt(positive).subs(originals)


def integrate_quadratic_power(
    base: Expression, exponent: Expression, x: Expression
) -> Expression | None:
    """Integrate a quadratic to the power -1, -1/2 or 1/2, after completing its square."""
    if not base.is_Add or not base.is_polynomial(x) or sympy.degree(base, x) != 2:
        return None
    a, b, c = sympy.Poly(base, x).all_coeffs()
    shifted, rest = x + b / (2 * a), c - b**2 / (4 * a)
    a_sign, rest_sign = (-1 if part.could_extract_minus_sign() else 1 for part in (a, rest))
    scale, radius = take_positive_root(a * a_sign), take_positive_root(rest * rest_sign)
    if radius == 0 or (a_sign < 0 and rest_sign < 0):
        return None
    ratio = sympy.together(scale * shifted / radius)
    if exponent == -1:
        if a_sign == rest_sign:
            return sympy.atan(ratio) / (scale * radius)
        quotient = (scale * shifted - radius) / (scale * shifted + radius)
        return a_sign * sympy.log(sympy.Abs(quotient, evaluate=False)) / (2 * scale * radius)
    logarithm = sympy.log(sympy.Abs(scale * shifted + sympy.sqrt(base), evaluate=False))
    reciprocal_integral = (sympy.asin(ratio) if a_sign < 0 else logarithm) / scale
    if exponent == sympy.S.Half:
        return shifted * sympy.sqrt(base) / 2 + rest * reciprocal_integral / 2
    return reciprocal_integral if exponent == -sympy.S.Half else None


def integrate_exponential_sinusoid(integrand: Expression, x: Expression) -> Expression | None:
    """Integrate e^(ax) sin(bx) or e^(ax) cos(bx)."""
    factors = {factor.func: factor for factor in sympy.Mul.make_args(integrand)}
    sinusoid = factors.get(sympy.sin, factors.get(sympy.cos))
    if sinusoid is None or sympy.exp not in factors or len(integrand.args) != 2:
        return None
    exponential = factors[sympy.exp]
    a, b = exponential.args[0].diff(x), sinusoid.args[0].diff(x)
    if a.has(x) or b.has(x):
        return None
    return exponential * (a * sinusoid - sinusoid.diff(x)) / (a**2 + b**2)


def rewrite_rational_function(
    integrand: Expression, x: Expression
) -> tuple[str, Expression] | None:
    numerator, denominator = sympy.fraction(sympy.together(integrand))
    if not integrand.is_rational_function(x) or not denominator.has(x):
        return None
    parts = sympy.apart(integrand, x)
    if len(sympy.Add.make_args(parts)) > 1:
        is_improper = sympy.degree(numerator, x) >= sympy.degree(denominator, x)
        return f"{'Divide, and split' if is_improper else 'Split'} into partial fractions.", parts
    if sympy.degree(denominator, x) == 2 and sympy.degree(numerator, x) == 1:
        slope, rest = sympy.div(numerator, denominator.diff(x), x)
        if rest != 0:
            reason = "Split off a multiple of the derivative of the denominator."
            return reason, slope * (denominator.diff(x) / denominator) + rest / denominator
    return (
        ("Cancel common factors.", parts)
        if sympy.count_ops(parts) < sympy.count_ops(integrand)
        else None
    )


def rewrite_trigonometric(integrand: Expression, x: Expression) -> tuple[str, Expression] | None:
    factors = [factor.as_base_exp() for factor in sympy.Mul.make_args(integrand)]
    base, exponent = factors[0]
    if len(factors) == 1 and base.func is sympy.tan and exponent == 2:
        return r"Use $\tan^2 u = \sec^2 u - 1$.", sympy.sec(base.args[0]) ** 2 - 1
    are_sinusoids = all(
        b.func in (sympy.sin, sympy.cos) and e.is_Integer and e > 0 for b, e in factors
    )
    if not are_sinusoids or not all(b.args[0].diff(x).is_constant(x) for b, _ in factors):
        return None
    reason = "Use the power-reduction and product-to-sum identities."
    if len(factors) == 1 and exponent == 2:
        name, sign = ("sin", "-") if base.func is sympy.sin else ("cos", "+")
        reason = rf"Use $\{name}^2 u = \frac{{1 {sign} \cos 2u}}{{2}}$."
    rewritten = sympy.expand_mul(TR8(integrand))
    return (reason, rewritten) if rewritten != integrand else None
