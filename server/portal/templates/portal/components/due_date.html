{% if not due_date %}
  <span class="text-muted-foreground">—</span>
{% elif due_date < today and is_open %}
  <span class="whitespace-nowrap font-semibold text-destructive">{{ due_date|date:"M j" }}</span> <span class="block text-xs text-destructive">Overdue</span>
{% else %}
  <span class="whitespace-nowrap">{{ due_date|date:"M j" }}{% if due_date.year != today.year %}, {{ due_date.year }}{% endif %}</span>
{% endif %}
