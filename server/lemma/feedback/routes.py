"""Routes for feedback."""

from apiflask import APIBlueprint

blueprint = APIBlueprint("feedback", __name__)
