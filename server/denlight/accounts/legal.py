"""Serves the documents that the app also bundles."""

import json
from datetime import date
from functools import cache
from typing import Any

from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.views.decorators.http import require_safe


@require_safe
def render_legal_page(request: HttpRequest, document_id: str) -> HttpResponse:
    document = _load_documents()[document_id]
    context = {
        "document": document,
        "document_id": document_id,
        "updated_on": date.fromisoformat(document["updatedOn"]),
        "operator_name": settings.OPERATOR_NAME,
        "operator_email": settings.OPERATOR_EMAIL,
    }
    return render(request, "accounts/legal.html", context)


@cache
def _load_documents() -> Any:
    return json.loads((settings.BASE_DIR.parent / "content" / "legal.json").read_bytes())
