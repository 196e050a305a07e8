{% extends "card_page.html" %}
{% block head_title %}Sign-in didn’t work{% endblock %}
{% block content %}
  {% include "components/heading.html" with title="Sign-in didn’t work" text="Close this page and start again from the app. If it keeps happening, give your administrator the reason below." %}
  <div class="notice tone-neutral">{% if error_form %}{{ error_form.errors }}{% else %}{{ error.description }}{% endif %}</div>
{% endblock %}
