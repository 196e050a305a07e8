{% extends "portal/project_layout.html" %}
{% load portal %}
{% block page_name %}Review{% endblock %}
{% block title %}Review{% endblock %}
{% block subtitle %}{{ project.name }} · {{ review_count }} install{{ review_count|pluralize }} waiting{% endblock %}
{% block page %}
  {# Only an empty queue is replaced whole, so that the install under review never changes by itself. #}
  <div id="review-page" {% if not controller %}data-live{% endif %}>
    {% if controller %}
      <div class="grid items-start gap-4 md:grid-cols-3">
        <nav id="queue" data-live aria-label="Waiting for review" class="card p-0">
          <ul class="flex flex-col gap-1 p-2">
            {% for queued in page %}
              <li>
                <a href="{% querystring controller=queued.id %}#selected" class="block rounded-xl px-3 py-2.5 hover:bg-muted aria-[current]:tone-accent"
                   {% if queued.id == controller.id %}aria-current="true"{% endif %}>
                  <span class="block font-semibold">{{ queued.name }}</span>
                  {% if queued.submitted_at %}<span class="text-sm opacity-80">{{ queued.submitter_name }} · {{ queued.submitted_at|relative_time }}</span>{% endif %}
                </a>
              </li>
            {% endfor %}
          </ul>
          {% include "portal/components/pagination.html" %}
        </nav>
        <section id="selected" aria-label="{{ controller.name }}" class="card scroll-mt-24 p-0 md:col-span-2 [&>*]:p-5">
          <div class="flex flex-wrap items-center justify-between gap-3 border-b">
            <div class="min-w-0">
              <h2 class="text-xl font-bold">{{ controller.name }}</h2>
              <p class="caption">{% firstof controller.location controller.floor %}</p>
            </div>
            <a href="{% url 'portal:controller' project.id controller.id %}" class="button button-small">Points and history<span class="icon-[chevron-right]"></span></a>
          </div>
          <div>{% include "portal/components/checklist.html" %}</div>
          <div class="border-t">
            {% if can.review_install %}
              {% include "portal/components/review_form.html" with is_from_queue=True %}
            {% else %}
              <p class="caption">A lead or manager approves installs while the project is active.</p>
            {% endif %}
          </div>
        </section>
      </div>
    {% else %}
      <div class="card">
        {% include "portal/components/empty_state.html" with icon="icon-[clipboard-check]" title="Nothing to review" text="Installs appear here when a technician submits a checklist." %}
      </div>
    {% endif %}
  </div>
{% endblock %}
