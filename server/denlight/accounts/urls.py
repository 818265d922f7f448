from django.urls import path

from denlight.accounts import views

urlpatterns = [
    path("auth/session", views.SessionView.as_view()),
    path("me", views.ProfileView.as_view()),
    path("me/adult-confirmation", views.AdultConfirmationView.as_view()),
]
