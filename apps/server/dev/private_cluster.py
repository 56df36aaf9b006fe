"""A PostgreSQL cluster in a temporary directory, which a test can stop and start."""

import os
import shutil
import subprocess
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Literal

from dev.server_thread import find_free_port


def find_binary_directory() -> Path:
    """Return the directory of the server's programs, which Debian keeps out of PATH."""
    candidates = sorted(Path("/usr/lib/postgresql").glob("*/bin"), reverse=True)
    if shutil.which("pg_config"):
        output = subprocess.check_output(["pg_config", "--bindir"], text=True)
        candidates.insert(0, Path(output.strip()))
    if initdb_path := shutil.which("initdb"):
        candidates.append(Path(initdb_path).parent)
    for directory in candidates:
        if (directory / "initdb").exists():
            return directory
    raise RuntimeError("initdb was not found: install the PostgreSQL server and add it to PATH")


class PrivateCluster:
    def __init__(self, directory: Path) -> None:
        self.directory = directory
        self.binary_directory = find_binary_directory()
        # PostgreSQL refuses to run as root.
        self.user = "postgres" if os.geteuid() == 0 else None
        self.port = find_free_port()
        self.database_url = f"postgresql://corbel@127.0.0.1:{self.port}/postgres"

    def initialize_data(self) -> None:
        if self.user:
            shutil.chown(self.directory, self.user)
        options = ["--username=corbel", "--auth=trust", "--encoding=UTF8", "--no-locale"]
        self.run_program("initdb", *options, "--no-sync")

    def start_server(self) -> None:
        options = f"-h 127.0.0.1 -p {self.port} -c unix_socket_directories='' -c fsync=off"
        self.run_program("pg_ctl", "--log=server.log", f"--options={options}", "start")

    def stop_server(self, mode: Literal["fast", "immediate"]) -> None:
        """Stop the server. After mode="immediate", the next start runs crash recovery."""
        if (self.directory / "data" / "postmaster.pid").exists():
            self.run_program("pg_ctl", f"--mode={mode}", "stop")

    def run_program(self, name: str, *arguments: str) -> None:
        command = [str(self.binary_directory / name), "--pgdata=data", *arguments]
        subprocess.run(command, cwd=self.directory, user=self.user, check=True)


@contextmanager
def run_private_cluster() -> Iterator[PrivateCluster]:
    with TemporaryDirectory() as directory:
        cluster = PrivateCluster(Path(directory))
        cluster.initialize_data()
        try:
            cluster.start_server()
            yield cluster
        finally:
            cluster.stop_server("immediate")
