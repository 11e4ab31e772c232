"""Search over HTTP, and read the results."""

from tests.support.library import to_json_fields


def search(client, query, **fields):
    response = client.post("/search", json=to_json_fields({"query": query, **fields}))
    assert response.status_code == 200, response.text
    return response.json()


def search_ids(client, query, **fields):
    return [result["itemId"] for result in search(client, query, **fields)["results"]]


def read_highlights(text, highlights):
    """Return the highlighted strings, cut by UTF-16 offsets as a JavaScript client cuts them."""
    code_units = text.encode("utf-16-le")
    return [code_units[2 * start : 2 * end].decode("utf-16-le") for start, end in highlights]
