{% if page.has_other_pages %}
  <nav aria-label="Pages" class="flex items-center justify-between gap-3 border-t px-5 py-3">
    <p class="caption">{{ page.start_index|floatformat:"g" }}–{{ page.end_index|floatformat:"g" }} of {{ page.paginator.count|floatformat:"g" }} {{ unit }}</p>
    <div class="flex gap-2">
      {% if page.has_previous %}
        <a href="{{ page_url }}{% querystring page=page.previous_page_number %}{{ anchor }}" class="button button-small" aria-label="Previous page"><span class="icon-[chevron-left]"></span></a>
      {% endif %}
      {% if page.has_next %}
        <a href="{{ page_url }}{% querystring page=page.next_page_number %}{{ anchor }}" class="button button-small" aria-label="Next page">Next<span class="icon-[chevron-right]"></span></a>
      {% endif %}
    </div>
  </nav>
{% endif %}
