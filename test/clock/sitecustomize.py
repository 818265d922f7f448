"""Replaces time.sleep, whose clock_nanosleep call fails with EINVAL under libfaketime 0.9.10."""

import select
import time


def sleep_with_select(seconds: float) -> None:
    select.select([], [], [], seconds)


time.sleep = sleep_with_select
