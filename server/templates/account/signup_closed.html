{% extends "card_page.html" %}
{% block head_title %}By invitation only{% endblock %}
{% block content %}
  {% include "components/heading.html" with title="By invitation only" text="Ask your project lead to invite you. The invitation comes by email." %}
  <a href="{% url 'account_login' %}" class="button">Back to sign in</a>
{% endblock %}
