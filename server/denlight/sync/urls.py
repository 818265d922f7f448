from django.urls import path

from denlight.sync.views import ChangesView

urlpatterns = [
    path("packs/<uuid:pack_id>/changes", ChangesView.as_view()),
]
