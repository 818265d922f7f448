from typing import ClassVar

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.contrib.auth.hashers import make_password
from django.contrib.auth.models import PermissionsMixin
from django.contrib.auth.password_validation import validate_password
from django.db import models
from django.utils import timezone

from denlight.common.choices import Language
from denlight.common.limits import MAX_NAME_LENGTH
from denlight.common.models import UuidModel


class Provider(models.TextChoices):
    GOOGLE = "google"
    APPLE = "apple"


class UserManager(BaseUserManager["User"]):
    def create_superuser(self, username: str, password: str) -> "User":
        # createsuperuser skips this with --noinput, and otherwise offers to.
        validate_password(password or "")
        return self.create(
            username=username, password=make_password(password), is_staff=True, is_superuser=True
        )


class User(UuidModel, AbstractBaseUser, PermissionsMixin):
    # "<provider>:<subject>" for app accounts, and a chosen name for moderators.
    username = models.CharField(max_length=300, unique=True)
    display_name = models.CharField(max_length=MAX_NAME_LENGTH, blank=True)
    language = models.CharField(max_length=2, choices=Language.choices, default=Language.ENGLISH)
    adult_confirmed_at = models.DateTimeField(null=True, blank=True)
    is_active = models.BooleanField(default=True)
    is_staff = models.BooleanField(default=False)
    created_at = models.DateTimeField(auto_now_add=True)

    objects: ClassVar[UserManager] = UserManager()

    USERNAME_FIELD = "username"

    def __str__(self) -> str:
        return self.display_name or self.username

    def format_report_label(self) -> str:
        """Includes the provider's subject, which identifies the person after account deletion."""
        return f"{self.display_name} ({self.username})"


class Session(UuidModel):
    """One signed-in device. Deleting the row revokes its bearer token."""

    user = models.ForeignKey(User, models.CASCADE, related_name="sessions")
    created_at = models.DateTimeField(auto_now_add=True)
    renewed_at = models.DateTimeField(default=timezone.now)


class UsedIdentityToken(UuidModel):
    """Keeps an identity token from creating a second session before it expires."""

    digest = models.CharField(max_length=64, unique=True)
    expires_at = models.DateTimeField()


class DeletedAccount(UuidModel):
    """The id of a deleted user, which tells its other devices to erase their data.

    A missing User row cannot say that, because a restored backup also lacks newer users.
    """


class AppleGrant(UuidModel):
    """The refresh token that account deletion revokes at Apple."""

    # Null from the deletion of the account until Apple confirms the revocation.
    user = models.ForeignKey(User, models.SET_NULL, null=True, related_name="apple_grants")
    client_id = models.CharField(max_length=200)
    refresh_token = models.TextField()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["user", "client_id"], name="one_grant_per_client")
        ]
