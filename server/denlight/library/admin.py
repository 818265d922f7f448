from typing import Any

from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest

from denlight.common.admin import ModerationAdmin, ReportQueueAdmin
from denlight.library import services
from denlight.library.models import ItemReport, LibraryItem


@admin.register(ItemReport)
class ItemReportAdmin(ReportQueueAdmin):
    actions = ["remove_items", "dismiss_reports"]
    fields = readonly_fields = (
        "title",
        "reason",
        "format_author",
        "reporter",
        "created_at",
        "body",
    )
    list_display = ["title", "reason", "format_author", "reporter", "created_at"]
    list_select_related = ["reporter"]

    @admin.action(description="Remove the reported items", permissions=["change"])
    def remove_items(self, request: HttpRequest, reports: QuerySet[ItemReport]) -> None:
        services.remove_items(item_ids=[report.item_id for report in reports])


@admin.register(LibraryItem)
class LibraryItemAdmin(ModerationAdmin):
    """Setting `removed_at` removes an item, and clearing it restores the item."""

    readonly_fields = ["title", "kind", "author", "summary", "supplies", "body", "blocks"]
    fields = [*readonly_fields, "removed_at"]
    list_display = ["title", "kind", "author", "rating_count", "created_at", "removed_at"]
    list_filter = ["kind", ("removed_at", admin.EmptyFieldListFilter)]
    list_select_related = ["author"]
    ordering = ["-created_at"]
    search_fields = ["title", "author__display_name"]

    def save_model(self, request: HttpRequest, obj: LibraryItem, form: Any, change: bool) -> None:
        # A full save would overwrite rating totals that changed during the request.
        obj.save(update_fields=["removed_at"])
