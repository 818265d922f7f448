from django.urls import path

from denlight.packs import views

urlpatterns = [
    path("join", views.JoinView.as_view()),
    path("packs", views.PackListView.as_view()),
    path("packs/<uuid:pack_id>/code", views.InviteCodeView.as_view()),
]
