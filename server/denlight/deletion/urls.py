from django.urls import path

from denlight.deletion import views
from denlight.deletion.account_views import AccountView, AppleNoticeView
from denlight.packs.urls import MEMBER_PATH

urlpatterns = [
    path("auth/apple/notifications", AppleNoticeView.as_view()),
    path("me/account", AccountView.as_view()),
    path("packs/<uuid:pack_id>", views.PackView.as_view()),
    path("packs/<uuid:pack_id>/household-removals", views.HouseholdRemovalView.as_view()),
    path("packs/<uuid:pack_id>/membership", views.MembershipView.as_view()),
    path(MEMBER_PATH, views.MemberView.as_view()),
]
