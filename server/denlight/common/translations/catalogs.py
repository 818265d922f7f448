"""The server's user-visible text. Unlike gettext's catalogs, these need no compilation."""

import json
from pathlib import Path

from denlight.common.choices import Language

CATALOGS: dict[str, dict[str, str]] = {
    language: json.loads(Path(__file__).with_name(f"{language}.json").read_bytes())
    for language in Language.values
}


def format_text(key: str, language: str, /, **values: object) -> str:
    return CATALOGS[language][key].format(**values)
