"""Requests that the account tests share."""

EMAIL = "sam@example.com"
PASSWORD = "correct horse"


def sign_up(client, email=EMAIL, password=PASSWORD):
    return client.post("/auth/signup", json={"email": email, "password": password})


def log_in(client, email=EMAIL, password=PASSWORD, **options):
    return client.post("/auth/login", json={"email": email, "password": password}, **options)


def create_auth_headers(session_response):
    return {"Authorization": f"Bearer {session_response.json['token']}"}
