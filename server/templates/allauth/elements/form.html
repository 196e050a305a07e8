{% load allauth %}
<form method="{{ attrs.method }}" {% if attrs.action %}action="{{ attrs.action }}"{% endif %} class="flex flex-col gap-4">
  {% slot body %}{% endslot %}
  {% slot actions %}{% endslot %}
</form>
