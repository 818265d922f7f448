{% extends "common/base.html" %}
{% load translations %}

{% block title %}{% render_text "update.title" %}{% endblock %}

{% block content %}
<h1>{% render_text "update.heading" %}</h1>
<p>{% render_text "update.message" %}</p>
{% if app_store_url %}<a class="button" href="{{ app_store_url }}">{% render_text "update.iphone" %}</a>{% endif %}
{% if play_store_url %}<a class="button" href="{{ play_store_url }}">{% render_text "update.android" %}</a>{% endif %}
{% endblock %}
