from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from denlight.accounts.authentication import get_request_user
from denlight.chat import messaging, queries, services
from denlight.chat.access import get_channel, select_channel_members, select_groups
from denlight.chat.serializers import (
    ChannelMuteInputSerializer,
    ChannelReadInputSerializer,
    ChannelReferenceSerializer,
    ChatOverviewSerializer,
    ContactSerializer,
    DirectChannelInputSerializer,
    GroupInputSerializer,
    MessagePageSerializer,
    MessageQuerySerializer,
    MessageReportInputSerializer,
)
from denlight.common.serializers import validate_input
from denlight.packs.access import get_member
from denlight.packs.models import Member


class ChatOverviewView(APIView):
    @extend_schema(operation_id="getChatOverview", responses=ChatOverviewSerializer)
    def get(self, request: Request, pack_id: UUID) -> Response:
        member = get_member(user=get_request_user(request), pack_id=pack_id)
        return Response(ChatOverviewSerializer(queries.load_overview(member=member)).data)


class ContactListView(APIView):
    @extend_schema(operation_id="listContacts", responses=ContactSerializer(many=True))
    def get(self, request: Request, pack_id: UUID) -> Response:
        member = get_member(user=get_request_user(request), pack_id=pack_id)
        return _render_contacts(queries.select_contacts(member=member), caller=member)


class DirectChannelView(APIView):
    @extend_schema(
        operation_id="openDirectChannel",
        request=DirectChannelInputSerializer,
        responses=ChannelReferenceSerializer,
    )
    def post(self, request: Request, pack_id: UUID) -> Response:
        user = get_request_user(request)
        fields = validate_input(DirectChannelInputSerializer, request.data)
        channel = services.open_direct_channel(user=user, pack_id=pack_id, **fields)
        return Response(ChannelReferenceSerializer(channel).data)


class GroupView(APIView):
    throttle_rate = "120/hour"

    @extend_schema(
        operation_id="saveGroup", request=GroupInputSerializer, responses=ChannelReferenceSerializer
    )
    def put(self, request: Request, pack_id: UUID, channel_id: UUID) -> Response:
        user = get_request_user(request)
        fields = validate_input(GroupInputSerializer, request.data)
        channel = services.save_group(user=user, pack_id=pack_id, channel_id=channel_id, **fields)
        return Response(ChannelReferenceSerializer(channel).data)

    @extend_schema(operation_id="deleteGroup", responses={204: None})
    def delete(self, request: Request, pack_id: UUID, channel_id: UUID) -> Response:
        user = get_request_user(request)
        services.delete_group(user=user, pack_id=pack_id, channel_id=channel_id)
        return Response(status=204)


class GroupMemberListView(APIView):
    @extend_schema(operation_id="listGroupMembers", responses=ContactSerializer(many=True))
    def get(self, request: Request, pack_id: UUID, channel_id: UUID) -> Response:
        user = get_request_user(request)
        member = get_member(user=user, pack_id=pack_id)
        group = get_object_or_404(select_groups(user, pack_id), id=channel_id)
        return _render_contacts(select_channel_members(group), caller=member)


class GroupLeaveView(APIView):
    @extend_schema(operation_id="leaveGroup", request=None, responses={204: None})
    def post(self, request: Request, pack_id: UUID, channel_id: UUID) -> Response:
        services.leave_group(user=get_request_user(request), pack_id=pack_id, channel_id=channel_id)
        return Response(status=204)


class MessageListView(APIView):
    @extend_schema(
        operation_id="listMessages",
        parameters=[MessageQuerySerializer],
        responses=MessagePageSerializer,
    )
    def get(self, request: Request, channel_id: UUID) -> Response:
        query = validate_input(MessageQuerySerializer, request.query_params)
        channel = get_channel(user=get_request_user(request), channel_id=channel_id)
        return Response(MessagePageSerializer(queries.load_messages(channel=channel, **query)).data)


class ChannelReadView(APIView):
    @extend_schema(
        operation_id="markChannelRead", request=ChannelReadInputSerializer, responses={204: None}
    )
    def put(self, request: Request, channel_id: UUID) -> Response:
        fields = validate_input(ChannelReadInputSerializer, request.data)
        services.mark_channel_read(user=get_request_user(request), channel_id=channel_id, **fields)
        return Response(status=204)


class ChannelMuteView(APIView):
    @extend_schema(
        operation_id="setChannelMuted", request=ChannelMuteInputSerializer, responses={204: None}
    )
    def put(self, request: Request, channel_id: UUID) -> Response:
        fields = validate_input(ChannelMuteInputSerializer, request.data)
        services.set_channel_muted(user=get_request_user(request), channel_id=channel_id, **fields)
        return Response(status=204)


class MessageView(APIView):
    @extend_schema(operation_id="deleteMessage", responses={204: None})
    def delete(self, request: Request, message_id: UUID) -> Response:
        messaging.delete_message(user=get_request_user(request), message_id=message_id)
        return Response(status=204)


class MessageReportView(APIView):
    throttle_rate = "30/hour"

    @extend_schema(
        operation_id="reportMessage", request=MessageReportInputSerializer, responses={204: None}
    )
    def put(self, request: Request, message_id: UUID) -> Response:
        fields = validate_input(MessageReportInputSerializer, request.data)
        messaging.report_message(user=get_request_user(request), message_id=message_id, **fields)
        return Response(status=204)


class BlockedUserView(APIView):
    @extend_schema(operation_id="blockUser", request=None, responses={204: None})
    def put(self, request: Request, user_id: UUID) -> Response:
        services.block_user(user=get_request_user(request), blocked_user_id=user_id)
        return Response(status=204)

    @extend_schema(operation_id="unblockUser", responses={204: None})
    def delete(self, request: Request, user_id: UUID) -> Response:
        services.unblock_user(user=get_request_user(request), blocked_user_id=user_id)
        return Response(status=204)


def _render_contacts(members: QuerySet[Member], *, caller: Member) -> Response:
    contacts = (
        members.select_related("household", "user")
        .prefetch_related("household__dens", "led_dens")
        .order_by("user__display_name")
    )
    return Response(ContactSerializer(contacts, many=True, context={"caller": caller}).data)
