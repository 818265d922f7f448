{% load static translations %}<!doctype html>
<html lang="{{ language|default:'en' }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{% block title %}{% endblock %} · Denlight</title>
    <link rel="icon" href="{% static 'common/logo.svg' %}" />
    <link rel="stylesheet" href="{% static 'common/page.css' %}" />
    {% block head %}{% endblock %}
  </head>
  <body>
    <header>
      <img alt="" height="40" src="{% static 'common/logo.svg' %}" width="40" />
      Denlight
      {% for code, name in other_languages.items %}
      <a href="?lang={{ code }}" hreflang="{{ code }}" lang="{{ code }}">{{ name }}</a>
      {% endfor %}
    </header>
    <main>{% block content %}{% endblock %}</main>
    {% block sections %}{% endblock %}
    <footer>{% block footer %}{% render_text "page.disclaimer" %}{% endblock %}</footer>
  </body>
</html>
