"""The interface of a text model with vision."""

from collections import deque
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from typing import Literal, Protocol

from lemma.inference.cancellation import Cancellation


@dataclass(frozen=True)
class PromptMessage:
    role: Literal["system", "user", "assistant"]
    text: str
    jpeg_images: tuple[bytes, ...] = ()


@dataclass(frozen=True)
class Reply:
    """The model's text so far, without reasoning and control characters."""

    text: str
    is_truncated: bool = False


class TextModel(Protocol):
    def stream_reply(
        self, messages: Sequence[PromptMessage], cancellation: Cancellation
    ) -> Iterator[Reply]:
        """Yield the reply as it grows. The last item is the complete, non-empty reply.

        Raises `InferenceError` or `CancelledError`.
        """


def generate_reply(
    model: TextModel, messages: Sequence[PromptMessage], cancellation: Cancellation
) -> Reply:
    """Wait for the complete reply."""
    return deque(model.stream_reply(messages, cancellation), maxlen=1).pop()
