from django.urls import path

from denlight.notifications.views import NotificationsView, ReadNotificationsView

urlpatterns = [
    path("notifications", NotificationsView.as_view()),
    path("notifications/read", ReadNotificationsView.as_view()),
]
