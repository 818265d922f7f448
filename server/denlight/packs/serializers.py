from functools import cache
from typing import Any
from zoneinfo import available_timezones

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from denlight.common.schema import register_socket_payload
from denlight.common.serializers import CamelCaseModelSerializer
from denlight.packs.models import Member, Pack
from denlight.packs.realtime import PackTopic

get_time_zone_names = cache(available_timezones)


class PackSerializer(CamelCaseModelSerializer[Pack]):
    class Meta:
        model = Pack
        fields = ["id", "name", "number", "timeZone"]

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["time_zone"] not in get_time_zone_names():
            raise serializers.ValidationError({"timeZone": "Not an IANA time zone name."})
        return attrs


class InviteSerializer(serializers.Serializer[Pack]):
    code = serializers.CharField(source="invite_code")
    codeVersion = serializers.IntegerField(source="code_version")


class MembershipSerializer(CamelCaseModelSerializer[Member]):
    """The caller's own membership. `invite` is null for parents."""

    pack = PackSerializer()
    invite = serializers.SerializerMethodField()

    class Meta:
        model = Member
        fields = ["id", "pack", "role", "dens", "invite"]

    @extend_schema_field(InviteSerializer(allow_null=True))
    def get_invite(self, member: Member) -> dict[str, Any] | None:
        return InviteSerializer(member.pack).data if member.is_leading else None


class JoinInputSerializer(serializers.Serializer[Any]):
    code = serializers.CharField(max_length=40)


@register_socket_payload
class PackChangedSerializer(serializers.Serializer[Any]):
    packId = serializers.UUIDField()
    topics = serializers.ListField(child=serializers.ChoiceField(PackTopic.choices))
