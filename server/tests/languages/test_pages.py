import pytest

from tests.factories import HouseholdProfileFactory


@pytest.fixture(
    params=[
        "/join/{code}",
        "/join/UNKNOWN",
        "/join/family",
        "/families/{token}",
        "/families/unknown",
        "/update",
        "/privacy",
        "/terms",
        "/delete-account",
    ]
)
def path(request, pack):
    profile = HouseholdProfileFactory(household__pack=pack)
    return request.param.format(code=pack.invite_code, token=profile.page_token)


def test_page_follows_the_browser(client, path):
    page = client.get(path, headers={"Accept-Language": "es-MX"})

    assert '<html lang="es">' in page.text
    assert "no está afiliado" in page.text
    assert "Accept-Language" in page["Vary"]


def test_page_links_to_the_other_language(client, path):
    assert 'href="?lang=es"' in client.get(path).text


@pytest.mark.parametrize(
    ("query", "header", "expected_language"),
    [
        ("", "", "en"),
        ("", "fr", "en"),
        ("", "not a header", "en"),
        ("", "es;q=0", "en"),
        ("", "en-US,es;q=0.9", "en"),
        ("", "fr,en;q=0.5,ES-419;q=0.8", "es"),
        ("?lang=en", "es", "en"),
        ("?lang=fr", "es", "es"),
    ],
)
def test_selects_language(client, query, header, expected_language):
    page = client.get(f"/update{query}", headers={"Accept-Language": header})

    assert page["Content-Language"] == expected_language


def test_spanish_household_takes_precedence_over_the_browser(client, pack):
    profile = HouseholdProfileFactory(household__pack=pack, language="es")

    page = client.get(f"/families/{profile.page_token}", headers={"Accept-Language": "en"})

    assert "Próximos eventos" in page.text


def test_spanish_legal_page_says_that_a_model_translated_it(client):
    assert "modelo de inteligencia artificial" in client.get("/terms?lang=es").text


def test_legal_links_keep_the_language(client):
    assert '<a href="terms?lang=es">Términos de uso</a>' in client.get("/privacy?lang=es").text
