from functools import partial
from uuid import UUID

from django.http import HttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from denlight.accounts.authentication import get_request_session, get_request_user
from denlight.common.etags import build_conditional_response
from denlight.common.serializers import serialize_output, validate_input
from denlight.events.access import (
    get_event,
    get_event_member,
    get_managed_claim,
    get_managed_household,
    get_sheet,
)
from denlight.events.claims import claim_spot, release_claim, release_own_claim, write_in_helper
from denlight.events.responses import render_responses
from denlight.events.revisions import RESPONSE_REVISION
from denlight.events.rsvps import save_rsvp
from denlight.events.serializers import (
    ClaimInputSerializer,
    FamilySheetSerializer,
    HouseholdRsvpSerializer,
    PackResponsesSerializer,
    RsvpInputSerializer,
    WriteInInputSerializer,
)
from denlight.packs.access import get_leading_member, get_member


class OwnRsvpView(APIView):
    @extend_schema(
        operation_id="saveOwnRsvp", request=RsvpInputSerializer, responses=HouseholdRsvpSerializer
    )
    def put(self, request: Request, event_id: UUID) -> Response:
        member = get_event_member(user=get_request_user(request), event_id=event_id)
        fields = validate_input(RsvpInputSerializer, request.data)
        rsvp = save_rsvp(
            session=get_request_session(request),
            event_id=event_id,
            household_id=member.household_id,
            **fields,
        )
        return Response(serialize_output(HouseholdRsvpSerializer, rsvp))


class HouseholdRsvpView(APIView):
    @extend_schema(
        operation_id="saveHouseholdRsvp",
        request=RsvpInputSerializer,
        responses=HouseholdRsvpSerializer,
    )
    def put(self, request: Request, event_id: UUID, household_id: UUID) -> Response:
        user = get_request_user(request)
        pack_id = get_event(user=user, event_id=event_id).pack_id
        household = get_managed_household(user=user, pack_id=pack_id, household_id=household_id)
        fields = validate_input(RsvpInputSerializer, request.data)
        rsvp = save_rsvp(
            session=get_request_session(request),
            event_id=event_id,
            household_id=household.id,
            **fields,
        )
        return Response(serialize_output(HouseholdRsvpSerializer, rsvp))


class OwnClaimView(APIView):
    @extend_schema(
        operation_id="claimSpot", request=ClaimInputSerializer, responses=FamilySheetSerializer
    )
    def post(self, request: Request, sheet_id: UUID) -> Response:
        user = get_request_user(request)
        sheet = get_sheet(user=user, sheet_id=sheet_id)
        fields = validate_input(ClaimInputSerializer, request.data)
        claim_spot(sheet=sheet, user_id=user.id, **fields)
        updated_sheet = get_sheet(user=user, sheet_id=sheet_id)
        return Response(serialize_output(FamilySheetSerializer, updated_sheet))

    @extend_schema(operation_id="releaseOwnClaim", responses={200: FamilySheetSerializer})
    def delete(self, request: Request, sheet_id: UUID) -> Response:
        user = get_request_user(request)
        pack_id = get_sheet(user=user, sheet_id=sheet_id)["pack_id"]
        release_own_claim(member=get_member(user=user, pack_id=pack_id), sheet_id=sheet_id)
        updated_sheet = get_sheet(user=user, sheet_id=sheet_id)
        return Response(serialize_output(FamilySheetSerializer, updated_sheet))


class WriteInsView(APIView):
    @extend_schema(
        operation_id="writeInHelper", request=WriteInInputSerializer, responses={204: None}
    )
    def post(self, request: Request, sheet_id: UUID) -> Response:
        user = get_request_user(request)
        pack_id = get_sheet(user=user, sheet_id=sheet_id)["pack_id"]
        actor = get_leading_member(user=user, pack_id=pack_id)
        fields = validate_input(WriteInInputSerializer, request.data)
        write_in_helper(actor=actor, sheet_id=sheet_id, **fields)
        return Response(status=204)


class ClaimView(APIView):
    @extend_schema(operation_id="releaseClaim", responses={204: None})
    def delete(self, request: Request, claim_id: UUID) -> Response:
        release_claim(claim=get_managed_claim(user=get_request_user(request), claim_id=claim_id))
        return Response(status=204)


class PackResponsesView(APIView):
    @extend_schema(
        operation_id="getPackResponses", responses={200: PackResponsesSerializer, 304: None}
    )
    def get(self, request: Request, pack_id: UUID) -> HttpResponse:
        member = get_leading_member(user=get_request_user(request), pack_id=pack_id)
        return build_conditional_response(
            request,
            load_revision=partial(RESPONSE_REVISION.load_member_revision, member),
            render_body=partial(render_responses, member),
        )
