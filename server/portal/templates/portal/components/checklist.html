{% load portal %}
<div class="flex items-baseline justify-between gap-3">
  <h2 class="card-title">Install checklist</h2>
  <p class="caption">{{ answered_count }} of {{ checklist|length }} answered</p>
</div>
<ul class="mt-2 divide-y">
  {% for entry, photos in checklist %}
    <li class="flex gap-3 py-3 text-sm last:pb-0">
      {% if entry.is_failing %}<span class="avatar tone-destructive size-7"><span class="icon-[triangle-alert]"></span><span class="sr-only">Problem:</span></span>
      {% elif entry.is_answered %}<span class="avatar tone-success size-7"><span class="icon-[check]"></span></span>
      {% else %}<span class="avatar tone-neutral size-7"><span class="icon-[circle-dashed]"></span></span>{% endif %}
      <div class="min-w-0 grow pt-1">
        <div class="flex flex-wrap justify-between gap-x-4">
          <p class="min-w-0 grow basis-36 font-semibold">{{ entry.item.label }}{% if not entry.item.is_required %} <span class="caption">(optional)</span>{% endif %}</p>
          <p class="min-w-0 {% if entry.is_failing %}font-semibold text-destructive{% elif not entry.is_answered %}text-muted-foreground{% endif %}">{{ entry.display_value|default:"Not answered" }}</p>
        </div>
        {% if entry.is_answered and entry.response %}
          <p class="text-xs text-muted-foreground">{{ entry.response.answered_by.display_name }} · {{ entry.response.answered_at|relative_time }}</p>
        {% endif %}
        {% if entry.response.note %}<p class="mt-1.5 whitespace-pre-line rounded-xl bg-muted px-3 py-2">{{ entry.response.note }}</p>{% endif %}
        {% include "portal/components/photos.html" with subject=entry.item.label %}
      </div>
    </li>
  {% empty %}
    <li class="caption py-3">This controller has no checklist. A lead can choose a template in the app.</li>
  {% endfor %}
</ul>
