{% extends "base.html" %}
{% load static django_htmx portal %}
{% block extra_head %}
  <meta name="htmx-config" content='{"allowEval": false, "allowScriptTags": false, "includeIndicatorStyles": false, "historyCacheSize": 0, "refreshOnHistoryMiss": true, "attributesToSettle": []}'>
  {% htmx_script %}
  <script src="{% static 'js/controls.js' %}" type="module"></script>
  {% if request.method == "GET" %}<script src="{% static 'js/live.js' %}" type="module"></script>{% endif %}
{% endblock %}
{% block body %}
  <a href="#main" class="button-primary fixed left-2 top-2 z-10 -translate-y-20 focus:translate-y-0">Skip to content</a>
  <div class="min-h-dvh lg:flex">
    <header class="flex flex-wrap items-center justify-between border-b bg-card lg:sticky lg:top-0 lg:h-dvh lg:w-56 lg:shrink-0 lg:flex-col lg:flex-nowrap lg:items-stretch lg:overflow-y-auto lg:border-b-0 lg:border-r">
      <a href="{% url 'portal:portfolio' %}" class="m-3 flex items-center gap-2.5 rounded-xl text-lg font-bold lg:m-4">
        <img src="{% static 'images/logo.svg' %}" alt="" class="size-10">Ringout
      </a>
      <nav aria-label="Main" class="order-last grid w-full grid-cols-5 px-2 md:grid-cols-10 lg:order-none lg:flex lg:grow lg:flex-col lg:gap-1 lg:px-3 lg:pb-2">
        {% block navigation %}
          <a href="{% url 'portal:portfolio' %}" class="nav-link max-lg:hidden" aria-current="page"><span class="icon-[building-2] text-base"></span>All projects</a>
        {% endblock %}
      </nav>
      <div class="flex items-center gap-2.5 p-3 lg:border-t">
        <span class="avatar tone-accent" aria-hidden="true">{{ user.display_name|initials }}</span>
        <div class="hidden min-w-0 grow sm:block">
          <p class="truncate text-sm font-semibold">{{ user.display_name }}</p>
          <p class="truncate text-xs text-muted-foreground">{% firstof member.get_role_display user.email %}</p>
        </div>
        <form method="post" action="{% url 'account_logout' %}">
          {% csrf_token %}
          <button class="nav-link" aria-label="Sign out" title="Sign out"><span class="icon-[log-out] text-base"></span></button>
        </form>
      </div>
    </header>
    <main id="main" class="mx-auto flex w-full min-w-0 max-w-[96rem] flex-col gap-4 p-4 sm:px-6 sm:py-5">
      <div class="flex flex-wrap items-center justify-between gap-x-4 gap-y-3">
        <div id="page-heading" data-live class="min-w-0 grow basis-48">
          <h1 class="text-2xl font-bold">{% block title %}{% endblock %}</h1>
          <p class="caption mt-0.5">{% block subtitle %}{% endblock %}</p>
        </div>
        <div class="flex flex-wrap items-center gap-3">
          {% if request.method == "GET" %}
            <span id="live-indicator" class="group" data-version="{{ version }}" data-socket-path="{% block socket_path %}/live{% endblock %}">
              <span class="badge tone-success hidden group-data-[state=live]:inline-flex"><span class="icon-[radio]"></span>Live</span>
              <span class="badge tone-warning hidden group-data-[state=offline]:inline-flex"><span class="icon-[cloud-off]"></span>Reconnecting</span>
            </span>
          {% endif %}
          {% block actions %}{% endblock %}
        </div>
      </div>
      {# A background refresh must not consume the message meant for the next page. #}
      {% if not request.htmx %}{% include "components/messages.html" %}{% endif %}
      {% block content %}{% endblock %}
    </main>
  </div>
{% endblock %}
