from django.db import connection
from django.http import HttpRequest, HttpResponse
from django.views.decorators.http import require_safe
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from denlight.common.pages import get_store_urls, render_page


class HealthView(APIView):
    authentication_classes = []
    permission_classes = []
    requires_api_version = False

    @extend_schema(operation_id="checkHealth", responses={204: None})
    def get(self, request: Request) -> Response:
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
        return Response(status=204)


@require_safe
def render_update_page(request: HttpRequest) -> HttpResponse:
    """The page that the app's "Update Denlight" banner opens."""
    return render_page(request, "common/update.html", get_store_urls())
