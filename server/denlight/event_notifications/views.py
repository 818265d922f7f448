from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from denlight.accounts.authentication import get_request_user
from denlight.event_notifications.rsvp_reminders import remind_households
from denlight.event_notifications.serializers import RsvpReminderResultSerializer
from denlight.events.access import get_event
from denlight.packs.access import get_leading_member


class RsvpRemindersView(APIView):
    @extend_schema(
        operation_id="remindHouseholds", request=None, responses=RsvpReminderResultSerializer
    )
    def post(self, request: Request, event_id: UUID) -> Response:
        user = get_request_user(request)
        event = get_event(user=user, event_id=event_id)
        sender = get_leading_member(user=user, pack_id=event.pack_id)
        household_count = remind_households(sender=sender, event=event)
        return Response(RsvpReminderResultSerializer({"household_count": household_count}).data)
