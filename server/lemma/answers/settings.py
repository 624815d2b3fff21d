"""Settings for the text model and the answer queues."""

from pydantic import BaseModel, Field, SecretStr


class AnswerSettings(BaseModel):
    text_model_url: str
    text_model_name: str
    text_model_api_key: SecretStr | None = None
    premium_concurrency: int = Field(default=20, ge=1)
    free_concurrency: int = Field(default=5, ge=1)
