{% extends "card_page.html" %}
{% block head_title %}Page not found{% endblock %}
{% block content %}
  {% include "components/heading.html" with title="We can’t find that page" text="It may have been deleted, or it belongs to a project that you’re not on." %}
  <a href="/" class="button-primary">Go to your projects</a>
{% endblock %}
