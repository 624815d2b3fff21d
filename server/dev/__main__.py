"""`npm run dev`: the server, its stand-ins, Metro and the browser preview."""

import sys
from importlib.util import find_spec

if find_spec("honcho") is None:
    sys.exit("The server's packages are not installed. Run: poetry -C server install")

from dev.prerequisites import check_services
from dev.processes import run_processes
from dev.settings import load_variables

variables = load_variables()
check_services(variables)
run_processes(
    {"VITE_API_URL": f"http://127.0.0.1:{variables['API_PORT']}"} | variables,
    {"metro": 'npm run -s start -- --host "$API_HOST"', "preview": "npm run -s preview"},
)
