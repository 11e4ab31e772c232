import socket
from contextlib import contextmanager
from threading import Thread

import uvicorn


@contextmanager
def serve_app(app):
    """Run app under uvicorn in a thread, and yield its loopback URL."""
    server = uvicorn.Server(uvicorn.Config(app, log_config=None, timeout_graceful_shutdown=5))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        thread = Thread(target=server.run, args=([listener],))
        thread.start()
        try:
            yield f"http://127.0.0.1:{listener.getsockname()[1]}"
        finally:
            server.should_exit = True
            thread.join()
