{% extends "card_page.html" %}
{% block head_title %}This link no longer works{% endblock %}
{% block content %}
  {% include "components/heading.html" with title="This link no longer works" text="The invitation was already used, has expired or was canceled. If you haven’t joined yet, ask your lead to invite you again." %}
  <a href="{% url 'account_login' %}" class="button-primary">Sign in</a>
{% endblock %}
