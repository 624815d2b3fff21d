"""The solver's results as plain data. Every `formula` field is LaTeX without delimiters."""

from typing import Literal

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel
from pydantic.json_schema import SkipJsonSchema

AnswerVerdict = Literal["correct", "incorrect", "unreadable"]
# SymPy source: a value or a set, a list of roots, or the value of each unknown of a system.
ExactAnswer = str | list[str] | dict[str, str] | None


class Result(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        json_schema_serialization_defaults_required=True,
        frozen=True,
    )


class Step(Result):
    """One operation. `reason` is an English sentence that may hold inline `$...$` formulas."""

    reason: str
    formula: str


class Coordinate(Result):
    x: float
    y: float


class Curve(Result):
    """A plotted function. A pole or a gap in the domain starts a new segment."""

    formula: str
    segments: list[list[Coordinate]]


class GraphPoint(Coordinate):
    """A root, intersection or interval boundary. `label` is plain text."""

    label: str
    is_included: bool


class GraphInterval(Result):
    """A range of x that solves an inequality, clipped to the graph's bounds."""

    start: float
    end: float


class Graph(Result):
    x_min: float
    x_max: float
    y_min: float
    y_max: float
    curves: list[Curve]
    points: list[GraphPoint]
    intervals: list[GraphInterval]


class LineVerdict(Result):
    """Whether one line of the user's working follows from the line before it."""

    formula: str
    verdict: Literal["given", "follows", "does_not_follow"]


class Solution(Result):
    """An independently verified result. `line_verdicts` is empty unless working was checked."""

    problem_formula: str
    answer_formula: str
    answer_text: str
    steps: list[Step]
    verification: str
    graph: Graph | None
    line_verdicts: list[LineVerdict]
    has_practice: bool
    # For benchmarks only: neither stored nor sent.
    exact_answer: SkipJsonSchema[ExactAnswer] = Field(default=None, exclude=True)


class StepCorrection(Result):
    """A false numeric equality in a model's answer. `step_number` is None outside the steps."""

    step_number: int | None
    claimed_formula: str
    corrected_formula: str


class PracticeProblem(Result):
    """A problem similar to a solved one. `text` is valid solver input."""

    text: str
    formula: str
