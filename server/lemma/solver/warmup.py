"""Imported by the fork server, so that every solver process starts with SymPy's caches filled."""

import gc

from lemma.solver.tasks import solve_problem

WARMUP_PROBLEMS = (
    "x^2 - 5x + 3 = 0",
    "1/(x - 2) >= 3",
    "2^x = 3",
    "x + y = 3, x - y = 1",
    "simplify sqrt(8x^3) + sin(30°)",
    "integral of x e^x from 0 to 1",
    "limit of sin(x)/x as x approaches 0",
    "72 km/h in m/s",
)

for problem in WARMUP_PROBLEMS:
    solve_problem(problem)

# A collection would write to, and so copy, the pages that the forked processes share.
gc.collect()
gc.freeze()
