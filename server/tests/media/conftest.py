"""Fixtures for storage on real files, and for a model server whose replies a test chooses."""

from threading import Thread

import pytest
from werkzeug import Request, Response
from werkzeug.serving import make_server


class MockModelServer:
    """`replies` maps a path to a response, or to a function that returns one."""

    def __init__(self):
        self.replies = {}
        self.requests = []
        self.server = make_server("127.0.0.1", 0, self._handle_request, threaded=True)
        self.origin = f"http://127.0.0.1:{self.server.port}"

    def get_requests(self, path):
        return [request for request in self.requests if request.path == path]

    def _handle_request(self, environ, start_response):
        request = Request(environ)
        request.get_data()
        self.requests.append(request)
        reply = self.replies.get(request.path, Response(status=404))
        response = reply if isinstance(reply, Response) else reply()
        return response(environ, start_response)


@pytest.fixture
def start_mock_server():
    servers = []

    def start():
        mock = MockModelServer()
        Thread(target=mock.server.serve_forever, args=[0.01], daemon=True).start()
        servers.append(mock.server)
        return mock

    yield start
    for server in servers:
        server.shutdown()


@pytest.fixture
def model(start_mock_server, settings):
    """The app's text, speech, image and moderation model."""
    mock = start_mock_server()
    url = f"{mock.origin}/v1"
    settings.text_model_url = settings.speech_model_url = url
    settings.image_model_url = settings.moderation_model_url = url
    return mock


@pytest.fixture
def list_stored_files(settings, tmp_path):
    """Move the storage to a directory, and return a function that lists its files."""
    settings.storage_url = tmp_path.as_uri()
    return lambda: [path for path in tmp_path.rglob("*") if path.is_file()]
