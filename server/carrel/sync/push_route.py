"""Bounds the memory that push bodies take.

FastAPI parses a JSON body before it runs any dependency, for any number of requests at once, and
the parsed form of a body of tiny elements is over 20 times its size.
"""

import json
import re
from collections.abc import Callable, Coroutine
from contextlib import nullcontext
from itertools import islice
from typing import Any

from anyio import Semaphore, SpooledTemporaryFile
from fastapi import HTTPException, Request, Response, status
from fastapi.routing import APIRoute

from carrel.auth.dependencies import require_signed_token
from carrel.limits import MAX_JSON_BODY_BYTES, MAX_PUSH_JSON_TOKEN_COUNT

MAX_CONCURRENT_LARGE_PUSHES = 3
# A string, a comma or an opening bracket. The closing quote is optional, which keeps the scan
# of an unterminated string linear.
JSON_TOKEN = re.compile(r'"(?:[^"\\]++|\\.)*+"?|[,\[{]', re.DOTALL)

RouteHandler = Callable[[Request], Coroutine[Any, Any, Response]]


class BufferedPushRequest(Request):
    def __init__(self, request: Request, content: bytes) -> None:
        super().__init__(request.scope, request.receive)
        self._content = content

    async def body(self) -> bytes:
        return self._content

    async def json(self) -> Any:
        text = self._content.decode(errors="surrogatepass")
        if any(islice(JSON_TOKEN.finditer(text), MAX_PUSH_JSON_TOKEN_COUNT, None)):
            raise HTTPException(
                status.HTTP_413_CONTENT_TOO_LARGE,
                f"the body's JSON token count exceeds limit={MAX_PUSH_JSON_TOKEN_COUNT}",
            )
        return json.loads(text)


class PushRoute(APIRoute):
    """A large body waits on disk for the semaphore, so a slow upload never holds it."""

    def get_route_handler(self) -> RouteHandler:
        handle_request = super().get_route_handler()

        async def handle_push(request: Request) -> Response:
            await require_signed_token(request)
            semaphore: Semaphore = request.app.state.large_push_semaphore
            async with SpooledTemporaryFile[bytes](max_size=MAX_JSON_BODY_BYTES) as file:
                async for chunk in request.stream():
                    await file.write(chunk)
                is_large = await file.tell() > MAX_JSON_BODY_BYTES
                await file.seek(0)
                async with semaphore if is_large else nullcontext():
                    return await handle_request(BufferedPushRequest(request, await file.read()))

        return handle_push
