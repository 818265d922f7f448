from django.urls import path

from denlight.event_notifications.views import ChecklistRemindersView, RsvpRemindersView

urlpatterns = [
    path("events/<uuid:event_id>/rsvp-reminders", RsvpRemindersView.as_view()),
    path(
        "packs/<uuid:pack_id>/checklist-columns/<uuid:column_id>/reminders",
        ChecklistRemindersView.as_view(),
    ),
]
