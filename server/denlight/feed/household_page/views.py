"""What an unregistered household reads in a browser. The token in the path authorizes."""

import re

from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.shortcuts import get_object_or_404
from django.urls import reverse
from django.views.decorators.http import require_safe

from denlight.common.choices import Language
from denlight.common.pages import get_page_language, render_page
from denlight.feed.household_page.entries import list_entries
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
        response = render_page(request, "feed/revoked_page.html", {}, status=404)
    else:
        response = _render_events(request, profile)
    for name, value in PAGE_HEADERS.items():
        response[name] = value
    return response


@require_safe
def download_household_calendar(request: HttpRequest, token: str) -> HttpResponse:
    profiles = HouseholdProfile.objects.select_related("household__pack")
    profile = get_object_or_404(profiles, page_token=token)
    return build_calendar_response(
        request,
        pack=profile.household.pack,
        household_id=profile.household_id,
        language=profile.language,
    )


def _render_events(request: HttpRequest, profile: HouseholdProfile) -> HttpResponse:
    # English is the default of the leader's form, so it does not override the browser.
    preferred_language = None if profile.language == Language.ENGLISH else profile.language
    language = get_page_language(request, preferred_language=preferred_language)
    calendar_path = reverse("household-calendar", args=[profile.page_token])
    context = {
        "calendar_url": re.sub("^https?:", "webcal:", settings.PUBLIC_ORIGIN + calendar_path),
        "entries": list_entries(household=profile.household, language=language),
        "pack": profile.household.pack,
    }
    return render_page(request, "feed/household_page.html", context, language=language)
