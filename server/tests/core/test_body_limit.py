import pytest

from dealerlane.core.body_limit import MAX_JSON_BYTES
from dealerlane.returns.photos import MAX_UPLOAD_BYTES

CHUNK = b"x" * 65536
PART_HEADER = b'--x\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\n'
JSON_HEADERS = {"content-type": "application/json"}


def post_stream(client, path, headers, receive):
    """Call the ASGI app directly, because the test client sends a body whole. Return the status."""
    messages = []

    async def send(message):
        messages.append(message)

    encoded_headers = [(name.encode(), value.encode()) for name, value in headers.items()]
    scope = {"type": "http", "method": "POST", "path": path, "query_string": b""}
    client.portal.call(client.app, scope | {"headers": encoded_headers}, receive, send)
    return messages[0]["status"]


def send_endless_body(client, path, headers):
    """Return the status, and the number of chunks that the server read."""
    chunks = []

    async def receive():
        chunks.append(CHUNK if chunks else PART_HEADER)
        return {"type": "http.request", "body": chunks[-1], "more_body": True}

    return post_stream(client, path, headers, receive), len(chunks)


def test_abandoned_body_is_not_a_server_error(client):
    async def receive():
        return {"type": "http.disconnect"}

    assert post_stream(client, "/orders", {"idempotency-key": "key"}, receive) == 400


def test_body_declared_too_large_is_not_read(client):
    headers = JSON_HEADERS | {"content-length": str(MAX_JSON_BYTES + 1)}

    assert send_endless_body(client, "/auth/login", headers) == (413, 0)


@pytest.mark.parametrize(
    ("path", "headers", "max_bytes"),
    [
        ("/auth/login", JSON_HEADERS, MAX_JSON_BYTES),
        ("/messages/read-all", {"idempotency-key": "key"}, MAX_JSON_BYTES),
        ("/returns/photos", {"content-type": "multipart/form-data; boundary=x"}, MAX_UPLOAD_BYTES),
    ],
)
def test_chunked_body_is_read_only_up_to_the_limit(client, path, headers, max_bytes):
    status, chunk_count = send_endless_body(client, path, headers)

    assert status == 413
    assert chunk_count <= max_bytes // len(CHUNK) + 2
