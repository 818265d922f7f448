from django.contrib import admin
from django.urls import include, path

from denlight.common.views import HealthView, render_update_page

# Patterns are tried in order, so the apps with the most requests come first.
urlpatterns = [
    path("", include("denlight.notifications.urls")),
    path("", include("denlight.sync.urls")),
    path("", include("denlight.feed.urls")),
    path("", include("denlight.profiles.urls")),
    path("", include("denlight.households.urls")),
    path("", include("denlight.events.urls")),
    path("", include("denlight.chat.urls")),
    path("", include("denlight.notices.urls")),
    path("", include("denlight.accounts.urls")),
    path("", include("denlight.packs.urls")),
    path("", include("denlight.library.urls")),
    path("", include("denlight.event_notifications.urls")),
    path("", include("denlight.deletion.urls")),
    path("admin/", admin.site.urls),
    path("health", HealthView.as_view()),
    path("update", render_update_page),
]

handler404 = "denlight.common.error_responses.handle_not_found"
handler500 = "denlight.common.error_responses.handle_server_error"
