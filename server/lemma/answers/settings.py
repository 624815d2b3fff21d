"""Settings for the text model and the answer queues."""

from pydantic import Field

from lemma.inference.text_settings import TextModelSettings


class AnswerSettings(TextModelSettings):
    premium_concurrency: int = Field(default=20, ge=1)
    free_concurrency: int = Field(default=5, ge=1)
    solver_process_count: int = Field(default=2, ge=1)
