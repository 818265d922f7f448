from hashlib import sha256
from typing import Any

from rest_framework import serializers

from denlight.accounts.models import Provider, User
from denlight.common.choices import Language
from denlight.common.limits import MAX_NAME_LENGTH
from denlight.common.serializers import CamelCaseModelSerializer


class UserSerializer(CamelCaseModelSerializer[User]):
    identityHash = serializers.SerializerMethodField("get_identity_hash")

    class Meta:
        model = User
        fields = ["id", "displayName", "language", "adultConfirmedAt", "identityHash"]

    def get_identity_hash(self, user: User) -> str:
        """Identifies the person, also when a database restore gives them a new account id."""
        return sha256(user.username.encode()).hexdigest()


class UserInputSerializer(serializers.Serializer[Any]):
    displayName = serializers.CharField(source="display_name", max_length=MAX_NAME_LENGTH)


class LanguageInputSerializer(serializers.Serializer[Any]):
    language = serializers.ChoiceField(Language.choices)


class SessionInputSerializer(serializers.Serializer[Any]):
    provider = serializers.ChoiceField(Provider.choices)
    identityToken = serializers.CharField(source="identity_token", max_length=8000)
    nonce = serializers.CharField(required=False, max_length=200)
    authorizationCode = serializers.CharField(
        source="authorization_code", required=False, max_length=1000
    )
    displayName = serializers.CharField(
        source="display_name", required=False, allow_blank=True, max_length=500
    )


class SessionSerializer(serializers.Serializer[Any]):
    token = serializers.CharField()
    user = UserSerializer()


class AppleNoticeInputSerializer(serializers.Serializer[Any]):
    payload = serializers.CharField(max_length=8000)
