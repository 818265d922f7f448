"""The channels that a pack has without anyone opening them."""

from uuid import UUID

from denlight.chat.models import Channel, ChannelKind
from denlight.packs.models import Den


def create_announcements_channel(*, pack_id: UUID) -> Channel:
    return Channel.objects.create(pack_id=pack_id, kind=ChannelKind.ANNOUNCEMENTS)


def create_den_channels(*, pack_id: UUID) -> None:
    """Creates the channel of each den that has none. The caller holds the pack lock."""
    dens = Den.objects.filter(pack_id=pack_id, channel=None).order_by("id")
    Channel.objects.bulk_create(
        Channel(pack_id=pack_id, kind=ChannelKind.DEN, den=den) for den in dens
    )
