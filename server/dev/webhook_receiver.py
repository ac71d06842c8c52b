"""A webhook receiver that shows what it gets and answers as it is told.

POST /hooks/NAME receives a webhook, GET /hooks/NAME lists what arrived, and PUT /hooks/NAME with
`{"statusCode": 500}` or `{"delaySeconds": 20}` sets the answer. / is a page for all three.
"""

import asyncio
import os
import re
from collections import defaultdict, deque
from contextlib import suppress
from dataclasses import dataclass, field
from datetime import UTC, datetime
from pathlib import Path

from aiohttp import web
from jinja2 import Template
from pydantic import Field, ValidationError

from dropline.core.schemas import RequestSchema, Schema

RECEIVER_PORT = int(os.environ.get("RECEIVER_PORT", "8001"))
RECEIVER_URL = f"http://127.0.0.1:{RECEIVER_PORT}"
PAGE_TEMPLATE = Template(Path(__file__).with_suffix(".html").read_text(), autoescape=True)
MAX_KEPT_REQUESTS = 10_000


class Answer(RequestSchema):
    status_code: int = Field(200, ge=200, le=599)
    delay_seconds: float = Field(0, ge=0)
    headers: dict[str, str] = Field(default_factory=dict)
    text: str | None = None


class ReceivedRequest(Schema):
    path: str
    headers: dict[str, str]
    body: str
    status_code: int
    received_at: datetime

    def get_event_type(self) -> str:
        match = re.search(r'"type":"([^"]+)"', self.body)
        return match[1] if match else "unknown"


class ReceivedRequestList(Schema):
    items: list[ReceivedRequest]


@dataclass
class Hook:
    answer: Answer = field(default_factory=Answer)
    requests: deque[ReceivedRequest] = field(
        default_factory=lambda: deque(maxlen=MAX_KEPT_REQUESTS)
    )


class WebhookReceiver:
    def __init__(self) -> None:
        self.hooks: defaultdict[str, Hook] = defaultdict(Hook)
        self._is_released = asyncio.Event()
        self.app = web.Application()
        self.app.on_shutdown.append(self._release_requests)
        self.app.router.add_get("/", self._render_page)
        self.app.router.add_post("/hooks/{name}", self._receive_webhook)
        self.app.router.add_get("/hooks/{name}", self._list_requests)
        self.app.router.add_put("/hooks/{name}", self._set_answer)

    async def _receive_webhook(self, request: web.Request) -> web.Response:
        hook = self.hooks[request.match_info["name"]]
        answer = hook.answer
        hook.requests.append(
            ReceivedRequest(
                path=request.raw_path,
                headers={name.lower(): value for name, value in request.headers.items()},
                body=await request.text(),
                status_code=answer.status_code,
                received_at=datetime.now(UTC),
            )
        )
        with suppress(TimeoutError):
            await asyncio.wait_for(self._is_released.wait(), answer.delay_seconds)
        text = answer.text or f"The receiver answered {answer.status_code}"
        return web.Response(status=answer.status_code, text=text, headers=answer.headers)

    async def _release_requests(self, _: web.Application) -> None:
        """Answer the delayed requests at once, so that they do not hold up the shutdown."""
        self._is_released.set()

    async def _list_requests(self, request: web.Request) -> web.Response:
        items = list(self.hooks[request.match_info["name"]].requests)
        return web.json_response(text=ReceivedRequestList(items=items).model_dump_json())

    async def _set_answer(self, request: web.Request) -> web.Response:
        try:
            answer = Answer.model_validate_json(await request.read())
        except ValidationError as error:
            return web.Response(status=422, text=str(error))
        self.hooks[request.match_info["name"]].answer = answer
        return web.Response(status=204)

    async def _render_page(self, request: web.Request) -> web.Response:
        html = PAGE_TEMPLATE.render(hooks=self.hooks, origin=request.url.origin())
        return web.Response(text=html, content_type="text/html")


def main() -> None:
    receiver = WebhookReceiver()
    # The demo data's endpoint is on the page before its first event.
    receiver.hooks["demo"] = Hook()
    web.run_app(receiver.app, host="127.0.0.1", port=RECEIVER_PORT, print=None)


if __name__ == "__main__":
    main()
