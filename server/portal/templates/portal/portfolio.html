{% extends "portal/layout.html" %}
{% load portal %}
{% block head_title %}Projects{% endblock %}
{% block title %}Projects{% endblock %}
{% block subtitle %}Progress from the field, as it syncs{% endblock %}
{% block content %}
  <div id="projects" data-live class="flex flex-col gap-3">
    {% for project, progress, plan_status in rows %}
      <article class="card relative grid grid-cols-2 items-center gap-x-6 gap-y-4 hover:border-primary xl:grid-cols-[2fr_1fr_1fr_5.5rem_12.5rem]">
        <div class="col-span-2 flex min-w-0 items-center gap-3 xl:col-span-1">
          <span class="tone-accent flex size-11 shrink-0 items-center justify-center rounded-xl"><span class="icon-[building-2] text-lg"></span></span>
          <div class="min-w-0">
            <h2 class="card-title leading-snug"><a href="{% url 'portal:overview' project.id %}" class="after:absolute after:inset-0">{{ project.name }}</a></h2>
            <p class="caption">{% if project.site_name %}{{ project.site_name }} · {% endif %}{{ progress.controller_count|floatformat:"g" }}&nbsp;controller{{ progress.controller_count|pluralize }}</p>
          </div>
        </div>
        <div><p class="eyebrow mb-1">Installed</p>{% progress_bar progress.approved_count progress.controller_count "install" %}</div>
        <div><p class="eyebrow mb-1">Points checked</p>{% progress_bar progress.completed_point_count progress.point_count "points" %}</div>
        <div>
          <p class="eyebrow mb-1">Punch list</p>
          <p class="text-sm font-semibold">{{ progress.open_punch_count|floatformat:"g" }} open</p>
        </div>
        <div class="flex justify-end">
          {% if project.status == "closed" %}{% badge "closed" %}{% else %}{% include "portal/components/plan_badge.html" %}{% endif %}
        </div>
      </article>
    {% empty %}
      <div class="card">
        {% include "portal/components/empty_state.html" with icon="icon-[building-2]" title="No projects yet" text="A lead creates a project in the Ringout app and invites the team. Yours will appear here." %}
      </div>
    {% endfor %}
  </div>
{% endblock %}
