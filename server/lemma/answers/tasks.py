"""Celery tasks for answers."""
