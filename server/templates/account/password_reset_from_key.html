{% extends "card_page.html" %}
{% block head_title %}Choose a new password{% endblock %}
{% block content %}
  {% if token_fail %}
    {% include "components/heading.html" with title="This link no longer works" text="It has expired or has been used already." %}
    <a href="{% url 'account_reset_password' %}" class="button-primary">Get a new link</a>
  {% else %}
    {% include "components/heading.html" with title="Choose a new password" %}
    <form method="post" action="{{ action_url }}" class="flex flex-col gap-4">
      {% csrf_token %}
      {{ redirect_field }}
      {% include "components/form_errors.html" %}
      {% include "components/field.html" with field=form.password1 label="New password" %}
      {% include "components/field.html" with field=form.password2 label="Repeat password" %}
      <button class="button-primary">Save password</button>
    </form>
  {% endif %}
{% endblock %}
