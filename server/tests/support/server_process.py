"""Runs the server's programs as real processes."""

import asyncio
import json
import os
import re
import subprocess
import sys
from contextlib import contextmanager
from pathlib import Path

import asyncpg
from httpx2 import Client
from sqlalchemy import NullPool
from sqlalchemy.ext.asyncio import create_async_engine
from websockets.sync.client import connect

from dealerlane.core.database import Session
from tests.support.api import Api
from tests.support.waiting import TIMEOUT_SECONDS, wait_until

SERVER_DIRECTORY = Path(__file__).parents[2]


def start_module(arguments, settings, **options):
    environment = os.environ | {"PYTHONPATH": str(SERVER_DIRECTORY.parent)} | settings
    command = [sys.executable, "-m", *arguments]
    return subprocess.Popen(command, cwd=SERVER_DIRECTORY, env=environment, text=True, **options)


def run_module(*arguments, **settings):
    """Return the exit code and stderr. `settings` are environment variables."""
    process = start_module(arguments, settings, stderr=subprocess.PIPE)
    _, stderr = process.communicate(timeout=TIMEOUT_SECONDS)
    return process.returncode, stderr


class RemoteApi(Api):
    """An `Api` whose server is another process, so it reaches the database by itself."""

    def __init__(self, client, database_url):
        super().__init__(client)
        self.engine = create_async_engine(
            "postgresql+asyncpg://",
            async_creator=lambda: asyncpg.connect(database_url),
            poolclass=NullPool,
        )

    def run_in_transaction(self, operation):
        async def run_and_commit():
            async with Session(self.engine, expire_on_commit=False) as session, session.begin():
                return await operation(session)

        return asyncio.run(run_and_commit())


class ServerProcess:
    def __init__(self, database_url, log_path):
        self.log_path = log_path
        self.client = Client(timeout=TIMEOUT_SECONDS, trust_env=False)
        arguments = ["uvicorn", "dealerlane.main:app", "--port", "0", "--log-level", "debug"]
        with log_path.open("w") as log:
            settings = {"DATABASE_URL": database_url}
            self.process = start_module(arguments, settings, stdout=log, stderr=log)

    def wait_until_started(self):
        match = wait_until(lambda: re.search(r"running on (\S+)", self.log_path.read_text()))
        self.client.base_url = match[1]

    def wait_until_recovered(self):
        wait_until(lambda: self.client.get("/health").is_success)

    def kill(self):
        self.process.kill()
        self.process.wait()

    def connect_user(self, user):
        """Return an `Api` that sends the requests of `user` to this process."""
        return Api(self.client, user.token, user.user)

    @contextmanager
    def open_socket(self, user):
        """Yield a function that returns the next frame, or raises TimeoutError."""
        url = str(self.client.base_url.copy_with(scheme="ws", path="/push"))
        with connect(url, proxy=None, open_timeout=TIMEOUT_SECONDS) as socket:

            def receive_frame(timeout=TIMEOUT_SECONDS):
                return json.loads(socket.recv(timeout))

            socket.send(json.dumps({"token": user.token}))
            assert receive_frame() == {"type": "ready"}
            yield receive_frame
