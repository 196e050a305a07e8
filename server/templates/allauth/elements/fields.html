{% include "components/fields.html" with form=attrs.form %}
