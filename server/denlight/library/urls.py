from django.urls import path

from denlight.library import views

urlpatterns = [
    path("library", views.LibraryOverviewView.as_view()),
    path("library/hidden-authors/<uuid:author_id>", views.HiddenAuthorView.as_view()),
    path("library/items", views.ItemListView.as_view()),
    path("library/items/<uuid:item_id>", views.ItemView.as_view()),
    path("library/items/<uuid:item_id>/rating", views.ItemRatingView.as_view()),
    path("library/items/<uuid:item_id>/report", views.ItemReportView.as_view()),
]
