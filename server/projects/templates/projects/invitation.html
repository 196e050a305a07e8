{% extends "card_page.html" %}
{% block head_title %}Join {{ invitation.project.name }}{% endblock %}
{% block content %}
  {% include "components/heading.html" with title="Join "|add:invitation.project.name %}
  <p class="text-muted-foreground">
    {{ invitation.invited_by.display_name }} invited <strong>{{ invitation.email }}</strong> as a {{ invitation.role }}.
    {% if not has_account %}Set up your account to get started.{% endif %}
  </p>
  <form method="post" class="flex flex-col gap-4">
    {% csrf_token %}
    {% include "components/fields.html" %}
    <button class="button-primary">Join project</button>
  </form>
{% endblock %}
