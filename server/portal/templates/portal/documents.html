{% extends "portal/project_layout.html" %}
{% load portal %}
{% block page_name %}Documents{% endblock %}
{% block title %}Documents{% endblock %}
{% block subtitle %}{{ project.name }} · Manuals and drawings that the app’s assistant searches{% endblock %}
{% block page %}
  <div class="flex flex-col gap-4 xl:flex-row xl:items-start">
    <section id="documents" data-live aria-label="Documents" class="card grow p-0">
      <ul class="divide-y">
        {% for document in page %}
          <li class="flex flex-wrap items-center gap-3 px-5 py-3">
            <span class="avatar tone-accent size-10 rounded-xl"><span class="icon-[file-text] text-base"></span></span>
            <div class="min-w-0 grow basis-48">
              <a href="{% url 'documents:file' document.id %}" target="_blank" class="row-link">{{ document.title }}</a>
              <p class="caption">
                {% if document.page_count %}{{ document.page_count }} page{{ document.page_count|pluralize }} · {% endif %}{{ document.byte_count|filesizeformat }}
                · {{ document.uploaded_by.display_name }} · {{ document.created_at|relative_time }}
              </p>
              {% if document.index_failure %}<p class="text-sm text-destructive">{{ document.get_index_failure_display }}</p>{% endif %}
            </div>
            {% if document.index_state == "indexed" %}<span class="badge tone-success"><span class="icon-[check]"></span>
            {% elif document.index_state == "failed" %}<span class="badge tone-destructive"><span class="icon-[search-x]"></span>
            {% else %}<span class="badge tone-warning"><span class="icon-[clock]"></span>{% endif %}{{ document.get_index_state_display }}</span>
            {% if can.manage_documents %}
              {% if document.index_failure == "interrupted" %}
                <form method="post" action="{% url 'portal:retry-indexing' project.id document.id %}">{% csrf_token %}<button class="button button-small">Try again</button></form>
              {% endif %}
              <form method="post" action="{% url 'portal:delete-document' project.id document.id %}" class="ml-auto">
                {% csrf_token %}
                <button type="button" data-opens-dialog="{{ document.id }}" class="button-destructive button-small" aria-label="Delete {{ document.title }}"><span class="icon-[trash-2]"></span></button>
                {% include "portal/components/confirmation.html" with dialog_id=document.id title="Delete "|add:document.title|add:"?" text="It’s removed from every device, and the assistant stops citing it." label="Delete document" %}
              </form>
            {% endif %}
          </li>
        {% empty %}
          <li>{% include "portal/components/empty_state.html" with icon="icon-[book-open]" title="No documents yet" text="Leads and managers upload manuals, submittals and sequences. The team can then read and search them on site." %}</li>
        {% endfor %}
      </ul>
      {% include "portal/components/pagination.html" %}
    </section>
    {% if can.manage_documents %}
      <form method="post" enctype="multipart/form-data" class="card flex shrink-0 flex-col gap-3 xl:w-80">
        {% csrf_token %}
        <h2 class="card-title">Add a document</h2>
        {% include "components/fields.html" %}
        <button class="button-primary"><span class="icon-[upload]"></span>Upload</button>
      </form>
    {% endif %}
  </div>
{% endblock %}
