{% extends "card_page.html" %}
{% block head_title %}Page expired{% endblock %}
{% block content %}
  {% include "components/heading.html" with title="This page has expired" text="Nothing was changed. Go back, reload the page and try again. Ringout needs cookies to be allowed." %}
  <a href="/" class="button">Go to your projects</a>
{% endblock %}
