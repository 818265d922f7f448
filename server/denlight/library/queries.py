"""Reads of the library. `user_id` is None for a caller without an account."""

from typing import Any
from uuid import UUID

from django.db import models
from django.db.models import OuterRef, Q, QuerySet, Subquery
from django.shortcuts import get_object_or_404

from denlight.accounts.models import User
from denlight.library.models import HiddenAuthor, LibraryItem, Rating
from denlight.library.search import build_search_query, split_words

PAGE_SIZE = 20


class ItemSort(models.TextChoices):
    RATING = "rating"
    NEWEST = "newest"


ORDERINGS: dict[str, list[str]] = {
    ItemSort.RATING: ["-rating_score", "-created_at", "id"],
    ItemSort.NEWEST: ["-created_at", "id"],
}


def get_item(*, user_id: UUID | None, item_id: UUID) -> LibraryItem:
    return get_object_or_404(_select_items(user_id), id=item_id)


def search_items(
    *,
    user_id: UUID | None,
    kinds: list[str],
    sort: str,
    query: str = "",
    tag: str = "",
    no_supplies: bool = False,
    offset: int = 0,
) -> dict[str, Any]:
    """Returns one page of other authors' items. The app lists built-in and own items itself."""
    items = _select_listings(user_id).filter(kind__in=kinds, author__isnull=False)
    if user_id:
        hidden_author_ids = HiddenAuthor.objects.filter(user_id=user_id).values("author_id")
        items = items.exclude(author_id=user_id).exclude(author_id__in=hidden_author_ids)
    if words := split_words(query):
        items = items.filter(search_vector=build_search_query(words))
    if tag:
        items = items.filter(tags__contains=[tag])
    if no_supplies:
        items = items.filter(supplies=[])
    # One extra row shows whether a next page exists, without counting every match.
    rows = list(items.order_by(*ORDERINGS[sort])[offset : offset + PAGE_SIZE + 1])
    next_offset = offset + PAGE_SIZE if len(rows) > PAGE_SIZE else None
    return {"items": rows[:PAGE_SIZE], "next_offset": next_offset}


def load_overview(*, user_id: UUID | None) -> dict[str, Any]:
    items = _select_listings(user_id)
    return {
        "built_in_items": items.filter(author__isnull=True),
        "own_items": items.filter(author_id=user_id) if user_id else [],
        "hidden_authors": User.objects.filter(hidden_by__user_id=user_id) if user_id else [],
    }


def _select_items(user_id: UUID | None) -> QuerySet[LibraryItem]:
    own_ratings = Rating.objects.filter(Q(item=OuterRef("id"), user_id=user_id))
    return (
        LibraryItem.objects.filter(removed_at__isnull=True)
        .select_related("author")
        .defer("search_vector")
        .annotate(own_stars=Subquery(own_ratings.values("stars")))
    )


def _select_listings(user_id: UUID | None) -> QuerySet[LibraryItem]:
    return _select_items(user_id).defer("body", "blocks")
