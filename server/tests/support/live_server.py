"""Serves the application on loopback, for tests whose client is another process or thread."""

import asyncio
import os
import socket
from contextlib import asynccontextmanager

import uvicorn


@asynccontextmanager
async def serve_app(app):
    """Yield the base URL. The server shares the tests' event loop, database and clock."""
    listener = socket.create_server(("127.0.0.1", 0))
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_config=None, ws="none"))
    task = asyncio.create_task(server.serve([listener]))
    try:
        yield f"http://127.0.0.1:{listener.getsockname()[1]}"
    finally:
        server.should_exit = True
        await task


async def run_program(command, *, source, variables):
    """Run `command` with `source` on its standard input, and return its standard output."""
    process = await asyncio.create_subprocess_exec(
        *command,
        stdin=asyncio.subprocess.PIPE,
        stdout=asyncio.subprocess.PIPE,
        stderr=asyncio.subprocess.PIPE,
        # Without the rest of the environment, no proxy setting applies.
        env={"PATH": os.environ["PATH"], **variables},
    )
    stdout, stderr = await process.communicate(source.encode())
    assert process.returncode == 0, stderr.decode()
    return stdout.decode()
