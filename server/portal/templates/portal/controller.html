{% extends "portal/project_layout.html" %}
{% load portal %}
{% block page_name %}{{ controller.name }}{% endblock %}
{% block title %}{{ controller.name }}{% endblock %}
{% block subtitle %}
  <a href="{% url 'portal:controllers' project.id %}" class="link">Controllers</a>{% if controller.floor %} · {{ controller.floor }}{% endif %}{% if controller.location %} · {{ controller.location }}{% endif %}
{% endblock %}
{% block actions %}<span id="install-status" data-live>{% badge controller|install_state %}</span>{% endblock %}
{% block page %}
  {% include "components/form_errors.html" with form=review_form %}
  <div id="commands" data-live class="contents">{% include "portal/components/held_commands.html" %}</div>
  <div class="grid items-start gap-4 xl:grid-cols-3">
    <div id="checkout" data-live class="flex min-w-0 flex-col gap-4 xl:col-span-2">
      <section aria-label="Install checklist" class="card">{% include "portal/components/checklist.html" %}</section>
      {% if controller_photos %}
        <section class="card">
          <h2 class="card-title">Photos</h2>
          {% include "portal/components/photos.html" with photos=controller_photos subject=controller.name %}
        </section>
      {% endif %}
      {% include "portal/controller/points.html" %}
    </div>
    <div class="flex min-w-0 flex-col gap-4">
      <div id="review" data-live class="contents">
        {% if controller.install_status == "submitted" and can.review_install %}
          <section class="card border-primary">
            <h2 class="card-title mb-3">Review this install</h2>
            {% include "portal/components/review_form.html" with is_from_queue=request.POST.is_from_queue %}
          </section>
        {% elif controller.install_status == "approved" and can.reopen_install %}
          <section class="card">
            <h2 class="card-title mb-3">Needs rework?</h2>
            {% include "portal/components/review_form.html" %}
          </section>
        {% elif review_form.comment.value %}
          <section class="card">
            <h2 class="card-title mb-2">Your unsent comment</h2>
            <p class="whitespace-pre-line text-sm">{{ review_form.comment.value }}</p>
          </section>
        {% endif %}
      </div>
      <div id="details" data-live class="contents">{% include "portal/controller/details.html" %}</div>
    </div>
  </div>
{% endblock %}
