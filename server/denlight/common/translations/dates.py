"""Formats dates and times as src/domain/time/datePatterns.ts does."""

from datetime import date, time
from typing import Literal

from denlight.common.choices import Language
from denlight.common.translations.catalogs import format_text
from denlight.common.translations.localized_text import LocalizedText, localize_text

DateStyle = Literal["full", "month_year", "short", "weekday"]


def format_date(value: date, style: DateStyle, language: str) -> str:
    month = format_text("dates.month_names", language).split()[value.month - 1]
    return format_text(
        f"dates.{style}",
        language,
        day=value.day,
        month=month,
        short_month=month[:3],
        weekday=format_text("dates.weekday_names", language).split()[value.weekday()],
        year=value.year,
    )


def format_time(value: time, language: str) -> str:
    meridiem = format_text("dates.meridiems", language).split()[value.hour // 12]
    return f"{value.hour % 12 or 12}:{value.minute:02} {meridiem}"


def localize_start(start_date: date, start_time: time | None = None) -> LocalizedText:
    """Returns "Sat, Jan 30" or "Sat, Jan 30 at 9:00 AM". The Spanish starts in lowercase."""
    dates = {language: format_date(start_date, "short", language) for language in Language.values}
    if start_time is None:
        return dates
    times = {language: format_time(start_time, language) for language in Language.values}
    key = "dates.start_at_hour_one" if start_time.hour % 12 == 1 else "dates.start"
    return localize_text(key, date=dates, time=times)
