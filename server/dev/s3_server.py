"""An in-memory S3 server on loopback, for tests and benchmarks."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager

import httpx2
from moto.server import ThreadedMotoServer


@contextmanager
def run_s3_server() -> Iterator[str]:
    """Yield the endpoint URL of a server that has the bucket of `build_settings`."""
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    server = ThreadedMotoServer("127.0.0.1", port=0, verbose=False)
    server.start()
    try:
        url = "http://{}:{}".format(*server.get_host_and_port())
        httpx2.put(f"{url}/mileward").raise_for_status()
        yield url
    finally:
        server.stop()
