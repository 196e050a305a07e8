<section class="card" aria-labelledby="forecast-title">
  <h2 id="forecast-title" class="card-title">Forecast finish</h2>
  <div class="{% if overview.forecast_delay_days > 0 %}tone-warning{% else %}tone-accent{% endif %} mt-3 rounded-xl p-4">
    {% if overview.forecast_finish_date %}
      <p class="text-2xl font-bold">{{ overview.forecast_finish_date|date:"M j, Y" }}</p>
      <p class="mt-0.5 text-sm">
        {% with delay=overview.forecast_delay_days %}
          {% if delay is None %}At the pace of the last two weeks
          {% elif delay > 0 %}{{ delay }} day{{ delay|pluralize }} after the last due date
          {% else %}By the last due date{% endif %}
        {% endwith %}
      </p>
    {% else %}
      <p class="text-xl font-bold">Not enough data</p>
      <p class="mt-0.5 text-sm">A forecast needs approvals and checked points on at least 3 of the last 14 days.</p>
    {% endif %}
  </div>
  <dl class="my-2 divide-y">
    {% include "portal/overview/forecast_row.html" with label="Installs" forecast=overview.install_forecast %}
    {% include "portal/overview/forecast_row.html" with label="Points" forecast=overview.point_forecast %}
    {% include "portal/components/detail.html" with label="Last due date" value=overview.planned_finish_date|date:"M j, Y" %}
    {% if overview.planned_finish_date and overview.undated_count %}
      {% include "portal/components/detail.html" with label="Controllers without a date" value=overview.undated_count %}
    {% endif %}
  </dl>
  <a href="{% url 'portal:plan' project.id %}" class="inline-flex rounded-full hover:underline">{% include "portal/components/plan_badge.html" with plan_status=overview.plan_status %}</a>
</section>
