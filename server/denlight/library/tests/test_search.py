import pytest

from denlight.library.models import LibraryItem
from denlight.library.queries import PAGE_SIZE
from denlight.library.tests.support import create_item, get_page, put_item, search_titles

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize("query", ["PINATA", "piñ", "relay piñata", "bucket", "pinata' & !(:*"])
def test_search_matches_word_prefixes_in_any_case_or_accent(query):
    create_item(title="Piñata Relay")
    create_item(title="Knots", body="Tie a square knot.")

    assert search_titles(query=query) == ["Piñata Relay"]


def test_search_follows_an_edit():
    item = create_item(title="Knots")

    put_item(item.author, item.id, title="Lashings")

    assert search_titles(query="knots") == []
    assert search_titles(query="lashings") == ["Lashings"]


@pytest.mark.parametrize("parameters", [{"tag": "Game"}, {"noSupplies": "true"}])
def test_filter_leaves_out_other_items(parameters):
    create_item(title="Tag", tags=["Game"])
    create_item(title="Kites", tags=["Craft"], supplies=["Paper"])

    assert search_titles(**parameters) == ["Tag"]


def test_many_high_ratings_rank_above_one_perfect_rating():
    totals_by_title = {"Many": (47, 10), "One": (5, 1), "Unrated": (0, 0), "Low": (2, 2)}
    for title, (rating_sum, rating_count) in totals_by_title.items():
        items = LibraryItem.objects.filter(id=create_item(title=title).id)
        items.update(rating_sum=rating_sum, rating_count=rating_count)

    assert search_titles(sort="rating") == ["Many", "One", "Unrated", "Low"]


def test_second_page_continues_the_first():
    for index in range(PAGE_SIZE + 1):
        create_item(title=f"Item {index}")

    page = get_page(offset=get_page()["nextOffset"])

    assert [item["title"] for item in page["items"]] == ["Item 0"]
    assert page["nextOffset"] is None


def test_page_takes_one_query(django_assert_num_queries):
    for _ in range(3):
        create_item()

    with django_assert_num_queries(1):
        get_page(query="sock")


def test_a_search_covers_each_requested_kind():
    create_item(kind="activity", title="Flag Tag")
    create_item(kind="ceremony", title="Flag Opening")
    create_item(kind="runbook", title="Flag Retirement")

    assert search_titles(kinds=["activity", "ceremony"], query="flag") == [
        "Flag Opening",
        "Flag Tag",
    ]
