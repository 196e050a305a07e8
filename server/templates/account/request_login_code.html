{% extends "card_page.html" %}
{% block head_title %}Email me a code{% endblock %}
{% block content %}
  {% include "components/heading.html" with title="Email me a code" text="We’ll send a one-time code, so you don’t need your password." %}
  <form method="post" action="{{ request_login_code_url }}" class="flex flex-col gap-4">
    {% csrf_token %}
    {{ redirect_field }}
    {% include "components/fields.html" %}
    <button class="button-primary">Send code</button>
  </form>
  <a href="{{ login_url }}" class="text-link">Use my password instead</a>
{% endblock %}
