from tests.clients import create_anonymous_client


def post_body(body):
    return create_anonymous_client().post("/auth/session", body, content_type="application/json")


def test_unknown_path_responds_with_json():
    assert create_anonymous_client().get("/unknown").json()["code"] == "not_found"


def test_oversized_body_names_the_limit():
    response = post_body(" " * (2 * 1024 * 1024 + 1))

    assert response.status_code == 413
    assert "2 MB" in response.json()["message"]


def test_deeply_nested_body_responds_with_400():
    assert post_body("[" * 100_000).status_code == 400


def test_error_that_quotes_a_lone_surrogate_responds_with_400():
    assert post_body(r'{"provider": "\ud83d"}').status_code == 400
