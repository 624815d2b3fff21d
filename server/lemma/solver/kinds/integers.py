"""Prime factors, greatest common divisors, least common multiples and remainders."""

import functools
import math
import operator
from collections import Counter

import sympy

from lemma.solver.algebra.derivation import Derivation, Rewrite
from lemma.solver.errors import UnsupportedProblemError
from lemma.solver.outcome import Form, Outcome, RootsAnswer, ValueAnswer
from lemma.solver.presentation import create_list_node
from lemma.solver.reading.request import Request, Task
from lemma.solver.syntax.latex import format_latex
from lemma.solver.syntax.nodes import (
    Node,
    Product,
    Sum,
    Verbatim,
    create_call,
    create_product,
    create_relation,
)
from lemma.solver.syntax.numbers import create_number, create_power, get_integer, get_rational
from lemma.solver.verification.comparison import require_verified

MAX_FACTORED_INTEGER = 10**18


def read_integers(formulas: tuple[Node, ...], minimum: int = 1) -> list[int]:
    integers = [value for value in map(get_integer, formulas) if value is not None]
    are_in_range = all(minimum <= integer <= MAX_FACTORED_INTEGER for integer in integers)
    if len(integers) < len(formulas) or not are_in_range:
        raise UnsupportedProblemError(f"formulas {formulas} are not integers of at least {minimum}")
    return integers


def create_prime_product(factors: Counter[int]) -> Node:
    return create_product(
        create_power(create_number(prime), count) for prime, count in sorted(factors.items())
    )


def describe_problem(words: str, formulas: tuple[Node, ...]) -> Node:
    return Verbatim(rf"\text{{{words} }} {format_latex(create_list_node(list(formulas)))}", "")


def factor_integer(request: Request) -> Outcome:
    (number,) = read_integers(request.formulas, minimum=2)
    factors = Counter(sympy.factorint(number))
    is_correct = math.prod(factors.elements()) == number and all(map(sympy.isprime, factors))
    require_verified(is_correct, "the prime factors are wrong")
    derivation = Derivation(request.formulas[0])
    rest, found = number, Counter[int]()
    for prime, count in sorted(factors.items()):
        if rest == prime:
            break
        rest, found[prime] = rest // prime**count, count
        repetition = f" as often as possible, which is ${count}$ times" if count > 1 else ""
        product = create_product([create_prime_product(found), create_number(rest)])
        derivation.add_step(
            f"Divide by the prime ${prime}${repetition}.",
            create_relation(request.formulas[0], product),
        )
    if rest > 1:
        reason = f"No prime up to its square root divides ${rest}$, so it is prime."
        derivation.add_step(reason, derivation.current)
    verification = (
        "Each factor was tested for being prime, and together they multiply to the number."
    )
    if request.task is Task.PRIME_FACTORIZATION:
        answer = ValueAnswer(create_prime_product(factors), Form.PRIME_FACTORS)
        problem = describe_problem("Prime factorization of", request.formulas)
        return Outcome(problem, derivation.rewrites, answer, verification)
    primes = tuple(map(create_number, sorted(factors)))
    derivation.add_step("List each prime once.", create_list_node(list(primes)))
    problem = describe_problem("Prime factors of", request.formulas)
    return Outcome(problem, derivation.rewrites, RootsAnswer(None, primes), verification)


def find_divisor_or_multiple(request: Request) -> Outcome:
    formulas, is_divisor = request.formulas, request.task is Task.GCD
    problem: Node = create_call("gcd" if is_divisor else "lcm", *formulas)
    derivation = Derivation(problem)
    if request.task is Task.COMMON_DENOMINATOR:
        problem = describe_problem("Common denominator of", formulas)
        formulas = tuple(map(get_denominator, formulas))
        reason = "The lowest common denominator is the least common multiple of the denominators."
        derivation.add_step(reason, create_call("lcm", *formulas))
    numbers = read_integers(formulas)
    factorizations = [Counter(sympy.factorint(number)) for number in numbers]
    rows = (
        f"{number} &= {format_latex(create_prime_product(factors))}"
        for number, factors in zip(numbers, factorizations, strict=True)
    )
    table = Verbatim(r"\begin{aligned} " + r" \\ ".join(rows) + r" \end{aligned}", "")
    derivation.add_step("Write each number as a product of primes.", table)
    factors = functools.reduce(operator.and_ if is_divisor else operator.or_, factorizations)
    reason = "Take every prime that appears, each with its highest exponent."
    if is_divisor:
        reason = "Take the primes that they all share, each with its lowest exponent."
    derivation.add_step(
        reason if factors else "They share no prime.", create_prime_product(factors)
    )
    result = math.prod(factors.elements())
    derivation.add_change("Multiply.", create_number(result))
    require_verified(result == (math.gcd if is_divisor else math.lcm)(*numbers), "results differ")
    verification = "The result was computed a second way, with Euclid's algorithm, and matches."
    return Outcome(problem, derivation.rewrites, ValueAnswer(create_number(result)), verification)


def get_denominator(fraction: Node) -> Node:
    value = get_rational(fraction)
    if value is None or create_number(value) != fraction:
        raise UnsupportedProblemError(f"fraction {fraction} is not in lowest terms")
    return create_number(value.denominator)


def find_remainder(request: Request) -> Outcome:
    if len(request.formulas) != 2:
        raise UnsupportedProblemError("a remainder needs a dividend and a divisor")
    dividend, divisor = read_integers(request.formulas)
    quotient, remainder = divmod(dividend, divisor)
    require_verified(quotient * divisor + remainder == dividend, "the division is wrong")
    multiple = Product((create_number(quotient), create_number(divisor)))
    rewrites = [
        Rewrite(
            f"Find how many whole times ${divisor}$ goes into ${dividend}$.",
            create_relation(create_number(dividend), Sum((multiple, create_number(remainder)))),
        ),
        Rewrite("What is left over is the remainder.", create_number(remainder)),
    ]
    problem = Verbatim(rf"\text{{Remainder of }} {dividend} \div {divisor}", "")
    verification = "The quotient times the divisor, plus the remainder, gives back the number."
    return Outcome(problem, rewrites, ValueAnswer(create_number(remainder)), verification)
