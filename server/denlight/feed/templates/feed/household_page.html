{% extends "common/base.html" %}
{% load static translations %}

{% block title %}{{ pack }}{% endblock %}

{% block head %}
<meta name="robots" content="noindex" />
<meta name="referrer" content="no-referrer" />
<link rel="stylesheet" href="{% static 'feed/household_page.css' %}" />
{% endblock %}

{% block content %}
<div class="centered">
  {% if pack.logo %}<img alt="" class="pack-logo" src="/{{ pack.logo.name }}" />{% endif %}
  <p class="overline">{{ pack }}{% if pack.name %} · {{ pack.name }}{% endif %}</p>
  <h1>{% render_text "household_page.title" %}</h1>
  <p class="muted">{% render_text "household_page.introduction" %}</p>
</div>
<a class="button tonal" href="{{ calendar_url }}">{% render_text "household_page.subscribe" %}</a>
{% endblock %}

{% block sections %}
{% regroup entries by month as months %}
{% for month in months %}
<section aria-label="{{ month.grouper }}">
  <h2>{{ month.grouper }}</h2>
  {% for entry in month.list %}
  <article class="{% if entry.canceled_at %}canceled{% else %}{{ entry.type }}{% endif %}">
    <p class="date"><span>{{ entry.weekday }}</span> <strong>{{ entry.day }}</strong></p>
    <div>
      <h3>{{ entry.title }}</h3>
      <p class="muted">{{ entry.times }}</p>
      {% if entry.location %}<p class="muted">{{ entry.location }}</p>{% endif %}
    </div>
    {% if entry.canceled_at %}
    <p class="notice"><strong>{% render_text "event_changes.canceled" %}.</strong> {{ entry.cancel_reason }}</p>
    {% else %}
    {% if entry.reply_by %}<p class="notice reply-by">{{ entry.reply_by }}</p>{% endif %}
    {% if entry.family_details %}<p class="details">{{ entry.family_details }}</p>{% endif %}
    {% if entry.packing_list %}
    <details>
      <summary>{% render_text "household_page.packing_list" %}</summary>
      <ul>{% for item in entry.packing_list %}<li>{{ item }}</li>{% endfor %}</ul>
    </details>
    {% endif %}
    {% for plan in entry.plans %}{% if plan.blocks %}
    <details>
      <summary>{% if plan.title == entry.title %}{% render_text "household_page.plan" %}{% else %}{{ plan.title }}{% endif %}</summary>
      <dl>
        {% for item in plan.blocks %}<dt>{{ item.time }}</dt><dd>{{ item.title }}</dd>{% endfor %}
      </dl>
    </details>
    {% endif %}{% endfor %}
    {% endif %}
  </article>
  {% endfor %}
</section>
{% empty %}
<section aria-label="{% render_text 'household_page.empty_title' %}" class="centered">
  <h2>{% render_text "household_page.empty_title" %}</h2>
  <p class="muted">{% render_text "household_page.empty_message" %}</p>
</section>
{% endfor %}
{% endblock %}

{% block footer %}
<p>{% render_text "household_page.privacy_note" %}</p>
<p>{% render_text "page.disclaimer" %}</p>
{% endblock %}
