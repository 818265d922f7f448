from denlight.feed.models import CalendarLink, generate_link_token
from denlight.packs.models import Member


def ensure_calendar_link(*, member: Member) -> CalendarLink:
    link, _ = CalendarLink.objects.get_or_create(member=member)
    return link


def replace_calendar_link(*, member: Member) -> CalendarLink:
    link, _ = CalendarLink.objects.update_or_create(
        member=member, defaults={"token": generate_link_token()}
    )
    return link
