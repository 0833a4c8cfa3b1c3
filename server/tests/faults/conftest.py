"""These tests run two Uvicorn processes on a PostgreSQL cluster of their own."""

from tempfile import TemporaryDirectory

import pytest

from tests.support.cluster import Cluster
from tests.support.server_process import RemoteApi, ServerProcess, run_module


@pytest.fixture(scope="session")
def cluster():
    # Not under pytest's directory, which the postgres user cannot enter.
    with TemporaryDirectory() as directory:
        cluster = Cluster(directory)
        cluster.start()
        try:
            assert run_module("dealerlane.cli", "migrate", DATABASE_URL=cluster.url) == (0, "")
            yield cluster
        finally:
            cluster.stop("immediate")


@pytest.fixture(scope="session")
def start_servers(cluster, tmp_path_factory):
    all_servers = []

    def start(server_count):
        paths = [tmp_path_factory.mktemp("server") / "server.log" for _ in range(server_count)]
        servers = [ServerProcess(cluster.url, path) for path in paths]
        all_servers.extend(servers)
        for server in servers:
            server.wait_until_started()
        return servers

    yield start
    for server in all_servers:
        server.kill()
        server.client.close()


@pytest.fixture(scope="session")
def servers(start_servers):
    return start_servers(2)


@pytest.fixture
def api(cluster, servers):
    """Calls the first server. `company`, `dealer` and the other shared fixtures build on it."""
    remote_api = RemoteApi(servers[0].client, cluster.url)
    remote_api.clear_database()
    for server in servers:
        server.wait_until_recovered()
    return remote_api
