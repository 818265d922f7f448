from django.urls import path

from denlight.chat import notice_board_views, views

GROUP_PATH = "packs/<uuid:pack_id>/groups/<uuid:channel_id>"

urlpatterns = [
    path("packs/<uuid:pack_id>/chat", views.ChatOverviewView.as_view()),
    path("packs/<uuid:pack_id>/contacts", views.ContactListView.as_view()),
    path("packs/<uuid:pack_id>/den-admissions", views.AdmissionView.as_view()),
    path("packs/<uuid:pack_id>/notice-board", notice_board_views.NoticeBoardView.as_view()),
    path("packs/<uuid:pack_id>/direct-channels", views.DirectChannelView.as_view()),
    path(GROUP_PATH, views.GroupView.as_view()),
    path(f"{GROUP_PATH}/members", views.GroupMemberListView.as_view()),
    path(f"{GROUP_PATH}/leave", views.GroupLeaveView.as_view()),
    path(f"{GROUP_PATH}/takeover", views.GroupTakeoverView.as_view()),
    path("channels/<uuid:channel_id>/messages", views.MessageListView.as_view()),
    path("channels/<uuid:channel_id>/read", views.ChannelReadView.as_view()),
    path("channels/<uuid:channel_id>/notification-level", views.NotificationLevelView.as_view()),
    path("messages", views.MessageCreationView.as_view()),
    path("messages/<uuid:message_id>", views.MessageView.as_view()),
    path("messages/<uuid:message_id>/report", views.MessageReportView.as_view()),
    path("messages/<uuid:message_id>/pin", notice_board_views.PinView.as_view()),
    path("messages/<uuid:message_id>/poll/ballot", notice_board_views.BallotView.as_view()),
    path(
        "messages/<uuid:message_id>/poll/ballots/<uuid:household_id>",
        notice_board_views.HouseholdBallotView.as_view(),
    ),
    path("messages/<uuid:message_id>/poll/closing", notice_board_views.PollClosingView.as_view()),
    path("blocked-users/<uuid:user_id>", views.BlockedUserView.as_view()),
]
