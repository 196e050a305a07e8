{% extends "card_page.html" %}
{% block head_title %}Not allowed{% endblock %}
{% block content %}
  {% include "components/heading.html" with title="You can’t do that here" text=exception|default:"Your role doesn’t allow it. Ask your project lead." %}
  <a href="/" class="button-primary">Go to your projects</a>
{% endblock %}
