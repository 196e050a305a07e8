{% extends "card_page.html" %}
{% block head_title %}Bad request{% endblock %}
{% block content %}
  {% include "components/heading.html" with title="We couldn’t read that request" text="Nothing was changed. Go back and try again." %}
  <a href="/" class="button">Go to your projects</a>
{% endblock %}
