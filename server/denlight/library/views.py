from typing import Any
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.permissions import SAFE_METHODS, AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from denlight.accounts.authentication import get_request_user
from denlight.common.serializers import validate_input
from denlight.library import queries, services
from denlight.library.serializers import (
    ItemRatingSerializer,
    ItemReportInputSerializer,
    LibraryContentSerializer,
    LibraryOverviewSerializer,
    LibraryPageSerializer,
    RatingInputSerializer,
    SearchQuerySerializer,
    SharedItemSerializer,
)


class PublicReadView(APIView):
    """Reads need no account. Writes keep the default permissions."""

    # Anonymous callers are counted per IP address, which a room of leaders can share.
    throttle_rate = "600/minute"

    def perform_authentication(self, request: Request) -> None:
        try:
            super().perform_authentication(request)
        except AuthenticationFailed:
            # A read with an expired token continues as an anonymous one.
            if request.method not in SAFE_METHODS:
                raise

    def get_permissions(self) -> Any:
        return [AllowAny()] if self.request.method in SAFE_METHODS else super().get_permissions()


class LibraryOverviewView(PublicReadView):
    @extend_schema(operation_id="getLibraryOverview", responses=LibraryOverviewSerializer)
    def get(self, request: Request) -> Response:
        overview = queries.load_overview(user_id=request.user.pk)
        return Response(LibraryOverviewSerializer(overview).data)


class ItemListView(PublicReadView):
    @extend_schema(
        operation_id="searchLibrary",
        parameters=[SearchQuerySerializer],
        responses=LibraryPageSerializer,
    )
    def get(self, request: Request) -> Response:
        query = validate_input(SearchQuerySerializer, request.query_params)
        page = queries.search_items(user_id=request.user.pk, **query)
        return Response(LibraryPageSerializer(page).data)


class ItemView(PublicReadView):
    @extend_schema(operation_id="getLibraryItem", responses=SharedItemSerializer)
    def get(self, request: Request, item_id: UUID) -> Response:
        item = queries.get_item(user_id=request.user.pk, item_id=item_id)
        return Response(SharedItemSerializer(item).data)

    @extend_schema(
        operation_id="shareLibraryItem",
        request=LibraryContentSerializer,
        responses=SharedItemSerializer,
    )
    def put(self, request: Request, item_id: UUID) -> Response:
        content = validate_input(LibraryContentSerializer, request.data)
        services.share_item(user=get_request_user(request), item_id=item_id, content=content)
        return self.get(request, item_id)

    @extend_schema(operation_id="withdrawLibraryItem", responses={204: None})
    def delete(self, request: Request, item_id: UUID) -> Response:
        services.withdraw_item(user=get_request_user(request), item_id=item_id)
        return Response(status=204)


class ItemRatingView(APIView):
    throttle_rate = "300/hour"

    @extend_schema(
        operation_id="rateLibraryItem",
        request=RatingInputSerializer,
        responses=ItemRatingSerializer,
    )
    def put(self, request: Request, item_id: UUID) -> Response:
        user = get_request_user(request)
        fields = validate_input(RatingInputSerializer, request.data)
        services.rate_item(user=user, item_id=item_id, **fields)
        item = queries.get_item(user_id=user.id, item_id=item_id)
        return Response(ItemRatingSerializer(item).data)


class ItemReportView(APIView):
    throttle_rate = "30/hour"

    @extend_schema(
        operation_id="reportLibraryItem", request=ItemReportInputSerializer, responses={204: None}
    )
    def put(self, request: Request, item_id: UUID) -> Response:
        fields = validate_input(ItemReportInputSerializer, request.data)
        services.report_item(user=get_request_user(request), item_id=item_id, **fields)
        return Response(status=204)


class HiddenAuthorView(APIView):
    @extend_schema(operation_id="hideAuthor", request=None, responses={204: None})
    def put(self, request: Request, author_id: UUID) -> Response:
        services.hide_author(user=get_request_user(request), author_id=author_id)
        return Response(status=204)

    @extend_schema(operation_id="unhideAuthor", responses={204: None})
    def delete(self, request: Request, author_id: UUID) -> Response:
        services.unhide_author(user=get_request_user(request), author_id=author_id)
        return Response(status=204)
