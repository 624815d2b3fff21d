"""An SMTP server that prints each mail and keeps it for `GET /dev/mail`.

Run it with `python -m dev.mail_server PORT`.
"""

import json
import signal
import sys
from email import message_from_bytes, policy
from typing import Any

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session
from apiflask import APIBlueprint
from flask import request
from redis import Redis

from dev.settings import load_variables
from lemma.extensions import get_redis

INBOX_KEY = "dev:mail"
MAX_INBOX_LENGTH = 200

blueprint = APIBlueprint("dev_mail", __name__, enable_openapi=False)


class InboxHandler:
    def __init__(self, redis: Redis) -> None:
        self._redis = redis

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        mail = {"to": message["To"], "subject": message["Subject"], "body": message.get_content()}
        print("To: {to}\nSubject: {subject}\n\n{body}\n".format(**mail))
        self._redis.lpush(INBOX_KEY, json.dumps(mail))
        self._redis.ltrim(INBOX_KEY, 0, MAX_INBOX_LENGTH - 1)
        return "250 OK"


def read_inbox(redis: Redis) -> list[dict[str, str]]:
    """Return the received mails, newest first."""
    entries: Any = redis.lrange(INBOX_KEY, 0, -1)
    return [json.loads(entry) for entry in entries]


@blueprint.get("/dev/mail")
def list_mail() -> list[dict[str, str]]:
    """The query parameter `to` filters by recipient."""
    recipient = request.args.get("to")
    return [mail for mail in read_inbox(get_redis()) if recipient in (None, mail["to"])]


if __name__ == "__main__":
    handler = InboxHandler(Redis.from_url(load_variables()["REDIS_URL"]))
    Controller(handler, hostname="127.0.0.1", port=int(sys.argv[1])).start()
    signal.signal(signal.SIGINT, signal.SIG_DFL)
    signal.pause()
