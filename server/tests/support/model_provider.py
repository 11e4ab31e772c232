"""A loopback server that speaks the wire format of OpenAI's chat completions."""

import json
import threading
from contextlib import contextmanager
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer

DONE = "data: [DONE]\n\n"


def format_event(payload):
    return f"data: {json.dumps(payload)}\n\n"


def format_chunk(*, finish_reason=None, **delta):
    return format_event({"choices": [{"index": 0, "delta": delta, "finish_reason": finish_reason}]})


STOP = format_chunk(finish_reason="stop")


class ProviderHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        self.server.requests.append({"path": self.path, "headers": self.headers, "body": body})
        responses = self.server.responses
        status_code, text = responses.pop(0) if len(responses) > 1 else responses[0]
        self.send_response(status_code)
        is_stream = status_code == 200
        self.send_header("Content-Type", "text/event-stream" if is_stream else "application/json")
        self.send_header("retry-after-ms", "1")
        self.end_headers()
        self.wfile.write(text.encode())
        self.server.may_close.wait()

    def log_message(self, *arguments):
        pass


@contextmanager
def run_model_provider():
    """Yield a server that sends its `responses`, as (status_code, text), and repeats the last."""
    with ThreadingHTTPServer(("127.0.0.1", 0), ProviderHandler) as server:
        server.requests = []
        server.may_close = threading.Event()
        server.may_close.set()
        server.base_url = f"http://127.0.0.1:{server.server_port}/v1"
        threading.Thread(target=server.serve_forever, args=[0.01]).start()
        try:
            yield server
        finally:
            server.may_close.set()
            server.shutdown()
