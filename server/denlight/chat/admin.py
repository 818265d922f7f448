from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest

from denlight.chat.messaging import remove_reported_messages
from denlight.chat.models import MessageReport
from denlight.common.admin import ReportQueueAdmin


@admin.register(MessageReport)
class MessageReportAdmin(ReportQueueAdmin):
    actions = ["remove_messages", "dismiss_reports"]
    fields = readonly_fields = ("reason", "sender", "body", "reporter", "created_at")
    list_display = ["reason", "sender", "body", "reporter", "created_at"]
    list_select_related = ["sender", "reporter"]

    @admin.action(description="Delete the reported messages", permissions=["change"])
    def remove_messages(self, request: HttpRequest, reports: QuerySet[MessageReport]) -> None:
        remove_reported_messages(reports=reports)
