"""Routes for console."""

from apiflask import APIBlueprint

from lemma.console import models  # noqa: F401

blueprint = APIBlueprint("console", __name__)
