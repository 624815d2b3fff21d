"""Assembles the stand-in's endpoints."""

from flask import Flask
from werkzeug.serving import BaseWSGIServer, WSGIRequestHandler, make_server

from dev.model_server import chat, control, media


class _RequestHandler(WSGIRequestHandler):
    # Nagle's algorithm would hold a token back for up to 40 ms.
    disable_nagle_algorithm = True


def create_server(port: int) -> BaseWSGIServer:
    app = Flask(__name__)
    app.extensions["script_registry"] = control.ScriptRegistry()
    for module in (chat, control, media):
        app.register_blueprint(module.blueprint)
    return make_server("127.0.0.1", port, app, threaded=True, request_handler=_RequestHandler)
