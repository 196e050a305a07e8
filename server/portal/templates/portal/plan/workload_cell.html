{% if count %}
  <a href="?assignee={{ workload.user_id|default:'none' }}&amp;due={{ due }}&amp;status={{ status }}&amp;week={{ week_starts.0.isoformat }}#assign"
     class="flex min-h-11 flex-col items-center justify-center rounded-lg font-bold leading-tight hover:ring-2 hover:ring-primary {% if approved_count == count %}tone-success{% else %}{{ tone }}{% endif %}">
    {{ count }}{% if approved_count %} <span class="text-xs font-medium">{{ approved_count }} done</span>{% endif %}
  </a>
{% else %}
  <span class="text-muted-foreground">–</span>
{% endif %}
