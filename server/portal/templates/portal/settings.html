{% extends "portal/project_layout.html" %}
{% block page_name %}Settings{% endblock %}
{% block title %}Settings{% endblock %}
{% block page %}
  <div id="settings" data-live class="flex max-w-2xl flex-col gap-4">
    <form method="post" class="card">
      {% csrf_token %}
      <fieldset class="flex flex-col gap-4" {% if not can.edit_project %}disabled{% endif %}>
        <h2 class="card-title">Project</h2>
        {% include "components/fields.html" %}
        {% if can.edit_project %}
          <button class="button-primary self-end">Save settings</button>
        {% elif project.status == "active" %}
          <p class="notice tone-neutral">Ask a lead or manager to change these.</p>
        {% endif %}
      </fieldset>
    </form>
    {% if can.change_project_status %}
      <form method="post" action="{% url 'portal:change-project-status' project.id %}" class="card flex flex-wrap items-center justify-between gap-3">
        {% csrf_token %}
        {% if project.status == "closed" %}
          <div class="grow basis-64"><h2 class="card-title">Reopen the project</h2><p class="caption">The team can record work again.</p></div>
          <button name="status" value="active" class="button-primary">Reopen project</button>
        {% else %}
          <div class="grow basis-64"><h2 class="card-title">Close the project</h2><p class="caption">It becomes read-only for everyone. Reports still work, and you can reopen it.</p></div>
          <button type="button" data-opens-dialog="close-project" class="button-destructive"><span class="icon-[lock]"></span>Close project</button>
          {% include "portal/components/confirmation.html" with dialog_id="close-project" title="Close "|add:project.name|add:"?" text="Work that hasn’t synced yet is refused until you reopen it. The Team page shows when everyone last synced." label="Close it" name="status" value="closed" %}
        {% endif %}
      </form>
    {% endif %}
  </div>
{% endblock %}
