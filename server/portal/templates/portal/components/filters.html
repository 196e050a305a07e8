<form role="search" action="{{ request.path }}" hx-get="{{ request.path }}" hx-trigger="input delay:250ms, submit" hx-sync="this:replace"
      hx-target="#results" hx-select="#results" hx-swap="outerHTML" hx-replace-url="true" hx-indicator="#results"
      class="flex flex-wrap gap-3 *:min-w-0 *:flex-1 *:basis-36 [&>:first-child]:basis-full xl:[&>:first-child]:grow-[2] xl:[&>:first-child]:basis-64">
  {% for field in filter_form.visible_fields %}{% include "components/field.html" %}{% endfor %}
  {% for field in filter_form.hidden_fields %}{{ field }}{% endfor %}
  {% if request.GET.week %}<input type="hidden" name="week" value="{{ request.GET.week }}">{% endif %}
</form>
