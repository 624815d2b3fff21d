"""Helpers that the tests of several domains share."""


def get_error(response):
    return response.status_code, response.json["error"]["code"]


def run_command(app, *arguments, **options):
    """Run `flask ARGUMENTS`, and return click's result."""
    return app.test_cli_runner().invoke(args=arguments, **options)
