{% if value or value == 0 %}
  <div class="flex justify-between gap-4 py-2 text-sm">
    <dt class="shrink-0 text-muted-foreground">{{ label }}</dt>
    <dd class="min-w-0 whitespace-pre-line text-right font-medium {{ classes }}">{% if url %}<a href="{{ url }}" class="link">{{ value }}</a>{% else %}{{ value }}{% endif %}</dd>
  </div>
{% endif %}
