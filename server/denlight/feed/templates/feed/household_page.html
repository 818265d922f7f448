{% extends "common/base.html" %}
{% load static %}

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
  <h1>{{ wording.heading }}</h1>
  <p class="muted">{{ wording.introduction }}</p>
</div>
<a class="button tonal" href="{{ calendar_url }}">{{ wording.subscribe }}</a>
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
    <p class="notice"><strong>{{ wording.canceled }}.</strong> {{ entry.cancel_reason }}</p>
    {% else %}
    {% if entry.family_details %}<p class="details">{{ entry.family_details }}</p>{% endif %}
    {% if entry.packing_list %}
    <details>
      <summary>{{ wording.packing_list }}</summary>
      <ul>{% for item in entry.packing_list %}<li>{{ item }}</li>{% endfor %}</ul>
    </details>
    {% endif %}
    {% for plan in entry.plans %}{% if plan.blocks %}
    <details>
      <summary>{% if plan.title == entry.title %}{{ wording.plan }}{% else %}{{ plan.title }}{% endif %}</summary>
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
<section aria-label="{{ wording.empty_title }}" class="centered">
  <h2>{{ wording.empty_title }}</h2>
  <p class="muted">{{ wording.empty_message }}</p>
</section>
{% endfor %}
{% endblock %}

{% block footer %}
<p>{{ wording.privacy_note }}</p>
<p>{{ wording.disclaimer }}</p>
{% endblock %}
