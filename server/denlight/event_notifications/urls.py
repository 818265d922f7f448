from django.urls import path

from denlight.event_notifications.views import RsvpRemindersView

urlpatterns = [
    path("events/<uuid:event_id>/rsvp-reminders", RsvpRemindersView.as_view()),
]
