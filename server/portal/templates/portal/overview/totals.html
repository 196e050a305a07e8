<div class="grid gap-4 md:grid-cols-3">
  <section aria-label="Installed" class="card flex flex-wrap items-center gap-4">
    {% include "portal/components/ring.html" with percent=progress.install_percent color="text-primary" %}
    <div>
      <h2 class="eyebrow">Installed</h2>
      <p class="card-title">{{ progress.approved_count|floatformat:"g" }} of {{ progress.controller_count|floatformat:"g" }} approved</p>
      <a href="{% url 'portal:review' project.id %}" class="{% if progress.submitted_count %}link text-sm{% else %}caption{% endif %}">{{ progress.submitted_count }} waiting for review</a>
    </div>
  </section>
  <section aria-label="Points checked" class="card flex flex-wrap items-center gap-4">
    {% include "portal/components/ring.html" with percent=progress.point_percent color="text-success" %}
    <div>
      <h2 class="eyebrow">Points checked</h2>
      <p class="card-title">{{ progress.completed_point_count|floatformat:"g" }} of {{ progress.point_count|floatformat:"g" }}</p>
      <p class="caption">{{ progress.pass_count|floatformat:"g" }} pass · {{ progress.na_count|floatformat:"g" }} N/A</p>
      {% if progress.fail_count %}<p class="text-sm font-semibold text-destructive">{{ progress.fail_count|floatformat:"g" }} failed</p>{% endif %}
    </div>
  </section>
  {% url 'portal:punch-list' project.id as punch_url %}
  <section aria-label="Punch list" class="card flex flex-col justify-center gap-2">
    <h2 class="eyebrow">Punch list</h2>
    <a href="{{ punch_url }}" class="w-fit hover:text-primary"><span class="text-4xl font-bold">{{ progress.open_punch_count|floatformat:"g" }}</span> <span class="caption ml-1">open</span></a>
    <div class="flex flex-wrap gap-2 empty:hidden">{% spaceless %}
      {% if progress.critical_punch_count %}<a href="{{ punch_url }}?priority=critical" class="badge tone-destructive hover:underline">{{ progress.critical_punch_count }} critical</a>{% endif %}
      {% if progress.overdue_punch_count %}<a href="{{ punch_url }}?status=overdue" class="badge tone-warning hover:underline">{{ progress.overdue_punch_count }} overdue</a>{% endif %}
    {% endspaceless %}</div>
  </section>
</div>
