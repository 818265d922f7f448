"""Converts version 1's den names to Den rows. test/fixtures/den-names-v1.json has the cases.

The app's src/domain/migrations/migrateDens.ts derives the same ids.
"""

import re
import unicodedata
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from django.utils import timezone

from denlight.common.derived_ids import derive_id

YEAR_START_MONTH = 6
MAX_LABEL_LENGTH = 40
# By rank index.
RANK_PATTERNS = [
    "lions?",
    "tigers?",
    "wol(?:f|fs|ves)",
    "bears?",
    "webelos?",
    "aols?|arrows?oflights?",
]


def parse_den_name(name: str) -> tuple[int | None, str]:
    """Returns the rank index and label: (2, "3") for "Wolf Den 3", (None, "Hawks") for "Hawks"."""
    text = " ".join(unicodedata.normalize("NFKC", name).split())
    key = re.sub(r"\bden\b|[\d\s#().:\u2013-]", "", text.lower(), flags=re.ASCII)
    for rank_index, pattern in enumerate(RANK_PATTERNS):
        if re.fullmatch(pattern, key):
            return rank_index, " ".join(re.findall("[0-9]+", text))[:MAX_LABEL_LENGTH]
    return None, text[:MAX_LABEL_LENGTH]


def derive_den_id(pack_id: UUID, name: str) -> UUID:
    rank_index, label = parse_den_name(name)
    return derive_id(pack_id, "denName", rank_index, label.lower())


class DenConverter:
    """Creates each den of a pack on the first use of its name."""

    def __init__(self, apps: Any, pack: Any) -> None:
        self.pack = pack
        self.dens = apps.get_model("packs", "Den").objects
        self.den_ids = set(self.dens.filter(pack=pack).values_list("id", flat=True))
        today = timezone.localdate(timezone=ZoneInfo(pack.time_zone))
        self.program_year = today.year if today.month >= YEAR_START_MONTH else today.year - 1

    def convert_names(self, names: list[str]) -> list[UUID]:
        return list(dict.fromkeys(self._ensure_den(name) for name in names if name.strip()))

    def _ensure_den(self, name: str) -> UUID:
        den_id = derive_den_id(self.pack.id, name)
        if den_id not in self.den_ids:
            rank_index, label = parse_den_name(name)
            self.pack.revision += 1
            self.pack.save(update_fields=["revision"])
            self.dens.create(
                id=den_id,
                pack=self.pack,
                revision=self.pack.revision,
                kindergarten_year=None if rank_index is None else self.program_year - rank_index,
                label=label,
            )
            self.den_ids.add(den_id)
        return den_id
