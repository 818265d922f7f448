from typing import Any

from rest_framework import serializers

from denlight.common.limits import (
    MAX_ANSWER_AGE_MS,
    MAX_NAME_LENGTH,
    MAX_PARTY_COUNT,
    MAX_QUESTION_ANSWER_LENGTH,
)
from denlight.common.serializers import TimestampField
from denlight.events.limits import MAX_CONTRIBUTION_LENGTH
from denlight.events.models import RsvpAnswer
from denlight.packs.serializers import HouseholdDenSerializer, HouseholdProfileSerializer


class RsvpValuesSerializer(serializers.Serializer[Any]):
    answer = serializers.ChoiceField(RsvpAnswer.choices)
    adults = serializers.IntegerField(min_value=0, max_value=MAX_PARTY_COUNT)
    scouts = serializers.IntegerField(min_value=0, max_value=MAX_PARTY_COUNT)
    siblingCount = serializers.IntegerField(
        source="sibling_count", min_value=0, max_value=MAX_PARTY_COUNT
    )
    questionAnswer = serializers.CharField(
        source="question_answer",
        max_length=MAX_QUESTION_ANSWER_LENGTH,
        allow_blank=True,
        required=False,
    )


class RsvpInputSerializer(RsvpValuesSerializer):
    ageMs = serializers.IntegerField(
        source="age_ms",
        min_value=0,
        max_value=MAX_ANSWER_AGE_MS,
        required=False,
        help_text="How long the answer was queued on the phone.",
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        person_count = attrs["adults"] + attrs["scouts"] + attrs["sibling_count"]
        if attrs["answer"] != RsvpAnswer.NO and person_count == 0:
            raise serializers.ValidationError("adults, scouts and siblingCount are all 0.")
        return attrs


class HouseholdRsvpSerializer(RsvpValuesSerializer):
    eventId = serializers.UUIDField(source="event_id")
    householdId = serializers.UUIDField(source="household_id")


class FamilySheetSerializer(serializers.Serializer[Any]):
    """What any member receives about a sheet: counts, and no names."""

    id = serializers.UUIDField()
    eventId = serializers.UUIDField(source="event_id")
    item = serializers.CharField()
    cap = serializers.IntegerField()
    startOffsetMinutes = serializers.IntegerField(source="start_offset_minutes", allow_null=True)
    minutes = serializers.IntegerField()
    asksContribution = serializers.BooleanField(source="asks_contribution")
    claimCount = serializers.IntegerField(source="claim_count")
    hasOwnClaim = serializers.BooleanField(source="has_own_claim")
    contributions = serializers.ListField(child=serializers.CharField())
    ownContribution = serializers.CharField(source="own_contribution")


class ClaimInputSerializer(serializers.Serializer[Any]):
    contribution = serializers.CharField(
        max_length=MAX_CONTRIBUTION_LENGTH, allow_blank=True, required=False
    )


class WriteInInputSerializer(ClaimInputSerializer):
    """Requires either `helperName` or the `householdId` of a family without the app."""

    id = serializers.UUIDField(source="claim_id")
    helperName = serializers.CharField(
        source="helper_name", max_length=MAX_NAME_LENGTH, required=False
    )
    householdId = serializers.UUIDField(source="household_id", required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if ("helper_name" in attrs) == ("household_id" in attrs):
            raise serializers.ValidationError("Send exactly one of helperName and householdId.")
        return attrs


class RespondingHouseholdSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    memberNames = serializers.ListField(source="member_names", child=serializers.CharField())
    profile = HouseholdProfileSerializer(
        allow_null=True, help_text="Set for a family without the app, which has no memberNames."
    )
    dens = HouseholdDenSerializer(many=True, allow_null=True)
    mergedIds = serializers.ListField(
        source="merged_ids",
        child=serializers.UUIDField(),
        help_text="The households that were merged into this one.",
    )


class AudienceSerializer(serializers.Serializer[Any]):
    """Each of `eventIds` is for exactly the households of `householdIds`."""

    eventIds = serializers.ListField(child=serializers.UUIDField())
    householdIds = serializers.ListField(child=serializers.UUIDField())


class NamedClaimSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(source="claim_id")
    sheetId = serializers.UUIDField(source="sheet_id")
    displayName = serializers.CharField(source="display_name")
    contribution = serializers.CharField()
    isWriteIn = serializers.BooleanField(source="is_write_in")
    householdId = serializers.UUIDField(
        source="household_id", allow_null=True, help_text="Set for a family without the app."
    )


class PackResponsesSerializer(serializers.Serializer[Any]):
    """For leaders only, because it names who answered and who signed up."""

    historyStart = TimestampField(help_text="Events that ended earlier are not covered.")
    ownHouseholdId = serializers.UUIDField()
    households = RespondingHouseholdSerializer(many=True)
    audiences = AudienceSerializer(many=True)
    rsvps = HouseholdRsvpSerializer(many=True, help_text="Oldest answer first.")
    claims = NamedClaimSerializer(many=True)
