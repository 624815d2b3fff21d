"""The interface of an image model, and its client for OpenAI-compatible image generation."""

from dataclasses import dataclass
from typing import Protocol

import httpx
from pydantic import Base64Bytes, BaseModel, Field

from lemma.errors import ErrorCode
from lemma.inference.cancellation import Cancellation
from lemma.inference.endpoint import ModelEndpoint
from lemma.inference.errors import InferenceError
from lemma.inference.json_reply import request_json_reply

DOWNLOAD_TIMEOUT_SECONDS = 15

# stable-diffusion.cpp reads generation parameters from `<tags>`, and LocalAI a negative prompt
# from the text after `|`.
_DIRECTIVE_REPLACEMENTS = str.maketrans("<>|", "(),")


class ImageModel(Protocol):
    def generate_image(self, prompt: str, cancellation: Cancellation) -> bytes:
        """Return an image file. Raises `InferenceError` or `CancelledError`."""


class _GeneratedImage(BaseModel):
    b64_json: Base64Bytes | None = None
    url: str | None = None


class _Generation(BaseModel):
    data: list[_GeneratedImage] = Field(min_length=1)


@dataclass(frozen=True)
class HttpImageModel:
    endpoint: ModelEndpoint
    model_name: str
    size: str
    # None omits the parameter, which some servers reject.
    response_format: str | None

    def generate_image(self, prompt: str, cancellation: Cancellation) -> bytes:
        body = {
            "model": self.model_name,
            "prompt": prompt.translate(_DIRECTIVE_REPLACEMENTS),
            "size": self.size,
        }
        if self.response_format:
            body["response_format"] = self.response_format
        image = request_json_reply(
            self.endpoint, "images/generations", body, _Generation, cancellation
        ).data[0]
        if image.b64_json:
            return image.b64_json
        if image.url:
            return self._download_image(image.url)
        raise InferenceError(ErrorCode.MODEL_UNAVAILABLE, "reply has neither b64_json nor url")

    def _download_image(self, reference: str) -> bytes:
        """Follow no redirect and no other origin, so that a reply cannot reach another host."""
        server_url = httpx.URL(self.endpoint.url)
        try:
            url = server_url.join(reference)
            if (url.scheme, url.netloc) != (server_url.scheme, server_url.netloc):
                message = "image url is outside the origin of IMAGE_MODEL_URL"
                raise InferenceError(ErrorCode.MODEL_UNAVAILABLE, message)
            return httpx.get(url, timeout=DOWNLOAD_TIMEOUT_SECONDS).raise_for_status().content
        except (httpx.HTTPError, httpx.InvalidURL) as error:
            message = f"image download failed with {type(error).__name__}"
            raise InferenceError(ErrorCode.MODEL_UNAVAILABLE, message) from error
