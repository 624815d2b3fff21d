"""Sends the account mails from Celery tasks."""

import ssl
from smtplib import SMTP, SMTP_SSL

from celery import shared_task
from flask import current_app
from flask_mail import Connection, Message

from lemma.extensions import get_settings

SMTP_TIMEOUT_SECONDS = 15

# Every SMTP error is an OSError.
mail_task = shared_task(autoretry_for=(OSError,), retry_backoff=10, max_retries=5)


class _VerifiedConnection(Connection):
    """Flask-Mail's own connection has no timeout and does not verify the server's certificate."""

    def configure_host(self) -> SMTP:
        settings = get_settings()
        address = (str(settings.mail_server), settings.mail_port)
        context = ssl.create_default_context()
        host = (
            SMTP_SSL(*address, timeout=SMTP_TIMEOUT_SECONDS, context=context)
            if settings.mail_security == "tls"
            else SMTP(*address, timeout=SMTP_TIMEOUT_SECONDS)
        )
        if settings.mail_security == "starttls":
            host.starttls(context=context)
        if settings.mail_username:
            host.login(settings.mail_username, settings.mail_password.get_secret_value())
        return host


def send_mail(recipient: str, subject: str, paragraphs: list[str]) -> None:
    settings = get_settings()
    if not settings.mail_server:
        current_app.logger.warning("MAIL_SERVER is not set, so %r was not sent", subject)
        return
    body = "\n\n".join(paragraphs)
    with _VerifiedConnection(current_app.extensions["mail"]) as connection:
        connection.send(Message(subject, [recipient], body, sender=settings.mail_default_sender))


@mail_task
def send_welcome_mail(recipient: str) -> None:
    paragraphs = [
        "Your Lemma account is ready.",
        "Type a question, snap a photo or say it out loud. Your chats are saved to your account, "
        "so they’re on every device where you sign in.",
        "Didn’t sign up? You can ignore this email.",
    ]
    send_mail(recipient, "Welcome to Lemma", paragraphs)


@mail_task
def send_deletion_mail(recipient: str) -> None:
    paragraphs = [
        "Your Lemma account has been deleted, along with its chats, photos and images.",
        "If you paid for Premium through an app store, cancel it there so it doesn’t renew.",
    ]
    send_mail(recipient, "Your Lemma account was deleted", paragraphs)
