<form method="post" action="{% url 'portal:review-controller' project.id controller.id %}" class="flex flex-col gap-3">
  {% csrf_token %}
  <input type="hidden" name="base_operation_id" value="{{ controller.status_operation_id|default:'' }}">
  {% if is_from_queue %}<input type="hidden" name="is_from_queue" value="1">{% endif %}
  {% include "components/field.html" with field=review_form.comment %}
  <div class="flex gap-3 *:grow">
    {% if controller.install_status == "submitted" %}
      <button name="action" value="reject" class="button-destructive"><span class="icon-[undo-2]"></span>Reject</button>
      <button name="action" value="approve" class="button-primary"><span class="icon-[check]"></span>Approve</button>
    {% else %}
      <button name="action" value="reopen" class="button"><span class="icon-[rotate-ccw]"></span>Reopen install</button>
    {% endif %}
  </div>
</form>
