{% load portal %}
<div class="relative flex size-24 shrink-0 items-center justify-center">
  <svg viewBox="0 0 100 100" class="absolute inset-0 -rotate-90 fill-none {{ color }}" stroke-width="10" aria-hidden="true">
    <circle cx="50" cy="50" r="45" class="stroke-muted"/>
    {% if percent %}<circle cx="50" cy="50" r="45" pathLength="100" stroke-dasharray="{{ percent }} 100" stroke-linecap="round" class="stroke-current"/>{% endif %}
  </svg>
  <span class="text-xl font-bold">{{ percent|percent }}</span>
</div>
