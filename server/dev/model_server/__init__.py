"""A stand-in for an OpenAI-compatible model server, for development and tests."""
