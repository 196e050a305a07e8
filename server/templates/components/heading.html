<div>
  <h1 class="text-2xl font-bold">{{ title }}</h1>
  {% if text %}<p class="mt-1.5 text-muted-foreground">{{ text }}</p>{% endif %}
</div>
