{% load portal %}
<section class="card flex grow flex-col" aria-labelledby="chart-title">
  <h2 id="chart-title" class="card-title">Planned against actual</h2>
  {% with chart=overview.chart %}
    {% if chart %}
      <ul class="caption mt-1 flex flex-wrap gap-x-5 gap-y-1 *:flex *:items-center *:gap-2">
        {% if chart.planned_line %}<li><span class="w-5 border-t-2 border-dashed border-current"></span>Planned installs</li>{% endif %}
        <li><span class="h-1 w-5 rounded-full bg-primary"></span>Approved installs</li>
        <li><span class="h-0.5 w-5 rounded-full bg-success"></span>Points checked</li>
      </ul>
      <div class="mt-8 grid grow grid-cols-[auto_1fr] grid-rows-[minmax(13rem,1fr)_auto] gap-x-3 gap-y-3 text-xs text-muted-foreground">
        <div class="-my-2 flex flex-col justify-between text-right" aria-hidden="true"><span>100%</span><span>75%</span><span>50%</span><span>25%</span><span>0%</span></div>
        <svg class="size-full overflow-visible" role="img"
             aria-label="{{ overview.plan_status.past_due_count }} installs were planned by today and {{ progress.approved_count }} are approved. Points checked: {{ progress.point_percent|percent }}.">
          <svg viewBox="0 0 100 100" preserveAspectRatio="none" class="overflow-visible">
            <path d="M0 0H100M0 25H100M0 50H100M0 75H100M0 100H100" class="chart-line text-border"/>
            <path d="M{{ chart.today_x }} 0V100" class="chart-line text-input"/>
            <polyline points="{{ chart.planned_line }}" stroke-width="2" stroke-dasharray="5 6" class="chart-line"/>
            <polyline points="{{ chart.point_line }}" stroke-width="2" class="chart-line text-success"/>
            <polyline points="{{ chart.install_line }}" stroke-width="3.5" class="chart-line text-primary"/>
          </svg>
          <text x="{{ chart.today_x }}%" y="-8" text-anchor="middle" class="fill-foreground font-semibold">Today</text>
        </svg>
        <div class="col-start-2 flex justify-between" aria-hidden="true">
          {% for day in chart.date_labels %}<span class="flex w-0 justify-center whitespace-nowrap first:justify-start last:justify-end max-sm:even:invisible">{{ day|date:"M j" }}</span>{% endfor %}
        </div>
      </div>
    {% else %}
      {% url 'portal:plan' project.id as plan_url %}
      {% include "portal/components/empty_state.html" with icon="icon-[chart-line]" title="Nothing to chart yet" text="Due dates draw the plan. Approvals and checked points draw the actual progress." action_url=plan_url action_label="Open the plan" %}
    {% endif %}
  {% endwith %}
</section>
