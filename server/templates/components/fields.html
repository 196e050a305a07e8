{% include "components/form_errors.html" %}
{% for field in form.hidden_fields %}{{ field }}{% endfor %}
{% for field in form.visible_fields %}{% include "components/field.html" %}{% endfor %}
