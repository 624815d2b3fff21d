"""The answer worker's solver pool, and the problem text that it gets."""

from flask import current_app

from lemma.solver.pool import SolverPool


def get_solver() -> SolverPool:
    """Only the processes of the answer queues have a pool: see `lemma.worker`."""
    solver: SolverPool = current_app.extensions["solver"]
    return solver


def format_problem(question_text: str, photo_transcription: str | None) -> str:
    """Include the typed text, since it can change what a photographed problem asks for."""
    return "\n".join(filter(None, [question_text, photo_transcription]))
