{% load translations %}
{% if app_store_url %}<a class="button tonal" href="{{ app_store_url }}">{% render_text "invite.get_iphone" %}</a>{% endif %}
{% if play_store_url %}<a class="button tonal" href="{{ play_store_url }}">{% render_text "invite.get_android" %}</a>{% endif %}
