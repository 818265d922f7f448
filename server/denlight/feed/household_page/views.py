"""What an unregistered household reads in a browser. The token in the path authorizes."""

import re

from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.shortcuts import get_object_or_404, render
from django.urls import reverse
from django.views.decorators.http import require_safe

from denlight.feed.household_page.entries import list_entries
from denlight.feed.household_page.wording import WORDINGS
from denlight.feed.views import build_calendar_response
from denlight.packs.models import HouseholdProfile

PAGE_HEADERS = {
    "Content-Security-Policy": "default-src 'self'; script-src 'none'; base-uri 'none'",
    "Referrer-Policy": "no-referrer",
    "X-Robots-Tag": "noindex",
}


@require_safe
def render_household_page(request: HttpRequest, token: str) -> HttpResponse:
    profiles = HouseholdProfile.objects.select_related("household__pack")
    profile = profiles.filter(page_token=token).first()
    if profile is None:
        response = render(request, "feed/revoked_page.html", status=404)
    else:
        response = render(request, "feed/household_page.html", _build_context(profile))
    for name, value in PAGE_HEADERS.items():
        response[name] = value
    return response


@require_safe
def download_household_calendar(request: HttpRequest, token: str) -> HttpResponse:
    profiles = HouseholdProfile.objects.select_related("household__pack")
    household = get_object_or_404(profiles, page_token=token).household
    return build_calendar_response(request, pack=household.pack, household_id=household.id)


def _build_context(profile: HouseholdProfile) -> dict[str, object]:
    wording = WORDINGS[profile.language]
    calendar_path = reverse("household-calendar", args=[profile.page_token])
    return {
        "calendar_url": re.sub("^https?:", "webcal:", settings.PUBLIC_ORIGIN + calendar_path),
        "entries": list_entries(household=profile.household, wording=wording),
        "language": profile.language,
        "pack": profile.household.pack,
        "wording": wording,
    }
