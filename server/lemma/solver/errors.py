"""The one way in which the solver abstains."""


class UnsupportedProblemError(Exception):
    """The text is not fully understood, has no implemented method, or failed verification."""
