{% extends "card_page.html" %}
{% block head_title %}Enter your code{% endblock %}
{% block content %}
  {% include "components/heading.html" with title="Enter your code" text="Check the inbox of "|add:email|add:". The code works for a few minutes." %}
  <form method="post" action="{% url 'account_confirm_login_code' %}" class="flex flex-col gap-4">
    {% csrf_token %}
    {{ redirect_field }}
    {% include "components/fields.html" with form=verify_form %}
    <button class="button-primary">Sign in</button>
  </form>
  <a href="{% url 'account_request_login_code' %}{% querystring %}" class="text-link">Send another code</a>
{% endblock %}
