<div class="flex min-w-0 flex-col gap-1.5">
  <label for="{{ field.id_for_label }}" class="text-sm font-semibold">{{ label|default:field.label }}</label>
  {{ field }}
  {% if field.help_text and not is_help_hidden %}
    <div id="{{ field.auto_id }}_helptext" class="text-sm text-muted-foreground">{{ field.help_text }}</div>
  {% endif %}
  {% if field.errors %}
    <p id="{{ field.auto_id }}_error" role="alert" class="text-sm font-medium text-destructive">{{ field.errors|join:" " }}</p>
  {% endif %}
</div>
