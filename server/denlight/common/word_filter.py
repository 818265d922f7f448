"""Rejects profanity, slurs and sexual slang in text that other users will read."""

import re
import unicodedata
from functools import cache

from glin_profanity import Filter

from denlight.common.errors import ApiError

# Entries of the library's English and Spanish lists that a pack has an ordinary use for.
ALLOWED_TERMS_BY_USE = {
    "games, crafts, food and the outdoors": (
        "ball kicking, ball sack, bareback, big black, bung hole, bunghole, butt, cornhole, "
        "dirty pillows, dog style, domination, escort, fingering, girl on, girl on top, grope, "
        "hard core, hardcore, hoe, how to kill, huge fat, jelly donut, kinky, pegging, poof, "
        "rimming, scat, scissoring, shrimping, skeet, snatch, snowballing, spread legs, spunk, "
        "strap on, suck, sucks, swinger, taste my, threesome, tied up, tight white, tit, "
        "tongue in a, tosser, twinkie"
    ),
    "first aid and packing lists": (
        "anal, anus, fecal, genitals, nipple, nipples, panties, panty, penis, rectum, tushy, "
        "undressing, vagina, vulva"
    ),
    "youth protection, reports of abuse, and history": (
        "bondage, incest, intercourse, nazi, nude, nudity, paedophile, pedophile, pornography, "
        "rape, raping, rapist, sex, swastika"
    ),
    "abbreviations and sizes": "bbw, bs, mf, s&m, xx, xxx",
    "Spanish": (
        "asesinato, asno, caca, concha, cono, drogas, heroina, heroína, infierno, maciza, "
        "martillo, negro, orina, pedo, pezon, pezón, pinche, pis, racista, sexo, trio"
    ),
}
# Common terms that the lists lack.
ADDED_TERMS = (
    "chingada, chingar, fag, fucked, motherfucking, pendeja, pendejo, puto, shitting, whore"
)
# Names and phrases that contain a blocked term. A name passes only in this capitalization.
ALLOWED_TEXT = re.compile(
    r"\b(Bastardo|Boner|Cocks|Coons?|Cummings?|Dicks?|Guro|Hooker|Kike|Lolita|Marica|Poon|Quim"
    r"|Santorum|Shota|Verga"
    r"|(?i:cock(?=-a-doodle| feather| vane| the | your )|cum laude|cummings|dick(?=.?s sporting)"
    r"|pussy(?= willow| ?cat)|spic.and.span))\b"
)


def check_words(*texts: str) -> None:
    """Raises ApiError `word_blocked` if a text has a blocked word. `fields.word` is the first."""
    # The period keeps a phrase from matching across two texts.
    text = unicodedata.normalize("NFC", ".\n".join(texts))
    if match := _compile_blocked_pattern().search(ALLOWED_TEXT.sub(".", text).lower()):
        fields = {"word": match.group()}
        raise ApiError(400, "word_blocked", "The text contains a blocked word.", fields=fields)


@cache
def _compile_blocked_pattern() -> re.Pattern[str]:
    """Matches a whole term or its plural. The library's own matcher ends a word at an accented
    letter, which blocks "simpático", and its time grows with the square of the match count."""
    terms = Filter({"languages": ["english", "spanish"]}).words | set(ADDED_TERMS.split(", "))
    terms -= set(", ".join(ALLOWED_TERMS_BY_USE.values()).split(", "))
    alternatives = "|".join(map(re.escape, sorted(terms)))
    return re.compile(rf"(?<!\w)(?:{alternatives})s?(?!\w)")
