"""Reads a message into a `Request`, or rejects it unless every word is understood."""
