<div class="flex justify-between gap-4 py-2 text-sm">
  <dt class="text-muted-foreground">{{ label }}{% if forecast.daily_rate %}, {{ forecast.daily_rate|floatformat:"1g" }} a day{% endif %}</dt>
  <dd class="font-medium">{% if forecast %}{% if not forecast.daily_rate %}Finished {% endif %}{{ forecast.finish_date|date:"M j, Y" }}{% else %}—{% endif %}</dd>
</div>
