"""The API as a real process, with a Redis and a route to PostgreSQL that a test can interrupt."""

import os
import select
import shlex
import signal
import socket
import subprocess
import sys
import time
from configparser import ConfigParser
from contextlib import contextmanager, suppress
from socketserver import BaseRequestHandler, ThreadingTCPServer
from threading import Event

import requests
from django.conf import settings
from websockets.sync.client import connect

from tests.clients import VERSION_HEADERS

HOST = "127.0.0.1"
TIMEOUT_SECONDS = 30
# Below the Redis timeout, so that a request which waits for a frozen Redis fails its test.
REQUEST_TIMEOUT_SECONDS = settings.REDIS_OPTIONS["socket_timeout"] - 1


def find_free_port():
    with socket.create_server((HOST, 0)) as listener:
        return listener.getsockname()[1]


def is_listening(port):
    with socket.socket() as client:
        return client.connect_ex((HOST, port)) == 0


def wait_until(condition):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        assert time.monotonic() < deadline, f"The condition was false for {TIMEOUT_SECONDS} s."
        time.sleep(0.01)


class RedisProcess:
    """Persists nothing, so a restart loses every socket group."""

    def __init__(self):
        self.port = find_free_port()
        self.url = f"redis://{HOST}:{self.port}"

    def start_process(self):
        command = ["redis-server", "--bind", HOST, "--port", str(self.port), "--save", ""]
        self.process = subprocess.Popen(command, stdout=subprocess.DEVNULL)
        wait_until(lambda: is_listening(self.port))

    def stop_process(self):
        self.process.kill()
        self.process.wait()

    @contextmanager
    def freeze_process(self):
        self.process.send_signal(signal.SIGSTOP)
        try:
            yield
        finally:
            self.process.send_signal(signal.SIGCONT)


class DatabaseProxy(ThreadingTCPServer):
    """Forwards TCP connections to PostgreSQL, which other tests use at the same time."""

    daemon_threads = True

    def __init__(self, target_address):
        super().__init__((HOST, 0), ForwardingHandler)
        self.target_address = target_address
        self.clients = []
        self.is_available = True
        self.forwarding_enabled = Event()
        self.forwarding_enabled.set()

    @contextmanager
    def interrupt_connections(self):
        """Drops the open connections and each new one, as a restarting PostgreSQL does."""
        self.is_available = False
        for client in self.clients:
            with suppress(OSError):
                client.shutdown(socket.SHUT_RDWR)
        try:
            yield
        finally:
            self.is_available = True

    @contextmanager
    def freeze_connections(self):
        """Accepts connections and data but forwards nothing, as a frozen PostgreSQL's host does."""
        self.forwarding_enabled.clear()
        try:
            yield
        finally:
            self.forwarding_enabled.set()


class ForwardingHandler(BaseRequestHandler):
    def handle(self):
        if not self.server.is_available:
            return
        self.server.clients.append(self.request)
        with socket.create_connection(self.server.target_address) as target, suppress(OSError):
            peers = {self.request: target, target: self.request}
            while True:
                [source, *_], _, _ = select.select(list(peers), [], [])
                if not (data := source.recv(65536)):
                    return
                self.server.forwarding_enabled.wait()
                peers[source].sendall(data)


@contextmanager
def run_api(*, database_url, redis_url):
    """Runs the command of the example systemd unit on a free port."""
    unit = ConfigParser(interpolation=None, strict=False)
    unit.read(settings.BASE_DIR / "deploy" / "denlight-api.service")
    _, *arguments = shlex.split(unit["Service"]["ExecStart"])
    port = find_free_port()
    environment = {
        **os.environ,
        "DATABASE_URL": database_url,
        "DJANGO_SETTINGS_MODULE": "denlight.config.settings",
        "PUBLIC_ORIGIN": f"http://{HOST}:{port}",
        "REDIS_URL": redis_url,
    }
    command = [sys.executable, "-m", "uvicorn", *arguments, "--port", str(port)]
    with subprocess.Popen(command, cwd=settings.BASE_DIR, env=environment) as process:
        try:
            wait_until(lambda: is_listening(port))
            yield Api(process, port)
        finally:
            process.kill()


class Api:
    def __init__(self, process, port):
        self.process = process
        self.port = port

    def send_request(self, method, path, token=None, **options):
        url = f"http://{HOST}:{self.port}{path}"
        headers = {**build_headers(token), **options.pop("headers", {})}
        return requests.request(
            method, url, headers=headers, timeout=REQUEST_TIMEOUT_SECONDS, **options
        )

    def open_socket(self, token):
        return connect(
            f"ws://{HOST}:{self.port}/socket", additional_headers=build_headers(token), proxy=None
        )


def build_headers(token):
    return {**VERSION_HEADERS, "Authorization": f"Bearer {token}"} if token else VERSION_HEADERS
