from django.urls import path

from denlight.profiles.views import LanguageView, ProfileView

urlpatterns = [path("me", ProfileView.as_view()), path("me/language", LanguageView.as_view())]
