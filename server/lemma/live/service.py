"""Tells a user's devices what changed. They refetch it; a notification carries no content."""

from typing import Literal
from uuid import UUID

from lemma.extensions import socketio

Resource = Literal["chats", "messages", "usage", "account"]


def format_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def notify_change(user_id: UUID, resource: Resource, chat_id: UUID | None = None) -> None:
    """Call after the commit. `chat_id` identifies the chat whose messages changed."""
    payload = {"resource": resource} | ({"chatId": str(chat_id)} if chat_id else {})
    socketio.emit("changed", payload, to=format_user_room(user_id))
