{% extends "card_page.html" %}
{% block head_title %}Sign out{% endblock %}
{% block content %}
  {% include "components/heading.html" with title="Sign out?" text="You’ll be signed out in this browser. The app stays signed in." %}
  <form method="post" action="{% url 'account_logout' %}" class="flex flex-col gap-3">
    {% csrf_token %}
    {{ redirect_field }}
    <button class="button-primary">Sign out</button>
    <a href="/" class="button">Cancel</a>
  </form>
{% endblock %}
