from django.urls import path

from denlight.notices.views import NoticesView, ReceiptsView, ToldMarksView

urlpatterns = [
    path("packs/<uuid:pack_id>/notices", NoticesView.as_view()),
    path("packs/<uuid:pack_id>/notices/receipts", ReceiptsView.as_view()),
    path("packs/<uuid:pack_id>/households/<uuid:household_id>/told-marks", ToldMarksView.as_view()),
]
