{% for message in messages %}
  {% if message.level_tag == "error" %}
    {% include "components/error.html" with error=message %}
  {% else %}
    <p role="status" class="notice tone-success"><span class="icon-[circle-check] mt-0.5"></span>{{ message }}</p>
  {% endif %}
{% endfor %}
