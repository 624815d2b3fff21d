"""An SMTP server that prints each mail: `python -m dev.mail_server PORT`."""

import sys

from aiosmtpd.main import main

if __name__ == "__main__":
    main(["--nosetuid", "--listen", f"127.0.0.1:{sys.argv[1]}"])
