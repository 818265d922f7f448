{% extends "common/base.html" %}

{% block title %}This link no longer works{% endblock %}

{% block content %}
<div class="centered">
  <h1>This link no longer works</h1>
  <p class="muted">If your family has joined Denlight, your events are in the app. Otherwise, ask your leader for a new link.</p>
  <div lang="es">
    <h2>Este enlace ya no funciona</h2>
    <p class="muted">Si su familia ya se unió a Denlight, sus eventos están en la aplicación. Si no, pida un enlace nuevo a su líder.</p>
  </div>
</div>
{% endblock %}
