{% extends "allauth/layouts/entrance.html" %}
{% load allauth %}
{% block head_title %}Join {{ invitation.project.name }}{% endblock head_title %}
{% block content %}
  {% element h1 %}Join {{ invitation.project.name }}{% endelement %}
  {% element p %}
    {{ invitation.invited_by.display_name }} invited <strong>{{ invitation.email }}</strong> as a {{ invitation.role }}.
    {% if not has_account %}Set up your account to get started.{% endif %}
  {% endelement %}
  {% element form form=form method="post" action=request.path %}
    {% slot body %}
      {% csrf_token %}
      {% element fields form=form %}{% endelement %}
    {% endslot %}
    {% slot actions %}
      {% element button type="submit" tags="prominent" %}Join project{% endelement %}
    {% endslot %}
  {% endelement %}
{% endblock content %}
