"""Runs the stand-in model server on loopback: `python -m dev.model_server PORT`."""

import logging
import sys

from dev.model_server.server import create_server

if __name__ == "__main__":
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    create_server(int(sys.argv[1])).serve_forever()
