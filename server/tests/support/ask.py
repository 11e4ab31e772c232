"""Ask questions over HTTP, and read the event stream."""

import json
from dataclasses import dataclass, field
from uuid import uuid4

from sqlalchemy import update

from carrel.accounts.models import User
from tests.support.library import to_json_fields


@dataclass
class Stream:
    text: str = ""
    citations: list = field(default_factory=list)
    done: dict | None = None
    error: dict | None = None


def build_ask_body(question, **fields):
    return to_json_fields(
        {"ask_id": str(uuid4()), "ai_consent": True, "question": question, **fields}
    )


def post_ask(client, question, **fields):
    return client.post("/ask", json=build_ask_body(question, **fields))


def post_summarise(client, voice_note, **fields):
    body = {"ask_id": str(uuid4()), "ai_consent": True, "item_id": voice_note["id"], **fields}
    return client.post("/summarise", json=to_json_fields(body))


def read_stream(response):
    assert response.status_code == 200, response.text
    stream = Stream()
    for block in response.text.strip().split("\r\n\r\n"):
        event = dict(line.split(": ", 1) for line in block.split("\r\n"))
        name, payload = event.get("event"), json.loads(event.get("data", "null"))
        if name == "token":
            stream.text += payload["text"]
        elif name == "citation":
            stream.citations.append(payload)
        elif name is not None:
            setattr(stream, name, payload)
    return stream


def ask_question(client, question, **fields):
    return read_stream(post_ask(client, question, **fields))


def list_sources(client, question, **fields):
    response = client.post("/ask/sources", json=to_json_fields({"question": question, **fields}))
    assert response.status_code == 200, response.text
    return response.json()["sources"]


def get_last_prompt(language_model):
    return "\n".join(message.content for message in language_model.requests[-1])


def get_prompt_sources(language_model):
    return json.loads(language_model.requests[-1][-1].content)["sources"]


def get_credits(client):
    return client.get("/account").json()["credits"]


def set_credits(session_factory, user, *, monthly, purchased=0):
    values = {"monthly_credits": monthly, "purchased_credits": purchased}
    with session_factory.begin() as db_session:
        db_session.execute(update(User).where(User.id == user.id).values(values))
