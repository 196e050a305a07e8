{% extends "allauth/layouts/entrance.html" %}
{% load allauth %}
{% block head_title %}You're on the team{% endblock head_title %}
{% block content %}
  {% element h1 %}You're on the team{% endelement %}
  {% element p %}
    Open the Ringout app and sign in as <strong>{{ invitation.email }}</strong>.
    {{ invitation.project.name }} will be in your projects.
  {% endelement %}
  {% url "account_login" as login_url %}
  {% element button href=login_url tags="outline" %}Open the office portal{% endelement %}
{% endblock content %}
