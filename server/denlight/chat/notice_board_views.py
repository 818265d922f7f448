from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from denlight.accounts.authentication import get_request_user
from denlight.chat.notice_board import load_notice_board, set_message_pinned
from denlight.chat.poll_serializers import BallotInputSerializer, PollClosingInputSerializer
from denlight.chat.polls import cast_ballot, cast_household_ballot, set_poll_closed
from denlight.chat.serializers import NoticeBoardSerializer, PinInputSerializer
from denlight.common.serializers import serialize_output, validate_input
from denlight.packs.access import get_member


class NoticeBoardView(APIView):
    @extend_schema(operation_id="getNoticeBoard", responses=NoticeBoardSerializer)
    def get(self, request: Request, pack_id: UUID) -> Response:
        member = get_member(user=get_request_user(request), pack_id=pack_id)
        return Response(serialize_output(NoticeBoardSerializer, load_notice_board(member=member)))


class PinView(APIView):
    @extend_schema(
        operation_id="setMessagePinned", request=PinInputSerializer, responses={204: None}
    )
    def put(self, request: Request, message_id: UUID) -> Response:
        fields = validate_input(PinInputSerializer, request.data)
        set_message_pinned(user=get_request_user(request), message_id=message_id, **fields)
        return Response(status=204)


class BallotView(APIView):
    # Each ballot makes every connected phone of the pack fetch the totals.
    throttle_rate = "300/hour"

    @extend_schema(operation_id="castBallot", request=BallotInputSerializer, responses={204: None})
    def put(self, request: Request, message_id: UUID) -> Response:
        fields = validate_input(BallotInputSerializer, request.data)
        cast_ballot(user=get_request_user(request), message_id=message_id, **fields)
        return Response(status=204)


class HouseholdBallotView(APIView):
    throttle_rate = BallotView.throttle_rate

    @extend_schema(
        operation_id="castHouseholdBallot", request=BallotInputSerializer, responses={204: None}
    )
    def put(self, request: Request, message_id: UUID, household_id: UUID) -> Response:
        user = get_request_user(request)
        fields = validate_input(BallotInputSerializer, request.data)
        cast_household_ballot(user=user, message_id=message_id, household_id=household_id, **fields)
        return Response(status=204)


class PollClosingView(APIView):
    @extend_schema(
        operation_id="setPollClosed", request=PollClosingInputSerializer, responses={204: None}
    )
    def put(self, request: Request, message_id: UUID) -> Response:
        fields = validate_input(PollClosingInputSerializer, request.data)
        set_poll_closed(user=get_request_user(request), message_id=message_id, **fields)
        return Response(status=204)
