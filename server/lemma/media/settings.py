"""Settings for file storage and for the speech, image and moderation models."""

from pydantic import BaseModel


class MediaSettings(BaseModel):
    storage_url: str
