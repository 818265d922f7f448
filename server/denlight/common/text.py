import re
import unicodedata


def fold_text(text: str) -> str:
    """Removes case and accents, for searching and as the sort key of a name."""
    return re.sub("[\u0300-\u036f]", "", unicodedata.normalize("NFD", text)).lower()
