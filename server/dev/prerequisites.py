"""Checks that PostgreSQL and Redis answer, and reports a missing one in one line."""

import sys

import psycopg
from redis import Redis, RedisError

from dev.database import create_database_if_missing


def check_services(variables: dict[str, str]) -> None:
    try:
        create_database_if_missing(variables["DATABASE_URL"])
    except psycopg.Error as error:
        cause = str(error).splitlines()[0]
        sys.exit(f"PostgreSQL is not usable at DATABASE_URL. Start it or set the address: {cause}")
    try:
        Redis.from_url(variables["REDIS_URL"], socket_connect_timeout=5).ping()
    except RedisError as error:
        sys.exit(f"Redis is not usable at REDIS_URL. Start it or set the address: {error}")
