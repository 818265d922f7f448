"""What browsers and operating systems request without a session."""

from uuid import UUID

from django.conf import settings
from django.core.files.storage import default_storage
from django.http import Http404, HttpRequest, HttpResponse, JsonResponse
from django.views.decorators.cache import cache_control
from django.views.decorators.http import require_safe
from drf_spectacular.utils import extend_schema
from rest_framework.renderers import TemplateHTMLRenderer
from rest_framework.request import Request
from rest_framework.views import APIView

from denlight.common.errors import ApiError
from denlight.common.pages import get_store_urls, render_page
from denlight.packs.invites import get_invited_pack

LOGO_MAX_AGE_SECONDS = 365 * 24 * 60 * 60


@extend_schema(exclude=True)
class InvitePageView(APIView):
    """The page that an invite link opens when the app is not installed."""

    authentication_classes = []
    permission_classes = []
    renderer_classes = [TemplateHTMLRenderer]
    requires_api_version = False
    # Counted per IP address, which all families at one meeting can share.
    throttle_rate = "1000/hour"

    def get(self, request: Request, code: str) -> HttpResponse:
        try:
            pack = get_invited_pack(code)
        except ApiError as error:
            return render_page(
                request, "packs/invalid_invite.html", {"error": error}, status=error.status_code
            )
        return render_page(request, "packs/invite.html", {"pack": pack, **get_store_urls()})


@require_safe
def render_family_link_page(request: HttpRequest) -> HttpResponse:
    """The page that a parent's family link opens. Its code is a fragment, which is never sent."""
    return render_page(request, "packs/family_link.html", get_store_urls())


@require_safe
@cache_control(immutable=True, max_age=LOGO_MAX_AGE_SECONDS)
def download_logo(request: HttpRequest, logo_id: UUID) -> HttpResponse:
    """The invite page shows the logo to non-members, so the random `logo_id` authorizes."""
    try:
        with default_storage.open(f"logos/{logo_id}.png") as logo_file:
            return HttpResponse(logo_file.read(), content_type="image/png")
    except FileNotFoundError as error:
        raise Http404 from error


@require_safe
def get_apple_app_site_association(request: HttpRequest) -> JsonResponse:
    app = {
        "appIDs": [f"{settings.APPLE_TEAM_ID}.{settings.APPLICATION_ID}"],
        "components": [{"/": "/join/*"}],
    }
    return JsonResponse({"applinks": {"details": [app]}})


@require_safe
def get_android_asset_links(request: HttpRequest) -> JsonResponse:
    statement = {
        "relation": ["delegate_permission/common.handle_all_urls"],
        "target": {
            "namespace": "android_app",
            "package_name": settings.APPLICATION_ID,
            "sha256_cert_fingerprints": settings.ANDROID_CERTIFICATE_FINGERPRINTS,
        },
    }
    return JsonResponse([statement], safe=False)
