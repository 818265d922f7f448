{% extends "common/base.html" %}
{% load translations %}

{% block title %}{% render_text "revoked_page.title" %}{% endblock %}

{% block content %}
<div class="centered">
  <h1>{% render_text "revoked_page.title" %}</h1>
  <p class="muted">{% render_text "revoked_page.message" %}</p>
</div>
{% endblock %}
