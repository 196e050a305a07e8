{% extends "portal/project_layout.html" %}
{% load portal %}
{% block page_name %}Punch list{% endblock %}
{% block title %}Punch list{% endblock %}
{% block page %}
  {% include "portal/components/filters.html" %}
  <section id="results" data-live aria-label="Results" class="card overflow-hidden p-0 [&.htmx-request]:opacity-60">
    {% if page %}
      <div class="flex items-center justify-between gap-3 border-b px-5 py-3">
        <p role="status" class="font-semibold">{{ page.paginator.count|floatformat:"g" }} item{{ page.paginator.count|pluralize }}</p>
        <a href="{% url 'portal:export-punch-items' project.id %}{% querystring page=None %}" download class="button button-small"><span class="icon-[download]"></span>Export items</a>
      </div>
      <table class="data-table">
        <thead>
          <tr><th scope="col">Item</th><th scope="col">Status</th><th scope="col" class="max-sm:hidden">Priority</th><th scope="col" class="max-md:hidden">Assignee</th><th scope="col" class="max-md:hidden">Due</th></tr>
        </thead>
        <tbody>
          {% for item in page %}
            <tr>
              <th scope="row">
                <a href="{% url 'portal:punch-item' project.id item.id %}" class="row-link">{{ item.title }}</a>
                <p class="caption">#{{ item.number }}{% if item.controller %} · {{ item.controller.name }}{% endif %}{% if item.trade %} · {{ item.trade }}{% endif %}<span class="sm:hidden"> · {{ item.get_priority_display }}</span></p>
              </th>
              <td>{% badge item.status %}</td>
              <td class="max-sm:hidden">{% badge item.priority %}</td>
              <td class="max-md:hidden {% if not item.assignee %}text-muted-foreground{% endif %}">{{ item.assignee.display_name|default:"Unassigned" }}</td>
              <td class="max-md:hidden">{% due_date item %}</td>
            </tr>
          {% endfor %}
        </tbody>
      </table>
      {% include "portal/components/pagination.html" %}
    {% elif filter_form.is_filtering %}
      {% include "portal/components/no_match.html" %}
    {% else %}
      {% include "portal/components/empty_state.html" with icon="icon-[clipboard-check]" title="No open punch items" text="Failed points and checklist problems are added here by themselves. Technicians add others in the app." action_url="?status=all" action_label="Show all items" %}
    {% endif %}
  </section>
{% endblock %}
