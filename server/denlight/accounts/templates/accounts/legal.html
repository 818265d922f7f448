{% extends "common/base.html" %}
{% load translations %}

{% block title %}{{ document.title }}{% endblock %}

{% block content %}
  <h1>{{ document.title }}</h1>
  <p>{{ document.summary }}</p>
  {% if document.translationNote %}<p class="muted">{{ document.translationNote }}</p>{% endif %}

  {% if document_id == "delete-account" %}
    <h2>{% render_text "legal.in_app_title" %}</h2>
    <ol>
      <li>{% render_text "legal.step_settings" %}</li>
      <li>{% render_text "legal.step_delete" %}</li>
      <li>{% render_text "legal.step_last_leader" %}</li>
      <li>{% render_text "legal.step_confirm" %}</li>
    </ol>
    <h2>{% render_text "legal.without_app_title" %}</h2>
    <p>{% render_text "legal.without_app" email=operator_email %}</p>
  {% endif %}

  {% for section in document.sections %}
    <h2>{{ section.title }}</h2>
    {% for paragraph in section.paragraphs %}
      <p>{{ paragraph }}</p>
    {% endfor %}
    {% if section.items %}
      <ul>
        {% for item in section.items %}
          <li>{{ item }}</li>
        {% endfor %}
      </ul>
    {% endif %}
  {% endfor %}

  <h2 id="contact">{% render_text "legal.contact_title" %}</h2>
  <p>{% render_text "legal.contact" name=operator_name email=operator_email %}</p>
  <p>{% render_text "legal.updated_on" date=updated_on %}</p>
  <nav>
    {% for path, linked_document in documents.items %}
      <a href="{{ path }}?lang={{ language }}">{{ linked_document.title }}</a>
      {% if not forloop.last %}·{% endif %}
    {% endfor %}
  </nav>
{% endblock %}
