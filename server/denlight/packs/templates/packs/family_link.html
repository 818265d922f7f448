{% extends "common/base.html" %}
{% load translations %}

{% block title %}{% render_text "family_link.title" %}{% endblock %}

{% block head %}
<meta name="robots" content="noindex" />
<meta property="og:title" content="{% render_text 'family_link.title' %}" />
<meta property="og:description" content="{% render_text 'family_link.introduction' %}" />
{% endblock %}

{% block content %}
<div class="centered">
  <h1>{% render_text "family_link.title" %}</h1>
  <p class="muted">{% render_text "family_link.introduction" %}</p>
</div>
<h2>{% render_text "invite.steps_title" %}</h2>
<ol>
  <li>{% render_text "invite.step_install" %}</li>
  <li>{% render_text "family_link.step_link" %}</li>
  <li>{% render_text "family_link.step_invite" %}</li>
</ol>
{% include "packs/store_links.html" %}
<h2>{% render_text "family_link.member_title" %}</h2>
<p>{% render_text "family_link.member_step" %}</p>
{% endblock %}
