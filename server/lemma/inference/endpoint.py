"""The address of an OpenAI-compatible model server."""

from dataclasses import dataclass

from pydantic import SecretStr

CONNECT_TIMEOUT_SECONDS = 5


@dataclass(frozen=True)
class ModelEndpoint:
    """`url` includes `/v1`. `timeout_seconds` limits each wait for data."""

    url: str
    api_key: SecretStr | None
    timeout_seconds: float

    @property
    def headers(self) -> dict[str, str]:
        if not self.api_key:
            return {}
        return {"Authorization": f"Bearer {self.api_key.get_secret_value()}"}

    def format_url(self, path: str) -> str:
        return f"{self.url.rstrip('/')}/{path}"
