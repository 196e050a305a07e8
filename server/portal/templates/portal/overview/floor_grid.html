{% load grids %}
{% url 'portal:controllers' project.id as list_url %}
<section id="floors" class="card" aria-labelledby="grid-title">
  <div class="mb-4 flex flex-wrap items-center justify-between gap-3">
    <h2 id="grid-title" class="card-title">Controllers by floor</h2>
    <div class="flex gap-2">
      <a href="{{ request.path }}{% querystring grid=None %}" class="chip" {% if not is_point_grid %}aria-current="true"{% endif %}>Install</a>
      <a href="{% querystring grid='points' %}" class="chip" {% if is_point_grid %}aria-current="true"{% endif %}>Points</a>
    </div>
  </div>
  {# Cells are not tab stops. By keyboard, a floor's link lists the same controllers. #}
  <div class="grid grid-cols-[fit-content(6rem)_1fr] gap-x-3 gap-y-2 [overflow-wrap:anywhere]">
    {% for floor, group in page %}
      <a href="{{ list_url }}?floor={{ floor|default:'none'|urlencode }}" class="flex min-h-8 sm:min-h-10 items-center self-start text-sm font-semibold text-muted-foreground hover:text-primary">{{ floor|default:"No floor" }}</a>
      <div class="grid grid-cols-[repeat(auto-fill,minmax(1.75rem,1fr))] gap-1 sm:grid-cols-[repeat(auto-fill,minmax(2.125rem,1fr))]">{% grid_cells group.controllers %}</div>
    {% endfor %}
  </div>
  <div class="mt-5 flex flex-wrap gap-2">{% grid_legend overview.floors %}</div>
  {% if page.has_other_pages %}<div class="-mx-5 -mb-5 mt-5">{% include "portal/components/pagination.html" with anchor="#floors" unit="floors" %}</div>{% endif %}
</section>
