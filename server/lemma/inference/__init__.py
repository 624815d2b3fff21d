"""Clients for OpenAI-compatible model servers."""
