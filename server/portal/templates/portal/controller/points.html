{% load portal %}
<section aria-labelledby="points-title" class="card overflow-hidden p-0">
  <h2 id="points-title" class="card-title px-5 pt-5">Points <span class="caption ml-1">{{ points|length }}</span></h2>
  {% if points %}
    <div class="overflow-x-auto">
      <table class="data-table">
        <thead><tr><th scope="col">Point</th><th scope="col">Verdict</th><th scope="col" class="max-sm:hidden">Expected</th><th scope="col" class="max-sm:hidden">Observed</th><th scope="col" class="max-md:hidden">Checked</th></tr></thead>
        <tbody>
          {% for point in points %}
            <tr>
              <th scope="row" class="font-semibold">
                {{ point.name }}
                <p class="text-xs font-normal text-muted-foreground"><span class="font-mono">{{ point.object_type }}:{{ point.object_instance }}</span>{% if point.description %} · {{ point.description }}{% endif %}{% if point.units %} · {{ point.units }}{% endif %}</p>
                {% if point.observed_value %}<p class="text-xs font-normal sm:hidden">Observed {{ point.observed_value }}{% if point.expected_value %}, expected {{ point.expected_value }}{% endif %}</p>{% endif %}
              </th>
              <td>{% badge point.check_status %}{% if point.na_reason %}<p class="mt-1 text-xs text-muted-foreground">{{ point.na_reason }}</p>{% endif %}</td>
              <td class="font-mono max-sm:hidden">{{ point.expected_value|default:"—" }}</td>
              <td class="max-sm:hidden">
                <span class="font-mono">{{ point.observed_value|default:"—" }}</span>
                {% if point.live_value %}<p class="text-xs text-muted-foreground">Live {{ point.live_value }}</p>{% endif %}
              </td>
              <td class="max-md:hidden">
                {% if point.check_status != "unchecked" and point.checked_at %}{{ point.checked_by.display_name }}<p class="text-xs text-muted-foreground">{{ point.checked_at|relative_time }}</p>{% else %}—{% endif %}
              </td>
            </tr>
          {% endfor %}
        </tbody>
      </table>
    </div>
  {% else %}
    <p class="caption px-5 pb-5 pt-2">This controller has no points. They’re imported in the app.</p>
  {% endif %}
</section>
