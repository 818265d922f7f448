from django.urls import path

from denlight.packs import member_views, public_views, views

MEMBER_PATH = "packs/<uuid:pack_id>/members/<uuid:member_id>"

urlpatterns = [
    path("packs/<uuid:pack_id>/code", views.InviteCodeView.as_view()),
    path("packs/<uuid:pack_id>/logo", views.PackLogoView.as_view()),
    path("packs/<uuid:pack_id>/profile", views.PackProfileView.as_view()),
    path("packs/<uuid:pack_id>/members", member_views.MemberListView.as_view()),
    path(
        "packs/<uuid:pack_id>/membership/phone-number",
        member_views.MembershipPhoneNumberView.as_view(),
    ),
    path(f"{MEMBER_PATH}/mute", member_views.MemberMuteView.as_view()),
    path(f"{MEMBER_PATH}/readmission", member_views.MemberReadmissionView.as_view()),
    path(f"{MEMBER_PATH}/role", member_views.MemberRoleView.as_view()),
    path("join/family", public_views.render_family_link_page),
    path("join/<slug:code>", public_views.InvitePageView.as_view()),
    path("logos/<uuid:logo_id>.png", public_views.download_logo),
    path(".well-known/apple-app-site-association", public_views.get_apple_app_site_association),
    path(".well-known/assetlinks.json", public_views.get_android_asset_links),
]
