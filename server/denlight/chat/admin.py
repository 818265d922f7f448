from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest

from denlight.chat.messaging import remove_reported_messages
from denlight.chat.models import MessageReport
from denlight.common.admin import ReportQueueAdmin


@admin.register(MessageReport)
class MessageReportAdmin(ReportQueueAdmin):
    actions = ["remove_messages", "dismiss_reports"]
    fields = readonly_fields = ("reason", "format_author", "body", "reporter", "created_at")
    list_display = fields
    list_select_related = ["reporter"]

    @admin.action(description="Delete the reported messages", permissions=["change"])
    def remove_messages(self, request: HttpRequest, reports: QuerySet[MessageReport]) -> None:
        remove_reported_messages(reports=reports)
