from datetime import date
from zoneinfo import ZoneInfo

from django.utils import timezone

from denlight.packs.models import Pack


def get_pack_date(pack: Pack) -> date:
    return timezone.localdate(timezone=ZoneInfo(pack.time_zone))


def get_program_year(pack: Pack) -> int:
    """Returns the calendar year in which the pack's current program year started."""
    today = get_pack_date(pack)
    return today.year if today.month >= pack.year_start_month else today.year - 1
