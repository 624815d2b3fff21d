"""Settings for the text model."""

from typing import Literal

from pydantic import BaseModel, Field, SecretStr

from lemma.setting_types import HttpAddress


class TextModelSettings(BaseModel):
    text_model_url: HttpAddress
    text_model_name: str
    text_model_api_key: SecretStr | None = None
    text_model_timeout_seconds: float = Field(default=45, gt=0)
    text_model_context_tokens: int = Field(default=8192, ge=1)
    text_model_max_output_tokens: int = Field(default=2048, ge=1)
    text_model_output_limit_parameter: Literal["max_tokens", "max_completion_tokens"] = "max_tokens"
