from django.urls import path

from denlight.profiles.views import ProfileView

urlpatterns = [path("me", ProfileView.as_view())]
