import re
from functools import cache
from typing import Any
from zoneinfo import available_timezones

from django.conf import settings
from django.shortcuts import get_object_or_404
from django.urls import reverse
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from denlight.common.limits import MAX_DEN_COUNT, MAX_MEMBER_TITLE_LENGTH
from denlight.common.schema import register_socket_payload
from denlight.common.serializers import CamelCaseModelSerializer, DenIdListField, serialize_output
from denlight.common.text import fold_text
from denlight.packs.limits import MAX_PHONE_NUMBER_LENGTH, MIN_PHONE_DIGIT_COUNT
from denlight.packs.models import Den, HouseholdDen, HouseholdProfile, Member, Pack, Role
from denlight.packs.queries import MEMBERSHIPS, NAMED_MEMBERS
from denlight.packs.realtime import PackTopic

MAX_CODE_INPUT_LENGTH = 40
# What precedes the number in "Pack #42". src/domain/packs/packProfile.ts has the same pattern.
NUMBER_PREFIX_PATTERN = re.compile(r"^(pack\s*)*(#|no\.?)?\s*(?=\d)|^pack\s+", re.IGNORECASE)

get_time_zone_names = cache(available_timezones)


class PackSerializer(CamelCaseModelSerializer[Pack]):
    logoPath = serializers.SerializerMethodField("get_logo_path")

    class Meta:
        model = Pack
        fields = ["id", "name", "number", "timeZone", "yearStartMonth", "logoPath"]

    def get_logo_path(self, pack: Pack) -> str | None:
        return f"/{pack.logo.name}" if pack.logo else None

    def validate_number(self, number: str) -> str:
        return NUMBER_PREFIX_PATTERN.sub("", number)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["time_zone"] not in get_time_zone_names():
            raise serializers.ValidationError({"timeZone": "Not an IANA time zone name."})
        return attrs


class InviteSerializer(serializers.Serializer[Pack]):
    code = serializers.CharField(source="invite_code")
    codeVersion = serializers.IntegerField(source="code_version")


class FamilyDenSerializer(CamelCaseModelSerializer[Den]):
    mergedIntoId = serializers.UUIDField(source="merged_into_id", allow_null=True)

    class Meta:
        model = Den
        fields = ["id", "kindergartenYear", "label", "crossedOverOn", "mergedIntoId"]


class HouseholdDenSerializer(CamelCaseModelSerializer[HouseholdDen]):
    denId = serializers.UUIDField(source="den_id")

    class Meta:
        model = HouseholdDen
        fields = ["denId", "scoutCount"]


class PhoneNumberField(serializers.CharField):
    """Digits and their usual punctuation, or nothing."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(
            source="phone_number", allow_blank=True, max_length=MAX_PHONE_NUMBER_LENGTH, **kwargs
        )

    def to_internal_value(self, data: Any) -> str:
        text = super().to_internal_value(data)
        digit_count = len(re.findall(r"[0-9]", text))
        if digit_count < MIN_PHONE_DIGIT_COUNT or not re.fullmatch(r"\+?[0-9 ().-]+", text):
            raise serializers.ValidationError(
                f"Must have at least {MIN_PHONE_DIGIT_COUNT} digits, and no letters."
            )
        return text


class HouseholdProfileSerializer(CamelCaseModelSerializer[HouseholdProfile]):
    """For leaders and coleaders only."""

    familyCode = serializers.CharField(source="household.join_code")
    pageUrl = serializers.SerializerMethodField("get_page_url")

    class Meta:
        model = HouseholdProfile
        fields = ["name", "language", "phoneNumber", "familyCode", "pageUrl"]

    def get_page_url(self, profile: HouseholdProfile) -> str | None:
        """Null while the page is revoked."""
        if profile.page_token is None:
            return None
        return settings.PUBLIC_ORIGIN + reverse("household-page", args=[profile.page_token])


class HouseholdInputSerializer(CamelCaseModelSerializer[HouseholdProfile]):
    phoneNumber = PhoneNumberField()
    dens = serializers.ListField(child=HouseholdDenSerializer(), max_length=MAX_DEN_COUNT)

    class Meta:
        model = HouseholdProfile
        fields = ["name", "language", "phoneNumber", "dens"]


def create_led_den_ids_field() -> serializers.ListField:
    return serializers.ListField(
        source="led_den_ids", child=serializers.UUIDField(), read_only=True
    )


class MembershipSerializer(CamelCaseModelSerializer[Member]):
    """The caller's own membership. `invite` is null for parents."""

    pack = PackSerializer()
    dens = HouseholdDenSerializer(source="household_dens", many=True, allow_null=True)
    ledDenIds = create_led_den_ids_field()
    invite = serializers.SerializerMethodField()
    familyCode = serializers.CharField(source="family_code")
    relativeNames = serializers.SerializerMethodField("get_relative_names")

    class Meta:
        model = Member
        fields = [
            "id",
            "pack",
            "role",
            "title",
            "phoneNumber",
            "dens",
            "ledDenIds",
            "invite",
            "familyCode",
            "relativeNames",
        ]

    @extend_schema_field(InviteSerializer(allow_null=True))
    def get_invite(self, member: Member) -> dict[str, Any] | None:
        return serialize_output(InviteSerializer, member.pack) if member.is_leading else None

    def get_relative_names(self, member: Any) -> list[str]:
        """The display names of the household's other adults."""
        return sorted(member.relative_names, key=fold_text)


