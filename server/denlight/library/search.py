"""Word-prefix search that ignores case and accents, by the same rule as the app's own search."""

import re
from collections.abc import Mapping
from typing import Any

from django.contrib.postgres.search import SearchQuery, SearchVector
from django.db.models import Value

from denlight.common.text import fold_text


def split_words(text: str) -> list[str]:
    """Returns the distinct words of `text`, which contain only letters and digits."""
    return sorted(set(re.findall(r"[^\W_]+", fold_text(text))))


def build_search_vector(content: Mapping[str, Any]) -> SearchVector:
    texts = [
        content["title"],
        content["summary"],
        content["body"],
        *content["tags"],
        *content["supplies"],
        *(block["title"] for block in content["blocks"]),
    ]
    return SearchVector(Value(" ".join(split_words(" ".join(texts)))), config="simple")


def build_search_query(words: list[str]) -> SearchQuery:
    """`words` must come from split_words, which removes every tsquery operator."""
    prefixes = " & ".join(f"{word}:*" for word in words)
    return SearchQuery(prefixes, config="simple", search_type="raw")
