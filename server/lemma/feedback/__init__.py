"""Thumbs-down records."""
