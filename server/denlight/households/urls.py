from django.urls import path

from denlight.households import views
from denlight.packs.urls import MEMBER_PATH

urlpatterns = [
    path("packs/<uuid:pack_id>/membership/household", views.MembershipHouseholdView.as_view()),
    path(f"{MEMBER_PATH}/household", views.MemberHouseholdView.as_view()),
]
