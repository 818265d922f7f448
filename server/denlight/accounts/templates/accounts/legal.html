{% extends "common/base.html" %}

{% block title %}{{ document.title }}{% endblock %}

{% block content %}
  <h1>{{ document.title }}</h1>
  <p>{{ document.summary }}</p>

  {% if document_id == "delete-account" %}
    <h2>In the app</h2>
    <ol>
      <li>Sign in, then open <strong>More</strong> and <strong>Settings</strong>.</li>
      <li>Tap <strong>Delete account</strong>.</li>
      <li>If you are a pack's only leader, make another member a leader or delete the pack.</li>
      <li>Tap <strong>Delete my account</strong> and confirm.</li>
    </ol>
    <h2>Without the app</h2>
    <p>
      Write to <a href="mailto:{{ operator_email }}">{{ operator_email }}</a> with your display name
      and pack number. We will check that the account is yours, then delete it.
    </p>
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

  <h2 id="contact">Contact</h2>
  <p>
    This service is run by {{ operator_name }}. For questions, concerns or a copy of your
    information, write to <a href="mailto:{{ operator_email }}">{{ operator_email }}</a>.
  </p>
  <p>Updated {{ updated_on|date:"F j, Y" }}</p>
  <nav>
    <a href="privacy">Privacy policy</a> · <a href="terms">Terms of use</a> ·
    <a href="delete-account">Delete your account</a>
  </nav>
{% endblock %}
