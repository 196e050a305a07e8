{% extends "portal/project_layout.html" %}
{% load portal %}
{% block page_name %}Reports{% endblock %}
{% block title %}Reports{% endblock %}
{% block actions %}
  <a href="{% url 'portal:export-points' project.id %}" download class="button button-small"><span class="icon-[download]"></span>Points CSV</a>
  <a href="{% url 'portal:export-punch-items' project.id %}?status=all" download class="button button-small"><span class="icon-[download]"></span>Punch CSV</a>
{% endblock %}
{% block page %}
  <form method="post" class="grid grid-cols-2 gap-3 sm:gap-4 xl:grid-cols-4">
    {% csrf_token %}
    {% for kind, description in kinds %}
      <div class="card flex flex-col gap-1 max-sm:p-4">
        <h2 class="font-bold">{{ kind.label }}</h2>
        <p class="caption mb-3 grow">{{ description }}</p>
        <button name="kind" value="{{ kind }}" class="button button-small" aria-label="Generate {{ kind.label|lower }}"><span class="icon-[file-plus]"></span>Generate</button>
      </div>
    {% endfor %}
  </form>
  <h2 class="card-title mt-2">History</h2>
  {% include "portal/components/filters.html" %}
  <section id="results" data-live aria-label="Generated reports" class="card p-0 [&.htmx-request]:opacity-60">
    <ul class="divide-y">
      {% for report in page %}
        <li class="flex flex-wrap items-center gap-3 px-5 py-3">
          <span class="avatar tone-accent size-10 rounded-xl"><span class="icon-[file-check] text-base"></span></span>
          <div class="min-w-0 grow basis-48">
            <p class="font-semibold">{{ report.get_kind_display }} · {{ report.controller.name|default:"Whole project" }}</p>
            <p class="caption">
              {{ report.requested_by.display_name|default:"Automatic" }} · {{ report.created_at|relative_time }}{% if report.state == "ready" %} · {{ report.page_count }} page{{ report.page_count|pluralize }}{% endif %}
            </p>
            {% if report.state == "failed" %}<p class="text-sm text-destructive">{{ report.failure_reason|default:"This report couldn’t be generated." }}</p>{% endif %}
          </div>
          {% if report.state == "ready" %}
            <a href="{% url 'reports:file' report.id %}" download class="button button-small ml-auto"><span class="icon-[download]"></span>Download</a>
          {% elif report.state == "failed" %}
            <form method="post" action="{% url 'portal:retry-report' project.id report.id %}" class="ml-auto">{% csrf_token %}<button class="button button-small">Try again</button></form>
          {% else %}
            <span class="badge ml-auto {{ report.is_waiting_for_photos|yesno:'tone-warning,tone-accent' }}"><span class="icon-[clock]"></span>{% if report.is_waiting_for_photos %}Waiting for photos{% else %}Generating{% endif %}</span>
          {% endif %}
        </li>
      {% empty %}
        <li>
          {% if filter_form.is_filtering %}
            {% include "portal/components/no_match.html" %}
          {% else %}
            {% include "portal/components/empty_state.html" with icon="icon-[file-check]" title="No reports yet" text="Generate one above. Finished work also gets its reports automatically." %}
          {% endif %}
        </li>
      {% endfor %}
    </ul>
    {% include "portal/components/pagination.html" %}
  </section>
{% endblock %}
