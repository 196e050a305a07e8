{% load portal %}
{% if held_commands %}
  <section aria-labelledby="commands-title" class="tone-warning rounded-2xl p-5">
    <h2 id="commands-title" class="flex items-center gap-2 font-bold">
      <span class="icon-[triangle-alert]"></span>{{ held_commands|length }} value{{ held_commands|pluralize }} still commanded
    </h2>
    <p class="mt-0.5 text-sm">A test value overrides the controller until it’s released from the app on site.</p>
    <ul class="mt-3 flex flex-col gap-2">
      {% for command in held_commands %}
        <li class="flex flex-wrap items-baseline justify-between gap-x-4 rounded-xl bg-card px-4 py-2.5 text-sm text-foreground">
          <span class="min-w-0">
            <a href="{% url 'portal:controller' project.id command.controller_id %}" class="row-link">{{ command.controller.name }}</a>
            · {{ command.point_name }} at <span class="whitespace-nowrap font-mono">{{ command.value_text }}</span>{% if command.priority %}, priority {{ command.priority }}{% endif %}
          </span>
          <span class="caption">{{ command.recorded_by.display_name }} · {{ command.recorded_at|relative_time }}</span>
        </li>
      {% endfor %}
    </ul>
  </section>
{% endif %}
