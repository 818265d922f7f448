from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from denlight.accounts.authentication import get_request_user
from denlight.event_notifications.checklist_reminders import remind_unchecked_households
from denlight.event_notifications.rsvp_reminders import remind_households
from denlight.event_notifications.serializers import ReminderResultSerializer
from denlight.events.access import get_event
from denlight.packs.access import get_leading_member


class RsvpRemindersView(APIView):
    @extend_schema(
        operation_id="remindHouseholds", request=None, responses=ReminderResultSerializer
    )
    def post(self, request: Request, event_id: UUID) -> Response:
        user = get_request_user(request)
        event = get_event(user=user, event_id=event_id)
        sender = get_leading_member(user=user, pack_id=event.pack_id)
        household_count = remind_households(sender=sender, event=event)
        return Response(ReminderResultSerializer({"household_count": household_count}).data)


class ChecklistRemindersView(APIView):
    @extend_schema(
        operation_id="remindUncheckedHouseholds", request=None, responses=ReminderResultSerializer
    )
    def post(self, request: Request, pack_id: UUID, column_id: UUID) -> Response:
        sender = get_leading_member(user=get_request_user(request), pack_id=pack_id)
        household_count = remind_unchecked_households(sender=sender, column_id=column_id)
        return Response(ReminderResultSerializer({"household_count": household_count}).data)
