import re

EMAIL = "editor@example.com"
PASSWORD = "correct horse battery"


class Browser:
    """A test client that sends forms with the CSRF token of its session."""

    def __init__(self, client):
        self.client = client
        self.get = client.get
        self.csrf_token = get_input_value(client.get("/console/login"), "csrf_token")

    def submit(self, url, **fields):
        return self.client.post(url, data={"csrf_token": self.csrf_token, **fields})

    def sign_in(self, email=EMAIL, password=PASSWORD, url="/console/login"):
        return self.submit(url, email=email, password=password)

    def is_signed_in(self):
        return self.get("/console/feedback").status_code == 200


def get_input_value(response, name):
    return re.search(f'name="{name}"[^>]* value="([^"]*)"', response.text)[1]
