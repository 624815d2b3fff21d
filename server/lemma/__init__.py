"""The Lemma server: HTTP API, Celery workers, solver and support console."""
