from typing import TYPE_CHECKING, Any

from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest
from django.urls import reverse
from django.utils import timezone
from django.utils.html import format_html

from denlight.common.models import Report

# ModelAdmin is generic only in its type stubs.
if TYPE_CHECKING:
    ModelAdmin = admin.ModelAdmin[Any]
else:
    ModelAdmin = admin.ModelAdmin


class ModerationAdmin(ModelAdmin):
    def has_add_permission(self, request: HttpRequest) -> bool:
        return False


class ReportQueueAdmin(ModerationAdmin):
    """The queue of unresolved reports, oldest first."""

    list_filter = ["reason"]
    ordering = ["created_at"]

    def get_queryset(self, request: HttpRequest) -> QuerySet[Report]:
        return super().get_queryset(request).filter(resolved_at__isnull=True)

    @admin.display(description="Author")
    def format_author(self, report: Report) -> str:
        if report.author_id is None:
            return "Built in"
        url = reverse("admin:accounts_user_changelist", query={"q": report.author_id})
        return format_html('<a href="{}">{}</a>', url, report.author_label)

    @admin.action(description="Dismiss the reports and keep the content", permissions=["change"])
    def dismiss_reports(self, request: HttpRequest, reports: QuerySet[Report]) -> None:
        reports.update(resolved_at=timezone.now())
