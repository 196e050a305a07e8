{% load portal %}
<div class="relative overflow-x-auto">
  <table class="data-table">
    <thead>
      <tr>
        {% if is_selectable %}
          <td class="w-10 !pr-0"><input type="checkbox" data-select-all aria-label="Select all on this page" class="block"></td>
        {% endif %}
        {% sort_header "name" "Controller" %}
        {% sort_header "floor" "Floor" "max-md:hidden" %}
        {% sort_header "status" "Install" %}
        <th scope="col" class="w-1/5 max-md:hidden">Points</th>
        {% sort_header "assignee" "Assignee" "max-sm:hidden" %}
        {% sort_header "due" "Due" "max-sm:hidden" %}
      </tr>
    </thead>
    <tbody>
      {% for controller in controllers %}
        <tr>
          {% if is_selectable %}
            <td class="!pr-0">
              <input type="checkbox" name="controllers" value="{{ controller.id }}" data-selectable aria-label="Select {{ controller.name }}" class="block"
                     {% if controller.id|slugify in selected_ids %}checked{% endif %}>
            </td>
          {% endif %}
          <th scope="row">
            <a href="{% url 'portal:controller' project.id controller.id %}" class="row-link">{{ controller.name }}</a>
            <p class="caption max-sm:hidden">{% firstof controller.location controller.model %}</p>
            <p class="caption sm:hidden">{{ controller.assignee.display_name|default:"Unassigned" }}{% if controller.due_date %} · {{ controller.due_date|date:"M j" }}{% endif %}</p>
          </th>
          <td class="max-md:hidden">{{ controller.floor|default:"—" }}</td>
          <td>{% badge controller|install_state %}</td>
          <td class="max-md:hidden">
            {% progress_bar controller.completed_point_count controller.point_count "points" %}
            {% if controller.fail_count %}<p class="text-xs font-semibold text-destructive">{{ controller.fail_count }} failed</p>{% endif %}
          </td>
          <td class="max-sm:hidden {% if not controller.assignee %}text-muted-foreground{% endif %}">{{ controller.assignee.display_name|default:"Unassigned" }}</td>
          <td class="max-sm:hidden">{% due_date controller %}</td>
        </tr>
      {% endfor %}
    </tbody>
  </table>
</div>
{% include "portal/components/pagination.html" with anchor="#results" %}
