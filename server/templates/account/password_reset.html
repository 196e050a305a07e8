{% extends "card_page.html" %}
{% block head_title %}Reset your password{% endblock %}
{% block content %}
  {% include "components/heading.html" with title="Reset your password" text="We’ll email you a link to choose a new one." %}
  <form method="post" action="{% url 'account_reset_password' %}" class="flex flex-col gap-4">
    {% csrf_token %}
    {{ redirect_field }}
    {% include "components/fields.html" %}
    <button class="button-primary">Send link</button>
  </form>
  <a href="{% url 'account_login' %}{% querystring %}" class="text-link">Back to sign in</a>
{% endblock %}
