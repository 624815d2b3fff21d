"""Registers the billing routes and commands."""

from apiflask import APIFlask


def register_billing(app: APIFlask) -> None:
    pass
