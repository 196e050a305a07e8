{% load portal %}
<section class="card">
  <h2 class="card-title">Details</h2>
  <dl class="mt-1 divide-y">
    {% include "portal/components/detail.html" with label="Assignee" value=controller.assignee.display_name|default:"Unassigned" %}
    {% include "portal/components/detail.html" with label="Due" value=controller.due_date|date:"M j, Y" %}
    {% include "portal/components/detail.html" with label="Equipment" value=controller.equipment_type %}
    {% include "portal/components/detail.html" with label="Model" value=controller.model %}
    {% include "portal/components/detail.html" with label="Device instance" value=controller.device_instance classes="font-mono" %}
    {% include "portal/components/detail.html" with label="IP address" value=controller.ip_address classes="font-mono" %}
    {% include "portal/components/detail.html" with label="MAC address" value=controller.mac_address classes="font-mono" %}
    {% include "portal/components/detail.html" with label="Notes" value=controller.notes %}
  </dl>
  <form method="post" action="{% url 'portal:reports' project.id %}" class="mt-3 flex flex-wrap gap-2 *:grow">
    {% csrf_token %}
    <input type="hidden" name="controller_id" value="{{ controller.id }}">
    <button name="kind" value="install" class="button button-small">Install report</button>
    <button name="kind" value="point" class="button button-small">Point report</button>
  </form>
</section>
{% if punch_items %}
  <section class="card">
    <h2 class="card-title">Punch items</h2>
    <ul class="mt-1 divide-y">
      {% for item in punch_items %}
        <li class="flex items-center justify-between gap-3 py-2.5 text-sm last:pb-0">
          <a href="{% url 'portal:punch-item' project.id item.id %}" class="row-link">{{ item }}</a>{% badge item.status %}
        </li>
      {% endfor %}
    </ul>
  </section>
{% endif %}
<section id="history" aria-labelledby="history-title" class="card p-0">
  <div class="p-5">
    <h2 id="history-title" class="card-title mb-4">History</h2>
    {% include "portal/components/events.html" with events=page is_unlinked=True %}
  </div>
  {% url 'portal:controller' project.id controller.id as page_url %}
  {% include "portal/components/pagination.html" with anchor="#history" %}
</section>
