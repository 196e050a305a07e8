{% extends "card_page.html" %}
{% block head_title %}Server error{% endblock %}
{% block content %}
  {% include "components/heading.html" with title="Something went wrong on our side" text="Try again in a moment. If it keeps happening, tell your Ringout administrator." %}
  <a href="/" class="button-primary">Go to your projects</a>
{% endblock %}
