from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from threading import Barrier, BrokenBarrierError

from django.db import connection

from denlight.library.models import LibraryItem
from denlight.library.services import delete_library_data, rate_item
from denlight.library.tests.support import create_item, put_item
from tests.factories import UserFactory


def get_totals(item):
    item.refresh_from_db()
    return item.rating_sum, item.rating_count


def test_simultaneous_ratings_are_both_counted(transactional_db):
    item = create_item()
    barrier = Barrier(2, timeout=1)

    def delay_update(execute, sql, params, many, context):
        # Without the row lock, both threads arrive here with the same stale totals.
        if sql.startswith('UPDATE "library_libraryitem"'):
            with suppress(BrokenBarrierError):
                barrier.wait()
        return execute(sql, params, many, context)

    def submit_rating(user, stars):
        with connection.execute_wrapper(delay_update):
            rate_item(user=user, item_id=item.id, stars=stars)
        connection.close()

    with ThreadPoolExecutor() as executor:
        list(executor.map(submit_rating, UserFactory.create_batch(2), [5, 2]))

    assert get_totals(item) == (7, 2)


def test_edit_keeps_the_ratings(db):
    item = create_item()
    rate_item(user=UserFactory(), item_id=item.id, stars=4)

    put_item(item.author, item.id, title="Sock Toss, improved")

    assert get_totals(item) == (4, 1)


def test_deleting_a_user_subtracts_their_ratings(db):
    item = create_item()
    user = UserFactory()
    rate_item(user=user, item_id=item.id, stars=5)
    rate_item(user=UserFactory(), item_id=item.id, stars=2)

    delete_library_data(user=user)
    user.delete()

    assert get_totals(item) == (2, 1)


def test_deleting_a_user_deletes_only_their_items(db):
    item, other_item = create_item(), create_item()
    rate_item(user=other_item.author, item_id=item.id, stars=3)

    delete_library_data(user=item.author)

    assert list(LibraryItem.objects.all()) == [other_item]
