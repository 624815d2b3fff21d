"""Routes for answers."""

from apiflask import APIBlueprint

blueprint = APIBlueprint("answers", __name__)