def serialize_membership(member: Member) -> Any:
    return serialize_output(MembershipSerializer, get_object_or_404(MEMBERSHIPS, id=member.id))


class MemberSerializer(CamelCaseModelSerializer[Member]):
    """An entry of the member list, which only leaders and coleaders receive."""

    userId = serializers.UUIDField(source="user_id")
    displayName = serializers.CharField(source="display_name")
    householdId = serializers.UUIDField(source="household_id")
    dens = HouseholdDenSerializer(source="household_dens", many=True, allow_null=True)
    ledDenIds = create_led_den_ids_field()

    class Meta:
        model = Member
        fields = [
            "id",
            "userId",
            "displayName",
            "householdId",
            "role",
            "title",
            "dens",
            "ledDenIds",
            "phoneNumber",
            "joinedAt",
            "rejoinedAt",
            "mutedAt",
            "removedAt",
            "hasLeft",
            "isBanned",
        ]


def serialize_member(member: Member) -> Any:
    return serialize_output(MemberSerializer, get_object_or_404(NAMED_MEMBERS, id=member.id))


class InvitePreviewSerializer(serializers.Serializer[Any]):
    pack = PackSerializer()
    dens = FamilyDenSerializer(many=True)
    isMember = serializers.BooleanField(source="is_member")


class InviteCodeInputSerializer(serializers.Serializer[Any]):
    code = serializers.CharField(max_length=MAX_CODE_INPUT_LENGTH)


class JoinInputSerializer(InviteCodeInputSerializer):
    dens = serializers.ListField(
        child=HouseholdDenSerializer(),
        max_length=MAX_DEN_COUNT,
        required=False,
        help_text="Empty for no scout in the pack. Omitted if not chosen.",
    )
    familyCode = serializers.CharField(
        source="family_code", required=False, allow_blank=True, max_length=MAX_CODE_INPUT_LENGTH
    )
    phoneNumber = PhoneNumberField(required=False)


class PhoneNumberInputSerializer(serializers.Serializer[Any]):
    phoneNumber = PhoneNumberField()


class DensInputSerializer(serializers.Serializer[Any]):
    dens = serializers.ListField(child=HouseholdDenSerializer(), max_length=MAX_DEN_COUNT)


class PositionInputSerializer(serializers.Serializer[Any]):
    title = serializers.CharField(max_length=MAX_MEMBER_TITLE_LENGTH, allow_blank=True)
    ledDenIds = DenIdListField(source="led_den_ids")


class RoleInputSerializer(serializers.Serializer[Any]):
    role = serializers.ChoiceField(Role.choices)


class MemberMuteInputSerializer(serializers.Serializer[Any]):
    isMuted = serializers.BooleanField(source="is_muted")


class FamilyCodeInputSerializer(serializers.Serializer[Any]):
    familyCode = serializers.CharField(source="family_code", max_length=MAX_CODE_INPUT_LENGTH)


class RelativeInputSerializer(serializers.Serializer[Any]):
    relativeId = serializers.UUIDField(source="relative_id")


class MemberIdInputSerializer(serializers.Serializer[Any]):
    memberId = serializers.UUIDField(source="member_id")


@register_socket_payload
class PackChangedSerializer(serializers.Serializer[Any]):
    packId = serializers.UUIDField()
    topics = serializers.ListField(child=serializers.ChoiceField(PackTopic.choices))
