{% url url_name project.id as link_url %}
<a href="{{ link_url }}" class="nav-link" {% if link_url == request.path or link_url in request.path and not is_exact %}aria-current="page"{% endif %}>
  <span class="{{ icon }} text-base"></span>{{ label }}
  {% if has_count %}
    <span id="review-count" data-live class="ml-auto flex max-lg:absolute max-lg:left-1/2 max-lg:top-0.5 max-lg:ml-2">{% if review_count %}<span class="badge tone-warning py-0.5 max-lg:px-1.5">{{ review_count }}</span>{% endif %}</span>
  {% endif %}
</a>
