{% extends "portal/project_layout.html" %}
{% load portal %}
{% block page_name %}Team{% endblock %}
{% block title %}Team{% endblock %}
{% block page %}
  <div class="flex flex-col gap-4 xl:flex-row xl:items-start">
    <div id="team" data-live class="flex min-w-0 grow flex-col gap-4">
      <section aria-label="Members" class="card p-0">
        <ul class="divide-y">
          {% for teammate in page %}
            <li class="flex flex-wrap items-center gap-3 px-5 py-3">
              <span class="avatar tone-accent size-10" aria-hidden="true">{{ teammate.user.display_name|initials }}</span>
              <div class="min-w-0 grow basis-48">
                <p class="font-semibold">{{ teammate.user.display_name }}{% if teammate == member %} <span class="caption">(you)</span>{% endif %}</p>
                <p class="caption">{{ teammate.user.email }}</p>
                <p class="text-xs text-muted-foreground">{% include "portal/components/last_sync.html" %}</p>
              </div>
              {% if can.manage_team %}
                <form method="post" action="{% url 'portal:change-role' project.id teammate.id %}" class="group flex gap-2">
                  {% csrf_token %}
                  <select name="role" aria-label="Role of {{ teammate.user.display_name }}" class="min-h-11 w-36 text-sm">
                    {% for role, label in roles %}<option value="{{ role }}" {% if role == teammate.role %}selected{% endif %}>{{ label }}</option>{% endfor %}
                  </select>
                  <button class="button-primary button-small group-has-[[selected]:checked]:hidden">Save role</button>
                </form>
                <form method="post" action="{% url 'portal:remove-member' project.id teammate.id %}" {% if teammate == member %}class="invisible"{% endif %}>
                  {% csrf_token %}
                  <button type="button" data-opens-dialog="{{ teammate.id }}" class="button-destructive button-small" aria-label="Remove {{ teammate.user.display_name }}"><span class="icon-[user-minus]"></span></button>
                  {% include "portal/components/confirmation.html" with dialog_id=teammate.id title="Remove "|add:teammate.user.display_name|add:"?" text="The project leaves their devices, and work they haven’t synced won’t arrive. Their history stays." label="Remove member" %}
                </form>
              {% else %}
                <span class="badge tone-neutral">{{ teammate.get_role_display }}</span>
              {% endif %}
            </li>
          {% endfor %}
        </ul>
        {% include "portal/components/pagination.html" %}
      </section>
      {% if invitations %}
        <section aria-labelledby="invitations-title" class="card p-0">
          <h2 id="invitations-title" class="card-title px-5 pt-5">Invited</h2>
          <ul class="divide-y">
            {% for invitation in invitations %}
              <li class="flex flex-wrap items-center gap-3 px-5 py-3">
                <div class="min-w-0 grow basis-48">
                  <p class="font-semibold">{{ invitation.email }}</p>
                  <p class="caption">
                    {{ invitation.get_role_display }} ·
                    {% if invitation.mail_state == "failed" %}<span class="font-semibold text-destructive">The email couldn’t be sent</span>
                    {% elif invitation.expires_at < now %}<span class="font-semibold text-warning">Expired</span>
                    {% else %}Expires {{ invitation.expires_at|date:"M j" }}{% endif %}
                  </p>
                </div>
                {% if can.manage_team %}
                  <form method="post" class="flex gap-2">
                    {% csrf_token %}
                    <input type="hidden" name="email" value="{{ invitation.email }}">
                    <input type="hidden" name="role" value="{{ invitation.role }}">
                    <button class="button button-small">Resend</button>
                    <button formaction="{% url 'portal:cancel-invitation' project.id invitation.id %}" class="button-destructive button-small">Cancel invitation</button>
                  </form>
                {% endif %}
              </li>
            {% endfor %}
          </ul>
        </section>
      {% endif %}
    </div>
    {% if can.manage_team %}
      <form method="post" class="card flex shrink-0 flex-col gap-3 xl:w-80">
        {% csrf_token %}
        <h2 class="card-title">Invite someone</h2>
        {% include "components/fields.html" %}
        <p class="caption">Technicians check out work. Leads also set it up and approve it. Managers plan and approve.</p>
        <button class="button-primary"><span class="icon-[send]"></span>Send invitation</button>
      </form>
    {% endif %}
  </div>
{% endblock %}
