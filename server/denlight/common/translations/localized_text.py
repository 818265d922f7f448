"""Text that is built in every language, because its readers' languages differ and can change."""

from collections.abc import Sequence

from django.utils.text import capfirst

from denlight.common.choices import Language
from denlight.common.translations.catalogs import format_text

# A dict is keyed by language. A str, such as user text, is the same in every language.
LocalizedText = dict[str, str] | str


def resolve_text(text: LocalizedText, language: str) -> str:
    return text if isinstance(text, str) else text[language]


def localize_text(key: str, /, **values: LocalizedText) -> LocalizedText:
    return {
        language: format_text(
            key, language, **{name: resolve_text(value, language) for name, value in values.items()}
        )
        for language in Language.values
    }


def join_texts(separator: str, texts: Sequence[LocalizedText]) -> LocalizedText:
    return {
        language: separator.join(resolve_text(text, language) for text in texts)
        for language in Language.values
    }


def capitalize_text(text: LocalizedText) -> LocalizedText:
    return {language: capfirst(resolve_text(text, language)) for language in Language.values}
