{% load allauth %}
{% if attrs.href %}
  <a href="{{ attrs.href }}" class="button">{% slot %}{% endslot %}</a>
{% else %}
  <button class="{% if attrs.form %}button{% else %}button-primary{% endif %}"
          {% if attrs.form %}form="{{ attrs.form }}"{% endif %}
          {% if attrs.name %}name="{{ attrs.name }}" value="{{ attrs.value }}"{% endif %}>{% slot %}{% endslot %}</button>
{% endif %}
