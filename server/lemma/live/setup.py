"""Registers the Socket.IO endpoint, which accepts `auth: {token}`."""

from flask import Flask, request
from flask import session as socket_state
from flask_socketio import join_room

from lemma.accounts.sessions import find_session
from lemma.extensions import socketio
from lemma.live.service import add_socket, format_user_room, remove_socket
from lemma.settings import Settings

# Clients send only their token.
MAX_MESSAGE_BYTES = 4096


def register_live_updates(app: Flask, settings: Settings) -> None:
    socketio.init_app(
        app,
        message_queue=settings.redis_url,
        transports=["websocket"],
        # No cookie authenticates a socket, so its Origin header is irrelevant.
        cors_allowed_origins="*",
        max_http_buffer_size=MAX_MESSAGE_BYTES,
    )
    socketio.on_event("connect", _accept_socket)
    socketio.on_event("disconnect", _release_socket)


def _accept_socket(auth: object = None) -> bool:
    token = auth.get("token") if isinstance(auth, dict) else None
    session = find_session(token) if isinstance(token, str) else None
    if session is None:
        return False
    socket_state["session_id"] = session.id
    add_socket(session.id, _get_socket_id())
    join_room(format_user_room(session.user_id))
    return True


def _release_socket(_reason: str) -> None:
    remove_socket(socket_state["session_id"], _get_socket_id())


def _get_socket_id() -> str:
    return str(request.sid)  # type: ignore[attr-defined]  # Flask-SocketIO adds it.
