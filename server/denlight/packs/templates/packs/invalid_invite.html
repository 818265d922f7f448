{% extends "common/base.html" %}

{% block title %}This invite doesn't work{% endblock %}

{% block content %}
<div class="centered">
  <h1>This invite doesn't work</h1>
  <p class="muted">
    {% if error.code == "invite_replaced" %}
    {{ error.message }}
    {% else %}
    No pack has that code. Check it with your leader.
    {% endif %}
  </p>
</div>
{% endblock %}
