{% extends "portal/project_layout.html" %}
{% load portal %}
{% block page_name %}{{ item }}{% endblock %}
{% block title %}{{ item.title }}{% endblock %}
{% block subtitle %}<a href="{% url 'portal:punch-list' project.id %}" class="link">Punch list</a> · #{{ item.number }}{% endblock %}
{% block page %}
  <div class="grid items-start gap-4 md:grid-cols-3">
    <div class="flex min-w-0 flex-col gap-4 md:col-span-2">
      <section id="summary" data-live aria-label="Summary" class="card">
        <div class="flex flex-wrap items-center justify-between gap-3">
          <div class="flex gap-2">{% badge item.status %}{% badge item.priority %}</div>
          <form method="post" action="{% url 'portal:change-punch-status' project.id item.id %}" class="flex flex-wrap gap-2">
            {% csrf_token %}
            <input type="hidden" name="base_operation_id" value="{{ item.status_operation_id|default:'' }}">
            {% for status, label in transitions %}
              <button name="to_status" value="{{ status }}" class="{% if status == 'reopened' %}button{% else %}button-primary{% endif %} button-small">{{ label }}</button>
            {% empty %}
              {% if can.close_punch_item %}<p class="caption">You can close it once the field resolves it.</p>{% endif %}
            {% endfor %}
          </form>
        </div>
        <p class="mt-4 whitespace-pre-line {% if not item.description %}text-muted-foreground{% endif %}">{{ item.description|default:"No description." }}</p>
        {% include "portal/components/photos.html" with subject=item.title %}
      </section>
      <section aria-labelledby="activity-title" class="card">
        <h2 id="activity-title" class="card-title mb-4">Activity</h2>
        <div id="events" data-live>{% include "portal/components/events.html" with subject_label="this item" %}</div>
        {% if can.comment_on_punch_item %}
          <form method="post" action="{% url 'portal:comment-on-punch-item' project.id item.id %}" class="mt-5 flex flex-col gap-3 border-t pt-4">
            {% csrf_token %}
            {% include "components/fields.html" with form=comment_form %}
            <button class="button-primary self-end">Post comment</button>
          </form>
        {% endif %}
      </section>
    </div>
    <div id="details" data-live class="flex min-w-0 flex-col gap-4">
      {% if can.assign_work or can.edit_punch_item %}
        <form method="post" action="{% url 'portal:assign-punch-item' project.id item.id %}" class="card flex flex-col gap-3">
          {% csrf_token %}
          <h2 class="card-title">Assignment</h2>
          {% include "components/fields.html" with form=assignment_form %}
          <button class="button">Save assignment</button>
        </form>
      {% endif %}
      <section class="card">
        <h2 class="card-title">Details</h2>
        <dl class="mt-1 divide-y">
          {% if item.controller %}
            {% url 'portal:controller' project.id item.controller_id as controller_url %}
            {% include "portal/components/detail.html" with label="Controller" value=item.controller.name url=controller_url %}
          {% endif %}
          {% include "portal/components/detail.html" with label="Point" value=item.point.name %}
          {% include "portal/components/detail.html" with label="Trade" value=item.trade %}
          {% include "portal/components/detail.html" with label="Source" value=item.get_source_display %}
          {% if not can.assign_work and not can.edit_punch_item %}
            {% include "portal/components/detail.html" with label="Assignee" value=item.assignee.display_name %}
            {% include "portal/components/detail.html" with label="Due" value=item.due_date|date:"M j, Y" %}
          {% endif %}
        </dl>
      </section>
    </div>
  </div>
{% endblock %}
