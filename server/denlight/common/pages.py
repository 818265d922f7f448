from collections.abc import Mapping

from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.utils.cache import patch_vary_headers
from django.utils.translation.trans_real import parse_accept_lang_header

from denlight.common.choices import Language
from denlight.common.translations.catalogs import format_text


def get_page_language(request: HttpRequest, *, preferred_language: str | None = None) -> str:
    """Returns the first supported of `?lang`, `preferred_language` and Accept-Language."""
    accepted_tags = parse_accept_lang_header(request.headers.get("Accept-Language", ""))
    candidates = [
        request.GET.get("lang"),
        preferred_language,
        *(tag.partition("-")[0] for tag, quality in accepted_tags if quality > 0),
    ]
    return next((code for code in candidates if code in Language.values), Language.ENGLISH)


def get_store_urls() -> dict[str, str]:
    return {"app_store_url": settings.APP_STORE_URL, "play_store_url": settings.PLAY_STORE_URL}


def render_page(
    request: HttpRequest,
    template_name: str,
    context: Mapping[str, object],
    *,
    language: str | None = None,
    status: int = 200,
) -> HttpResponse:
    """Renders a template that extends common/base.html. `language` defaults to the request's."""
    language = language or get_page_language(request)
    other_languages = {
        code: format_text("page.language_name", code)
        for code in Language.values
        if code != language
    }
    page_context = {**context, "language": language, "other_languages": other_languages}
    response = render(request, template_name, page_context, status=status)
    response["Content-Language"] = language
    patch_vary_headers(response, ["Accept-Language"])
    return response
