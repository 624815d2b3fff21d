"""Runs the server for Playwright, on an empty database: `python -m dev.e2e API_PORT`."""

import os
import sys
from tempfile import TemporaryDirectory

from redis import Redis

from dev.database import add_database_suffix, recreate_database, select_redis_database
from dev.processes import run_processes
from dev.settings import create_default_variables, load_variables
from lemma.settings import Settings

E2E_REDIS_DATABASE = 2


def create_e2e_variables(api_port: int, storage_directory: str) -> dict[str, str]:
    """Keep the configured PostgreSQL and Redis servers; every other setting is a default."""
    configured = load_variables()
    system_variables = {
        name: value
        for name, value in os.environ.items()
        if name.lower() not in Settings.model_fields
    }
    return {
        **system_variables,
        **create_default_variables(api_port),
        "DATABASE_URL": add_database_suffix(configured["DATABASE_URL"], "e2e"),
        "REDIS_URL": select_redis_database(configured["REDIS_URL"], E2E_REDIS_DATABASE),
        "STORAGE_URL": f"file://{storage_directory}",
    }


if __name__ == "__main__":
    with TemporaryDirectory() as directory:
        variables = create_e2e_variables(int(sys.argv[1]), directory)
        recreate_database(variables["DATABASE_URL"])
        Redis.from_url(variables["REDIS_URL"]).flushdb()
        run_processes(variables, {})
