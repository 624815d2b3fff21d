"""The sockets connect to a gunicorn process, while the changes are made in this process."""

import json
import os
import socket
import subprocess
import sys
from concurrent.futures import ThreadPoolExecutor

import pytest
import websocket

from dev.processes import SERVER_DIRECTORY
from lemma.live.service import notify_change
from tests.factories import ChatFactory, UserFactory

TIMEOUT_SECONDS = 60
# Socket.IO packet types, each after Engine.IO's message type 4.
CONNECT, DISCONNECT, EVENT, CONNECT_ERROR = "40", "41", "42", "44"


@pytest.fixture(scope="module")
def server_port(migrated_app):
    settings = migrated_app.extensions["settings"]
    names = ["database_url", "redis_url", "storage_url", "text_model_url", "text_model_name"]
    variables = {name.upper(): getattr(settings, name) for name in names}
    variables["SECRET_KEY"] = settings.secret_key.get_secret_value()
    # A connection waits in this socket's backlog until gunicorn has started.
    with socket.create_server(("127.0.0.1", 0)) as listener:
        options = ["--bind", f"fd://{listener.fileno()}", "--graceful-timeout", "1"]
        with subprocess.Popen(
            [sys.executable, "-m", "gunicorn", "lemma.wsgi:app", *options],
            cwd=SERVER_DIRECTORY,
            env=os.environ | variables,
            pass_fds=[listener.fileno()],
        ) as process:
            yield listener.getsockname()[1]
            process.terminate()


@pytest.fixture
def open_socket(app, server_port):
    """Return a function that sends a connect packet and returns the socket and the reply's type."""
    connections = []

    def open_with_auth(auth):
        connection = websocket.create_connection(
            f"ws://127.0.0.1:{server_port}/socket.io/?EIO=4&transport=websocket",
            timeout=TIMEOUT_SECONDS,
            origin="http://another-origin.invalid",
        )
        connections.append(connection)
        connection.recv()
        connection.send(CONNECT + json.dumps(auth))
        return connection, connection.recv()[:2]

    yield open_with_auth
    for connection in connections:
        connection.close()


@pytest.fixture
def connect_device(open_socket):
    def connect(client):
        token = client.environ_base["HTTP_AUTHORIZATION"].removeprefix("Bearer ")
        connection, reply_type = open_socket({"token": token})
        assert reply_type == CONNECT
        return connection

    return connect


def receive_resource(connection):
    _event_name, change = json.loads(connection.recv().removeprefix(EVENT))
    return change["resource"]


@pytest.mark.parametrize("auth", [{}, {"token": "invalid"}, {"token": 1}, ["token"]], ids=str)
def test_refuses_a_socket_without_a_valid_token(open_socket, auth):
    _connection, reply_type = open_socket(auth)

    assert reply_type == CONNECT_ERROR


def test_rename_reaches_another_device(client, user, create_client, connect_device):
    connection = connect_device(create_client(user))

    client.patch(f"/chats/{ChatFactory(user_id=user.id).id}", json={"title": "Physics lab"})

    assert receive_resource(connection) == "chats"


def test_granted_subscription_reaches_the_device(app, client, user, connect_device):
    connection = connect_device(client)

    app.test_cli_runner().invoke(args=["subscription", "grant", str(user.id)])

    assert [receive_resource(connection), receive_resource(connection)] == ["account", "usage"]


def test_change_from_a_worker_thread_reaches_the_device(client, user, connect_device):
    connection = connect_device(client)

    with ThreadPoolExecutor() as executor:
        executor.submit(notify_change, user.id, "usage").result()

    assert receive_resource(connection) == "usage"


def test_another_users_change_is_not_delivered(client, user, connect_device):
    connection = connect_device(client)

    notify_change(UserFactory().id, "chats")
    notify_change(user.id, "usage")

    assert receive_resource(connection) == "usage"


def test_logout_closes_only_that_sessions_socket(app, create_client, connect_device):
    user = UserFactory(is_anonymous=False)
    client = create_client(user)
    connection = connect_device(client)
    other_connection = connect_device(create_client(user))

    client.post("/auth/logout")
    notify_change(user.id, "usage")

    assert connection.recv() == DISCONNECT
    assert receive_resource(other_connection) == "usage"


def test_account_deletion_closes_every_socket(client, user, create_client, connect_device):
    connection = connect_device(create_client(user))

    client.delete("/account")

    assert connection.recv() == DISCONNECT
