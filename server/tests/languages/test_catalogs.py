import re
from datetime import date, time

import pytest

from denlight.common.translations.catalogs import CATALOGS
from denlight.common.translations.dates import localize_start
from denlight.notices.models import NoticeKind


def list_placeholders_and_tags(catalog):
    return {key: sorted(re.findall(r"\{.*?\}|<.*?>", text)) for key, text in catalog.items()}


def test_catalogs_have_the_same_keys_placeholders_and_tags():
    assert list_placeholders_and_tags(CATALOGS["es"]) == list_placeholders_and_tags(CATALOGS["en"])


def test_every_key_in_the_source_is_in_the_catalog(settings):
    source = "".join(
        path.read_text()
        for path in settings.BASE_DIR.glob("denlight/**/*")
        if path.suffix in {".html", ".py"}
    )

    keys = set(re.findall(r"""(?:format|localize|render)_text[(\s]+["']([\w.]+)["']""", source))

    assert keys
    assert keys <= CATALOGS["en"].keys()


def test_every_notice_kind_has_a_label():
    assert {f"event_changes.{kind}" for kind in NoticeKind} <= CATALOGS["en"].keys()


@pytest.mark.parametrize(
    ("start_time", "expected_text"),
    [
        (None, "sáb 30 ene"),
        (time(0, 5), "sáb 30 ene a las 12:05 a.m."),
        (time(12), "sáb 30 ene a las 12:00 p.m."),
        (time(13, 30), "sáb 30 ene a la 1:30 p.m."),
    ],
)
def test_formats_a_spanish_start(start_time, expected_text):
    assert localize_start(date(2027, 1, 30), start_time)["es"] == expected_text
