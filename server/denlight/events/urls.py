from django.urls import path

from denlight.events import views

urlpatterns = [
    path("claims/<uuid:claim_id>", views.ClaimView.as_view()),
    path("events/<uuid:event_id>/rsvp", views.OwnRsvpView.as_view()),
    path("events/<uuid:event_id>/rsvps/<uuid:household_id>", views.HouseholdRsvpView.as_view()),
    path("packs/<uuid:pack_id>/responses", views.PackResponsesView.as_view()),
    path("sheets/<uuid:sheet_id>/claim", views.OwnClaimView.as_view()),
    path("sheets/<uuid:sheet_id>/write-ins", views.WriteInsView.as_view()),
]
