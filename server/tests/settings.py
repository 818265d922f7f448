"""The production settings, pointed at the local PostgreSQL and Redis."""

import os

os.environ.setdefault("DATABASE_URL", "postgres://localhost/denlight_dev")
os.environ.setdefault("REDIS_URL", "redis://localhost:6379")
os.environ["SECRET_KEY"] = "a-secret-key-that-only-the-test-suite-uses-0123456789"
os.environ["PUBLIC_ORIGIN"] = "http://testserver"
os.environ["OPERATOR_EMAIL"] = "support@denlight.example"
# The process id isolates simultaneous test runs.
os.environ["REDIS_KEY_PREFIX"] = f"denlight-test-{os.getpid()}"

from denlight.config.settings import *  # noqa: F403
from denlight.config.settings import DATABASES

DATABASES["default"]["TEST"] = {"NAME": f"denlight_test_{os.getpid()}"}
# A connection that a socket thread keeps open would prevent dropping the test database.
DATABASES["default"]["CONN_MAX_AGE"] = 0
DATABASES["default"]["OPTIONS"]["options"] += " -c synchronous_commit=off"
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
