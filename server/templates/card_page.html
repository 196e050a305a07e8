{% extends "base.html" %}
{% load static %}
{% block body %}
  <main class="mx-auto flex min-h-dvh w-full max-w-md flex-col justify-center gap-6 px-4 py-8">
    <div class="flex items-center justify-center gap-3">
      <img src="{% static 'images/logo.svg' %}" alt="" class="size-11">
      <span class="text-2xl font-bold">Ringout</span>
    </div>
    <div class="card flex flex-col gap-4 sm:p-8">
      {% include "components/messages.html" %}
      {% block content %}{% endblock %}
    </div>
    <p class="text-center text-sm text-muted-foreground">{% block footer %}{% endblock %}</p>
  </main>
{% endblock %}
