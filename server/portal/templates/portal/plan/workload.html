{% load grids %}
<section id="workload" data-live aria-labelledby="workload-title" class="card overflow-hidden p-0">
  <div class="flex flex-wrap items-center justify-between gap-3 px-5 pt-4">
    <h2 id="workload-title" class="card-title">Installs due by week</h2>
    <div class="flex gap-2">
      <a href="{% querystring week=earlier_week.isoformat %}" class="button button-small" aria-label="Earlier weeks"><span class="icon-[chevron-left]"></span></a>
      <a href="{{ request.path }}{% querystring week=None %}" class="button button-small">This week</a>
      <a href="{% querystring week=later_week.isoformat %}" class="button button-small" aria-label="Later weeks"><span class="icon-[chevron-right]"></span></a>
    </div>
  </div>
  <div class="relative overflow-x-auto" tabindex="0">
    <table class="data-table min-w-[45rem] table-fixed text-center [&_td]:px-1 [&_td]:py-1.5 [&_td:last-child]:pr-3">
      <thead>
        <tr>
          <th scope="col" class="sticky left-0 w-32 bg-card text-left xl:w-44">Technician</th>
          <th scope="col" class="px-0">Overdue</th>
          {% for start in week_starts %}
            <th scope="col" class="px-0 {% if start == current_week %}text-primary{% endif %}">{% if start == current_week %}This week{% else %}{{ start|date:"M j" }}{% endif %}</th>
          {% endfor %}
          <th scope="col" class="pl-0 pr-2">No date</th>
        </tr>
      </thead>
      <tbody>
        {% for workload in workloads %}
          <tr class="hover:bg-transparent">
            <th scope="row" class="sticky left-0 bg-card text-left font-semibold">{{ workload.name }}</th>
            {% workload_cells workload %}
          </tr>
        {% empty %}
          <tr><td colspan="9" class="caption">Invite technicians on the Team page to plan their work.</td></tr>
        {% endfor %}
      </tbody>
    </table>
  </div>
</section>
