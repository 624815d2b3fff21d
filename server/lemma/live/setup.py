"""Registers the Socket.IO endpoint."""

from flask import Flask

from lemma.extensions import socketio
from lemma.settings import Settings


def register_live_updates(app: Flask, settings: Settings) -> None:
    socketio.init_app(app, message_queue=settings.redis_url, transports=["websocket"])
