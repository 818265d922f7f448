from django.urls import path

from denlight.sync.views import ChangesView, RsvpRemindersView

urlpatterns = [
    path("events/<uuid:event_id>/rsvp-reminders", RsvpRemindersView.as_view()),
    path("packs/<uuid:pack_id>/changes", ChangesView.as_view()),
]
