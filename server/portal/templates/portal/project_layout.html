{% extends "portal/layout.html" %}
{% block head_title %}{% block page_name %}{% endblock %} · {{ project.name }}{% endblock %}
{% block socket_path %}{% url 'portal:overview' project.id %}live{% endblock %}
{% block subtitle %}{{ project.name }}{% endblock %}
{% block navigation %}
  <a href="{% url 'portal:portfolio' %}" class="nav-link"><span class="icon-[arrow-left] text-base"></span>All projects</a>
  <p class="eyebrow hidden shrink-0 truncate px-3 pb-1 pt-3 lg:block">{{ project.name }}</p>
  {% include "portal/components/nav_link.html" with url_name="portal:overview" label="Overview" icon="icon-[layout-dashboard]" is_exact=True %}
  {% include "portal/components/nav_link.html" with url_name="portal:controllers" label="Controllers" icon="icon-[cpu]" %}
  {% include "portal/components/nav_link.html" with url_name="portal:review" label="Review" icon="icon-[clipboard-check]" has_count=True %}
  {% include "portal/components/nav_link.html" with url_name="portal:plan" label="Plan" icon="icon-[calendar-range]" %}
  {% include "portal/components/nav_link.html" with url_name="portal:punch-list" label="Punch list" icon="icon-[clipboard-list]" %}
  {% include "portal/components/nav_link.html" with url_name="portal:reports" label="Reports" icon="icon-[file-check]" %}
  {% include "portal/components/nav_link.html" with url_name="portal:documents" label="Documents" icon="icon-[book-open]" %}
  {% include "portal/components/nav_link.html" with url_name="portal:team" label="Team" icon="icon-[users]" %}
  {% include "portal/components/nav_link.html" with url_name="portal:settings" label="Settings" icon="icon-[settings]" %}
{% endblock %}
{% block content %}
  <div id="closed-notice" data-live class="contents">
    {% if project.status == "closed" %}
      <p class="notice tone-warning"><span class="icon-[lock] mt-0.5"></span>This project is closed, so it’s read-only. A lead or manager can reopen it in Settings.</p>
    {% endif %}
  </div>
  {% block page %}{% endblock %}
{% endblock %}
