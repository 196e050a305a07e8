{% extends "card_page.html" %}
{% block head_title %}Check your email{% endblock %}
{% block content %}
  {% include "components/heading.html" with title="Check your email" text="The link is on its way. If it hasn’t come in a few minutes, look in your spam folder." %}
  <a href="{% url 'account_login' %}{% querystring %}" class="button">Back to sign in</a>
{% endblock %}
