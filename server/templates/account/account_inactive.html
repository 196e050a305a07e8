{% extends "card_page.html" %}
{% block head_title %}Account deactivated{% endblock %}
{% block content %}
  {% include "components/heading.html" with title="This account is deactivated" text="Ask your Ringout administrator to turn it back on." %}
  <a href="{% url 'account_login' %}" class="button">Back to sign in</a>
{% endblock %}
