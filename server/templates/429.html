{% extends "card_page.html" %}
{% block head_title %}Too many attempts{% endblock %}
{% block content %}
  {% include "components/heading.html" with title="Too many attempts" text="Wait a few minutes, then go back and try again." %}
{% endblock %}
