"""Tells a user's devices what changed. They refetch it; a notification carries no content."""

from datetime import timedelta
from typing import Literal
from uuid import UUID

from lemma.extensions import get_redis, socketio

Resource = Literal["chats", "messages", "usage", "account"]

# Removes the socket ids that a killed web process leaves behind.
SOCKET_RECORD_LIFETIME = timedelta(days=30)


def format_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def notify_change(user_id: UUID, resource: Resource, chat_id: UUID | None = None) -> None:
    """Call after the commit. `chat_id` identifies the chat whose messages changed."""
    payload = {"resource": resource} | ({"chatId": str(chat_id)} if chat_id else {})
    socketio.emit("changed", payload, to=format_user_room(user_id))


def add_socket(session_id: UUID, socket_id: str) -> None:
    """Record the socket in Redis, so that any process can close it."""
    key = _format_sockets_key(session_id)
    get_redis().sadd(key, socket_id)
    get_redis().expire(key, SOCKET_RECORD_LIFETIME)


def remove_socket(session_id: UUID, socket_id: str) -> None:
    get_redis().srem(_format_sockets_key(session_id), socket_id)


def disconnect_session(session_id: UUID) -> None:
    """Close the session's sockets, in whichever web process holds them."""
    for socket_id in get_redis().sscan_iter(_format_sockets_key(session_id)):
        socketio.server.disconnect(socket_id, namespace="/")


def _format_sockets_key(session_id: UUID) -> str:
    return f"session-sockets:{session_id}"
