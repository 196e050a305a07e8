{% load portal %}
<ol class="flex flex-col gap-4">
  {% for event in events %}
    <li class="flex gap-3 text-sm">
      {% with look=event.kind|appearance %}<span class="avatar size-8 {{ look.tone }}"><span class="{{ look.icon }}"></span></span>{% endwith %}
      <div class="min-w-0 grow">
        <p>
          <span class="font-semibold">{{ event.author_name }}</span> {{ event.verb }}
          {% if subject_label %}{{ subject_label }}{% elif is_unlinked %}{{ event.subject }}{% else %}<a href="{{ event.url }}" class="row-link">{{ event.subject }}</a>{% endif %}
        </p>
        <p class="text-xs text-muted-foreground">{{ event.occurred_at|relative_time }}</p>
        {% if event.detail %}
          <p class="mt-1.5 whitespace-pre-line rounded-xl bg-muted px-3 py-2">{% if is_brief %}{{ event.detail|truncatechars:120 }}{% else %}{{ event.detail }}{% endif %}</p>
        {% endif %}
      </div>
    </li>
  {% empty %}
    <li class="caption">Nothing yet. Work from the field shows up here as it syncs.</li>
  {% endfor %}
</ol>
