{% extends "card_page.html" %}
{% block head_title %}Password saved{% endblock %}
{% block content %}
  {% include "components/heading.html" with title="Password saved" text="Sign in with it in the Ringout app, or here for the office portal." %}
  <a href="{% url 'account_login' %}" class="button-primary">Sign in</a>
{% endblock %}
