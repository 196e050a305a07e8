{% extends "portal/project_layout.html" %}
{% block page_name %}Plan{% endblock %}
{% block title %}Plan{% endblock %}
{% block subtitle %}{{ project.name }} · Assignments show up in each technician’s “Your work”{% endblock %}
{% block page %}
  {% include "portal/plan/workload.html" %}
  <h2 id="assign" class="card-title mt-2 scroll-mt-4">{% if can.assign_work %}Assign controllers{% else %}Assignments{% endif %}</h2>
  {% include "components/form_errors.html" %}
  {% for error in form.controllers.errors %}{% include "components/error.html" %}{% endfor %}
  {% include "portal/components/filters.html" %}
  <section id="results" data-live aria-label="Results" class="card overflow-hidden p-0 [&.htmx-request]:opacity-60">
    {% if controllers and can.assign_work %}
      <form method="post" action="{{ request.get_full_path }}">
        {% csrf_token %}
        {% with count=page.paginator.count|floatformat:"g" %}
          <div class="flex flex-wrap items-end gap-3 border-b bg-muted/50 px-5 py-4">
            <div class="grow basis-40">{% include "components/field.html" with field=form.assignee %}</div>
            <div class="grow basis-40">{% include "components/field.html" with field=form.due_date %}</div>
            <label class="flex min-h-12 items-center gap-2 text-sm font-medium">{{ form.is_due_date_cleared }}{{ form.is_due_date_cleared.label }}</label>
            <div class="flex grow flex-wrap gap-3 *:grow">
              <button name="scope" value="selected" class="button-primary">Apply to selected</button>
              <button type="button" data-opens-dialog="apply-to-all" class="button">Apply to all {{ count }}</button>
            </div>
          </div>
          {% include "portal/components/confirmation.html" with dialog_id="apply-to-all" title="Apply to all "|add:count|add:"?" text="This changes every controller that matches the filters, on every page." label="Apply" name="scope" value="filtered" %}
        {% endwith %}
        {% include "portal/components/controller_table.html" with is_selectable=True %}
      </form>
    {% elif controllers %}
      {% include "portal/components/controller_table.html" %}
    {% else %}
      {% include "portal/components/no_controller_results.html" %}
    {% endif %}
  </section>
{% endblock %}
