from threading import Thread
from urllib.parse import quote

import pytest
from django.db import connection

from tests.clients import create_token
from tests.outages.processes import HOST, DatabaseProxy, RedisProcess, run_api


@pytest.fixture(scope="package")
def redis():
    redis = RedisProcess()
    redis.start_process()
    yield redis
    redis.stop_process()


@pytest.fixture(scope="package")
def database_proxy(django_db_setup):
    database = connection.settings_dict
    with DatabaseProxy((database["HOST"], database["PORT"] or 5432)) as proxy:
        Thread(target=proxy.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield proxy
        proxy.shutdown()


@pytest.fixture(scope="package")
def database_url(database_proxy):
    database = connection.settings_dict
    login = f"{quote(database['USER'], safe='')}:{quote(database['PASSWORD'], safe='')}"
    return f"postgres://{login}@{HOST}:{database_proxy.server_address[1]}/{database['NAME']}"


@pytest.fixture(scope="package")
def api(database_url, redis):
    with run_api(database_url=database_url, redis_url=redis.url) as api:
        yield api


@pytest.fixture
def token(transactional_db, leader):
    return create_token(leader.user)
