{% extends "common/base.html" %}
{% load translations %}

{% block title %}{% render_text "invalid_invite.title" %}{% endblock %}

{% block content %}
<div class="centered">
  <h1>{% render_text "invalid_invite.title" %}</h1>
  <p class="muted">
    {% if error.code == "invite_replaced" %}
    {% render_text "invalid_invite.replaced" %}
    {% else %}
    {% render_text "invalid_invite.unknown" %}
    {% endif %}
  </p>
</div>
{% endblock %}
