{% load portal %}
{% url 'portal:controllers' project.id as list_url %}
<section class="card overflow-hidden p-0" aria-labelledby="technicians-title">
  <h2 id="technicians-title" class="card-title px-5 pt-5">Progress by technician</h2>
  <table class="data-table table-fixed">
    <thead><tr><th scope="col" class="w-1/3 sm:w-2/5">Member</th><th scope="col">Installed</th><th scope="col">Points</th></tr></thead>
    <tbody>
      {% for teammate, group in overview.members %}
        <tr>
          <th scope="row">
            <a href="{{ list_url }}?assignee={{ teammate.user_id }}" class="row-link">{{ teammate.user.display_name }}</a>
            <p class="text-xs font-normal text-muted-foreground">{% if group.controllers %}{{ group.controllers|length }} assigned · {% endif %}{% include "portal/components/last_sync.html" %}</p>
          </th>
          {% if group.controllers %}
            <td>{% progress_bar group.approved_count group.controllers|length "install" %}</td>
            <td>{% progress_bar group.completed_point_count group.point_count "points" %}</td>
          {% else %}
            <td colspan="2" class="caption">No controllers assigned</td>
          {% endif %}
        </tr>
      {% endfor %}
    </tbody>
  </table>
</section>
<section id="floor-progress" class="card overflow-hidden p-0" aria-labelledby="floors-title">
  <h2 id="floors-title" class="card-title px-5 pt-5">Progress by floor</h2>
  <table class="data-table table-fixed">
    <thead><tr><th scope="col" class="w-1/3 sm:w-2/5">Floor</th><th scope="col">Installed</th><th scope="col">Points</th></tr></thead>
    <tbody>
      {% for floor, group in page %}
        <tr class="h-12">
          <th scope="row"><a href="{{ list_url }}?floor={{ floor|default:'none'|urlencode }}" class="row-link">{{ floor|default:"No floor" }}</a></th>
          <td>{% progress_bar group.approved_count group.controllers|length "install" %}</td>
          <td>{% progress_bar group.completed_point_count group.point_count "points" %}</td>
        </tr>
      {% endfor %}
    </tbody>
  </table>
  {% include "portal/components/pagination.html" with anchor="#floor-progress" unit="floors" %}
</section>
