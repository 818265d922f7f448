{% extends "common/base.html" %}
{% load translations %}

{% block title %}{% render_text "invite.title" pack=pack %}{% endblock %}

{% block head %}
<meta name="robots" content="noindex" />
<meta property="og:title" content="{% render_text 'invite.preview_title' pack=pack %}" />
<meta property="og:description" content="{% render_text 'invite.preview_description' %}" />
{% endblock %}

{% block content %}
<div class="centered">
  {% if pack.logo %}<img alt="" class="pack-logo" src="/{{ pack.logo.name }}" />{% endif %}
  <h1>{% render_text "invite.title" pack=pack %}</h1>
  {% if pack.name %}<p><strong>{{ pack.name }}</strong></p>{% endif %}
  <p class="muted">{% render_text "invite.introduction" %}</p>
  <p class="invite-code">
    <span>{% render_text "invite.code" %}</span>
    <strong>{{ pack.invite_code|slice:":4" }} {{ pack.invite_code|slice:"4:" }}</strong>
  </p>
</div>
<a class="button" href="denlight://join/{{ pack.invite_code }}">{% render_text "invite.open" %}</a>
<h2>{% render_text "invite.steps_title" %}</h2>
<ol>
  <li>{% render_text "invite.step_install" %}</li>
  <li>{% render_text "invite.step_open" %}</li>
  <li>{% render_text "invite.step_code" %}</li>
</ol>
{% include "packs/store_links.html" %}
{% endblock %}
