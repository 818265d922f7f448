from functools import partial
from uuid import UUID

from django.http import HttpRequest, HttpResponse
from django.views.decorators.http import require_safe
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from denlight.accounts.authentication import get_request_user
from denlight.common.etags import build_conditional_response
from denlight.common.transactions import require_read_snapshot
from denlight.events.revisions import HOUSEHOLD_REVISION, PACK_REVISION, BodyRevision
from denlight.feed.calendar_file import build_calendar_file
from denlight.feed.member_feed import FEED_REVISION, render_feed
from denlight.feed.queries import get_subscriber, list_subscribed_events
from denlight.feed.serializers import CalendarLinkSerializer, FeedSerializer
from denlight.feed.services import ensure_calendar_link, replace_calendar_link
from denlight.packs.access import get_member
from denlight.packs.models import Pack


class FeedView(APIView):
    @extend_schema(operation_id="getFeed", responses={200: FeedSerializer, 304: None})
    def get(self, request: Request, pack_id: UUID) -> HttpResponse:
        member = get_member(user=get_request_user(request), pack_id=pack_id)
        return build_conditional_response(
            request,
            load_revision=partial(FEED_REVISION.load_member_revision, member),
            render_body=partial(render_feed, member),
        )


class CalendarLinkView(APIView):
    @extend_schema(
        operation_id="ensureCalendarLink", request=None, responses=CalendarLinkSerializer
    )
    def put(self, request: Request, pack_id: UUID) -> Response:
        member = get_member(user=get_request_user(request), pack_id=pack_id)
        return Response(CalendarLinkSerializer(ensure_calendar_link(member=member)).data)


class CalendarLinkReplacementView(APIView):
    @extend_schema(
        operation_id="replaceCalendarLink", request=None, responses=CalendarLinkSerializer
    )
    def post(self, request: Request, pack_id: UUID) -> Response:
        member = get_member(user=get_request_user(request), pack_id=pack_id)
        return Response(CalendarLinkSerializer(replace_calendar_link(member=member)).data)


@require_safe
def download_calendar(
    request: HttpRequest, token: str, *, is_filtered_by_household: bool = False
) -> HttpResponse:
    """A plain Django view, because calendar apps send no bearer token and do not accept JSON."""
    member = get_subscriber(token=token)
    household_id = member.household_id if is_filtered_by_household else None
    return build_calendar_response(
        request, pack=member.pack, household_id=household_id, language=member.user.language
    )


def build_calendar_response(
    request: HttpRequest, *, pack: Pack, household_id: UUID | None, language: str
) -> HttpResponse:
    def render_calendar(revision: BodyRevision) -> bytes:
        require_read_snapshot()
        events = list_subscribed_events(
            pack_id=pack.id, household_id=household_id, history_start=revision.history_start
        )
        return build_calendar_file(pack=pack, events=events, language=language)

    query = HOUSEHOLD_REVISION if household_id else PACK_REVISION
    response = build_conditional_response(
        request,
        load_revision=partial(query.load_revision, pack=pack, household_id=household_id),
        render_body=render_calendar,
        content_type="text/calendar; charset=utf-8",
        language=language,
    )
    response["X-Robots-Tag"] = "noindex"
    return response
