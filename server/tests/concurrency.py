from concurrent.futures import ThreadPoolExecutor, wait

from django.db import connection, transaction


def is_blocking_another_connection():
    with connection.cursor() as cursor:
        cursor.execute(
            "SELECT 1 FROM pg_locks"
            " WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
        )
        return cursor.fetchone() is not None


def run_interleaved(first_request, second_request):
    """Leaves `first_request` uncommitted until `second_request` waits for a lock or finishes."""

    def run_second_request():
        try:
            return second_request()
        finally:
            connection.close()

    with ThreadPoolExecutor() as executor, transaction.atomic():
        first_result = first_request()
        second_future = executor.submit(run_second_request)
        while not (second_future.done() or is_blocking_another_connection()):
            wait([second_future], timeout=0.01)
    return first_result, second_future.result()
