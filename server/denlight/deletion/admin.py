from typing import Any

from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest

from denlight.accounts.models import User
from denlight.accounts.services import suspend_user
from denlight.common.admin import ModerationAdmin
from denlight.deletion.accounts import force_delete_account, list_successions
from denlight.packs.models import Member


@admin.register(User)
class AccountAdmin(ModerationAdmin):
    """The app's accounts. Moderators are managed with manage.py."""

    actions = ["suspend_accounts", "reinstate_accounts"]
    fields = readonly_fields = ("id", "display_name", "is_active", "created_at", "format_packs")
    list_display = ["id", "display_name", "is_active", "created_at"]
    list_filter = ["is_active"]
    ordering = ["-created_at"]
    search_fields = ["id", "display_name"]
    search_help_text = "The account ID that the app shows in Settings, or a display name"

    def get_queryset(self, request: HttpRequest) -> QuerySet[User]:
        return super().get_queryset(request).filter(is_staff=False)

    @admin.display(description="Packs")
    def format_packs(self, user: User) -> str:
        members = Member.active.filter(user=user).select_related("pack")
        return "\n".join(f"Pack {member.pack.number}: {member.role}" for member in members)

    @admin.action(description="Suspend the accounts", permissions=["change"])
    def suspend_accounts(self, request: HttpRequest, users: QuerySet[User]) -> None:
        for user in users:
            suspend_user(user=user)

    @admin.action(description="Reinstate the accounts", permissions=["change"])
    def reinstate_accounts(self, request: HttpRequest, users: QuerySet[User]) -> None:
        users.update(is_active=True)

    def get_deleted_objects(self, objs: Any, request: HttpRequest) -> Any:
        """Has the confirmation page list each account, and the outcome for packs that it leads."""
        lines: list[str | list[str]] = []
        for user in objs:
            outcomes = [_format_succession(*pair) for pair in list_successions(user=user)]
            lines += [f"{user} ({user.id})", outcomes]
        return lines, {"accounts": len(objs)}, set(), []

    def delete_model(self, request: HttpRequest, obj: User) -> None:
        force_delete_account(user=obj)

    def delete_queryset(self, request: HttpRequest, queryset: QuerySet[User]) -> None:
        for user in queryset:
            force_delete_account(user=user)


def _format_succession(leader: Member, successor: Member | None) -> str:
    if successor:
        return f"{successor.user} becomes the leader of Pack {leader.pack.number}."
    return f"Pack {leader.pack.number} has no other leader or co-leader, and is deleted too."
