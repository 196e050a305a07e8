{% extends "allauth/layouts/entrance.html" %}
{% load allauth %}
{% block head_title %}This link no longer works{% endblock head_title %}
{% block content %}
  {% element h1 %}This link no longer works{% endelement %}
  {% element p %}
    The invitation was already used, has expired or was canceled. If you've joined, sign in. Otherwise ask your
    lead to invite you again.
  {% endelement %}
  {% url "account_login" as login_url %}
  {% element button href=login_url tags="prominent" %}Sign in{% endelement %}
{% endblock content %}
