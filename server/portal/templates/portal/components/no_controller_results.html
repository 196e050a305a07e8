{% if filter_form.is_filtering or filter_form.errors %}
  {% include "portal/components/no_match.html" %}
{% else %}
  {% include "portal/components/no_controllers.html" %}
{% endif %}
