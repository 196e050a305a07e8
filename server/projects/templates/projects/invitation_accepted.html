{% extends "card_page.html" %}
{% block head_title %}You’re on the team{% endblock %}
{% block content %}
  {% include "components/heading.html" with title="You’re on the team" %}
  <p class="text-muted-foreground">
    Open the Ringout app and sign in as <strong>{{ invitation.email }}</strong>.
    {{ invitation.project.name }} will be in your projects.
  </p>
  <a href="{% url 'account_login' %}" class="button">Open the office portal</a>
{% endblock %}
