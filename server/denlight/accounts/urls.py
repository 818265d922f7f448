from django.urls import path

from denlight.accounts import views
from denlight.accounts.legal import render_legal_page

urlpatterns = [
    path("auth/session", views.SessionView.as_view()),
    path("auth/other-sessions", views.OtherSessionsView.as_view()),
    path("me/adult-confirmation", views.AdultConfirmationView.as_view()),
    path("privacy", render_legal_page, {"document_id": "privacy"}),
    path("terms", render_legal_page, {"document_id": "terms"}),
    path("delete-account", render_legal_page, {"document_id": "delete-account"}),
]
