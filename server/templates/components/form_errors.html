{% for error in form.non_field_errors %}{% include "components/error.html" %}{% endfor %}
