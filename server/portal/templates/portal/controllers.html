{% extends "portal/project_layout.html" %}
{% block page_name %}Controllers{% endblock %}
{% block title %}Controllers{% endblock %}
{% block page %}
  {% include "portal/components/filters.html" %}
  <section id="results" data-live aria-label="Results" class="card overflow-hidden p-0 [&.htmx-request]:opacity-60">
    {% if controllers %}
      <div class="flex items-center justify-between gap-3 border-b px-5 py-3">
        <p role="status" class="font-semibold">{{ page.paginator.count|floatformat:"g" }} controller{{ page.paginator.count|pluralize }}</p>
        <a href="{% url 'portal:export-points' project.id %}{% querystring page=None %}" download class="button button-small"><span class="icon-[download]"></span>Export points</a>
      </div>
      {% include "portal/components/controller_table.html" %}
    {% else %}
      {% include "portal/components/no_controller_results.html" %}
    {% endif %}
  </section>
{% endblock %}
