from uuid import uuid4

from dev.server.mailer import extract_code


def create_address():
    return f"{uuid4().hex}@example.com"


def post_email(client, email):
    return client.post("/auth/email", json={"email": email})


def request_code(client, mailer, email):
    """Return the request's id and the code that was mailed."""
    response = post_email(client, email)
    assert response.status_code == 200, response.text
    return response.json()["requestId"], extract_code(mailer.mails[-1].text)


def post_code(client, request_id, code):
    body = {"requestId": request_id, "code": code, "deviceName": "iPhone"}
    return client.post("/auth/email/verify", json=body)


def sign_in_by_email(client, mailer, email):
    response = post_code(client, *request_code(client, mailer, email))
    assert response.status_code == 200, response.text
    return response.json()


def build_auth_header(sign_in):
    return {"Authorization": f"Bearer {sign_in['token']}"}


def get_error(response):
    return response.status_code, response.json()["code"]
