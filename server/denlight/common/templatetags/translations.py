from django.template import Context, Library
from django.utils.html import format_html
from django.utils.safestring import SafeString, mark_safe

from denlight.common.translations.catalogs import CATALOGS

register = Library()


@register.simple_tag(takes_context=True)
def render_text(context: Context, key: str, **values: object) -> SafeString:
    """Renders a catalog entry, which may hold markup, in the page's language. Escapes `values`."""
    markup = CATALOGS[context["language"]][key]
    return format_html(markup, **values) if values else mark_safe(markup)
