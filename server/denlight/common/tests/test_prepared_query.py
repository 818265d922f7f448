from django.db import connection

from denlight.common.prepared_query import PreparedQuery
from tests.operations import roll_back_writes


def test_binds_parameters_by_name(db):
    query = PreparedQuery("SELECT %(first)s::text, %(second)s::text, %(first)s::text")

    assert query.fetch_rows(second="100%", first="it's") == [("it's", "100%", "it's")]


def test_runs_after_its_first_transaction_rolls_back(db):
    query = PreparedQuery("SELECT %(number)s::int")
    with roll_back_writes():
        query.fetch_rows(number=1)

    assert query.fetch_rows(number=2) == [(2,)]


def test_runs_on_a_new_connection(transactional_db):
    query = PreparedQuery("SELECT %(number)s::int")
    query.fetch_rows(number=1)

    connection.close()

    assert query.fetch_rows(number=2) == [(2,)]
