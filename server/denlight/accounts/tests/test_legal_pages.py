import pytest

for_each_page = pytest.mark.parametrize("path", ["/privacy", "/terms", "/delete-account"])


@pytest.mark.parametrize(
    ("path", "expected_text"),
    [
        ("/privacy", "scouts never have accounts"),
        ("/terms", "<li>Harassment, bullying, threats or hate.</li>"),
        ("/delete-account", "Without the app"),
    ],
)
def test_page_is_readable_without_an_account(client, path, expected_text):
    assert expected_text in client.get(path).text


@for_each_page
def test_page_links_to_the_operator_email(client, path, settings):
    settings.OPERATOR_EMAIL = "help@maple.example"

    assert 'href="mailto:help@maple.example"' in client.get(path).text


def test_operator_name_is_escaped(client, settings):
    settings.OPERATOR_NAME = "Maple & <Grove>"

    assert "Maple &amp; &lt;Grove&gt;" in client.get("/privacy").text
