<div class="flex flex-col items-center gap-2 px-5 py-12 text-center">
  <span class="tone-accent mb-1 flex size-14 items-center justify-center rounded-2xl text-xl"><span class="{{ icon }}"></span></span>
  <h2 class="card-title">{{ title }}</h2>
  <p class="caption max-w-sm">{{ text }}</p>
  {% if action_url %}<a href="{{ action_url }}" class="button button-small mt-2">{{ action_label }}</a>{% endif %}
</div>
