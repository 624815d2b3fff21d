"""Routes for help."""

from apiflask import APIBlueprint

blueprint = APIBlueprint("help", __name__)
