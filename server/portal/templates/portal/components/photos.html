{% if photos %}
  <ul class="mt-3 flex flex-wrap gap-2">
    {% for photo in photos %}
      <li>
        {% if photo.file %}
          <a href="{% url 'photos:annotated' photo.id %}" target="_blank" class="block rounded-xl hover:opacity-90">
            <img src="{% url 'photos:annotated-thumbnail' photo.id %}" alt="Photo {{ forloop.counter }} of {{ subject }}" loading="lazy" class="h-28 w-36 rounded-xl border bg-muted object-cover">
          </a>
        {% else %}
          <span class="tone-neutral flex h-28 w-36 flex-col items-center justify-center gap-1 rounded-xl text-xs"><span class="icon-[cloud-upload] text-lg"></span>Not uploaded yet</span>
        {% endif %}
      </li>
    {% endfor %}
  </ul>
{% endif %}
