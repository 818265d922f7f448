{% extends "common/base.html" %}

{% block title %}Update{% endblock %}

{% block content %}
<h1>Update Denlight</h1>
<p>
  Get the newest version from your phone's app store. Don't delete the app first: changes that
  haven't synced yet are kept in it, and are sent after the update.
</p>
{% if app_store_url %}<a class="button" href="{{ app_store_url }}">Update on iPhone</a>{% endif %}
{% if play_store_url %}<a class="button" href="{{ play_store_url }}">Update on Android</a>{% endif %}
{% endblock %}
