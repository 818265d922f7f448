from django.urls import path

from denlight.households import den_views, unregistered_views, views
from denlight.packs.urls import MEMBER_PATH

HOUSEHOLD_PATH = "packs/<uuid:pack_id>/households/<uuid:household_id>"

urlpatterns = [
    path("packs", views.PackListView.as_view()),
    path("packs/<uuid:pack_id>/membership/dens", den_views.MembershipDensView.as_view()),
    path(f"{MEMBER_PATH}/dens", den_views.MemberDensView.as_view()),
    path(f"{MEMBER_PATH}/position", den_views.MemberPositionView.as_view()),
    path("join", views.JoinView.as_view()),
    path(HOUSEHOLD_PATH, unregistered_views.UnregisteredHouseholdView.as_view()),
    path(f"{HOUSEHOLD_PATH}/member", unregistered_views.HouseholdMemberView.as_view()),
    path(f"{HOUSEHOLD_PATH}/page", unregistered_views.HouseholdPageLinkView.as_view()),
    path("packs/<uuid:pack_id>/membership/household", views.MembershipHouseholdView.as_view()),
    path(f"{MEMBER_PATH}/household", views.MemberHouseholdView.as_view()),
]
