{% if plan_status.behind_count %}
  <span class="badge tone-destructive"><span class="icon-[trending-down]"></span>Behind plan by {{ plan_status.behind_count }} install{{ plan_status.behind_count|pluralize }}</span>
{% elif plan_status.planned_count %}
  <span class="badge tone-success"><span class="icon-[check]"></span>On plan</span>
{% else %}
  <span class="badge tone-neutral"><span class="icon-[calendar]"></span>No plan yet</span>
{% endif %}
