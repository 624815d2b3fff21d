"""Settings for file storage and for the speech, image and moderation models."""

from typing import Literal

from pydantic import BaseModel, Field, SecretStr

from lemma.setting_types import HttpAddress, RateLimit


class MediaSettings(BaseModel):
    storage_url: str

    speech_model_url: HttpAddress | None = None
    speech_model_name: str = ""
    speech_model_api_key: SecretStr | None = None

    image_model_url: HttpAddress | None = None
    image_model_name: str = ""
    image_model_api_key: SecretStr | None = None
    image_model_size: str = Field(default="1024x1024", pattern=r"^[1-9]\d*x[1-9]\d*$")
    image_model_response_format: Literal["b64_json", "url"] | None = None

    moderation_model_url: HttpAddress | None = None
    moderation_model_name: str = ""
    moderation_model_api_key: SecretStr | None = None

    # Each limit applies to one user.
    upload_rate_limit: RateLimit = "20 per minute; 500 per day"
    transcription_rate_limit: RateLimit = "20 per minute; 500 per day"
    image_rate_limit: RateLimit = "6 per minute; 150 per day"
