from collections.abc import Mapping, Sequence
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import F, OuterRef, Q, QuerySet, Subquery
from django.forms import model_to_dict
from django.shortcuts import get_object_or_404
from django.utils import timezone

from denlight.accounts.models import User
from denlight.common.errors import ApiError
from denlight.common.limits import MAX_SHARED_ITEMS_PER_USER
from denlight.common.serializers import list_block_notes
from denlight.common.word_filter import check_words
from denlight.library.models import HiddenAuthor, ItemReport, LibraryItem, Rating
from denlight.library.search import build_search_vector


def save_item(*, item_id: UUID, author: User | None, content: Mapping[str, Any]) -> None:
    """Creates or updates the author's item. An id that another author holds fails the insert."""
    values = {**content, "search_vector": build_search_vector(content)}
    LibraryItem.objects.update_or_create(id=item_id, author=author, defaults=values)


@transaction.atomic
def share_item(*, user: User, item_id: UUID, content: Mapping[str, Any]) -> None:
    check_words(*_list_texts(content))
    item = LibraryItem.objects.select_for_update().filter(id=item_id).first()
    if item and item.author_id != user.id:
        raise ApiError(403, "author_required", f"Item {item_id} has another author.")
    if item and item.removed_at:
        raise ApiError(403, "item_removed", f"A moderator removed item {item_id}.")
    if not item and user.library_items.count() >= MAX_SHARED_ITEMS_PER_USER:
        raise ApiError(
            409, "item_limit", f"An account shares at most {MAX_SHARED_ITEMS_PER_USER} items."
        )
    if not item:
        # Removing an item has no effect while it is withdrawn, so its reports return with it.
        ItemReport.objects.filter(item_id=item_id).update(resolved_at=None)
    save_item(item_id=item_id, author=user, content=content)


def withdraw_item(*, user: User, item_id: UUID) -> None:
    """Deletes the item if `user` wrote it. Repeating the call succeeds."""
    user.library_items.filter(id=item_id, removed_at__isnull=True).delete()


@transaction.atomic
def rate_item(*, user: User, item_id: UUID, stars: int) -> None:
    item = _lock_item(item_id)
    if item.author_id == user.id:
        raise ApiError(403, "own_item", "An author cannot rate their own item.")
    rating, is_new = item.ratings.get_or_create(user=user, defaults={"stars": stars})
    if is_new:
        item.rating_count += 1
        item.rating_sum += stars
    else:
        item.rating_sum += stars - rating.stars
        rating.stars = stars
        rating.save(update_fields=["stars"])
    item.save(update_fields=["rating_count", "rating_sum"])


@transaction.atomic
def report_item(*, user: User, item_id: UUID, reason: str) -> None:
    """Reopens the user's report of the same text. An edited item gets a separate report."""
    item = _lock_item(item_id)
    author_label = item.author.format_report_label() if item.author else ""
    item.reports.update_or_create(
        author_id=item.author_id,
        body="\n\n".join(_list_texts(model_to_dict(item))),
        reporter=user,
        create_defaults={"author_label": author_label, "reason": reason, "title": item.title},
        defaults={"reason": reason, "resolved_at": None},
    )


@transaction.atomic
def remove_items(*, item_ids: Sequence[UUID]) -> None:
    LibraryItem.objects.filter(id__in=item_ids).update(removed_at=timezone.now())
    open_reports = ItemReport.objects.filter(item_id__in=item_ids, resolved_at=None)
    open_reports.update(resolved_at=timezone.now())


def hide_author(*, user: User, author_id: UUID) -> None:
    HiddenAuthor.objects.get_or_create(
        user=user, author=get_object_or_404(_select_authors(), id=author_id)
    )


def unhide_author(*, user: User, author_id: UUID) -> None:
    HiddenAuthor.objects.filter(user=user, author_id=author_id).delete()


@transaction.atomic
def delete_library_data(*, user: User) -> None:
    """Deletes the user's items and ratings, and subtracts the ratings from the items' totals."""
    ratings = Rating.objects.filter(user=user)
    is_rated = Q(id__in=ratings.values("item_id"))
    # Locking in id order keeps two simultaneous deletions from deadlocking.
    affected_items = LibraryItem.objects.filter(is_rated | Q(author=user)).order_by("id")
    locked_ids = list(affected_items.select_for_update().values_list("id", flat=True))
    own_stars = Subquery(ratings.filter(item=OuterRef("id")).values("stars"))
    LibraryItem.objects.filter(is_rated, id__in=locked_ids).update(
        rating_sum=F("rating_sum") - own_stars, rating_count=F("rating_count") - 1
    )
    ratings.filter(item_id__in=locked_ids).delete()
    user.library_items.all().delete()


def _list_texts(content: Mapping[str, Any]) -> list[str]:
    return [
        content["title"],
        content["summary"],
        *content["tags"],
        *content["supplies"],
        content["body"],
        *(
            text
            for block in content["blocks"]
            for text in (block["title"], *list_block_notes(block))
        ),
    ]


def _lock_item(item_id: UUID) -> LibraryItem:
    items = LibraryItem.objects.select_for_update(no_key=True)
    return get_object_or_404(items, id=item_id, removed_at__isnull=True)


def _select_authors() -> QuerySet[User]:
    return User.objects.filter(library_items__isnull=False).distinct()
