"""The transport between a worker and the text model."""

import socket
from threading import Thread

import pytest
from werkzeug.serving import make_server, make_ssl_devcert


@pytest.fixture
def certificate_path(model_server, settings, tmp_path):
    """Serve the stand-in over HTTPS, and return the path of its self-signed certificate."""
    certificate_path, key_path = make_ssl_devcert(str(tmp_path / "model"), host="localhost")
    server = make_server("127.0.0.1", 0, model_server.app, ssl_context=(certificate_path, key_path))
    Thread(target=server.serve_forever, args=[0.01], daemon=True).start()
    settings.text_model_url = f"https://localhost:{server.port}/v1"
    yield certificate_path
    server.shutdown()


@pytest.fixture
def closed_port_url():
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        yield f"http://127.0.0.1:{bound_socket.getsockname()[1]}"


@pytest.fixture
def remove_proxy_variables(monkeypatch):
    for name in ("http_proxy", "no_proxy", "NO_PROXY"):
        monkeypatch.delenv(name, raising=False)


def test_trusts_the_certificate_in_ssl_cert_file(ask, model, certificate_path, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", certificate_path)
    model.add_reply("Yes.")

    assert ask().answer["text"] == "Yes."


@pytest.mark.usefixtures("certificate_path")
def test_sends_nothing_to_a_server_with_an_untrusted_certificate(ask, model):
    assert ask().answer["errorCode"] == "model_unavailable"
    assert model.list_requests() == []


def test_failed_request_does_not_affect_the_threads_next_one(ask, model):
    model.add_reply("It is", {"raw": "data: {garbage\n\n"}, " never read.")
    ask()
    model.add_reply("Yes.")

    assert ask().answer["text"] == "Yes."


def test_reads_a_reply_that_arrives_faster_than_it_is_published(ask, model):
    model.add_reply(*["word "] * 5000)

    assert ask().answer["text"] == "word " * 5000


def test_reads_many_tls_records_in_one_batch(ask, model, certificate_path, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", certificate_path)
    model.add_reply(*["word "] * 1000)

    assert ask().event_types.count("delta") < 100


def test_logs_why_a_connection_failed(ask, settings, closed_port_url, caplog):
    settings.text_model_url = closed_port_url

    ask()

    assert "chat/completions failed: Could not connect to server" in caplog.text


@pytest.mark.usefixtures("remove_proxy_variables")
def test_uses_the_proxy_in_upper_case_http_proxy(
    ask, model, model_server, settings, closed_port_url, monkeypatch
):
    monkeypatch.setenv("HTTP_PROXY", f"http://127.0.0.1:{model_server.port}")
    settings.text_model_url = f"{closed_port_url}/v1"
    model.add_reply("Yes.")

    assert ask().answer["text"] == "Yes."


@pytest.mark.usefixtures("remove_proxy_variables")
def test_bypasses_the_proxy_for_a_host_in_no_proxy(ask, model, closed_port_url, monkeypatch):
    monkeypatch.setenv("HTTP_PROXY", closed_port_url)
    monkeypatch.setenv("NO_PROXY", "127.0.0.1")
    model.add_reply("Yes.")

    assert ask().answer["text"] == "Yes."
