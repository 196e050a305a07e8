{% extends "portal/project_layout.html" %}
{% block page_name %}Overview{% endblock %}
{% block title %}{{ project.name }}{% endblock %}
{% block subtitle %}
  {% if project.site_name %}{{ project.site_name }} · {% endif %}{{ progress.controller_count|floatformat:"g" }} controller{{ progress.controller_count|pluralize }}
  · {{ progress.point_count|floatformat:"g" }} point{{ progress.point_count|pluralize }}
{% endblock %}
{% block page %}
  <div id="overview" data-live class="flex flex-col gap-4">
    {% include "portal/overview/totals.html" %}
    {% include "portal/components/held_commands.html" %}
    <div class="grid gap-4 xl:grid-cols-3">
      <div class="flex min-w-0 flex-col gap-4 xl:col-span-2">
        {% if progress.controller_count %}
          {% include "portal/overview/floor_grid.html" %}
          {% include "portal/overview/chart.html" %}
        {% else %}
          <div class="card grow">{% include "portal/components/no_controllers.html" %}</div>
        {% endif %}
      </div>
      <div class="flex min-w-0 flex-col gap-4">
        {% include "portal/overview/forecast.html" %}
        <section class="card grow" aria-labelledby="activity-title">
          <h2 id="activity-title" class="card-title mb-4">Recent activity</h2>
          {% include "portal/components/events.html" with is_brief=True %}
        </section>
      </div>
    </div>
    {% if progress.controller_count %}
      <div class="grid items-start gap-4 xl:grid-cols-2">{% include "portal/overview/breakdowns.html" %}</div>
    {% endif %}
  </div>
{% endblock %}
