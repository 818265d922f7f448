from django.urls import path
from django.views.decorators.http import conditional_page

from denlight.feed.views import FeedView

# conditional_page sets an ETag that hashes the body, and answers a matching request with 304.
urlpatterns = [path("packs/<uuid:pack_id>/feed", conditional_page(FeedView.as_view()))]
