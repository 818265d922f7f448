"""Serves the documents that the app also bundles."""

import json
from datetime import date
from functools import cache
from typing import Any

from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.views.decorators.http import require_safe

from denlight.common.choices import Language
from denlight.common.pages import get_page_language, render_page
from denlight.common.translations.dates import format_date

FILE_NAMES: dict[str, str] = {Language.ENGLISH: "legal.json", Language.SPANISH: "legal.es.json"}


@require_safe
def render_legal_page(request: HttpRequest, document_id: str) -> HttpResponse:
    language = get_page_language(request)
    documents = load_documents(language)
    document = documents[document_id]
    context = {
        "document": document,
        "document_id": document_id,
        "documents": documents,
        "updated_on": format_date(date.fromisoformat(document["updatedOn"]), "full", language),
        "operator_name": settings.OPERATOR_NAME,
        "operator_email": settings.OPERATOR_EMAIL,
    }
    return render_page(request, "accounts/legal.html", context, language=language)


@cache
def load_documents(language: str) -> Any:
    return json.loads((settings.BASE_DIR.parent / "content" / FILE_NAMES[language]).read_bytes())
