from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from denlight.accounts.authentication import get_request_user
from denlight.chat import admissions, groups, messaging, queries, services
from denlight.chat.access import get_channel
from denlight.chat.serializers import (
    AdmissionInputSerializer,
    ChannelReadInputSerializer,
    ChannelReferenceSerializer,
    ChatOverviewSerializer,
    ContactSerializer,
    DirectChannelInputSerializer,
    GroupInputSerializer,
    GroupUpdateSerializer,
    MessageInputSerializer,
    MessagePageSerializer,
    MessageQuerySerializer,
    MessageReportInputSerializer,
    MessageSerializer,
    NotificationLevelInputSerializer,
)
from denlight.common.serializers import serialize_output, validate_input
from denlight.common.text import fold_text
from denlight.packs.access import get_member
from denlight.packs.models import Member
from denlight.packs.queries import NAMED_MEMBERS


class ChatOverviewView(APIView):
    @extend_schema(operation_id="getChatOverview", responses=ChatOverviewSerializer)
    def get(self, request: Request, pack_id: UUID) -> Response:
        member = get_member(user=get_request_user(request), pack_id=pack_id)
        overview = queries.load_overview(member=member)
        return Response(serialize_output(ChatOverviewSerializer, overview))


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


class AdmissionView(APIView):
    @extend_schema(
        operation_id="admitHouseholds", request=AdmissionInputSerializer, responses={204: None}
    )
    def post(self, request: Request, pack_id: UUID) -> Response:
        actor = get_member(user=get_request_user(request), pack_id=pack_id)
        fields = validate_input(AdmissionInputSerializer, request.data)
        admissions.admit_households(actor=actor, **fields)
        return Response(status=204)


class GroupView(APIView):
    throttle_rate = "120/hour"

    @extend_schema(
        operation_id="saveGroup", request=GroupInputSerializer, responses=ChannelReferenceSerializer
    )
    def put(self, request: Request, pack_id: UUID, channel_id: UUID) -> Response:
        user = get_request_user(request)
        fields = validate_input(GroupInputSerializer, request.data)
        channel = groups.save_group(user=user, pack_id=pack_id, channel_id=channel_id, **fields)
        return Response(ChannelReferenceSerializer(channel).data)

    @extend_schema(operation_id="updateGroup", request=GroupUpdateSerializer, responses={204: None})
    def patch(self, request: Request, pack_id: UUID, channel_id: UUID) -> Response:
        user = get_request_user(request)
        fields = validate_input(GroupUpdateSerializer, request.data)
        groups.update_group(user=user, pack_id=pack_id, channel_id=channel_id, **fields)
        return Response(status=204)

    @extend_schema(operation_id="deleteGroup", responses={204: None})
    def delete(self, request: Request, pack_id: UUID, channel_id: UUID) -> Response:
        user = get_request_user(request)
        groups.delete_group(user=user, pack_id=pack_id, channel_id=channel_id)
        return Response(status=204)


class GroupMemberListView(APIView):
    @extend_schema(operation_id="listGroupMembers", responses=ContactSerializer(many=True))
    def get(self, request: Request, pack_id: UUID, channel_id: UUID) -> Response:
        member = get_member(user=get_request_user(request), pack_id=pack_id)
        members = queries.select_visible_members(member=member, channel_id=channel_id)
        return _render_contacts(members, caller=member)


class GroupLeaveView(APIView):
    @extend_schema(operation_id="leaveGroup", request=None, responses={204: None})
    def post(self, request: Request, pack_id: UUID, channel_id: UUID) -> Response:
        groups.leave_group(user=get_request_user(request), pack_id=pack_id, channel_id=channel_id)
        return Response(status=204)


class GroupTakeoverView(APIView):
    @extend_schema(operation_id="takeOverGroup", request=None, responses={204: None})
    def post(self, request: Request, pack_id: UUID, channel_id: UUID) -> Response:
        user = get_request_user(request)
        groups.take_over_group(user=user, pack_id=pack_id, channel_id=channel_id)
        return Response(status=204)


class MessageCreationView(APIView):
    @extend_schema(
        operation_id="postMessage", request=MessageInputSerializer, responses=MessageSerializer
    )
    def post(self, request: Request) -> Response:
        fields = validate_input(MessageInputSerializer, request.data)
        message = messaging.send_message(user=get_request_user(request), **fields)
        return Response(MessageSerializer(message).data)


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


class NotificationLevelView(APIView):
    @extend_schema(
        operation_id="setNotificationLevel",
        request=NotificationLevelInputSerializer,
        responses={204: None},
    )
    def put(self, request: Request, channel_id: UUID) -> Response:
        user = get_request_user(request)
        fields = validate_input(NotificationLevelInputSerializer, request.data)
        services.set_notification_level(user=user, channel_id=channel_id, **fields)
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
    contacts = sorted(
        NAMED_MEMBERS.filter(id__in=members), key=lambda member: fold_text(member.display_name)
    )
    return Response(ContactSerializer(contacts, many=True, context={"caller": caller}).data)
