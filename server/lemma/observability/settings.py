"""Settings for logs and metrics."""

from typing import Literal

from pydantic import BaseModel, Field


class ObservabilitySettings(BaseModel):
    # "text" is for development: it prints exception messages, which can quote users' text.
    log_format: Literal["json", "text"] = "json"
    log_level: Literal["INFO", "WARNING", "ERROR"] = "INFO"
    # Without a port, the process serves no metrics.
    metrics_port: int | None = Field(default=None, ge=1, le=65535)
    metrics_host: str = "127.0.0.1"
