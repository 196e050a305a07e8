<th scope="col" class="{{ classes }}" {% if direction %}aria-sort="{{ direction }}"{% endif %}>
  <a href="?{{ query }}#results" class="inline-flex min-h-11 items-center gap-1 hover:text-foreground {% if direction %}text-foreground{% endif %}">
    {{ label }}
    <span class="{% if direction == 'ascending' %}icon-[arrow-up]{% elif direction %}icon-[arrow-down]{% else %}icon-[chevrons-up-down]{% endif %}"></span>
  </a>
</th>
