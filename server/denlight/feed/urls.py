from django.urls import path

from denlight.feed.household_page.views import download_household_calendar, render_household_page
from denlight.feed.invite_preview import InvitePreviewView
from denlight.feed.views import (
    CalendarLinkReplacementView,
    CalendarLinkView,
    FeedView,
    download_calendar,
)

urlpatterns = [
    path("invite-preview", InvitePreviewView.as_view()),
    path("packs/<uuid:pack_id>/feed", FeedView.as_view()),
    path("packs/<uuid:pack_id>/calendar-link", CalendarLinkView.as_view()),
    path("packs/<uuid:pack_id>/calendar-link/replace", CalendarLinkReplacementView.as_view()),
    path("families/<slug:token>", render_household_page, name="household-page"),
    path(
        "families/<slug:token>/events.ics", download_household_calendar, name="household-calendar"
    ),
    path("calendars/<slug:token>/pack.ics", download_calendar, name="pack-calendar"),
    path(
        "calendars/<slug:token>/dens.ics",
        download_calendar,
        {"is_filtered_by_household": True},
        name="den-calendar",
    ),
]
