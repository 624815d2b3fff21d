"""Flask extensions, and accessors for the objects that `create_app` builds."""

from flask import current_app
from flask_jwt_extended import JWTManager
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from flask_mail import Mail
from flask_socketio import SocketIO
from redis import Redis

from lemma.settings import Settings

jwt = JWTManager()
limiter = Limiter(get_remote_address)
mail = Mail()
socketio = SocketIO()


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["settings"]
    return settings


def get_redis() -> Redis:
    """Return the shared client. It decodes replies to `str`."""
    client: Redis = current_app.extensions["redis"]
    return client
