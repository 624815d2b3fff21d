"""Routes for console."""

from apiflask import APIBlueprint

blueprint = APIBlueprint("console", __name__)
