from django.urls import path

from denlight.deletion import views
from denlight.feed.invite_preview import InvitePreviewView
from denlight.packs.urls import MEMBER_PATH

urlpatterns = [
    path("invite-preview", InvitePreviewView.as_view()),
    path("packs/<uuid:pack_id>", views.PackView.as_view()),
    path("packs/<uuid:pack_id>/membership", views.MembershipView.as_view()),
    path("packs/<uuid:pack_id>/membership/household", views.MembershipHouseholdView.as_view()),
    path(MEMBER_PATH, views.MemberView.as_view()),
    path(f"{MEMBER_PATH}/household", views.MemberHouseholdView.as_view()),
]
