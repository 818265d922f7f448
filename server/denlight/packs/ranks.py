"""Derives a den's status and name for today, as src/domain/dens/denDirectory.ts does."""

from denlight.common.translations.localized_text import LocalizedText, localize_text
from denlight.packs.models import Den, Pack
from denlight.packs.program_year import get_pack_date, get_program_year

# A rank's index is its school grade, with kindergarten as 0.
RANK_NAMES = ("Lion", "Tiger", "Wolf", "Bear", "Webelos", "Arrow of Light")


def has_den_ended(den: Den, pack: Pack) -> bool:
    if den.crossed_over_on and den.crossed_over_on < get_pack_date(pack):
        return True
    grade = _get_grade(den, pack)
    return grade is not None and grade >= len(RANK_NAMES)


def format_den_name(den: Den, pack: Pack) -> LocalizedText:
    """Returns "Wolf den", "Wolf 3", or the label of a den that has no rank today."""
    grade = _get_grade(den, pack)
    if grade is None or not 0 <= grade < len(RANK_NAMES):
        return den.label or localize_text("dens.unnamed")
    rank = RANK_NAMES[grade]
    return f"{rank} {den.label}" if den.label else localize_text("dens.name", rank=rank)


def _get_grade(den: Den, pack: Pack) -> int | None:
    return None if den.kindergarten_year is None else get_program_year(pack) - den.kindergarten_year
