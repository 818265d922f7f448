import json

import pytest
from django.conf import settings
from faker.providers.person import en_US, es_ES, es_MX

from denlight.common.errors import ApiError
from denlight.common.word_filter import check_words

CONTENT_PATHS = sorted((settings.BASE_DIR.parent / "content").rglob("*.json"))


def find_blocked_word(*texts):
    try:
        check_words(*texts)
    except ApiError as error:
        return error.fields["word"]
    return None


def list_strings(value):
    if isinstance(value, dict):
        return list_strings(list(value.values()))
    if isinstance(value, list):
        return [text for item in value for text in list_strings(item)]
    return [value] if isinstance(value, str) else []


@pytest.mark.parametrize(
    ("text", "expected_word"),
    [
        ("What the FUCK?", "fuck"),
        ("Those assholes", "assholes"),
        ("This is sh!t", "sh!t"),
        ("cabro\N{COMBINING ACUTE ACCENT}n", "cabrón"),
        ("Don't be a dick", "dick"),
        ("Meet at the strip club", "strip club"),
        ("Eres un pendejo", "pendejo"),
        ("Qué cabrón", "cabrón"),
    ],
)
def test_blocks_profanity(text, expected_word):
    assert find_blocked_word(text) == expected_word


@pytest.mark.parametrize("path", CONTENT_PATHS, ids=lambda path: path.name)
def test_passes_built_in_content(path):
    assert find_blocked_word(*list_strings(json.loads(path.read_bytes()))) is None


@pytest.mark.parametrize(
    "text",
    [
        "Look for scat, pussy willow, a titmouse and a big black bear.",
        "Play cornhole, then snatch the flag. Poof!",
        "Strap on a helmet, bring a hoe, and keep the canoe tied up.",
        "The color guard will escort the flag.",
        "Put the butt to your shoulder, and point the cock feather out.",
        "Every girl on the team gets a Twinkie and an XX-Large shirt.",
        "Boil water: that is how to kill germs. Leave camp spic and span.",
        "Buy spices and a shuttlecock at Dick's Sporting Goods.",
        "Do not suck out the venom. Assess the breastbone, between the nipples.",
        "Check the groin and genitals for ticks. Fecal germs cause diarrhea.",
        "Tents are shared by youth of the same sex. Report nudity or sexual abuse.",
    ],
)
def test_passes_scouting_and_first_aid_words(text):
    assert find_blocked_word(text) is None


@pytest.mark.parametrize("locale", [en_US, es_ES, es_MX])
def test_passes_common_names(locale):
    assert find_blocked_word(*locale.Provider.first_names, *locale.Provider.last_names) is None


def test_passes_surnames_that_resemble_profanity():
    surnames = "Butt, Butts, Cockburn, Coon, Cummings, Dick, Dickson, Hancock, Hooker, Poon, Sexton"

    assert find_blocked_word(surnames) is None


@pytest.mark.parametrize(
    "text",
    [
        "Traigan un martillo, un cono negro y una concha.",
        "¡Qué simpático! El trío canta en su cumpleaños.",
        "La orina oscura indica deshidratación. Avisa si necesitas hacer pis o caca.",
        "Nuestra heroína habla de las drogas y de la computadora.",
    ],
)
def test_passes_ordinary_spanish(text):
    assert find_blocked_word(text) is None


def test_phrase_does_not_match_across_texts():
    assert find_blocked_word("Comic strip", "Club night") is None
