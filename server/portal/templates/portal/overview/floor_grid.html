{% load portal %}
{% url 'portal:controllers' project.id as list_url %}
<section id="floors" class="card" aria-labelledby="grid-title">
  <div class="mb-4 flex flex-wrap items-center justify-between gap-3">
    <h2 id="grid-title" class="card-title">Controllers by floor</h2>
    <div class="flex gap-2">
      <a href="{{ request.path }}" class="chip" {% if not is_point_grid %}aria-current="true"{% endif %}>Install</a>
      <a href="?grid=points" class="chip" {% if is_point_grid %}aria-current="true"{% endif %}>Points</a>
    </div>
  </div>
  {# Cells are not tab stops. By keyboard, a floor's link lists the same controllers. #}
  <div class="grid grid-cols-[fit-content(6rem)_1fr] gap-x-3 gap-y-2 [overflow-wrap:anywhere]">
    {% for floor, group in overview.floors %}
      <a href="{{ list_url }}?floor={{ floor|default:'none'|urlencode }}" class="flex min-h-10 items-center self-start text-sm font-semibold text-muted-foreground hover:text-primary">{{ floor|default:"No floor" }}</a>
      <div class="grid grid-cols-[repeat(auto-fill,minmax(2.125rem,1fr))] gap-1">{% grid_cells group.controllers %}</div>
    {% endfor %}
  </div>
  <div class="mt-5 flex flex-wrap gap-2">{% grid_legend overview.floors %}</div>
</section>
