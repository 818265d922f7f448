{% extends "common/base.html" %}

{% block title %}Join {{ pack }}{% endblock %}

{% block head %}
<meta name="robots" content="noindex" />
<meta property="og:title" content="Join {{ pack }} on Denlight" />
<meta property="og:description" content="See our plans, RSVP and sign up to help." />
{% endblock %}

{% block content %}
<div class="centered">
  {% if pack.logo %}<img alt="" class="pack-logo" src="/{{ pack.logo.name }}" />{% endif %}
  <h1>Join {{ pack }}</h1>
  {% if pack.name %}<p><strong>{{ pack.name }}</strong></p>{% endif %}
  <p class="muted">See the pack's plans, RSVP and sign up to help.</p>
  <p class="invite-code">
    <span>Invite code</span>
    <strong>{{ pack.invite_code|slice:":4" }} {{ pack.invite_code|slice:"4:" }}</strong>
  </p>
</div>
<a class="button" href="denlight://join/{{ pack.invite_code }}">Open in Denlight</a>
<h2>Don't have the app yet?</h2>
<ol>
  <li>Install Denlight. It's free, with no ads.</li>
  <li>Open it and tap <strong>Join a pack</strong>.</li>
  <li>Enter the code above.</li>
</ol>
{% if app_store_url %}<a class="button tonal" href="{{ app_store_url }}">Get it for iPhone</a>{% endif %}
{% if play_store_url %}<a class="button tonal" href="{{ play_store_url }}">Get it for Android</a>{% endif %}
{% endblock %}
