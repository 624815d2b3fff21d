"""Routes by which a test scripts the stand-in's replies and reads the requests that it got."""

from collections import deque
from threading import Event, Lock
from typing import Any, Literal
from uuid import uuid4

from flask import Blueprint, current_app, request
from pydantic import BaseModel, ConfigDict, Field

from lemma.schemas import Schema

MAX_RECORDED_REQUESTS = 200

blueprint = Blueprint("control", __name__, url_prefix="/control")


class RawChunk(BaseModel):
    """Is sent verbatim, outside the protocol's framing."""

    raw: str


class Pause(BaseModel):
    """Sends nothing until the script is resumed or the client disconnects."""

    pause: Literal[True]


class Script(Schema):
    """The reply to the next `count` requests whose last message contains `match`."""

    model_config = ConfigDict(extra="forbid")

    id: str = Field(default_factory=lambda: str(uuid4()))
    match: str = ""
    count: int = 1
    chunks: list[str | RawChunk | Pause] = Field(default_factory=list)
    delay_ms: float = 0
    # None ends the stream without a finish reason, like a crashed server.
    finish_reason: str | None = "stop"
    status: int = 200
    error_message: str = "Scripted failure"


class RecordedRequest(Schema):
    body: dict[str, Any]
    authorization: str | None
    last_message_text: str
    is_open: bool = True


class ScriptRegistry:
    def __init__(self) -> None:
        self.requests: deque[RecordedRequest] = deque(maxlen=MAX_RECORDED_REQUESTS)
        self.resume_events: dict[str, Event] = {}
        self._scripts: list[Script] = []
        self._lock = Lock()

    def add_script(self, script: Script) -> None:
        with self._lock:
            self.resume_events[script.id] = Event()
            self._scripts.append(script)

    def take_script(self, text: str) -> Script | None:
        """Use up one reply of the oldest script that matches `text`."""
        with self._lock:
            for script in self._scripts:
                if script.count > 0 and script.match in text:
                    script.count -= 1
                    return script
        return None


def get_registry() -> ScriptRegistry:
    registry: ScriptRegistry = current_app.extensions["script_registry"]
    return registry


@blueprint.post("/scripts")
def add_script() -> dict[str, str]:
    script = Script.model_validate(request.get_json())
    get_registry().add_script(script)
    return {"id": script.id}


@blueprint.post("/scripts/<script_id>/resume")
def resume_script(script_id: str) -> dict[str, str]:
    get_registry().resume_events[script_id].set()
    return {"id": script_id}


@blueprint.get("/requests")
def list_requests() -> list[dict[str, Any]]:
    """List the chat requests whose last message contains `match`, oldest first."""
    match = request.args.get("match", "")
    recorded_requests = list(get_registry().requests)
    return [item.model_dump() for item in recorded_requests if match in item.last_message_text]
