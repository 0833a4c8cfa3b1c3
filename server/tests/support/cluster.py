"""A PostgreSQL cluster of the tests' own, which they may stop. It listens on a Unix socket only."""

import os
import shutil
import signal
import subprocess
from contextlib import contextmanager, suppress
from pathlib import Path

import pytest


def find_program_directory():
    debian_programs = sorted(Path("/usr/lib/postgresql").glob("*/bin/initdb"))
    initdb = shutil.which("initdb") or next(reversed(debian_programs), None)
    if initdb is None:
        message = "initdb was not found: install PostgreSQL and add its bin directory to PATH"
        pytest.fail(message, pytrace=False)
    return Path(initdb).resolve().parent


def send_signal(process_ids, signal_number):
    for process_id in process_ids:
        with suppress(ProcessLookupError):
            os.kill(process_id, signal_number)


class Cluster:
    def __init__(self, directory):
        self.directory = Path(directory)
        self.url = f"postgresql://postgres@/postgres?host={directory}&port=5432"
        # PostgreSQL refuses to run as root.
        self.user = "postgres" if os.geteuid() == 0 else None
        if self.user:
            shutil.chown(directory, self.user)
        self.run_program("initdb", "--no-sync", "--auth=trust", "--username=postgres", "-E", "UTF8")

    def run_program(self, name, *arguments):
        command = [find_program_directory() / name, "--pgdata", self.directory, *arguments]
        subprocess.run(command, user=self.user, cwd=self.directory, check=True)

    def start(self):
        # Without fsync a commit still survives the end of every PostgreSQL process.
        options = f"-p 5432 -k {self.directory} -c listen_addresses= -c fsync=off"
        self.run_program("pg_ctl", "start", "--wait", "--log", "server.log", "--options", options)

    def stop(self, mode):
        self.run_program("pg_ctl", "stop", "--wait", "--mode", mode)

    @contextmanager
    def suspend_processes(self):
        """Make PostgreSQL hang: connections stay open, and nothing answers."""
        postmaster_id = int((self.directory / "postmaster.pid").read_text().split()[0])
        process_ids = [postmaster_id]
        try:
            send_signal(process_ids, signal.SIGSTOP)
            children = subprocess.check_output(["pgrep", "-P", str(postmaster_id)])
            process_ids += map(int, children.split())
            send_signal(process_ids, signal.SIGSTOP)
            yield
        finally:
            send_signal(process_ids, signal.SIGCONT)
